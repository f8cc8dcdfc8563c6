import type { DateRange } from '@/lib/records/fields';
import {
  addDays,
  getDaysBetween,
  getMonthRange,
  getWeekStart,
  listDates,
  toDayNumber
} from '@/utils/dates';

/** An item with no colour is nobody’s. */
export type GridItem = DateRange & { title: string; colors: string[]; repeats: boolean };

export type Bar = { item: GridItem; column: number; length: number; lane: number };

export type WeekLayout = {
  days: { date: string; count: number; hiddenCount: number }[];
  bars: Bar[];
};

export const LANES = 3;
const MOST_DOTS = 4;

/** The whole weeks that hold a month. */
export function getGridRange(month: string, firstWeekday: number): DateRange {
  const { from, to } = getMonthRange(month);
  return { from: getWeekStart(from, firstWeekday), to: addDays(getWeekStart(to, firstWeekday), 6) };
}

/** One-off events come first, then people’s repeating ones, and a daily stand-up last. */
function getRank({ repeats, colors }: GridItem): number {
  if (!repeats) return 0;
  return colors.length ? 1 : 2;
}

/** Within a rank long bars go first, so that short ones fill the gaps. */
function comparePieces(a: Omit<Bar, 'lane'>, b: Omit<Bar, 'lane'>): number {
  return (
    getRank(a.item) - getRank(b.item) ||
    b.length - a.length ||
    Math.sign(b.item.colors.length) - Math.sign(a.item.colors.length)
  );
}

function layOutWeek(weekStart: string, pieces: Omit<Bar, 'lane'>[]): WeekLayout {
  const days = listDates(weekStart, 7).map((date) => ({ date, count: 0, hiddenCount: 0 }));
  const takenColumns = Array<number>(LANES).fill(0);
  const bars: Bar[] = [];
  for (const piece of pieces.sort(comparePieces)) {
    const columns = (2 ** piece.length - 1) << piece.column;
    const lane = takenColumns.findIndex((taken) => !(taken & columns));
    if (lane >= 0) {
      takenColumns[lane] = (takenColumns[lane] ?? 0) | columns;
      bars.push({ ...piece, lane });
    }
    for (const day of days.slice(piece.column, piece.column + piece.length)) {
      day.count += 1;
      if (lane < 0) day.hiddenCount += 1;
    }
  }
  // On a day that overflows, "+2" takes the last lane's place.
  const unbroken = bars.filter(({ lane, column, length }) => {
    const under = days.slice(column, column + length);
    if (lane < LANES - 1 || under.every(({ hiddenCount }) => !hiddenCount)) return true;
    for (const day of under) day.hiddenCount += 1;
    return false;
  });
  return { days, bars: unbroken };
}

export function layOutMonth(grid: DateRange, items: GridItem[]): WeekLayout[] {
  const dayCount = getDaysBetween(grid.from, grid.to) + 1;
  const origin = toDayNumber(grid.from);
  const weeks = Array.from({ length: dayCount / 7 }, (): Omit<Bar, 'lane'>[] => []);
  for (const item of items) {
    const last = Math.min(dayCount - 1, toDayNumber(item.to) - origin);
    for (
      let day = Math.max(0, toDayNumber(item.from) - origin);
      day <= last;
      day += 7 - (day % 7)
    ) {
      const column = day % 7;
      weeks[Math.floor(day / 7)]?.push({
        item,
        column,
        length: Math.min(7 - column, last - day + 1)
      });
    }
  }
  return weeks.map((pieces, index) => layOutWeek(addDays(grid.from, index * 7), pieces));
}

/** A folded day has a dot for each colour on it, and null for what is nobody's. */
export function summariseDay(
  items: GridItem[],
  date: string
): { count: number; dots: (string | null)[] } {
  const due = items.filter(({ from, to }) => from <= date && date <= to);
  const plain = due.some(({ colors }) => !colors.length) ? [null] : [];
  const dots = [...new Set(due.flatMap(({ colors }) => colors)), ...plain];
  return { count: due.length, dots: dots.slice(0, MOST_DOTS) };
}
