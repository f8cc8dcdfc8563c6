import type { DateRange } from '@/lib/records/fields';
import type { Task, TaskSeries } from '@/lib/records/planner';
import { compareText } from '@/utils/lists';

import { getOccurrences } from './recurrence';

/** Rows of the two tables that a list of tasks is worked out from. */
export type TaskRecords = { parts: TaskSeries[]; tasks: Task[] };

export const ONE_OFF = { seriesId: null, occurrenceDate: null, ownDetails: [] };

export function getSeriesId(part: TaskSeries): string {
  return part.partOf ?? part.id;
}

/** The id is derived, so a row keeps its identity when ticking it stores it. */
export function getOccurrenceId(seriesId: string, slot: string): string {
  return `${seriesId}/${slot}`;
}

function generateOccurrence(part: TaskSeries, date: string): Task {
  const seriesId = getSeriesId(part);
  return {
    id: getOccurrenceId(seriesId, date),
    title: part.title,
    date,
    tag: part.tag,
    done: false,
    seriesId,
    reviewId: null,
    time: part.time,
    order: part.order,
    occurrenceDate: date,
    ownDetails: []
  };
}

/** The date in its series that a task stands for, wherever it has been moved. */
export function getSlot(task: Task): string {
  return task.occurrenceDate ?? task.date;
}

/** By date; within a day, timed tasks by their time and then the rest in the user's order. */
function compareTasks(a: Task, b: Task): number {
  return (
    compareText(a.date, b.date) ||
    compareText(a.time ?? '24:00', b.time ?? '24:00') ||
    a.order - b.order ||
    // Storing an occurrence must not make it change places with its equals.
    compareText(b.seriesId ?? '', a.seriesId ?? '') ||
    compareText(getSlot(a), getSlot(b))
  );
}

/** Every task that the user sees in a range. A stored occurrence replaces the generated one. */
export function listTasks({ parts, tasks }: TaskRecords, range: DateRange): Task[] {
  const replaced = new Set(
    tasks.flatMap((task) => (task.seriesId ? getOccurrenceId(task.seriesId, getSlot(task)) : []))
  );
  return parts
    .flatMap((part) => getOccurrences(part, range).map((date) => generateOccurrence(part, date)))
    .filter(({ id }) => !replaced.has(id))
    .concat(tasks.filter(({ date }) => date >= range.from && date <= range.to))
    .sort(compareTasks);
}
