import type { DateRange } from '@/lib/records/fields';
import { getDaysBetween } from '@/utils/dates';

export const PROGRESS_DAYS = 28;

/** On how many days something was done, and the first of them. */
export type Tally = { count: number; firstDate: string | null };

/** "8 of 28 days". */
export type DayCount = { count: number; days: number };

export type Figures = {
  journal: DayCount;
  tasksDone: number;
  habits: (DayCount & { id: string; name: string })[];
};

export type HabitProgress = { id: string; name: string; archived: boolean; dates: string[] };

/** The days of the last four weeks that have an entry, and those on which each habit was ticked. */
export type Progress = { journalDates: string[]; habits: HabitProgress[] };

/** Days before the beginning are not counted, unless an earlier one was filled in. */
export function countDays({ from, to }: DateRange, begun: string, tally: Tally): DayCount {
  const first = tally.firstDate && tally.firstDate < begun ? tally.firstDate : begun;
  const days = getDaysBetween(first > from ? first : from, to) + 1;
  return { count: tally.count, days: Math.max(0, days) };
}

export function isEmptyPeriod({ journal, tasksDone, habits }: Figures): boolean {
  return !journal.count && !tasksDone && habits.every(({ count }) => !count);
}

/** How the habit that carries a goal is going: "Walk · 5 of the last 7 days". */
export function describeHabit({ name, archived, dates }: HabitProgress, today: string): string {
  if (archived) return `${name} · archived`;
  const count = dates.filter((date) => getDaysBetween(date, today) < 7).length;
  return `${name} · ${count} of the last 7 days`;
}
