import type { DateRange } from '@/lib/records/fields';
import type { DayPattern } from '@/lib/records/planner';
import { type Period, type Review, type ReviewStep, stepKeySchema } from '@/lib/records/reviews';
import { getDayKind } from '@/rules/planner/taskFlags';
import { addDays, getClampedDate, getYear, listDates, toMonthNumber } from '@/utils/dates';

/** A period is named by the one that starts: "2027-Q2" looks back on Q1 and sets goals for Q2. */
export type ReviewPeriod = Pick<Review, 'period' | 'periodKey'>;

const MONTHS_IN = { year: 12, quarter: 3, month: 1 };
const LARGEST_FIRST = ['year', 'quarter', 'month'] as const;

export const YEAR_STEP_DAYS = 7;

function getPeriodAt(period: Period, monthNumber: number): ReviewPeriod {
  const month = getClampedDate(monthNumber, 1).slice(0, 7);
  const year = month.slice(0, 4);
  const keys = { year, quarter: `${year}-Q${Math.floor((monthNumber % 12) / 3) + 1}`, month };
  return { period, periodKey: keys[period] };
}

function getFirstMonth({ period, periodKey }: ReviewPeriod): number {
  if (period === 'month') return toMonthNumber(periodKey);
  return (
    getYear(periodKey) * 12 + (period === 'quarter' ? (Number(periodKey.slice(6)) - 1) * 3 : 0)
  );
}

export function comparePeriods(a: ReviewPeriod, b: ReviewPeriod): number {
  return getFirstMonth(a) - getFirstMonth(b);
}

export function getPeriodRange(period: ReviewPeriod): DateRange {
  const first = getFirstMonth(period);
  return {
    from: getClampedDate(first, 1),
    to: addDays(getClampedDate(first + MONTHS_IN[period.period], 1), -1)
  };
}

export function getPreviousPeriod(period: ReviewPeriod): ReviewPeriod {
  return getPeriodAt(period.period, getFirstMonth(period) - 1);
}

/** Periods that start on the same day merge into the largest. */
export function getPeriodStartingIn(monthNumber: number): ReviewPeriod {
  return getPeriodAt(
    LARGEST_FIRST.find((period) => monthNumber % MONTHS_IN[period] === 0) ?? 'month',
    monthNumber
  );
}

/** The running year, quarter and month that began since the app last looked. A first look takes only this month's. */
export function getNewPeriods(today: string, lastLooked: string | null): ReviewPeriod[] {
  const month = toMonthNumber(today);
  const since = lastLooked ? toMonthNumber(lastLooked) : month - 1;
  const starts = new Set(LARGEST_FIRST.map((period) => month - (month % MONTHS_IN[period])));
  return [...starts].filter((start) => start > since).map(getPeriodStartingIn);
}

/** One step a day. A year's steps avoid days off, as far as its first week allows. */
export function generateSteps(period: ReviewPeriod, pattern: DayPattern): ReviewStep[] {
  const keys = stepKeySchema.options.slice(0, period.period === 'month' ? 3 : 5);
  const week = listDates(getPeriodRange(period).from, YEAR_STEP_DAYS);
  const isAvoided = (date: string): boolean =>
    period.period === 'year' && getDayKind(pattern, date) === 'off';
  const dates = [...week.filter((date) => !isAvoided(date)), ...week.filter(isAvoided)]
    .slice(0, keys.length)
    .sort();
  return keys.map((key, index) => ({ key, dueDate: dates[index] ?? '', done: false }));
}

/** A clock that was set ahead leaves reviews whose period is still to come. They stay hidden. */
export function hasStarted(period: ReviewPeriod, today: string): boolean {
  return getFirstMonth(period) <= toMonthNumber(today);
}

export function isOpen({ status, setAside }: Pick<Review, 'status' | 'setAside'>): boolean {
  return status !== 'done' && !setAside;
}
