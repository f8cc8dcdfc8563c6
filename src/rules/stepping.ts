import { LAST_DATE } from '@/lib/limits';
import type { DateRange } from '@/lib/records/fields';
import {
  fromDayNumber,
  getClampedDate,
  getDayOfMonth,
  getWeekday,
  toDayNumber,
  toMonthNumber
} from '@/utils/dates';

/** Every `interval` units from `startDate`, up to and including `endDate`. */
export type StepRule = {
  startDate: string;
  endDate: string | null;
  unit: 'day' | 'week' | 'month' | 'year';
  interval: number;
  /** For weeks: the days to take from each seven-day block. Sunday is 0. None means the start's. */
  weekdays?: number[] | null;
  /** For months and years: the day of the month, when it is not the start's. */
  anchorDay?: number | null;
};

/** In a month without the rule's day, a task takes the last day and an event is left out. */
export type ShortMonth = 'clamp' | 'skip';

const LONGEST_UNIT_DAYS = { day: 1, week: 7, month: 31, year: 366 };

function stepByMonths(rule: StepRule, { from, to }: DateRange, shortMonth: ShortMonth): string[] {
  const step = rule.interval * (rule.unit === 'year' ? 12 : 1);
  const day = rule.anchorDay ?? getDayOfMonth(rule.startDate);
  const first = toMonthNumber(rule.startDate);
  const last = toMonthNumber(to);
  const skipped = Math.ceil((toMonthNumber(from) - first) / step) * step;
  const dates: string[] = [];
  for (let month = first + skipped; month <= last; month += step) {
    const date = getClampedDate(month, day);
    const isLeftOut = shortMonth === 'skip' && getDayOfMonth(date) !== day;
    if (date >= from && date <= to && !isLeftOut) dates.push(date);
  }
  return dates;
}

/** How many days into each step its dates fall. */
function getDayOffsets({ unit, weekdays, startDate }: StepRule): number[] {
  if (unit !== 'week' || !weekdays?.length) return [0];
  const start = getWeekday(startDate);
  return [0, 1, 2, 3, 4, 5, 6].filter((offset) => weekdays.includes((start + offset) % 7));
}

function stepByDays(rule: StepRule, range: DateRange): string[] {
  const step = getLongestStep(rule);
  const offsets = getDayOffsets(rule);
  const first = toDayNumber(rule.startDate);
  const from = toDayNumber(range.from);
  const to = toDayNumber(range.to);
  const skipped = Math.floor((from - first) / step) * step;
  const dates: string[] = [];
  for (let block = first + skipped; block <= to; block += step) {
    for (const offset of offsets) {
      const day = block + offset;
      if (day >= from && day <= to) dates.push(fromDayNumber(day));
    }
  }
  return dates;
}

/** The most days that one step can take. */
export function getLongestStep({ unit, interval }: Pick<StepRule, 'unit' | 'interval'>): number {
  return LONGEST_UNIT_DAYS[unit] * interval;
}

/** The rule's dates in a range. It jumps straight there, so a rule costs the same at any age. */
export function getSteps(rule: StepRule, range: DateRange, shortMonth: ShortMonth): string[] {
  const end = rule.endDate ?? LAST_DATE;
  const from = range.from > rule.startDate ? range.from : rule.startDate;
  const to = range.to < end ? range.to : end;
  if (from > to) return [];
  return rule.unit === 'day' || rule.unit === 'week'
    ? stepByDays(rule, { from, to })
    : stepByMonths(rule, { from, to }, shortMonth);
}

/** The rule's first dates on or after `from`. There are fewer than `count` if it ends sooner. */
export function getNextSteps(
  rule: StepRule,
  from: string,
  count: number,
  shortMonth: ShortMonth
): string[] {
  const last = toDayNumber(rule.endDate ?? LAST_DATE);
  for (let reach = (count + 1) * getLongestStep(rule); ; reach *= 2) {
    const to = Math.min(toDayNumber(from) + reach, last);
    const dates = getSteps(rule, { from, to: fromDayNumber(to) }, shortMonth);
    if (dates.length >= count || !(to < last)) return dates.slice(0, count);
  }
}
