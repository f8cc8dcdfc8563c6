import { useState } from 'react';

import { region } from '@/device/region';
import { useRead } from '@/hooks/useRead';
import {
  type AgendaItem,
  getCalendarItems,
  listAgenda,
  startAgendaOn
} from '@/rules/calendar/agenda';
import { getGridRange } from '@/rules/calendar/monthLayout';
import { getAnniversaries } from '@/storage/anniversaries/anniversaries';
import { addMonths, getMonthRange } from '@/utils/dates';

import { useCalendarFilter } from './useCalendarFilter';
import { useMonthsEvents } from './useMonthEvents';
import { useSyncedRange } from './useSyncedRange';

type Agenda = {
  items: AgendaItem[];
  /** The month that the list ends with, once all of it has been read. */
  lastMonth: string | null;
  runOn: () => void;
};

const MONTHS_AT_FIRST = 2;

/** What is planned from a day to the end of the next month, and further on request. */
export function useAgenda(from: string): Agenda {
  const month = from.slice(0, 7);
  const [reach, setReach] = useState({ month, count: MONTHS_AT_FIRST });
  const count = reach.month === month ? reach.count : MONTHS_AT_FIRST;
  const lastMonth = addMonths(month, count - 1);

  const months = useMonthsEvents(month, count);
  const anniversaries = useRead(getAnniversaries);
  const { chosen } = useCalendarFilter();
  useSyncedRange({
    from: getGridRange(month, region.firstWeekday).from,
    to: getGridRange(lastMonth, region.firstWeekday).to
  });

  const items = months.flatMap((events, by) => {
    const range = getMonthRange(addMonths(month, by));
    return listAgenda(range, getCalendarItems(range, events, anniversaries ?? [], chosen));
  });
  const isRead = months.length === count;
  return {
    items: startAgendaOn(items, from),
    lastMonth: isRead ? lastMonth : null,
    runOn: () => isRead && setReach({ month, count: count + 1 })
  };
}
