import type { ReactNode } from 'react';
import { View } from 'react-native';

import RoundButton from '@/components/buttons/RoundButton';
import TextButton from '@/components/buttons/TextButton';
import EmptyState from '@/components/feedback/EmptyState';
import Group from '@/components/layout/Group';
import OrderedRow from '@/components/layout/OrderedRow';
import Page from '@/components/layout/Page';
import Row from '@/components/layout/Row';
import Section from '@/components/layout/Section';
import HabitWeeks, { getFirstShownDate } from '@/components/planner/HabitWeeks';
import { useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { useAction } from '@/hooks/useWrite';
import { MAX_HABITS } from '@/lib/limits';
import { navigation } from '@/lib/routes';
import { getCurrentRun } from '@/rules/planner/habitRuns';
import { getHabitRecords, shiftHabit, unarchiveHabit } from '@/storage/planner/habits';
import { countOf } from '@/utils/words';

export default function HabitsPage(): ReactNode {
  const act = useAction();
  const today = useToday();
  const habits = useRead(getHabitRecords, getFirstShownDate(today));

  const active = habits?.filter(({ archived }) => !archived) ?? [];
  const archived = habits?.filter((habit) => habit.archived) ?? [];

  function handleAdd(): void {
    navigation.navigate('Habit');
  }

  return (
    <Page
      title="Habits"
      subtitle={`${active.length} of ${MAX_HABITS} in use`}
      corner={<RoundButton icon="plus" look="filled" label="Add habit" onPress={handleAdd} />}
    >
      {habits && !active.length && (
        <EmptyState
          message="Start with one small thing to do each day."
          action={{ label: 'Start a habit', onPress: handleAdd }}
        />
      )}
      {active.map(({ id, name, doneDates }, index) => {
        const done = new Set(doneDates);
        const run = getCurrentRun(done, today);
        return (
          <View key={id} className="rounded-lg bg-card">
            <OrderedRow
              title={name}
              detail={run ? `${countOf(run, 'day')} in a row` : 'No run at the moment'}
              index={index}
              count={active.length}
              onPress={() => navigation.navigate('Habit', { id })}
              onShift={(by) => void act((db) => shiftHabit(db, id, by))}
            />
            <HabitWeeks doneDates={done} today={today} />
          </View>
        );
      })}
      {archived.length > 0 && (
        <Section title="Archived">
          <Group>
            {archived.map(({ id, name }) => (
              <View key={id} className="flex-row flex-wrap items-center justify-end pr-3">
                <Row title={name} />
                <View>
                  <TextButton
                    label="Un-archive"
                    name={`Un-archive ${name}`}
                    onPress={() => void act((db) => unarchiveHabit(db, id))}
                  />
                </View>
              </View>
            ))}
          </Group>
        </Section>
      )}
    </Page>
  );
}
