import { stepLabels } from '@/lib/labels/reviews';
import type { ReviewOutline, ReviewStep } from '@/lib/records/reviews';

import { getReviewTitle } from './names';
import { hasStarted } from './periods';

/** A review's one row in a day's list. */
export type DayReview = ReviewOutline & { title: string; step: ReviewStep; waitingCount: number };

/** An unfinished step rolls forward to today. Only the display moves, never its due date. */
function getOpenStepsOn(review: ReviewOutline, date: string, today: string): ReviewStep[] {
  if (review.setAside) return [];
  return review.steps.filter(
    ({ dueDate, done }) => !done && date === (dueDate < today ? today : dueDate)
  );
}

/** Each review's next step that is due on the date, or else the one that was done for it. */
export function getDayReviews(reviews: ReviewOutline[], date: string, today: string): DayReview[] {
  return reviews.flatMap((review) => {
    const [next, ...waiting] = getOpenStepsOn(review, date, today);
    const step = next ?? review.steps.find(({ dueDate, done }) => done && dueDate === date);
    if (!step || !hasStarted(review, today)) return [];
    const title = `${getReviewTitle(review, today)}: ${stepLabels[step.key].action}`;
    return { ...review, title, step, waitingCount: waiting.length };
  });
}
