import type { ReviewsRoutes } from '@/lib/routes/reviews';

import PastGoalsPage from '../../pages/PastGoalsPage';
import ReviewPage from '../../pages/ReviewPage';
import GoalSheet from '../../sheets/GoalSheet';
import type { ScreenList } from './screenList';

export const reviewsScreens: ScreenList<ReviewsRoutes> = {
  Review: { load: () => ReviewPage, address: 'reviews/:periodKey' },
  PastGoals: { load: () => PastGoalsPage, address: 'past-goals' },
  Goal: { load: () => GoalSheet, isSheet: true }
};
