import { generateId } from '@/device/ids';
import { type SeriesScope, type Task, type TaskForm, taskFormSchema } from '@/lib/records/planner';
import { deleteFuture, editFuture } from '@/rules/planner/futureEdits';
import { generateSeries } from '@/rules/planner/newSeries';
import { type Details, editOccurrence, skipOccurrence } from '@/rules/planner/occurrenceEdits';
import { toRecords } from '@/rules/planner/series';
import { getChangedDetails } from '@/rules/planner/taskForm';
import type { Db } from '@/storage/schema';
import { insertRows } from '@/storage/sqlParts';

import { type Move, moveTasks } from './taskMoves';
import { getOrderEnds } from './taskOrder';
import { createTask, updateTask } from './tasks';
import { changeSeries, saveRecords, type Undo } from './taskSeries';

/** A one-off task that starts repeating gives the series its place. */
async function startSeries(db: Db, form: TaskForm, today: string, task?: Task): Promise<void> {
  const order = task?.order ?? (await getOrderEnds(db)).last;
  const series = generateSeries(form, { id: generateId(), order, today, task });
  if (series) await saveRecords(db, { parts: [], tasks: task ? [task] : [] }, toRecords(series));
}

export async function addTask(db: Db, filled: TaskForm, today: string): Promise<void> {
  const form = taskFormSchema.parse(filled);
  await (form.unit ? startSeries(db, form, today) : createTask(db, form));
}

async function editDetails(db: Db, shown: Task, details: Details): Promise<Task> {
  if (!shown.seriesId) {
    await updateTask(db, shown, details);
    return { ...shown, ...details };
  }
  const { stored = shown } = await changeSeries(db, shown, (series, task) =>
    editOccurrence(series, task, details)
  );
  return stored;
}

/** Answers with the move, when the edit sent this one task to another day. */
export async function editTask(
  db: Db,
  shown: Task,
  filled: TaskForm,
  scope: SeriesScope,
  today: string
): Promise<Move | null> {
  const form = taskFormSchema.parse(filled);
  if (!shown.seriesId && form.unit) {
    await startSeries(db, form, today, shown);
    return null;
  }
  if (shown.seriesId && scope === 'future') {
    await changeSeries(
      db,
      shown,
      (series, task) => editFuture(series, task, form, today),
      form.date
    );
    return null;
  }
  const details = getChangedDetails(shown, form);
  const edited = details ? await editDetails(db, shown, details) : shown;
  return form.date === shown.date ? null : moveTasks(db, [edited], form.date);
}

async function deleteOneOff(db: Db, id: string): Promise<Undo> {
  const rows = await db.deleteFrom('tasks').where('id', '=', id).returningAll().execute();
  const { last } = await getOrderEnds(db);
  return async (later) => {
    // It goes back above any task that has been added since.
    const ceiling = (await getOrderEnds(later)).last > last ? last - 0.5 : Infinity;
    await insertRows(
      later,
      'tasks',
      rows.map((row) => ({ ...row, order: Math.min(row.order, ceiling) }))
    );
  };
}

export async function deleteTask(
  db: Db,
  shown: Task,
  scope: SeriesScope,
  today: string
): Promise<Undo> {
  if (!shown.seriesId) return deleteOneOff(db, shown.id);
  const { undo } = await changeSeries(db, shown, (series, task) =>
    scope === 'future' ? deleteFuture(series, task, today) : skipOccurrence(series, task)
  );
  return undo;
}
