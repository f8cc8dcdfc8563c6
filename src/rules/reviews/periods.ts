import type { DateRange } from '@/lib/records/fields';
import type { DayPattern } from '@/lib/records/planner';
import {
  type Period,
  type Review,
  type ReviewStep,
  type StepKey,
  stepKeySchema
} from '@/lib/records/reviews';
import { getDayKind } from '@/rules/planner/taskFlags';
import { addDays, getClampedDate, getYear, listDates, toMonthNumber } from '@/utils/dates';

/** A period is named by the one that starts: "2027-Q2" looks back on Q1 and sets goals for Q2. */
export type ReviewPeriod = Pick<Review, 'period' | 'periodKey'>;

const MONTHS_IN = { year: 12, quarter: 3, month: 1 };
const LARGEST_FIRST = ['year', 'quarter', 'month'] as const;
const STEP_DAYS = 7;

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

/** The days on which a review's steps can fall. */
export function getStepWeek(period: ReviewPeriod): DateRange {
  const { from } = getPeriodRange(period);
  return { from, to: addDays(from, STEP_DAYS - 1) };
}

/**
 * Gives a day each to the steps that are still ahead. A year's steps avoid days off, as far as its
 * first week allows.
 */
export function spreadSteps(
  review: ReviewPeriod & Pick<Review, 'steps'>,
  pattern: DayPattern,
  today: string
): ReviewStep[] {
  const isAhead = ({ dueDate, done }: ReviewStep): boolean => !done && dueDate >= today;
  const isAvoided = (date: string): boolean =>
    review.period === 'year' && getDayKind(pattern, date) === 'off';
  const taken = review.steps.filter((step) => !isAhead(step)).map(({ dueDate }) => dueDate);
  const free = listDates(getStepWeek(review).from, STEP_DAYS).filter(
    (date) => date >= today && !taken.includes(date)
  );
  const dates = [...free.filter((date) => !isAvoided(date)), ...free.filter(isAvoided)]
    .slice(0, review.steps.length - taken.length)
    .sort();
  return review.steps.map((step) =>
    isAhead(step) ? { ...step, dueDate: dates.shift() ?? step.dueDate } : step
  );
}

export function generateSteps(period: ReviewPeriod, pattern: DayPattern): ReviewStep[] {
  const { from } = getStepWeek(period);
  const steps = stepKeySchema.options
    .slice(0, period.period === 'month' ? 3 : 5)
    .map((key) => ({ key, dueDate: from, done: false }));
  return spreadSteps({ ...period, steps }, pattern, from);
}

export function isStepDone({ steps }: Pick<Review, 'steps'>, step: StepKey): boolean {
  return steps.some(({ key, done }) => key === step && done);
}
