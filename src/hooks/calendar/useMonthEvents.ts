import { useAtomValue } from 'jotai';

import { zoneAtom } from '@/atoms/clock';
import { region } from '@/device/region';
import { useRead, useReadAhead, useReads } from '@/hooks/useRead';
import { getGridRange } from '@/rules/calendar/monthLayout';
import type { ShownEvent } from '@/rules/calendar/shownEvents';
import { getHousehold } from '@/storage/calendar/people';
import { getShownEvents } from '@/storage/calendar/visibleEvents';
import type { Db } from '@/storage/schema';
import { addMonths } from '@/utils/dates';

/** The zone is an argument so that the cache keeps no times from before a journey. */
async function getMonthEvents(db: Db, month: string, _zone: string): Promise<ShownEvent[]> {
  return getShownEvents(db, getGridRange(month, region.firstWeekday), await getHousehold(db));
}

/** The events of the whole weeks that hold a month. The months given after it are read next. */
export function useMonthEvents(month: string, ...likelyNext: string[]): ShownEvent[] | undefined {
  const zone = useAtomValue(zoneAtom);
  const events = useRead(getMonthEvents, month, zone);
  const ahead = events ? likelyNext : [];
  useReadAhead(getMonthEvents, ...ahead.map((each): [string, string] => [each, zone]));
  return events;
}

/** Months in a row, as far as they have been read. The one after them is read next. */
export function useMonthsEvents(first: string, count: number): ShownEvent[][] {
  const zone = useAtomValue(zoneAtom);
  const getArgs = (by: number): [string, string] => [addMonths(first, by), zone];
  const months = useReads(getMonthEvents, ...Array.from({ length: count }, (_, by) => getArgs(by)));
  const gap = months.indexOf(undefined);
  const read = months.slice(0, gap < 0 ? count : gap).filter((events) => !!events);
  useReadAhead(getMonthEvents, ...(read.length === count ? [getArgs(count)] : []));
  return read;
}
