import type { Task, TaskForm, TaskSeries } from '@/lib/records/planner';

import { getAnchorDay, type Rhythm } from './recurrence';

/** A task with the series that it repeats in, if any. */
export type TaskInSeries = { task: Task; series: TaskSeries | null };

/** The id is derived, so a row keeps its identity when ticking it stores it. */
export function generateOccurrence(
  series: Pick<TaskSeries, 'id' | 'title' | 'tag'>,
  date: string
): Task {
  return {
    id: `${series.id}:${date}`,
    title: series.title,
    date,
    tag: series.tag,
    done: false,
    seriesId: series.id,
    reviewId: null,
    occurrenceDate: date
  };
}

/** The date in its series that a task stands for, wherever it has been moved. */
export function getSlot(task: Task): string {
  return task.occurrenceDate ?? task.date;
}

export function toTaskForm({ task, series }: TaskInSeries): TaskForm {
  const { title, date, tag } = task;
  const endDate = series?.endDate ?? null;
  return {
    title,
    date,
    tag,
    unit: series?.unit ?? null,
    interval: series?.interval ?? 1,
    // An occurrence may have been moved past the end, which the form would refuse.
    endDate: endDate && endDate < date ? date : endDate
  };
}

export function isRuleChanged(opened: TaskInSeries, form: TaskForm): boolean {
  const before = toTaskForm(opened);
  return (
    before.unit !== form.unit ||
    before.interval !== form.interval ||
    before.endDate !== form.endDate
  );
}

export function isRhythmKept({ task, series }: TaskInSeries, form: TaskForm): boolean {
  return form.date === task.date && form.unit === series?.unit && form.interval === series.interval;
}

/** The rhythm from the opened task onwards, once the form is saved. */
export function generateRhythm(opened: TaskInSeries | null, form: TaskForm): Rhythm | null {
  const { date, unit, interval, endDate } = form;
  if (!unit) return null;
  const fresh = { startDate: date, unit, interval, endDate, exceptions: [], anchorDay: null };
  if (!opened?.series || date !== opened.task.date) return fresh;

  const { task, series } = opened;
  const slot = getSlot(task);
  const anchorDay = unit === 'month' && series.unit === 'month' ? getAnchorDay(series) : null;
  if (!isRhythmKept(opened, form)) return date === slot ? { ...fresh, anchorDay } : fresh;

  const end = endDate === toTaskForm(opened).endDate ? series.endDate : endDate;
  return {
    ...fresh,
    startDate: slot,
    endDate: end && end < slot ? slot : end,
    exceptions: series.exceptions.filter((skipped) => skipped > slot),
    anchorDay
  };
}
