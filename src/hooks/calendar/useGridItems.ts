import { region } from '@/device/region';
import { useRead } from '@/hooks/useRead';
import { getCalendarItems, listGridItems } from '@/rules/calendar/agenda';
import { getGridRange, type GridItem } from '@/rules/calendar/monthLayout';
import { getAnniversaries } from '@/storage/anniversaries/anniversaries';
import { addMonths } from '@/utils/dates';

import { useCalendarFilter } from './useCalendarFilter';
import { useMonthEvents } from './useMonthEvents';

/** What the grid shows of a month, after the filter. */
export function useGridItems(month: string): GridItem[] {
  const events = useMonthEvents(month, addMonths(month, 1), addMonths(month, -1));
  const anniversaries = useRead(getAnniversaries);
  const { chosen } = useCalendarFilter();
  if (!events || !anniversaries) return [];
  const grid = getGridRange(month, region.firstWeekday);
  return listGridItems(getCalendarItems(grid, events, anniversaries, chosen));
}
