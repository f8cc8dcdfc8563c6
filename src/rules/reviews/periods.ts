import type { DateRange } from '@/lib/records/fields';
import type { Period, Review } from '@/lib/records/reviews';
import { addDays, getClampedDate, getYear, toMonthNumber } from '@/utils/dates';

/** A period is named by the one that starts: "2027-Q2" looks back on Q1 and sets goals for Q2. */
export type ReviewPeriod = Pick<Review, 'period' | 'periodKey'>;

const MONTHS_IN = { year: 12, quarter: 3, month: 1 };
const LARGEST_FIRST = ['year', 'quarter', 'month'] as const;

function getPeriodAt(period: Period, monthNumber: number): ReviewPeriod {
  const month = getClampedDate(monthNumber, 1).slice(0, 7);
  const year = month.slice(0, 4);
  const keys = { year, quarter: `${year}-Q${Math.floor((monthNumber % 12) / 3) + 1}`, month };
  return { period, periodKey: keys[period] };
}

export function getFirstMonth({ period, periodKey }: ReviewPeriod): number {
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

/** The days that a review looks back on. */
export function getReviewedRange(period: ReviewPeriod): DateRange {
  return getPeriodRange(getPreviousPeriod(period));
}

/** Periods that start on the same day merge into the largest. */
export function getPeriodStartingIn(monthNumber: number): ReviewPeriod {
  return getPeriodAt(
    LARGEST_FIRST.find((period) => monthNumber % MONTHS_IN[period] === 0) ?? 'month',
    monthNumber
  );
}

/** The year, quarter and month that are running in that month. */
export function getRunningPeriods(monthNumber: number): ReviewPeriod[] {
  const starts = LARGEST_FIRST.map((period) => monthNumber - (monthNumber % MONTHS_IN[period]));
  return [...new Set(starts)].map(getPeriodStartingIn);
}

/** A clock that was set ahead leaves reviews whose period is still to come. They stay hidden. */
export function hasStarted(period: ReviewPeriod, today: string): boolean {
  return getFirstMonth(period) <= toMonthNumber(today);
}

export function isOpen({ status, setAside }: Pick<Review, 'status' | 'setAside'>): boolean {
  return status !== 'done' && !setAside;
}
