import { dequal } from 'dequal';

import { LAST_DATE } from '@/lib/limits';
import { isoDate } from '@/lib/records/fields';
import type { SeriesScope, Task, TaskForm } from '@/lib/records/planner';
import { getRealChanges } from '@/utils/changes';
import { addDays, getLocalDate, getLocalTime } from '@/utils/dates';

import type { Details } from './occurrenceEdits';
import { getEarlier } from './recurrence';
import { getPartsFrom, type Schedule, type Series } from './series';

/** A task with the series that it repeats in, if any. */
export type TaskInSeries = { task: Task; series: Series | null };

const SUGGESTED_SPAN_DAYS = 91;
const NO_REPEAT = { unit: null, interval: 1, weekdays: [], endDate: null };

export function generateTaskForm(date: string): TaskForm {
  return { title: '', date, tag: null, time: null, ...NO_REPEAT };
}

/** The next full hour today, and nine o’clock on any other day. */
export function suggestTime(date: string, now: Date): string {
  if (date !== getLocalDate(now)) return '09:00';
  const hour = Number(getLocalTime(now).slice(0, 2)) + 1;
  return hour < 24 ? `${String(hour).padStart(2, '0')}:00` : '23:59';
}

export function suggestEnd({ date }: TaskForm, today: string): string {
  return getEarlier(addDays(isoDate.safeParse(date).data ?? today, SUGGESTED_SPAN_DAYS), LAST_DATE);
}

export function getSchedule({
  unit,
  interval,
  weekdays
}: Pick<TaskForm, keyof Schedule>): Schedule | null {
  return unit && { unit, interval, weekdays: unit === 'week' ? [...weekdays].sort() : [] };
}

export function toTaskForm({ task, series }: TaskInSeries): TaskForm {
  const { title, date, tag, time } = task;
  const part = series && getPartsFrom(series, date)[0];
  const repeat = part && { ...getSchedule(part), endDate: series.endDate };
  return { title, date, tag, time, ...NO_REPEAT, ...repeat };
}

export function getChangedDetails(task: Task, { title, tag, time }: TaskForm): Details | null {
  return getRealChanges(task, { title, tag, time });
}

export function isScheduleChanged(before: TaskForm, form: TaskForm): boolean {
  return !dequal(getSchedule(before), getSchedule(form));
}

export function isRuleChanged(before: TaskForm, form: TaskForm): boolean {
  return isScheduleChanged(before, form) || before.endDate !== form.endDate;
}

/** One occurrence has no rule of its own, and only one can be moved past the series' end. */
export function getEditScopes(before: TaskForm, form: TaskForm): SeriesScope[] {
  if (isRuleChanged(before, form)) return ['future'];
  return form.endDate && form.date > form.endDate ? ['this'] : ['this', 'future'];
}
