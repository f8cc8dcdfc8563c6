import { type Expression, type SelectQueryBuilder, sql } from 'kysely';

import type { DateRange } from '@/lib/records/fields';
import type { Task } from '@/lib/records/planner';
import { getMissedRange } from '@/rules/planner/unfinished';
import type { Db, Tables } from '@/storage/schema';
import { rowid } from '@/storage/sqlParts';

import { AS_MADE, getStoredTasks, SERIES_END, touches } from './tasks';

export type TaskWeek = {
  tasks: Task[];
  /** How many one-off tasks are unfinished. It is counted only in today's week. */
  unfinishedCount: number;
};

/** This many unfinished tasks come with today's week. Only a longer list needs its own read. */
export const UNFINISHED_WITH_WEEK = 30;

// Written as literals, because SQLite uses a partial index only for the same text.
// Without `likely`, it would rather walk every one-off task by way of the series index.
const UNFINISHED = sql<boolean>`done = 0 and likely(seriesId is null)`;

function selectUnfinished(db: Db, today: string): SelectQueryBuilder<Tables, 'tasks', object> {
  return db
    .selectFrom('tasks')
    .where(UNFINISHED)
    .where('date', '<', today)
    .orderBy('date', 'desc')
    .orderBy('order');
}

/** For each series that may have been missed, its last stored row up to today by that column. */
function selectLastRows(
  db: Db,
  column: 'date' | 'occurrenceDate',
  today: string
): Expression<{ row: number | null }> {
  const last = db
    .selectFrom('tasks')
    .select(rowid.as('row'))
    .where('seriesId', '=', sql<string>`ifnull(partOf, taskSeries.id)`)
    .where(column, '<=', today)
    .orderBy(column, 'desc')
    .limit(1);
  return db
    .selectFrom('taskSeries')
    .select(last.as('row'))
    .where(SERIES_END, '>=', getMissedRange(today).from);
}

/**
 * The week's stored tasks. Today's week also brings the rows behind "Unfinished earlier", in the
 * same statement, because every tick reads all of this again.
 */
export async function getTaskWeek(db: Db, week: DateRange, today: string): Promise<TaskWeek> {
  if (today < week.from || today > week.to)
    return { tasks: await getStoredTasks(db, week), unfinishedCount: 0 };

  const unfinished = selectUnfinished(db, today);
  const extras = [
    unfinished.select(rowid.as('row')).limit(UNFINISHED_WITH_WEEK),
    selectLastRows(db, 'date', today),
    selectLastRows(db, 'occurrenceDate', today)
  ];
  const rows = await db
    .selectFrom('tasks')
    .selectAll()
    .select(unfinished.clearOrderBy().select(db.fn.countAll<number>().as('all')).as('count'))
    .where((row) =>
      row.or([touches(row, week), ...extras.map((extra) => sql<boolean>`rowid in ${extra}`)])
    )
    .orderBy(AS_MADE)
    .execute();
  return {
    tasks: rows.map(({ count: _count, ...task }) => task),
    unfinishedCount: rows[0]?.count ?? 0
  };
}

export function getUnfinishedOneOffs(db: Db, today: string): Promise<Task[]> {
  return selectUnfinished(db, today).selectAll().execute();
}
