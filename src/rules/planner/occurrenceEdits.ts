import type { Task, TaskDetail } from '@/lib/records/planner';

import { getSlot } from './occurrences';
import { getPartsFrom, listOccurrences, type Series, withoutTask, withTask } from './series';

export type Details = Partial<Pick<Task, TaskDetail>>;

export function getDetailNames(details: Details): TaskDetail[] {
  return Object.keys(details) as TaskDetail[];
}

/** Nothing would be lost if another occurrence took its place. */
export function isUnedited({ done, ownDetails }: Task): boolean {
  return !done && !ownDetails.length;
}

export function skipOccurrence(series: Series, task: Task): Series {
  const exceptions = [...new Set([...series.exceptions, getSlot(task)])];
  return { ...withoutTask(series, task), exceptions };
}

/** A detail that is set back to the series' own follows the series again. */
export function editOccurrence(series: Series, task: Task, details: Details): Series {
  const [part] = getPartsFrom(series, task.date);
  const changed = getDetailNames(details);
  const ownDetails = [
    ...task.ownDetails.filter((name) => !changed.includes(name)),
    ...changed.filter((name) => details[name] !== part?.[name])
  ];
  return withTask(series, task, { ...details, ownDetails });
}

/** An unedited occurrence is skipped instead, if the day already has one of its series. */
export function moveOccurrence(series: Series, task: Task, date: string): Series {
  const isTaken = listOccurrences(series, { from: date, to: date }).some(
    ({ id }) => id !== task.id
  );
  return isTaken && isUnedited(task)
    ? skipOccurrence(series, task)
    : withTask(series, task, { date });
}
