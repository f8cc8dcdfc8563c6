import { generateId } from '@/device/ids';
import {
  type SeriesScope,
  type Task,
  type TaskForm,
  taskFormSchema,
  type TaskSeries,
  taskSeriesSchema
} from '@/lib/records/planner';
import {
  generateRhythm,
  getSlot,
  isRhythmKept,
  type TaskInSeries
} from '@/rules/planner/occurrences';
import type { Db } from '@/storage/schema';
import { anyOf, fromIncoming } from '@/storage/sqlParts';
import { addDays } from '@/utils/dates';
import { chunk, groupBy } from '@/utils/lists';

import { createTask, getSeries, updateTask } from './tasks';

export type Undo = (db: Db) => Promise<void>;

type Occurrence = { task: Task; series: TaskSeries };

const ONE_OFF = { seriesId: null, occurrenceDate: null };

function getIds(tasks: Task[]): string[] {
  return tasks.map(({ id }) => id);
}

async function putSeries(db: Db, series: TaskSeries): Promise<void> {
  await db
    .insertInto('taskSeries')
    .values(taskSeriesSchema.parse(series))
    .onConflict((clash) => clash.column('id').doUpdateSet(fromIncoming(['endDate', 'exceptions'])))
    .execute();
}

async function putTasks(db: Db, tasks: Task[]): Promise<void> {
  for (const some of chunk(tasks, 500)) {
    await db.insertInto('tasks').orReplace().values(some).execute();
  }
}

async function removeTasks(db: Db, tasks: Task[]): Promise<void> {
  await db
    .deleteFrom('tasks')
    .where('id', 'in', anyOf(getIds(tasks)))
    .execute();
}

/** Ends a series before this occurrence. Its stored rows from there on are taken out and returned. */
async function cutSeries(db: Db, { task, series }: Occurrence): Promise<Task[]> {
  const slot = getSlot(task);
  const later = await db
    .deleteFrom('tasks')
    .where('seriesId', '=', series.id)
    .where('occurrenceDate', '>=', slot)
    .returningAll()
    .execute();
  if (slot > series.startDate) {
    await putSeries(db, { ...series, endDate: addDays(slot, -1) });
  } else {
    await db.updateTable('tasks').set(ONE_OFF).where('seriesId', '=', series.id).execute();
    await db.deleteFrom('taskSeries').where('id', '=', series.id).execute();
  }
  return later;
}

async function startSeries(
  db: Db,
  opened: TaskInSeries | null,
  form: TaskForm
): Promise<string | null> {
  const rhythm = generateRhythm(opened, form);
  if (!rhythm) return null;
  const id = generateId();
  await putSeries(db, { id, title: form.title, tag: form.tag, ...rhythm });
  return id;
}

async function editThisAndFuture(db: Db, opened: Occurrence, form: TaskForm): Promise<void> {
  const { title, tag, date, endDate } = form;
  const later = await cutSeries(db, opened);
  const seriesId = await startSeries(db, opened, form);
  const keepsRhythm = isRhythmKept(opened, form);

  // Ticked rows stay as they are, and go on standing in for their dates in the new series.
  const kept = later.flatMap((task) => {
    const isOpened = task.id === opened.task.id;
    if (!seriesId) return task.done && !isOpened ? { ...task, ...ONE_OFF } : [];
    if (task.done && !isOpened) return { ...task, seriesId };
    const isStillDue = keepsRhythm && (isOpened || !endDate || getSlot(task) <= endDate);
    return task.done || isStillDue ? { ...task, seriesId, title, tag } : [];
  });
  await putTasks(db, seriesId ? kept : [...kept, { ...opened.task, title, tag, date, ...ONE_OFF }]);
}

export async function saveTaskForm(
  db: Db,
  opened: TaskInSeries | null,
  filled: TaskForm,
  scope: SeriesScope
): Promise<void> {
  const form = taskFormSchema.parse(filled);
  const fields = { title: form.title, date: form.date, tag: form.tag };
  if (opened?.series) {
    const { task, series } = opened;
    if (scope === 'this') await updateTask(db, task, fields);
    else await editThisAndFuture(db, { task, series }, form);
    return;
  }
  const seriesId = await startSeries(db, null, form);
  if (opened) {
    const firstOccurrence = seriesId ? { seriesId, occurrenceDate: form.date } : {};
    await updateTask(db, opened.task, { ...fields, ...firstOccurrence });
  } else if (!seriesId) {
    await createTask(db, fields);
  }
}

async function setDates(db: Db, tasks: Task[], date: string): Promise<void> {
  await db
    .updateTable('tasks')
    .set({ date })
    .where('id', 'in', anyOf(getIds(tasks)))
    .execute();
}

export async function moveTasks(db: Db, tasks: Task[], date: string): Promise<Undo> {
  for (const task of tasks) if (task.seriesId) await updateTask(db, task, { date });
  await setDates(db, tasks, date);
  return async (later) => {
    for (const [from, some] of groupBy(tasks, (task) => task.date)) {
      await setDates(later, some, from);
    }
  };
}

export async function deleteTask(db: Db, opened: TaskInSeries, scope: SeriesScope): Promise<Undo> {
  const { task } = opened;
  const series = opened.series && (await getSeries(db, opened.series.id));
  let removed = [task];
  if (series && scope === 'future') {
    removed = await cutSeries(db, { task, series });
    const ticked = removed.filter(({ id, done }) => done && id !== task.id);
    await putTasks(
      db,
      ticked.map((row) => ({ ...row, ...ONE_OFF }))
    );
  } else if (series) {
    await putSeries(db, { ...series, exceptions: [...series.exceptions, getSlot(task)] });
  }
  await removeTasks(db, [task]);

  return async (later) => {
    if (series) await putSeries(later, series);
    await putTasks(later, removed);
  };
}
