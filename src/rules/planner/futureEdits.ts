// "This and future" goes by the dates that the user sees, not by where occurrences were moved from.
import { Refusal } from '@/lib/errors';
import type { Task, TaskForm } from '@/lib/records/planner';
import { addDays, getClampedDate, getDaysBetween, getWeekday, toMonthNumber } from '@/utils/dates';

import { type Details, getDetailNames, isUnedited, skipOccurrence } from './occurrenceEdits';
import { getOccurrenceId, getSlot, ONE_OFF } from './occurrences';
import { getAnchorDay, getEarlier, getLater } from './recurrence';
import {
  getPartsBefore,
  getPartsFrom,
  listOccurrences,
  type Part,
  type Series,
  withoutTask,
  withTask
} from './series';
import { getChangedDetails, getSchedule, isScheduleChanged, toTaskForm } from './taskForm';
import { getMissedFrom } from './unfinished';

const MAX_DAYS_BACK = 366;

function isMoved(task: Task): boolean {
  return getSlot(task) !== task.date;
}

/** Ticked, edited and moved occurrences survive a change to the rule. */
function survives(task: Task): boolean {
  return !isUnedited(task) || isMoved(task);
}

/** Taking away an occurrence that has come due must not turn the one before into a missed one. */
function closePast(series: Series, date: string, today: string): Series {
  if (date > today) return series;
  return { ...series, missedFrom: getLater(date, getMissedFrom(series, today)) };
}

function endOn(series: Series, endDate: string | null): Series {
  const tasks = series.tasks.filter((task) => !endDate || task.date <= endDate || survives(task));
  return { ...series, endDate, tasks };
}

function endBefore(series: Series, date: string, today: string): Series {
  return closePast(endOn(series, getEarlier(addDays(date, -1), series.endDate)), date, today);
}

function follow(task: Task, details: Details): Task {
  const own = Object.fromEntries(task.ownDetails.map((name) => [name, task[name]]));
  return { ...task, ...details, ...own };
}

function passOnDetails(series: Series, opened: Task, details: Details): Series {
  const { date } = opened;
  const later = getPartsFrom(series, date).map((part) => ({ ...part, ...details }));
  const tasks = series.tasks.map((task) => {
    if (task.id === opened.id) return opened;
    return task.date >= date && !task.done ? follow(task, details) : task;
  });
  return { ...series, parts: [...getPartsBefore(series, date), ...later], tasks };
}

/** What a new date or schedule changes in every later part. */
function getNewRhythm(
  series: Series,
  opened: Task,
  form: TaskForm
): Partial<Part> & Pick<Part, 'anchorDate'> {
  const before = toTaskForm({ task: opened, series });
  const restart = { anchorDate: form.date, anchorDay: null };
  if (!isScheduleChanged(before, form)) {
    // A series on one named weekday goes with its date.
    const hasOneDay = before.weekdays.length === 1;
    return hasOneDay ? { ...restart, weekdays: [getWeekday(form.date)] } : restart;
  }
  const schedule = getSchedule(form);
  if (form.date !== before.date || form.unit !== before.unit) return { ...schedule, ...restart };

  // The date was left alone, so the series keeps its weekday or its day of the month.
  const anchorDate = getSlot(opened);
  const [part] = getPartsFrom(series, opened.date);
  const day = part?.unit === 'month' ? getAnchorDay(part) : null;
  const isOnItsDay = !!day && getClampedDate(toMonthNumber(anchorDate), day) === anchorDate;
  return { ...schedule, anchorDate, anchorDay: isOnItsDay ? day : null };
}

/** Makes the opened task the occurrence of the date on which the new rhythm starts. */
function startWith(series: Series, opened: Task, date: string): Series {
  if (date === opened.date && !survives(opened)) return series;
  const rest = isMoved(opened) ? skipOccurrence(series, opened) : withoutTask(series, opened);
  const holder = rest.tasks.find((task) => getSlot(task) === date);
  if (holder?.date === date && isUnedited(opened)) return rest;
  if (holder) return withTask(series, opened, { date });
  const exceptions = rest.exceptions.filter((deleted) => deleted !== date);
  const id = getOccurrenceId(series.id, date);
  return withTask({ ...rest, exceptions }, opened, { id, date, occurrenceDate: date });
}

/** Every earlier occurrence that a new date goes back past must be stored, so there is a limit. */
export function getNewDateFault(series: Series, opened: Task, date: string): string | undefined {
  const from = getLater(date, series.parts[0]?.startDate ?? null);
  if (getDaysBetween(from, opened.date) <= MAX_DAYS_BACK) return undefined;
  return 'A repeating task can move back by up to a year. Check the date.';
}

function reschedule(series: Series, opened: Task, form: TaskForm, today: string): Series {
  const fault = getNewDateFault(series, opened, form.date);
  if (fault) throw new Refusal(fault);
  const from = getEarlier(opened.date, form.date);
  const rhythm = getNewRhythm(series, opened, form);
  const later = getPartsFrom(series, opened.date).map((part, index) => ({
    ...part,
    ...rhythm,
    startDate: index ? part.startDate : from
  }));
  // When the new rhythm starts among earlier occurrences, they are stored so that they stay.
  const overtaken = listOccurrences(series, { from, to: addDays(opened.date, -1) });
  const others = series.tasks.filter(
    (task) => task.date < from || (task.date >= opened.date && survives(task))
  );
  const changed = {
    ...closePast(series, from, today),
    parts: [...getPartsBefore(series, from), ...later],
    tasks: [...others, ...overtaken]
  };
  return rhythm.anchorDate === form.date ? startWith(changed, opened, form.date) : changed;
}

/** Passes on only what the form changed. */
export function editFuture(series: Series, task: Task, form: TaskForm, today: string): Series {
  const details = getChangedDetails(task, form);
  const changed = getDetailNames(details ?? {});
  const ownDetails = task.ownDetails.filter((name) => !changed.includes(name));
  const opened = { ...task, ...details, ownDetails };
  if (!form.unit) {
    const ended = endBefore(skipOccurrence(series, task), task.date, today);
    return withTask(ended, opened, { ...ONE_OFF, date: form.date });
  }

  const before = toTaskForm({ task, series });
  let edited = details ? passOnDetails(series, opened, details) : series;
  if (form.date !== before.date || isScheduleChanged(before, form))
    edited = reschedule(edited, opened, form, today);
  return form.endDate === before.endDate ? edited : endOn(edited, form.endDate);
}

/** Later occurrences that were ticked stay, as a record of what was done. */
export function deleteFuture(series: Series, opened: Task, today: string): Series {
  const goes = ({ id, date, done }: Task): boolean =>
    id === opened.id || (date >= opened.date && !done);
  const movedHere = series.tasks.filter((task) => goes(task) && getSlot(task) < opened.date);
  const tasks = series.tasks.filter((task) => !goes(task));
  const exceptions = [...series.exceptions, ...movedHere.map(getSlot)];
  return endBefore({ ...series, tasks, exceptions }, opened.date, today);
}
