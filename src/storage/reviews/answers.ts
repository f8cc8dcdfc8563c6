import { WRITING_STEPS } from '@/lib/records/reviews';
import { isBlank } from '@/rules/journal/entryText';
import type { ReviewAnswer } from '@/rules/reviews/answers';
import { getQuestion, getReviewTitle } from '@/rules/reviews/names';
import type { Db } from '@/storage/schema';
import { anyOf } from '@/storage/sqlParts';

export async function getReviewAnswers(db: Db, dates: string[]): Promise<ReviewAnswer[]> {
  const reviews = await db
    .selectFrom('reviews')
    .select(['date', 'period', 'periodKey', ...WRITING_STEPS])
    .where('date', 'in', anyOf(dates))
    .execute();
  return reviews.flatMap((review) =>
    WRITING_STEPS.filter((step) => !isBlank(review[step])).map((step) => ({
      date: review.date,
      periodKey: review.periodKey,
      step,
      title: getReviewTitle(review),
      question: getQuestion(review, step),
      text: review[step]
    }))
  );
}
