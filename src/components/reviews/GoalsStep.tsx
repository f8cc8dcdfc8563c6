import type { ReactNode } from 'react';

import TextButton from '@/components/buttons/TextButton';
import Section from '@/components/layout/Section';
import Hint from '@/components/text/Hint';
import { useProgress } from '@/hooks/reviews/useFigures';
import { useReviewGoals } from '@/hooks/reviews/useGoals';
import type { Review } from '@/lib/records/reviews';
import { navigation } from '@/lib/routes';
import { getPeriodName } from '@/rules/reviews/names';

import GoalCard from './GoalCard';

export function FinishedGoals({ review }: { review: Review }): ReactNode {
  const { own, carried } = useReviewGoals(review);
  return (
    <>
      {carried.length > 0 && (
        <Section title="Earlier goals">
          {carried.map((goal) => (
            <GoalCard key={goal.id} goal={goal} isReadOnly />
          ))}
        </Section>
      )}
      <Section title={`Goals for ${getPeriodName(review)}`}>
        {own.map((goal) => (
          <GoalCard key={goal.id} goal={goal} isReadOnly />
        ))}
        {!own.length && <Hint>You set no new goals.</Hint>}
      </Section>
    </>
  );
}

export default function GoalsStep({ review }: { review: Review }): ReactNode {
  const { own, carried } = useReviewGoals(review);
  const habits = useProgress()?.habits;
  return (
    <>
      {carried.length > 0 && (
        <Section title="Do these still hold?">
          <Hint>Open one to mark it achieved or dropped.</Hint>
          {carried.map((goal) => (
            <GoalCard key={goal.id} goal={goal} habits={habits} />
          ))}
        </Section>
      )}
      <Section title={`What do you want to achieve in ${getPeriodName(review)}?`}>
        <Hint>Each goal has a Plan, the route there, and a System, the habit that carries it.</Hint>
        {own.map((goal) => (
          <GoalCard key={goal.id} goal={goal} habits={habits} />
        ))}
        <TextButton
          icon="plus"
          label="Add goal"
          onPress={() => navigation.navigate('Goal', { reviewId: review.id })}
        />
      </Section>
    </>
  );
}
