import type { ReactNode } from 'react';

import Icon from '@/components/Icon';
import ListRow from '@/components/planner/ListRow';
import AppText from '@/components/text/AppText';
import { stepLabels } from '@/lib/labels/reviews';
import { navigation } from '@/lib/routes';
import { getReviewTitle } from '@/rules/reviews/names';
import { getStepsOn } from '@/rules/reviews/periods';
import type { ReviewOutline } from '@/storage/reviews/reviews';

type ReviewStepRowsProps = {
  date: string;
  today: string;
  reviews: ReviewOutline[];
  /** Those rolled forward from earlier days, or else those due on the day itself. */
  areLate: boolean;
};

export default function ReviewStepRows({
  date,
  today,
  reviews,
  areLate
}: ReviewStepRowsProps): ReactNode {
  return reviews.flatMap((review) =>
    getStepsOn(review, date, today)
      .filter(({ dueDate }) => dueDate < date === areLate)
      .map(({ key, done }) => {
        const title = `${getReviewTitle(review, today)}: ${stepLabels[key].action}`;
        return (
          <ListRow
            key={review.id + key}
            aria-label={done ? `${title}, done` : title}
            mark={<Icon name={done ? 'check-circle' : 'compass-outline'} size={24} tone="accent" />}
            trailing={<Icon name="chevron-right" tone="quiet" />}
            onPress={() =>
              navigation.navigate('Review', { periodKey: review.periodKey, step: key })
            }
          >
            <AppText tone={done ? 'quiet' : 'text'}>{title}</AppText>
          </ListRow>
        );
      })
  );
}
