import type { Review } from '@/lib/records/reviews';
import { foldReview } from '@/rules/reviews/answers';
import { getPeriodRange } from '@/rules/reviews/periods';
import type { BackupRules } from '@/storage/backup/backupRules';

/** `date` is the first day of the review's period. */
function deriveReviewColumns(review: Review): { date: string; folded: string } {
  return { date: getPeriodRange(review).from, folded: foldReview(review) };
}

export const reviewsInBackup = { reviews: { derive: deriveReviewColumns } } satisfies BackupRules;
