import type { ReviewsRoutes } from '@/lib/routes/reviews';

import ReviewPage from '../../pages/ReviewPage';
import GoalSheet from '../../sheets/GoalSheet';
import type { ScreenList } from './screenList';

export const reviewsScreens: ScreenList<ReviewsRoutes> = {
  Review: { load: () => ReviewPage, address: 'reviews/:periodKey' },
  Goal: { load: () => GoalSheet, isSheet: true }
};
