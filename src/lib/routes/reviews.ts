import type { StepKey } from '@/lib/records/reviews';

export type ReviewsRoutes = {
  Review: { periodKey: string; step?: StepKey };
  PastGoals: undefined;
  Goal: { reviewId: string; id?: string };
};
