import { getEventsOn } from '@/rules/calendar/eventDay';
import type { ShownEvent } from '@/rules/calendar/shownEvents';
import { addDays } from '@/utils/dates';

import { useMonthEvents } from './useMonthEvents';

export function useDayEvents(date: string): ShownEvent[] | undefined {
  const getMonth = (days: number): string => addDays(date, days).slice(0, 7);
  // As far as a tap on the week strip, or one swipe of it, can lead.
  const events = useMonthEvents(getMonth(0), getMonth(7), getMonth(-7));
  return events && getEventsOn(events, date);
}
