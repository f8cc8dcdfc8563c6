import type { DateRange } from '@/lib/records/fields';
import type { TaskSeries } from '@/lib/records/planner';
import {
  addDays,
  fromDayNumber,
  getClampedDate,
  getDayOfMonth,
  toDayNumber,
  toMonthNumber
} from '@/utils/dates';

export type Rhythm = Omit<TaskSeries, 'id' | 'title' | 'tag'>;

const LONGEST_UNIT_DAYS = 31;

export function getAnchorDay(rhythm: Rhythm): number {
  return rhythm.anchorDay ?? getDayOfMonth(rhythm.startDate);
}

function getMonthlyDates(rhythm: Rhythm, from: string, to: string): string[] {
  const first = toMonthNumber(rhythm.startDate);
  const skipped = Math.ceil((toMonthNumber(from) - first) / rhythm.interval) * rhythm.interval;
  const dates: string[] = [];
  for (let month = first + skipped; month <= toMonthNumber(to); month += rhythm.interval) {
    const date = getClampedDate(month, getAnchorDay(rhythm));
    if (date >= from && date <= to) dates.push(date);
  }
  return dates;
}

function getEvenlySpacedDates(rhythm: Rhythm, from: string, to: string): string[] {
  const step = rhythm.interval * (rhythm.unit === 'week' ? 7 : 1);
  const first = toDayNumber(rhythm.startDate);
  const last = toDayNumber(to);
  const skipped = Math.ceil((toDayNumber(from) - first) / step) * step;
  const dates: string[] = [];
  for (let day = first + skipped; day <= last; day += step) dates.push(fromDayNumber(day));
  return dates;
}

/** Jumps straight to the range, so a series costs the same at any age. */
export function getOccurrences(rhythm: Rhythm, range: DateRange): string[] {
  const from = range.from > rhythm.startDate ? range.from : rhythm.startDate;
  const to = rhythm.endDate && rhythm.endDate < range.to ? rhythm.endDate : range.to;
  if (from > to) return [];
  const getDates = rhythm.unit === 'month' ? getMonthlyDates : getEvenlySpacedDates;
  return getDates(rhythm, from, to).filter((date) => !rhythm.exceptions.includes(date));
}

export function getFirstOccurrences(rhythm: Rhythm, count: number): string[] {
  const reach = (count + rhythm.exceptions.length) * rhythm.interval * LONGEST_UNIT_DAYS;
  const range = { from: rhythm.startDate, to: addDays(rhythm.startDate, reach) };
  return getOccurrences(rhythm, range).slice(0, count);
}

export function describeRhythm(rhythm: Rhythm, weekdayName: string): string {
  const { unit, interval } = rhythm;
  const every = interval === 1 ? `Every ${unit}` : `Every ${interval} ${unit}s`;
  if (unit === 'day') return every;
  if (unit === 'week') return `${every} on ${weekdayName}`;
  const day = getAnchorDay(rhythm);
  return `${every} on day ${day}${day > 28 ? ', or the last day of a shorter month' : ''}`;
}
