import type { Task, TaskForm } from '@/lib/records/planner';

import { getEarlier } from './recurrence';
import type { Series } from './series';
import { getSchedule } from './taskForm';

type Origin = {
  id: string;
  order: number;
  today: string;
  /** The one-off task that starts repeating, if there is one. */
  task?: Task;
};

/** Null when the form does not repeat. */
export function generateSeries(form: TaskForm, { id, order, today, task }: Origin): Series | null {
  const schedule = getSchedule(form);
  if (!schedule) return null;
  const { title, tag, time, date, endDate } = form;
  const start = { startDate: date, anchorDate: date, anchorDay: null };
  const first = { title, tag, time, date, seriesId: id, occurrenceDate: date };
  return {
    id,
    parts: [{ title, tag, time, order, ...schedule, ...start }],
    endDate,
    exceptions: [],
    // A task that was already unfinished stays so.
    missedFrom: getEarlier(today, task?.date ?? null),
    tasks: task?.done ? [{ ...task, ...first }] : []
  };
}
