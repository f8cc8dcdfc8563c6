import type { DateRange } from '@/lib/records/fields';
import { addDays } from '@/utils/dates';

type RecentReads = {
  add: (range: DateRange) => void;
  clear: () => void;
  /** The range without the days at either end that were just read. Null when all of it was. */
  getUnread: (range: DateRange) => DateRange | null;
};

const FRESH_MS = 60_000;

/** Remembers which dates were just read from the phone, so that paging does not read them again. */
export function createRecentReads(): RecentReads {
  let reads: (DateRange & { at: number })[] = [];
  const find = (date: string): DateRange | undefined =>
    reads.find(({ from, to }) => from <= date && date <= to);

  return {
    add: (range) => void reads.push({ ...range, at: performance.now() }),
    clear: () => void (reads = []),
    getUnread({ from, to }) {
      reads = reads.filter(({ at }) => performance.now() - at < FRESH_MS);
      for (let read = find(from); read; read = find(from)) from = addDays(read.to, 1);
      for (let read = find(to); read; read = find(to)) to = addDays(read.from, -1);
      return from <= to ? { from, to } : null;
    }
  };
}
