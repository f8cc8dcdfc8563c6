import type { ReactNode } from 'react';

import Group from '@/components/layout/Group';
import Row from '@/components/layout/Row';
import { useToday } from '@/hooks/useToday';
import { stepLabels } from '@/lib/labels/reviews';
import type { ReviewOutline } from '@/lib/records/reviews';
import { navigation } from '@/lib/routes';
import { getReviewTitle } from '@/rules/reviews/names';
import { joinParts } from '@/utils/words';

export default function ReviewCard({ review }: { review: ReviewOutline }): ReactNode {
  const today = useToday();
  const { periodKey, steps, setAside } = review;
  const next = steps.find(({ done }) => !done);
  const progress = `${steps.filter(({ done }) => done).length} of ${steps.length} steps`;
  const state = next && (setAside ? 'Set aside' : `Next: ${stepLabels[next.key].action}`);
  const openIcon = setAside ? 'pause-circle-outline' : 'compass-outline';
  return (
    <Group>
      <Row
        isLabel
        icon={next ? openIcon : 'check-circle'}
        title={getReviewTitle(review, today)}
        detail={next ? joinParts(progress, state) : 'Done'}
        onPress={() => navigation.navigate('Review', { periodKey })}
      />
    </Group>
  );
}
