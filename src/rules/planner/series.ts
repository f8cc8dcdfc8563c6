import type { DateRange } from '@/lib/records/fields';
import type { Task, TaskDetail, TaskSeries } from '@/lib/records/planner';
import { addDays } from '@/utils/dates';

import { getSlot, listTasks, ONE_OFF, type TaskRecords } from './occurrences';
import { getFirstDueDate } from './recurrence';

export type Schedule = Pick<TaskSeries, 'unit' | 'interval' | 'weekdays'>;

/** What a series is like from `startDate` until its next part starts. */
export type Part = Schedule &
  Pick<TaskSeries, TaskDetail | 'order' | 'startDate' | 'anchorDay'> & { anchorDate: string };

/**
 * A series as the user knows it, however often it was edited: it has one end and one list of
 * deleted dates. Edits work on this form, so none of them can miss a part.
 */
export type Series = Pick<TaskSeries, 'id' | 'endDate' | 'exceptions' | 'missedFrom'> & {
  parts: Part[];
  /** The occurrences that are stored. */
  tasks: Task[];
};

/** The first and last parts also keep the deleted dates that lie beyond the series. */
function getExceptionsOf(parts: { startDate: string }[], index: number, dates: string[]): string[] {
  const from = index > 0 ? parts[index]?.startDate : undefined;
  const before = parts[index + 1]?.startDate;
  return dates.filter((date) => (!from || date >= from) && (!before || date < before));
}

/** Takes the parts in the order of their dates. */
export function toSeries(id: string, records: TaskRecords): Series {
  const parts = records.parts.map((part, index) => {
    const previousEnd = records.parts[index - 1]?.endDate;
    const startDate = previousEnd ? addDays(previousEnd, 1) : part.startDate;
    return { ...part, startDate, anchorDate: part.anchorDate ?? part.startDate };
  });
  return {
    id,
    parts,
    endDate: parts.at(-1)?.endDate ?? null,
    missedFrom: parts.at(-1)?.missedFrom ?? null,
    exceptions: parts.flatMap(({ exceptions }, index) => getExceptionsOf(parts, index, exceptions)),
    tasks: records.tasks
  };
}

/** A series that ends before it is ever due is gone, and its stored tasks stop repeating. */
export function toRecords(series: Series): TaskRecords {
  const { id, missedFrom, tasks } = series;
  const kept = series.parts.filter((part) => !series.endDate || part.startDate <= series.endDate);
  const parts = kept.map((part, index): TaskSeries => {
    const next = kept[index + 1];
    const endDate = next ? addDays(next.startDate, -1) : series.endDate;
    const { anchorDate } = part;
    const startsAtAnchor = anchorDate >= part.startDate && (!endDate || anchorDate <= endDate);
    return {
      ...part,
      ...(startsAtAnchor && { startDate: anchorDate, anchorDate: null }),
      id: index ? `${id}/${part.startDate}` : id,
      partOf: index ? id : null,
      endDate,
      exceptions: getExceptionsOf(kept, index, series.exceptions),
      missedFrom
    };
  });
  if (getFirstDueDate(parts)) return { parts, tasks };
  return { parts: [], tasks: tasks.map((task) => ({ ...task, ...ONE_OFF })) };
}

export function getPartsBefore({ parts }: Series, date: string): Part[] {
  return parts.filter(({ startDate }) => startDate < date);
}

/** A part that is running on the date is cut to start there. */
export function getPartsFrom({ parts }: Series, date: string): Part[] {
  const running = parts.filter(({ startDate }) => startDate <= date).at(-1);
  const later = parts.filter(({ startDate }) => startDate > date);
  return running ? [{ ...running, startDate: date }, ...later] : later;
}

export function listOccurrences(series: Series, range: DateRange): Task[] {
  return listTasks(toRecords(series), range);
}

export function withoutTask(series: Series, task: Task): Series {
  return { ...series, tasks: series.tasks.filter(({ id }) => id !== task.id) };
}

/** Stores an occurrence with these changes. */
export function withTask(series: Series, task: Task, changes: Partial<Task>): Series {
  const stored = { ...task, occurrenceDate: getSlot(task), ...changes };
  return { ...series, tasks: [...withoutTask(series, task).tasks, stored] };
}
