import type { ReactNode } from 'react';

import TextButton from '@/components/buttons/TextButton';
import Section from '@/components/layout/Section';
import Hint from '@/components/text/Hint';
import { useRead } from '@/hooks/useRead';
import type { Review } from '@/lib/records/reviews';
import { navigation } from '@/lib/routes';
import { getPeriodName } from '@/rules/reviews/names';
import { getGoals } from '@/storage/reviews/goals';

import GoalList from './GoalList';

export default function GoalsStep({ review }: { review: Review }): ReactNode {
  const goals = useRead(getGoals) ?? [];
  const carried = goals.filter(
    ({ reviewId, status }) => reviewId !== review.id && status === 'active'
  );
  return (
    <>
      {carried.length > 0 && (
        <Section title="Do these still hold?">
          <Hint>Open one to mark it achieved or dropped.</Hint>
          <GoalList goals={carried} />
        </Section>
      )}
      <Section title={`What do you want to achieve in ${getPeriodName(review)}?`}>
        <Hint>Each goal has a Plan, the route there, and a System, the habit that carries it.</Hint>
        <GoalList goals={goals.filter(({ reviewId }) => reviewId === review.id)} />
        <TextButton
          icon="plus"
          label="Add goal"
          onPress={() => navigation.navigate('Goal', { reviewId: review.id })}
        />
      </Section>
    </>
  );
}
