import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { getTextStyle } from '@/components/text/AppText';
import { formatDate } from '@/device/formats';
import { useTextScale } from '@/device/textScale';
import { usePalette } from '@/hooks/usePalette';
import type { DateRange } from '@/lib/records/fields';
import { textVariants } from '@/lib/theme';
import { type GridItem, LANES, layOutMonth } from '@/rules/calendar/monthLayout';
import { addDays, getDayOfMonth } from '@/utils/dates';
import { getInk } from '@/utils/ink';
import { countOf } from '@/utils/words';

type MonthGridProps = {
  grid: DateRange;
  items: GridItem[];
  today: string;
  chosenDate: string | null;
  onChoose: (date: string) => void;
};

const COLUMN_PERCENT = 100 / 7;
const { dayNumber, tiny } = textVariants;

// Plain styles and core views: a crowded month has hundreds of these.
const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center' },
  number: {
    ...getTextStyle('dayNumber'),
    minWidth: 26,
    paddingVertical: 1,
    paddingHorizontal: 2,
    borderRadius: 8,
    overflow: 'hidden',
    textAlign: 'center'
  },
  more: { ...getTextStyle('tiny'), position: 'absolute', bottom: 2 },
  // Only a view lets taps through on Android; a text does not.
  bars: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  bar: {
    ...getTextStyle('tiny'),
    position: 'absolute',
    marginHorizontal: 1,
    paddingHorizontal: 3,
    borderRadius: 4,
    overflow: 'hidden'
  }
});

/** A week holds its day numbers and the lanes of bars. */
export function useWeekSizes(): { number: number; lane: number; week: number } {
  const scale = useTextScale();
  const number = dayNumber.line * Math.min(scale, dayNumber.maxScale) + 4;
  const lane = tiny.line * Math.min(scale, tiny.maxScale) + 1;
  return { number, lane, week: number + lane * LANES + 2 };
}

function MonthGrid({ grid, items, today, chosenDate, onChoose }: MonthGridProps): ReactNode {
  const palette = usePalette();
  const sizes = useWeekSizes();
  const month = addDays(grid.from, 7).slice(0, 7);

  function getNumberColors(date: string): { color: string; backgroundColor?: string } {
    if (date === (chosenDate ?? today))
      return { color: palette.onAccent, backgroundColor: palette.accent };
    if (date === today) return { color: palette.accent };
    return { color: date.startsWith(month) ? palette.text : palette.quiet };
  }

  return layOutMonth(grid, items).map(({ days, bars }, week) => (
    <View key={week} style={[styles.week, { height: sizes.week }]}>
      {days.map(({ date, count, hiddenCount }, column) => (
        <Pressable
          key={column}
          role="radio"
          aria-checked={date === (chosenDate ?? today)}
          aria-label={`${formatDate(date, 'long', today)}${date === today ? ', today' : ''}${count ? `, ${countOf(count, 'event')}` : ''}`}
          style={styles.day}
          onPress={() => onChoose(date)}
        >
          <Text
            maxFontSizeMultiplier={dayNumber.maxScale}
            style={[styles.number, getNumberColors(date)]}
          >
            {getDayOfMonth(date)}
          </Text>
          {hiddenCount > 0 && (
            <Text
              maxFontSizeMultiplier={tiny.maxScale}
              style={[styles.more, { color: palette.quiet }]}
            >{`+${hiddenCount}`}</Text>
          )}
        </Pressable>
      ))}
      <View aria-hidden style={styles.bars}>
        {bars.map(({ item, column, length, lane }) => (
          <Text
            key={`${lane}:${column}`}
            numberOfLines={1}
            ellipsizeMode="clip"
            maxFontSizeMultiplier={tiny.maxScale}
            style={[
              styles.bar,
              {
                top: sizes.number + lane * sizes.lane,
                left: `${column * COLUMN_PERCENT}%`,
                right: `${(7 - column - length) * COLUMN_PERCENT}%`,
                color: palette.onAccent,
                backgroundColor: getInk(item.color, palette)
              }
            ]}
          >
            {item.title}
          </Text>
        ))}
      </View>
    </View>
  ));
}

export default memo(MonthGrid);
