import type { ReactNode } from 'react';

import Group from '@/components/layout/Group';
import Row from '@/components/layout/Row';
import { goalStatusLabels } from '@/lib/labels/reviews';
import type { Goal } from '@/lib/records/reviews';
import { navigation } from '@/lib/routes';

export default function GoalList({ goals }: { goals: Goal[] }): ReactNode {
  return (
    <Group>
      {goals.map(({ id, reviewId, title, plan, system, status }) => (
        <Row
          key={id}
          icon={goalStatusLabels[status].icon}
          title={title}
          detail={
            status === 'active' ? `Plan: ${plan}\nSystem: ${system}` : goalStatusLabels[status].name
          }
          onPress={() => navigation.navigate('Goal', { reviewId, id })}
        />
      ))}
    </Group>
  );
}
