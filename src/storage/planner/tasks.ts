import { sql } from 'kysely';

import { generateId } from '@/device/ids';
import { type Task, taskSchema, type TaskSeries } from '@/lib/records/planner';
import { generateOccurrence, getSlot, type TaskInSeries } from '@/rules/planner/occurrences';
import { getOccurrences } from '@/rules/planner/recurrence';
import { findMatchingDay, getEarliestMove, MOVE_REACH_DAYS } from '@/rules/planner/taskFlags';
import type { Db } from '@/storage/schema';
import { fromIncoming, rowid } from '@/storage/sqlParts';
import { addDays } from '@/utils/dates';

import { getDayPattern } from './days';

// Written as literals, because SQLite uses a partial index only for the same text.
// Without `likely`, it would rather walk every one-off task by way of the series index.
const UNFINISHED = sql<boolean>`done = 0 and likely(seriesId is null)`;
const SERIES_END = sql<string>`ifnull(endDate, '9999')`;

export async function createTask(
  db: Db,
  fields: Pick<Task, 'title' | 'date' | 'tag'>
): Promise<void> {
  const task = { ...fields, id: generateId(), done: false, seriesId: null, reviewId: null };
  await db.insertInto('tasks').values(taskSchema.parse(task)).execute();
}

/** Repeating tasks first, in a fixed order, so that no row jumps when it is ticked. */
export async function getTasksOnDay(db: Db, date: string): Promise<Task[]> {
  const stored = await db
    .selectFrom('tasks')
    .selectAll()
    .where((row) => row('date', '=', date).or('occurrenceDate', '=', date))
    .orderBy(rowid)
    .execute();
  const running = await db
    .selectFrom('taskSeries')
    .selectAll()
    .where(SERIES_END, '>=', date)
    .where('startDate', '<=', date)
    // The plus stops SQLite from walking the whole table to get this order.
    .orderBy(sql`+rowid`)
    .execute();

  const repeating = running.flatMap((series) => {
    const standIn = stored.find((task) => task.seriesId === series.id && getSlot(task) === date);
    if (standIn) return standIn;
    const isDue = getOccurrences(series, { from: date, to: date }).length > 0;
    return isDue ? generateOccurrence(series, date) : [];
  });
  return [...new Set([...repeating, ...stored])].filter((task) => task.date === date);
}

export function getSeries(db: Db, id: string): Promise<TaskSeries | undefined> {
  return db.selectFrom('taskSeries').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function getTaskInSeries(
  db: Db,
  date: string,
  id: string
): Promise<TaskInSeries | null> {
  const task = (await getTasksOnDay(db, date)).find((each) => each.id === id);
  if (!task) return null;
  const series = task.seriesId ? await getSeries(db, task.seriesId) : undefined;
  const isPastTheEnd = !!series?.endDate && getSlot(task) > series.endDate;
  return { task, series: series && !isPastTheEnd ? series : null };
}

export async function countUnfinishedTasks(db: Db, before: string): Promise<number> {
  const { count } = await db
    .selectFrom('tasks')
    .select(db.fn.countAll<number>().as('count'))
    .where(UNFINISHED)
    .where('date', '<', before)
    .executeTakeFirstOrThrow();
  return count;
}

export function getUnfinishedTasks(db: Db, before: string, limit: number): Promise<Task[]> {
  return db
    .selectFrom('tasks')
    .selectAll()
    .where(UNFINISHED)
    .where('date', '<', before)
    .orderBy('date', 'desc')
    .limit(limit)
    .execute();
}

export async function findMoveDate(db: Db, task: Task, today: string): Promise<string | undefined> {
  const from = getEarliestMove(task, today);
  const pattern = await getDayPattern(db, { from, to: addDays(from, MOVE_REACH_DAYS) });
  return findMatchingDay(task, pattern, from);
}

/** Changes only the given fields, and stores an occurrence that was so far only generated. */
export async function updateTask(db: Db, task: Task, changes: Partial<Task>): Promise<void> {
  await db
    .insertInto('tasks')
    .values(taskSchema.parse({ ...task, ...changes }))
    .onConflict((clash) => clash.column('id').doUpdateSet(fromIncoming(Object.keys(changes))))
    .execute();
}
