import { dequal } from 'dequal';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import Tap from '@/components/buttons/Tap';
import Icon from '@/components/Icon';
import AppText from '@/components/text/AppText';
import { useTextScale } from '@/device/textScale';
import { useInstantValue } from '@/hooks/useInstantValue';
import { MAX_HABITS } from '@/lib/limits';
import { navigation } from '@/lib/routes';
import { type HabitOnDay, setHabitDone } from '@/storage/planner/habits';

type HabitCircleProps = { habit: HabitOnDay; width: string };

const CIRCLE = 'h-11 w-11 items-center justify-center rounded-full border-2';

const HabitCircle = memo(function HabitCircle({ habit, width }: HabitCircleProps): ReactNode {
  const [isDone, setIsDone] = useInstantValue(habit.done, (db, done) =>
    setHabitDone(db, habit, done)
  );
  return (
    <Tap
      role="checkbox"
      aria-checked={isDone}
      aria-label={habit.name}
      className={`items-center gap-1 px-0.5 ${width}`}
      onPress={() => setIsDone(!isDone)}
    >
      <View className={`${CIRCLE} ${isDone ? 'border-accent bg-accent' : 'border-quiet'}`}>
        {isDone && <Icon name="check" tone="onAccent" />}
      </View>
      <AppText variant="small" numberOfLines={2} className="max-w-full text-center">
        {habit.name}
      </AppText>
    </Tap>
  );
}, dequal);

export default function HabitCircles({ habits }: { habits: HabitOnDay[] }): ReactNode {
  const width = useTextScale() > 1.2 ? 'w-1/3' : 'w-1/5';
  const isEmpty = habits.length === 0;
  return (
    <View className="-mx-2 mt-1 flex-row flex-wrap gap-y-2">
      {habits.map((habit) => (
        <HabitCircle key={`${habit.id}:${habit.date}`} habit={habit} width={width} />
      ))}
      {habits.length < MAX_HABITS && (
        <Tap
          aria-label="Add habit"
          className={`items-center gap-1 ${width}`}
          onPress={() => navigation.navigate('Habit')}
        >
          <View
            className={`${CIRCLE} border-dashed ${isEmpty ? 'border-accent' : 'border-divider'}`}
          >
            <Icon name="plus" tone={isEmpty ? 'accent' : 'quiet'} />
          </View>
          <AppText variant="small" tone={isEmpty ? 'accent' : 'quiet'}>
            Add habit
          </AppText>
        </Tap>
      )}
      {isEmpty && (
        <AppText variant="control" tone="quiet" className="flex-1 px-2">
          Add your first habit: one small thing to do each day.
        </AppText>
      )}
    </View>
  );
}
