import { useAutosave } from '@/hooks/useAutosave';
import { useSnapshot, useSteadyRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import type { Review, StepKey, WritingStepKey } from '@/lib/records/reviews';
import { useDrafts } from '@/providers/DatabaseProvider';
import { hasStarted } from '@/rules/reviews/periods';
import { getReview, updateReview } from '@/storage/reviews/reviews';
import type { Db } from '@/storage/schema';
import { getSettings } from '@/storage/settings';

type ReviewText = { opening: string | undefined; onChange: (text: string) => void };

/** `pending` means that this month's reviews are still being made, just after a launch. */
type Found = Review | 'none' | 'pending';

async function findReview(db: Db, periodKey: string, today: string): Promise<Found> {
  const review = await getReview(db, periodKey);
  // One that was written in while the clock ran ahead can still be opened, from History.
  if (review) return hasStarted(review, today) || review.status !== 'scheduled' ? review : 'none';
  const { reviewsCheckedFor } = await getSettings(db);
  return reviewsCheckedFor?.startsWith(today.slice(0, 7)) ? 'none' : 'pending';
}

export function useReview(periodKey: string): Found | undefined {
  return useSteadyRead(findReview, periodKey, useToday());
}

export function getDraftKey(review: Review, step: StepKey): string {
  return `review:${review.id}:${step}`;
}

export function useReviewText(review: Review, step: WritingStepKey): ReviewText {
  const drafts = useDrafts();
  const draftKey = getDraftKey(review, step);
  const onChange = useAutosave<string>(draftKey, (db, text) =>
    updateReview(db, review.id, () => ({ [step]: text }))
  );
  // Read afresh: the review in hand may be older than a save that has just finished.
  const opening = useSnapshot(
    async (db, key) => drafts.get<string>(draftKey) ?? (await getReview(db, key))?.[step] ?? '',
    review.periodKey
  );
  return { opening, onChange };
}
