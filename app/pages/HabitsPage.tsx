import type { ReactNode } from 'react';

import RoundButton from '@/components/buttons/RoundButton';
import EmptyState from '@/components/feedback/EmptyState';
import OrderedPage from '@/components/layout/OrderedPage';
import Section from '@/components/layout/Section';
import HabitRows from '@/components/planner/HabitRows';
import Hint from '@/components/text/Hint';
import { useHabitActions, useHabits } from '@/hooks/planner/useHabits';
import { MAX_HABITS } from '@/lib/limits';
import { navigation } from '@/lib/routes';

function handleAdd(): void {
  navigation.navigate('Habit');
}

export default function HabitsPage(): ReactNode {
  const habits = useHabits();
  const { reorder, unarchive } = useHabitActions();
  if (!habits) return null;

  const active = habits.filter((habit) => !habit.archived);
  const archived = habits.filter((habit) => habit.archived);

  return (
    <OrderedPage
      title="Habits"
      subtitle={`${active.length} of ${MAX_HABITS} in use`}
      corner={<RoundButton icon="plus" look="filled" label="Add habit" onPress={handleAdd} />}
      rows={active.map(({ id, name }) => ({ id, title: name }))}
      below={
        <>
          {active.length ? (
            <Hint>Hold and drag to change the order. Your progress is on the Reviews tab.</Hint>
          ) : (
            <EmptyState
              message="Start with one small thing to do each day."
              action={{ label: 'Start a habit', onPress: handleAdd }}
            />
          )}
          {archived.length > 0 && (
            <Section title="Archived">
              <HabitRows habits={archived} action="Un-archive" onPress={unarchive} />
            </Section>
          )}
        </>
      }
      onOpen={(id) => navigation.navigate('Habit', { id })}
      onReorder={reorder}
    />
  );
}
