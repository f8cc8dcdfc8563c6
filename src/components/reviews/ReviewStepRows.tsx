import type { ReactNode } from 'react';

import type { ReviewOutline } from '@/lib/records/reviews';
import { getDayReviews } from '@/rules/reviews/daySteps';

import ReviewRow from './ReviewRow';

type ReviewStepRowsProps = {
  date: string;
  today: string;
  reviews: ReviewOutline[];
  areLate: boolean;
};

export default function ReviewStepRows({
  date,
  today,
  reviews,
  areLate
}: ReviewStepRowsProps): ReactNode {
  return (
    areLate &&
    getDayReviews(reviews, date, today).map((review) => (
      <ReviewRow key={review.id} review={review} />
    ))
  );
}
