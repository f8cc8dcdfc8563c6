import { sql } from 'kysely';

import type { Task } from '@/lib/records/planner';
import { getSlot } from '@/rules/planner/occurrences';
import { type OrderEnds, planOrder, ROOM } from '@/rules/planner/taskOrder';
import type { Db } from '@/storage/schema';

export async function getOrderEnds(db: Db): Promise<OrderEnds> {
  // One select each, since only a lone min or max is answered straight from the index.
  const { rows } = await sql<{ bound: number | null }>`select min("order") as bound from tasks
    union all select max("order") from tasks
    union all select min("order") from taskSeries
    union all select max("order") from taskSeries`.execute(db);
  const bounds = rows.map(({ bound }) => bound ?? 0);
  return { first: Math.min(...bounds) - 1, last: Math.max(...bounds) + 1 };
}

/** Writes the date and order of any number of stored tasks in one statement. */
export async function savePlaces(db: Db, tasks: Task[]): Promise<void> {
  if (!tasks.length) return;
  const places = JSON.stringify(tasks.map(({ id, date, order }) => [id, date, order]));
  await db
    .updateTable('tasks')
    .from(sql`json_each(${places})`.as('json_each'))
    .set({ date: sql`value ->> 1`, order: sql`value ->> 2` })
    .where('tasks.id', '=', sql<string>`value ->> 0`)
    .execute();
}

/** An occurrence that was moved to another day has a place of its own. */
function hasOwnPlace(task: Task): boolean {
  return !task.seriesId || getSlot(task) !== task.date;
}

async function setSeriesOrder(db: Db, { seriesId, order }: Task): Promise<void> {
  await db
    .updateTable('taskSeries')
    .set({ order })
    .where((part) => part('id', '=', seriesId).or('partOf', '=', seriesId))
    .execute();
  await db
    .updateTable('tasks')
    .set({ order })
    .where('seriesId', '=', seriesId)
    .where(sql<boolean>`date = ifnull(occurrenceDate, date)`)
    .execute();
}

async function makeRoom(db: Db, after: number): Promise<void> {
  for (const table of ['tasks', 'taskSeries'] as const) {
    await db
      .updateTable(table)
      .set((row) => ({ order: row('order', '+', ROOM) }))
      .where('order', '>', after)
      .execute();
  }
}

/** `list` is the day's tasks without a time, as they stand after `task` was dropped. */
export async function reorderTask(db: Db, task: Task, list: Task[]): Promise<void> {
  const { placed, makeRoomAfter } = planOrder(list, task.id, await getOrderEnds(db));
  if (makeRoomAfter !== undefined) await makeRoom(db, makeRoomAfter);
  await savePlaces(db, placed.filter(hasOwnPlace));
  for (const each of placed) if (!hasOwnPlace(each)) await setSeriesOrder(db, each);
}
