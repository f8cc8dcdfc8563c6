import { type Expression, type ExpressionBuilder, sql, type SqlBool } from 'kysely';

import { generateId } from '@/device/ids';
import type { DateRange } from '@/lib/records/fields';
import { type Task, taskSchema, type TaskSeries } from '@/lib/records/planner';
import { listTasks } from '@/rules/planner/occurrences';
import { findMatchingDay, getEarliestMove, MOVE_REACH_DAYS } from '@/rules/planner/taskFlags';
import type { Db, Tables } from '@/storage/schema';
import { fromIncoming } from '@/storage/sqlParts';
import { addDays } from '@/utils/dates';

import { getDayPattern } from './days';
import { getOrderEnds } from './taskOrder';

type TimedTask = Task & { time: string };

// SQLite uses an index on an expression only for the same text.
export const SERIES_END = sql<string>`ifnull(endDate, '9999')`;
// The plus stops SQLite from walking the whole table to get this order.
export const AS_MADE = sql`+rowid`;

/** A row matters to the day that it is on, and to the day that it was moved from. */
export function touches(
  row: ExpressionBuilder<Tables, 'tasks'>,
  { from, to }: DateRange
): Expression<SqlBool> {
  return row.or([row.between('date', from, to), row.between('occurrenceDate', from, to)]);
}

/** A new task goes to the end of its day. */
export async function createTask(
  db: Db,
  fields: Pick<Task, 'title' | 'date'> & Partial<Pick<Task, 'tag' | 'time' | 'done'>>
): Promise<void> {
  const blank = { id: generateId(), tag: null, done: false, seriesId: null, reviewId: null };
  const task = taskSchema.parse({ ...blank, ...fields, order: (await getOrderEnds(db)).last });
  await db.insertInto('tasks').values(task).execute();
}

/** The parts of series that run in a range, in the order of their dates. */
export function getSeriesParts(db: Db, { from, to }: DateRange): Promise<TaskSeries[]> {
  return db
    .selectFrom('taskSeries')
    .selectAll()
    .where(SERIES_END, '>=', from)
    .where('startDate', '<=', to)
    .orderBy(SERIES_END)
    .execute();
}

export function getStoredTasks(db: Db, range: DateRange): Promise<Task[]> {
  return db
    .selectFrom('tasks')
    .selectAll()
    .where((row) => touches(row, range))
    .orderBy(AS_MADE)
    .execute();
}

export async function getTasksIn(db: Db, range: DateRange): Promise<Task[]> {
  const parts = await getSeriesParts(db, range);
  return listTasks({ parts, tasks: await getStoredTasks(db, range) }, range);
}

/** The tasks and occurrences that have a time and are not done, soonest first. */
export async function getTimedTasks(db: Db, range: DateRange): Promise<TimedTask[]> {
  const parts = (await getSeriesParts(db, range)).filter(({ time }) => time);
  return listTasks({ parts, tasks: await getStoredTasks(db, range) }, range).filter(
    (task): task is TimedTask => !!task.time && !task.done
  );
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
