import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';

import CoverTap from '@/components/buttons/CoverTap';
import Tap from '@/components/buttons/Tap';
import Icon from '@/components/Icon';
import AppText from '@/components/text/AppText';
import { useTextScale } from '@/device/textScale';
import { useHabitDone } from '@/hooks/planner/useHabits';
import { MAX_HABITS } from '@/lib/limits';
import { navigation } from '@/lib/routes';
import { textVariants } from '@/lib/theme';
import { type HabitOnDay, hasFreeSlot } from '@/rules/planner/habits';
import { estimateTextWidth } from '@/utils/textWidth';

import TickMark from './TickMark';

type HabitCirclesProps = { habits: HabitOnDay[]; canAdd?: boolean };

const CIRCLE = 44;
const NARROWEST = 52;
const ROW_MARGINS = 16;
const NAME_MARGINS = 4;

/** A fifth of the row, or more where the name's longest word would otherwise break. */
function useColumn(name: string): ViewStyle {
  const rowWidth = useWindowDimensions().width - ROW_MARGINS;
  const scale = Math.min(useTextScale(), textVariants.small.maxScale);
  const wordWidths = name
    .split(/\s+/)
    .map((word) => estimateTextWidth(word, textVariants.small.size * scale) + NAME_MARGINS);
  const needed = Math.max(NARROWEST * scale, ...wordWidths);
  const least = Math.min(rowWidth, needed);
  return {
    flexBasis: least,
    flexGrow: 1,
    maxWidth: Math.max(least, (rowWidth / MAX_HABITS) * scale)
  };
}

const HabitCircle = memo(function HabitCircle(habit: HabitOnDay): ReactNode {
  const { id, name, date, archived } = habit;
  const column = useColumn(name);
  const [isDone, setIsDone] = useHabitDone(habit);
  return (
    <Tap
      role="checkbox"
      aria-checked={isDone}
      aria-label={archived ? `${name}, archived` : name}
      className="items-center gap-0.5 px-0.5"
      style={column}
      onPress={() => setIsDone(!isDone)}
    >
      <TickMark subject={id + date} isDone={isDone} size={CIRCLE} />
      <AppText
        variant="small"
        tone={archived ? 'quiet' : 'text'}
        numberOfLines={2}
        className="max-w-full text-center"
      >
        {name}
      </AppText>
    </Tap>
  );
});

const EMPTY_CIRCLE = 'h-11 w-11 items-center justify-center rounded-full border-2 border-dashed';

function handleAdd(): void {
  navigation.navigate('Habit');
}

function AddFirstHabit(): ReactNode {
  return (
    <View className="flex-1 flex-row items-center gap-3 px-2 py-1">
      <CoverTap ground="page" aria-label="Add habit" onPress={handleAdd} />
      <View className={`${EMPTY_CIRCLE} border-accent`}>
        <Icon name="plus" tone="accent" />
      </View>
      <View className="flex-1">
        <AppText variant="control" tone="accent">
          Add your first habit
        </AppText>
        <AppText variant="small" tone="quiet">
          One small thing to do each day
        </AppText>
      </View>
    </View>
  );
}

function AddHabit(): ReactNode {
  const column = useColumn('Add habit');
  return (
    <Tap aria-label="Add habit" className="items-center gap-0.5" style={column} onPress={handleAdd}>
      <View className={`${EMPTY_CIRCLE} border-divider`}>
        <Icon name="plus" tone="quiet" />
      </View>
      <AppText variant="small" tone="quiet" className="text-center">
        Add habit
      </AppText>
    </Tap>
  );
}

export default function HabitCircles({ habits, canAdd = true }: HabitCirclesProps): ReactNode {
  return (
    <View className="-mx-2 flex-row flex-wrap gap-y-2">
      {habits.map((habit) => (
        <HabitCircle key={habit.id} {...habit} />
      ))}
      {canAdd && hasFreeSlot(habits) && (habits.length ? <AddHabit /> : <AddFirstHabit />)}
    </View>
  );
}
