import type { ReactNode } from 'react';

import Icon from '@/components/Icon';
import ListRow from '@/components/planner/ListRow';
import AppText from '@/components/text/AppText';
import { navigation } from '@/lib/routes';
import type { DayReview } from '@/rules/reviews/daySteps';

export default function ReviewRow({ review }: { review: DayReview }): ReactNode {
  const { periodKey, title, waitingCount } = review;
  const { key, done } = review.step;
  const waiting = waitingCount > 0 && `${waitingCount} more waiting`;
  return (
    <ListRow
      aria-label={[title, done && 'done', waiting].filter(Boolean).join(', ')}
      mark={<Icon name={done ? 'check-circle' : 'compass-outline'} size={24} tone="accent" />}
      trailing={<Icon name="chevron-right" tone="quiet" />}
      onPress={() => navigation.navigate('Review', { periodKey, step: key })}
    >
      <AppText tone={done ? 'quiet' : 'text'}>{title}</AppText>
      {waiting && (
        <AppText variant="small" tone="quiet">
          {waiting}
        </AppText>
      )}
    </ListRow>
  );
}
