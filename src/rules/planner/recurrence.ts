import type { DateRange } from '@/lib/records/fields';
import type { TaskSeries } from '@/lib/records/planner';
import { getLongestStep, getNextSteps, getSteps, type StepRule } from '@/rules/stepping';
import { addDays, getDayOfMonth } from '@/utils/dates';

export type Rhythm = Pick<TaskSeries, keyof StepRule | 'anchorDate' | 'exceptions'>;

export function getEarlier(a: string, b: string | null): string {
  return b !== null && b < a ? b : a;
}

export function getLater(a: string, b: string | null): string {
  return b !== null && b > a ? b : a;
}

function toStepRule(rhythm: Rhythm): StepRule {
  return rhythm.anchorDate ? { ...rhythm, startDate: rhythm.anchorDate } : rhythm;
}

export function getAnchorDay(
  rhythm: Pick<Rhythm, 'startDate' | 'anchorDate' | 'anchorDay'>
): number {
  return rhythm.anchorDay ?? getDayOfMonth(rhythm.anchorDate ?? rhythm.startDate);
}

/** The dates that the rhythm falls on, deleted ones too. */
function getDueDates(rhythm: Rhythm, { from, to }: DateRange): string[] {
  return getSteps(toStepRule(rhythm), { from: getLater(from, rhythm.startDate), to }, 'clamp');
}

export function getOccurrences(rhythm: Rhythm, range: DateRange): string[] {
  return getDueDates(rhythm, range).filter((date) => !rhythm.exceptions.includes(date));
}

export function getNextOccurrences(rhythm: Rhythm, from: string, count: number): string[] {
  const start = getLater(from, rhythm.startDate);
  const deleted = rhythm.exceptions.filter((date) => date >= start);
  return getNextSteps(toStepRule(rhythm), start, count + deleted.length, 'clamp')
    .filter((date) => !deleted.includes(date))
    .slice(0, count);
}

/** The first date that any of a series' parts falls on, even if that occurrence was deleted. */
export function getFirstDueDate(parts: Rhythm[]): string | undefined {
  return parts.flatMap((part) => getNextSteps(toStepRule(part), part.startDate, 1, 'clamp'))[0];
}

/** The last date up to `by` that the rhythm fell on, even if that occurrence was deleted. */
export function getLastDueDate(rhythm: Rhythm, by: string): string | null {
  const to = getEarlier(by, rhythm.endDate);
  return getDueDates(rhythm, { from: addDays(to, -getLongestStep(rhythm)), to }).at(-1) ?? null;
}

export function isDueMoreThanWeekly({ unit, interval, weekdays }: Rhythm): boolean {
  return unit === 'day' ? interval < 7 : unit === 'week' && weekdays.length > interval;
}
