import type { z } from 'zod';

import { END_BEFORE_START, type TaskForm, taskFormSchema } from '@/lib/records/planner';
import { getWeekday } from '@/utils/dates';

import { editFuture, getNewDateFault } from './futureEdits';
import { generateSeries } from './newSeries';
import { getSlot } from './occurrences';
import { getAnchorDay, getNextOccurrences } from './recurrence';
import { getPartsFrom, type Schedule, type Series, toRecords } from './series';
import { isRuleChanged, type TaskInSeries, toTaskForm } from './taskForm';

export type RepeatPreview = Schedule & {
  dayOfMonth: number;
  endDate: string | null;
  nextDates: string[];
};

const PREVIEW_COUNT = 3;

function getNextDates(series: Series, from: string): string[] {
  const stored = series.tasks.map(getSlot);
  const { parts, tasks } = toRecords({ ...series, exceptions: [...series.exceptions, ...stored] });
  const dates = [
    ...parts.flatMap((part) => getNextOccurrences(part, from, PREVIEW_COUNT)),
    ...tasks.map(({ date }) => date).filter((date) => date >= from)
  ];
  return [...new Set(dates)].sort().slice(0, PREVIEW_COUNT);
}

/** What saving the form would make of the series, with its next dates from `from`. */
export function previewRepeat(
  opened: TaskInSeries | null,
  form: TaskForm,
  from: string
): RepeatPreview | null {
  const series = opened?.series
    ? form.unit && editFuture(opened.series, opened.task, form, from)
    : generateSeries(form, { id: 'preview', order: 0, today: from });
  const part = series && getPartsFrom(series, form.date)[0];
  if (!part) return null;
  return {
    unit: part.unit,
    interval: part.interval,
    weekdays: part.weekdays.length ? part.weekdays : [getWeekday(part.anchorDate)],
    dayOfMonth: getAnchorDay(part),
    endDate: series.endDate,
    nextDates: getNextDates(series, from)
  };
}

/** The first day that a new task shows on, or undefined if its rule leaves it none. */
export function getFirstDate(form: TaskForm): string | undefined {
  return form.unit ? previewRepeat(null, form, form.date)?.nextDates[0] : form.date;
}

/** Also refuses a date that a series can't go back to, and a rule that ends before its first date. */
export function generateFormSchema(opened: TaskInSeries | null): z.ZodType<TaskForm, TaskForm> {
  return taskFormSchema.superRefine((form, context) => {
    const refuse = (field: keyof TaskForm, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    const dateFault = opened?.series && getNewDateFault(opened.series, opened.task, form.date);
    if (dateFault) refuse('date', dateFault);

    if (!form.endDate || (opened && !isRuleChanged(toTaskForm(opened), form))) return;
    if (form.endDate < form.date) refuse('endDate', END_BEFORE_START);
    else if (!context.issues.length && !getFirstDate(form))
      refuse('endDate', 'No chosen weekday comes by then. Choose a later end.');
  });
}
