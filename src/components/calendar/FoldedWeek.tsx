import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import AppText from '@/components/text/AppText';
import { usePalette } from '@/hooks/usePalette';
import { type GridItem, summariseDay } from '@/rules/calendar/monthLayout';
import { getDayOfMonth, listDates } from '@/utils/dates';
import { getInk } from '@/utils/ink';

import { describeDay } from './eventWords';

type FoldedWeekProps = {
  start: string;
  height: number;
  items: GridItem[];
  today: string;
  chosenDate: string;
  onChoose: (date: string) => void;
};

const styles = StyleSheet.create({
  day: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: 10 },
  dots: { height: 6, flexDirection: 'row', gap: 2 },
  dot: { width: 6, height: 6, borderRadius: 3 }
});

export default function FoldedWeek({
  start,
  height,
  items,
  today,
  chosenDate,
  onChoose
}: FoldedWeekProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={{ flexDirection: 'row', height }}>
      {listDates(start, 7).map((date, column) => {
        const { count, dots } = summariseDay(items, date);
        const isChosen = date === chosenDate;
        const tone = date === today ? 'accent' : date < today ? 'quiet' : 'text';
        return (
          <Pressable
            key={column}
            role="radio"
            aria-checked={isChosen}
            aria-label={describeDay(date, count, today)}
            style={[styles.day, isChosen && { backgroundColor: palette.accent }]}
            onPress={() => onChoose(date)}
          >
            <AppText variant="dayNumber" tone={isChosen ? 'onAccent' : tone}>
              {getDayOfMonth(date)}
            </AppText>
            <View style={styles.dots}>
              {dots.map((color) => {
                const resting = color ? getInk(color, palette) : palette.quiet;
                const ink = isChosen ? palette.onAccent : resting;
                const look = color
                  ? { backgroundColor: ink }
                  : { borderWidth: 1, borderColor: ink };
                return <View key={color} style={[styles.dot, look]} />;
              })}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
