import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import Chip from '@/components/buttons/Chip';
import Section from '@/components/layout/Section';
import QuickTask from '@/components/planner/QuickTask';
import TaskRow from '@/components/planner/TaskRow';
import AppText from '@/components/text/AppText';
import { formatDate } from '@/device/formats';
import { useDayPlans } from '@/hooks/journal/useDayPlans';
import { useTaskActions } from '@/hooks/planner/useTaskActions';
import { usePalette } from '@/hooks/usePalette';
import { useToday } from '@/hooks/useToday';
import type { DayPlans } from '@/rules/journal/dayPlans';
import { addDays } from '@/utils/dates';

import PlanRows from './PlanRows';
import ShortList from './ShortList';

function OpenTasks({ plans: { date, tasks } }: { plans: DayPlans }): ReactNode {
  const today = useToday();
  const { accent } = usePalette();
  const { moveTo } = useTaskActions();
  // A row that is ticked here keeps its place.
  const [tickedIds, setTickedIds] = useState<string[]>([]);

  const when = date === today ? ' today' : '';
  return (
    <ShortList date={date}>
      {tasks
        .filter(({ id, done }) => !done || tickedIds.includes(id))
        .map((task) => (
          <TaskRow
            key={task.id}
            task={task}
            detail={`${task.done ? 'Done' : 'Still open'}${when}`}
            action={
              !task.done && (
                <View className="px-2">
                  <Chip
                    label="Tomorrow"
                    aria-label={`Move to tomorrow: ${task.title}`}
                    color={accent}
                    onPress={() => moveTo([task], addDays(date, 1))}
                  />
                </View>
              )
            }
            onTick={() => setTickedIds((ids) => [...ids, task.id])}
          />
        ))}
    </ShortList>
  );
}

/** Closes the evening: what the next day holds, what this one leaves open, and a row to add more. */
export default function TomorrowPlan({ plans }: { plans: DayPlans }): ReactNode {
  const today = useToday();
  const next = useDayPlans(addDays(plans.date, 1));
  if (!next) return null;
  return (
    <Section title="Tomorrow">
      <View className="-mt-2">
        {plans.date !== today && (
          <AppText variant="caption" tone="quiet">
            {formatDate(next.date, 'long', today)}
          </AppText>
        )}
        <PlanRows plans={next} />
        <OpenTasks plans={plans} />
        <QuickTask
          date={next.date}
          label="New task for tomorrow"
          placeholder="Add a task for tomorrow"
        />
      </View>
    </Section>
  );
}
