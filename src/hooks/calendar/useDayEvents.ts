import { useMemo } from 'react';

import { type DayEvent, getEventsOn } from '@/rules/calendar/eventDay';

import { useMonthEvents } from './useMonthEvents';

export function useDayEvents(date: string): DayEvent[] | undefined {
  const events = useMonthEvents(date.slice(0, 7));
  return useMemo(() => events && getEventsOn(events, date), [events, date]);
}
