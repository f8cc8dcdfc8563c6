import type { DateRange } from '@/lib/records/fields';
import type { DayPattern } from '@/lib/records/planner';
import { type Review, type ReviewStep, type StepKey, stepKeySchema } from '@/lib/records/reviews';
import { getDayKind } from '@/rules/planner/taskFlags';
import { addDays, listDates } from '@/utils/dates';

import { getPeriodRange, type ReviewPeriod } from './periods';

const STEP_DAYS = 7;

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
