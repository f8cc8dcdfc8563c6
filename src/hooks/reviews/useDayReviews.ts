import { useWeekRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { type DayReview, getDayReviews } from '@/rules/reviews/daySteps';
import { getReviewsAround } from '@/storage/reviews/reviews';

export function useDayReviews(date: string): DayReview[] | undefined {
  const today = useToday();
  const reviews = useWeekRead(getReviewsAround, date);
  return reviews && getDayReviews(reviews, date, today);
}
