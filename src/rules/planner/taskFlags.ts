import { dayKindLabels } from '@/lib/labels/planner';
import { LAST_DATE } from '@/lib/limits';
import type { DayKind, DayPattern, DayType, Tag, Task, Weekday } from '@/lib/records/planner';
import { addDays, getWeekday, listDates } from '@/utils/dates';

export const MOVE_REACH_DAYS = 366;

const MATCHING_KINDS: Record<Tag, DayKind[]> = {
  work: ['work', 'hybrid'],
  home: ['home', 'hybrid'],
  hybrid: ['work', 'hybrid', 'home']
};

export function getUsualKind({ weekdayDefaults }: DayType, date: string): DayKind {
  return weekdayDefaults[String(getWeekday(date)) as Weekday];
}

export function getDayKind(pattern: DayPattern, date: string): DayKind {
  const override = pattern.overrides.find((each) => each.date === date);
  return override?.type ?? getUsualKind(pattern, date);
}

/** Why the task does not suit its day, or null when it does. */
export function getFlag({ tag, done }: Pick<Task, 'tag' | 'done'>, kind: DayKind): string | null {
  if (!tag || done || MATCHING_KINDS[tag].includes(kind)) return null;
  return `${dayKindLabels[tag].name} task on a ${dayKindLabels[kind].day.toLowerCase()}`;
}

export function getEarliestMove(task: Task, today: string): string {
  return task.date < today ? today : addDays(task.date, 1);
}

/** The day after the task's own, and never before the real tomorrow. */
export function getNextDay(task: Task, today: string): string {
  return addDays(task.date < today ? today : task.date, 1);
}

export function findMatchingDay(task: Task, pattern: DayPattern, from: string): string | undefined {
  return listDates(from, MOVE_REACH_DAYS).find(
    (date) => date <= LAST_DATE && !getFlag(task, getDayKind(pattern, date))
  );
}
