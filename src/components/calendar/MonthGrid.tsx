/** @jsxImportSource react */
// A month has hundreds of these views and no class names, so NativeWind's wrapper is left out.
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { getTextStyle } from '@/components/text/AppText';
import { usePalette } from '@/hooks/usePalette';
import type { DateRange } from '@/lib/records/fields';
import { textVariants } from '@/lib/theme';
import { type GridItem, layOutMonth } from '@/rules/calendar/monthLayout';
import { addDays, getDayOfMonth } from '@/utils/dates';

import { describeDay } from './eventWords';
import { useGridSizes } from './gridSizes';
import WeekBars from './WeekBars';

type MonthGridProps = {
  grid: DateRange;
  items: GridItem[];
  today: string;
  chosenDate: string;
  onChoose: (date: string) => void;
};

type DayProps = {
  date: string;
  name: string;
  hiddenCount: number;
  isChosen: boolean;
  color: string;
  onChoose: (date: string) => void;
};

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center' },
  number: {
    ...getTextStyle('dayNumber'),
    minWidth: 28,
    paddingHorizontal: 2,
    borderRadius: 8,
    overflow: 'hidden',
    textAlign: 'center'
  },
  more: { ...getTextStyle('tiny'), position: 'absolute', bottom: 1 }
});

function Day({ date, name, hiddenCount, isChosen, color, onChoose }: DayProps): ReactNode {
  const { accent, onAccent, quiet } = usePalette();
  return (
    <Pressable
      role="radio"
      aria-checked={isChosen}
      aria-label={name}
      style={styles.day}
      onPress={() => onChoose(date)}
    >
      <Text
        maxFontSizeMultiplier={textVariants.dayNumber.maxScale}
        style={[styles.number, isChosen ? { color: onAccent, backgroundColor: accent } : { color }]}
      >
        {getDayOfMonth(date)}
      </Text>
      {hiddenCount > 0 && (
        <Text
          maxFontSizeMultiplier={textVariants.tiny.maxScale}
          style={[styles.more, { color: quiet }]}
        >{`+${hiddenCount}`}</Text>
      )}
    </Pressable>
  );
}

export default function MonthGrid({
  grid,
  items,
  today,
  chosenDate,
  onChoose
}: MonthGridProps): ReactNode {
  const palette = usePalette();
  const sizes = useGridSizes();

  const weeks = layOutMonth(grid, items);
  const month = addDays(grid.from, 7).slice(0, 7);

  function getColor(date: string): string {
    if (date === today) return palette.accent;
    return date.startsWith(month) ? palette.text : palette.quiet;
  }

  return weeks.map(({ days, bars }, week) => (
    <View key={week} style={[styles.week, { height: sizes.week }]}>
      {days.map(({ date, count, hiddenCount }, column) => (
        <Day
          key={column}
          date={date}
          name={describeDay(date, count, today)}
          hiddenCount={hiddenCount}
          isChosen={date === chosenDate}
          color={getColor(date)}
          onChoose={onChoose}
        />
      ))}
      <WeekBars bars={bars} sizes={sizes} />
    </View>
  ));
}
