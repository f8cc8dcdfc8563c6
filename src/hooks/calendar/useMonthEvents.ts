import { useAtomValue } from 'jotai';

import { zoneAtom } from '@/atoms/clock';
import { region } from '@/device/region';
import { useRead, useReadAhead, useReads } from '@/hooks/useRead';
import type { DayEvent } from '@/rules/calendar/eventDay';
import { getGridRange } from '@/rules/calendar/monthLayout';
import { needsAttention } from '@/rules/calendar/status';
import { getWhen, toWhenColumns } from '@/rules/calendar/when';
import { getHousehold } from '@/storage/calendar/people';
import { getShownEvents } from '@/storage/calendar/visibleEvents';
import type { Db } from '@/storage/schema';
import { addMonths } from '@/utils/dates';

/** The zone is an argument so that the cache keeps no times from before a journey. */
async function getMonthEvents(db: Db, month: string, _zone: string): Promise<DayEvent[]> {
  const household = await getHousehold(db);
  const events = await getShownEvents(db, getGridRange(month, region.firstWeekday), household);
  return events.map((event) => ({
    ...event,
    key: event.row.id,
    id: event.row.id,
    endTime: toWhenColumns(getWhen(event.row)).endTime,
    people: event.person ? [event.person] : [],
    calendars: household.calendars.filter(({ id }) => id === event.row.deviceCalendarId),
    place: '',
    repeats: !!event.row.seriesId,
    needsAttention: needsAttention(event.row)
  }));
}

/** The events of the whole weeks that hold a month. The months on either side are read next. */
export function useMonthEvents(month: string): DayEvent[] | undefined {
  const zone = useAtomValue(zoneAtom);
  const events = useRead(getMonthEvents, month, zone);
  const sides = events ? [1, -1] : [];
  useReadAhead(
    getMonthEvents,
    ...sides.map((by): [string, string] => [addMonths(month, by), zone])
  );
  return events;
}

/** Months in a row, as far as they have been read. The one after them is read next. */
export function useMonthsEvents(first: string, count: number): DayEvent[][] {
  const zone = useAtomValue(zoneAtom);
  const getArgs = (by: number): [string, string] => [addMonths(first, by), zone];
  const months = useReads(getMonthEvents, ...Array.from({ length: count }, (_, by) => getArgs(by)));
  const gap = months.indexOf(undefined);
  useReadAhead(getMonthEvents, ...(gap < 0 ? [getArgs(count)] : []));
  return months.slice(0, gap < 0 ? count : gap).filter((events) => !!events);
}
