// The dates of a repeating event, as the app works them out until the phone has the series.
import type { EventContent, EventRow, Repeat, When } from '@/lib/records/calendar';
import type { DateRange } from '@/lib/records/fields';
import { getNextSteps, getSteps, type StepRule } from '@/rules/stepping';
import {
  addDays,
  getClampedDate,
  getDayOfMonth,
  getDaysBetween,
  toMonthNumber,
  widenRange
} from '@/utils/dates';

import { getSpan, getWhen, isSameWhen, toWhenColumns, type WhenColumns } from './when';

/** `date` is the rule's own date, which names the occurrence even after travel has shifted it. */
type SeriesDate = { date: string; when: When };

const DATE_SUFFIX = /@(\d{4}-\d\d-\d\d)$/;

function toRule(startDate: string, { unit, interval, until }: Repeat): StepRule {
  return { startDate, endDate: until, unit, interval };
}

/** The same times of day on another date, whatever the clocks do in between. */
function moveTo(first: WhenColumns, startDate: string): When {
  const endDate = addDays(startDate, getDaysBetween(first.startDate, first.endDate));
  return getWhen({ ...first, startDate, endDate, startAt: null, endAt: null });
}

export function generateDateId(seriesRowId: string, date: string): string {
  return `${seriesRowId}@${date}`;
}

export function splitDateId(id: string): { rowId: string; date: string | null } {
  return { rowId: id.replace(DATE_SUFFIX, ''), date: DATE_SUFFIX.exec(id)?.[1] ?? null };
}

export function getNextDates(
  startDate: string,
  repeat: Repeat,
  from: string,
  count: number
): string[] {
  return getNextSteps(toRule(startDate, repeat), from, count, 'skip');
}

export function getWhenOn(row: EventRow, date: string): When {
  const first = toWhenColumns(getWhen(row));
  return moveTo(first, addDays(date, getDaysBetween(row.startDate, first.startDate)));
}

/** Every date that may touch the range. An event that does not repeat has its one. */
export function listSeriesDates(row: EventRow, { from, to }: DateRange): SeriesDate[] {
  const when = getWhen(row);
  if (!row.repeat) return [{ date: row.startDate, when }];
  const first = toWhenColumns(when);
  const shift = getDaysBetween(row.startDate, first.startDate);
  const length = getDaysBetween(first.startDate, first.endDate);
  const starts = widenRange({ from: addDays(from, -length), to }, Math.abs(shift));
  return getSteps(toRule(row.startDate, row.repeat), starts, 'skip')
    .filter((date) => !row.skippedDates.includes(date))
    .map((date) => ({ date, when: moveTo(first, addDays(date, shift)) }));
}

/** Whether the event, or one of its repeats, is at that time. */
export function isDateOf(
  { when, repeat }: Pick<EventContent, 'when' | 'repeat'>,
  other: When
): boolean {
  if (isSameWhen(when, other)) return true;
  if (!repeat) return false;
  const first = toWhenColumns(when);
  const { from } = getSpan(other);
  const [date] = getSteps(toRule(first.startDate, repeat), { from, to: from }, 'skip');
  return !!date && isSameWhen(moveTo(first, date), other);
}

function countsMonths({ unit }: Repeat): boolean {
  return unit === 'month' || unit === 'year';
}

/**
 * Where a series starts once its date `from` is moved to `to`, perhaps with a new rhythm. It
 * reaches back about as far as before, and `to` is always one of its dates.
 */
export function getMovedStart(startDate: string, repeat: Repeat, { from, to }: DateRange): string {
  const step = repeat.interval * { day: 1, week: 7, month: 1, year: 12 }[repeat.unit];
  if (!countsMonths(repeat))
    return addDays(to, -step * Math.max(0, Math.floor(getDaysBetween(startDate, from) / step)));
  const day = getDayOfMonth(to);
  const steps = Math.floor((toMonthNumber(from) - toMonthNumber(startDate)) / step);
  for (let back = steps; back > 0; back--) {
    const date = getClampedDate(toMonthNumber(to) - back * step, day);
    if (getDayOfMonth(date) === day) return date;
  }
  return to;
}

/** Where another date of the series goes in that move. */
export function getMovedDate(date: string, repeat: Repeat, { from, to }: DateRange): string {
  if (!countsMonths(repeat)) return addDays(date, getDaysBetween(from, to));
  const month = toMonthNumber(date) + toMonthNumber(to) - toMonthNumber(from);
  return getClampedDate(month, getDayOfMonth(to));
}
