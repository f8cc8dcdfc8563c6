import { useMemo } from 'react';

import { getEventsOn } from '@/rules/calendar/eventDay';
import type { ShownEvent } from '@/rules/calendar/shownEvents';

import { useMonthEvents } from './useMonthEvents';

export function useDayEvents(date: string): ShownEvent[] | undefined {
  const events = useMonthEvents(date.slice(0, 7));
  return useMemo(() => events && getEventsOn(events, date), [events, date]);
}
