import { Refusal } from '@/lib/errors';
import { LAST_DATE } from '@/lib/limits';
import { type Task, taskSeriesSchema } from '@/lib/records/planner';
import type { TaskRecords } from '@/rules/planner/occurrences';
import { getEarlier, getFirstDueDate } from '@/rules/planner/recurrence';
import { type Series, toRecords, toSeries } from '@/rules/planner/series';
import type { TaskInSeries } from '@/rules/planner/taskForm';
import type { Db } from '@/storage/schema';
import { anyOf, fromIncoming } from '@/storage/sqlParts';
import { getRealChanges } from '@/utils/changes';

import { getTasksIn, updateTask } from './tasks';

export type Undo = (db: Db) => Promise<void>;

type Differences<Row> = { changed: [Row, Partial<Row>][]; goneIds: string[] };

/** Every part of a series, and the stored rows that an edit from that date on can touch. */
async function getSeriesRecords(db: Db, id: string, from: string): Promise<TaskRecords> {
  const parts = await db
    .selectFrom('taskSeries')
    .selectAll()
    .where((part) => part('id', '=', id).or('partOf', '=', id))
    .orderBy('startDate')
    .execute();
  if (!parts.length) throw new Refusal('This repeating task has been deleted.');
  const tasks = await db
    .selectFrom('tasks')
    .selectAll()
    .where((row) => {
      const ranges = [
        row('date', '>=', from),
        row('occurrenceDate', '>=', from),
        row('date', '<=', getFirstDueDate(parts) ?? LAST_DATE)
      ];
      // Naming the series in each range lets SQLite leave its earlier years unread.
      return row.or(ranges.map((range) => range.and('seriesId', '=', id)));
    })
    .execute();
  return { parts, tasks };
}

export async function getTaskInSeries(
  db: Db,
  { id, date }: { id?: string; date: string },
  today: string
): Promise<TaskInSeries | null> {
  if (!id) return null;
  const task = (await getTasksIn(db, { from: date, to: date })).find((each) => each.id === id);
  if (!task) return null;
  if (!task.seriesId) return { task, series: null };
  const records = await getSeriesRecords(db, task.seriesId, getEarlier(date, today));
  return { task, series: toSeries(task.seriesId, records) };
}

function getDifferences<Row extends { id: string }>(before: Row[], after: Row[]): Differences<Row> {
  const left = new Map(before.map((row) => [row.id, row]));
  const changed: Differences<Row>['changed'] = [];
  for (const row of after) {
    const old = left.get(row.id);
    const changes = old ? getRealChanges(old, row) : row;
    if (changes) changed.push([row, changes]);
    left.delete(row.id);
  }
  return { changed, goneIds: [...left.keys()] };
}

async function deleteRows(db: Db, table: 'tasks' | 'taskSeries', ids: string[]): Promise<void> {
  if (ids.length) await db.deleteFrom(table).where('id', 'in', anyOf(ids)).execute();
}

/** Writes only the fields that differ, so that an Undo keeps a tick that came in between. */
export async function saveRecords(db: Db, before: TaskRecords, after: TaskRecords): Promise<void> {
  const parts = getDifferences(before.parts, after.parts);
  const tasks = getDifferences(before.tasks, after.tasks);
  for (const [part, changes] of parts.changed) {
    await db
      .insertInto('taskSeries')
      .values(taskSeriesSchema.parse(part))
      .onConflict((clash) => clash.column('id').doUpdateSet(fromIncoming(Object.keys(changes))))
      .execute();
  }
  await deleteRows(db, 'tasks', tasks.goneIds);
  for (const [task, changes] of tasks.changed) await updateTask(db, task, changes);
  await deleteRows(db, 'taskSeries', parts.goneIds);
}

/** Edits the series of an occurrence. `reach` is the date that the edit sends it to, if any. */
export async function changeSeries(
  db: Db,
  shown: Task,
  edit: (series: Series, task: Task) => Series,
  reach: string | null = null
): Promise<{ stored: Task | undefined; undo: Undo }> {
  const id = shown.seriesId ?? '';
  const isShown = (task: Task): boolean => task.id === shown.id;
  const before = await getSeriesRecords(db, id, getEarlier(shown.date, reach));
  const current = before.tasks.find(isShown);
  const after = toRecords(edit(toSeries(id, before), current ?? shown));
  await saveRecords(db, before, after);

  // Undo puts a newly stored row back rather than deleting it, as it may be ticked by then.
  const stored = after.tasks.find(isShown);
  const restored = stored && !current ? { ...before, tasks: [...before.tasks, shown] } : before;
  return { stored, undo: (later) => saveRecords(later, after, restored) };
}
