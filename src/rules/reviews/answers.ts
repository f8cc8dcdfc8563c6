import { type Review, WRITING_STEPS, type WritingStepKey } from '@/lib/records/reviews';
import { foldText } from '@/rules/history/searchText';
import { isBlank } from '@/rules/journal/entryText';

/** A review's answers belong to the first day of its period. */
export type ReviewAnswer = {
  date: string;
  periodKey: string;
  step: WritingStepKey;
  title: string;
  question: string;
  text: string;
};

/** What History searches. It is empty when nothing is written. */
export function foldReview(review: Pick<Review, WritingStepKey>): string {
  return WRITING_STEPS.map((step) => review[step])
    .filter((text) => !isBlank(text))
    .map(foldText)
    .join('\n');
}
