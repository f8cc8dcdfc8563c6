import type { DateRange } from '@/lib/records/fields';
import {
  addDays,
  getDaysBetween,
  getMonthRange,
  getWeekStart,
  listDates,
  toDayNumber
} from '@/utils/dates';

export type GridItem = DateRange & { title: string; color: string | null };

type Bar = { item: GridItem; column: number; length: number; lane: number };

export type WeekLayout = {
  days: { date: string; count: number; hiddenCount: number }[];
  bars: Bar[];
};

export const LANES = 3;

/** The whole weeks that hold a month. */
export function getGridRange(month: string, firstWeekday: number): DateRange {
  const { from, to } = getMonthRange(month);
  return { from: getWeekStart(from, firstWeekday), to: addDays(getWeekStart(to, firstWeekday), 6) };
}

function layOutWeek(weekStart: string, pieces: Omit<Bar, 'lane'>[]): WeekLayout {
  const days = listDates(weekStart, 7).map((date) => ({ date, count: 0, hiddenCount: 0 }));
  const takenColumns = Array<number>(LANES).fill(0);
  const bars: Bar[] = [];
  // Long bars go first, so that short ones fill the gaps and a bar is never broken.
  for (const piece of pieces.sort((a, b) => b.length - a.length)) {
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
