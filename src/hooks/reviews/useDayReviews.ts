import { useRead } from '@/hooks/useRead';
import { getReviewsAround, type ReviewOutline } from '@/storage/reviews/reviews';

export function useDayReviews(date: string): ReviewOutline[] | undefined {
  return useRead(getReviewsAround, date);
}
