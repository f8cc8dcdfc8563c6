import { useRead, useReadAhead, useSteadyRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import type { DateRange } from '@/lib/records/fields';
import type { HistoryFilter } from '@/lib/routes/journal';
import type { HistoryDay } from '@/rules/history/snippets';
import { findDays } from '@/storage/history/search';
import { describeDays, getWritings, type Writings } from '@/storage/history/writings';
import type { Db } from '@/storage/schema';

/** The first rows come with the dates, so that new results replace the old in one go. */
export type Found = { filter: HistoryFilter; dates: string[]; firstPage: HistoryDay[] };

export type { Writings };

const PAGE_SIZE = 20;

async function search(db: Db, filter: HistoryFilter): Promise<Found> {
  const dates = await findDays(db, filter);
  return { filter, dates, firstPage: await describeDays(db, getPageOf(dates, 0), filter) };
}

function getPageOf(dates: string[], index: number): string[] {
  const first = index - (index % PAGE_SIZE);
  return dates.slice(first, first + PAGE_SIZE);
}

/** The last results stay until the next are in. */
export function useHistory(filter: HistoryFilter): Found | undefined {
  return useSteadyRead(search, filter);
}

/** A row past the first page. Rows share one read for each page, and fetch the next page ahead. */
export function useLaterHistoryDay(
  { dates, filter }: Found,
  index: number
): HistoryDay | undefined {
  useReadAhead(describeDays, [getPageOf(dates, index + PAGE_SIZE), filter]);
  return useRead(describeDays, getPageOf(dates, index), filter)?.[index % PAGE_SIZE];
}

/** From the oldest day in History to the newest. */
export function useHistorySpan(): DateRange {
  const today = useToday();
  const dates = useRead(findDays, {});
  return { from: dates?.at(-1) ?? today, to: dates?.[0] ?? today };
}

/** The results on either side of a day. */
export function useNeighbourDays(
  date: string,
  filter: HistoryFilter
): { previous?: string; next?: string } {
  const dates = useRead(search, filter)?.dates ?? [];
  const previous = dates.find((each) => each < date);
  const next = dates.filter((each) => each > date).at(-1);
  useReadAhead(
    getWritings,
    ...[previous, next].flatMap((day): [string[]][] => (day ? [[[day]]] : []))
  );
  return { previous, next };
}

export function useWritings(date: string): Writings | undefined {
  return useRead(getWritings, [date]);
}
