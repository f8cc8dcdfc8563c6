import type { ReactNode } from 'react';
import { View } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import Group from '@/components/layout/Group';
import Row from '@/components/layout/Row';
import type { Habit } from '@/lib/records/planner';

type HabitRowsProps = { habits: Habit[]; action: string; onPress: (habit: Habit) => void };

/** A card of habits, each with the same button beside it. */
export default function HabitRows({ habits, action, onPress }: HabitRowsProps): ReactNode {
  return (
    <Group>
      {habits.map((habit) => (
        <View key={habit.id} className="flex-row flex-wrap items-center justify-end pr-3">
          <Row title={habit.name} />
          <View>
            <TextButton
              label={action}
              name={`${action} ${habit.name}`}
              onPress={() => onPress(habit)}
            />
          </View>
        </View>
      ))}
    </Group>
  );
}
