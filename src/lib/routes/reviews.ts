import type { StepKey } from '@/lib/records/reviews';

export type ReviewsRoutes = {
  Review: { periodKey: string; step?: StepKey };
  Goal: { reviewId: string; id?: string };
};
