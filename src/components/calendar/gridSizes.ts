import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTextScale } from '@/device/textScale';
import { textVariants } from '@/lib/theme';
import { LANES } from '@/rules/calendar/monthLayout';

export type GridSizes = { number: number; lane: number; week: number; foldedWeek: number };

const { dayNumber, tiny } = textVariants;
const MOST_WEEKS = 6;
// The heading, the filter, the card's own edges, the tab bar and two rows of the agenda.
const ROOM_FOR_THE_REST = 320;

/** A week holds its day numbers, and under them lanes of bars or, when folded, dots. */
export function useGridSizes(): GridSizes {
  const scale = useTextScale();
  const number = dayNumber.line * Math.min(scale, dayNumber.maxScale) + 2;
  const lane = tiny.line * Math.min(scale, tiny.maxScale);
  return { number, lane, week: number + lane * LANES + 1, foldedWeek: number + 22 };
}

/** On a small screen an open month would leave the agenda no room, so it scrolls away with it. */
export function useHasRoomForMonth(): boolean {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return height - top - bottom >= useGridSizes().week * MOST_WEEKS + ROOM_FOR_THE_REST;
}
