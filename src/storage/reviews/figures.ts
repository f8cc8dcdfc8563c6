import { sql } from 'kysely';

import type { DateRange } from '@/lib/records/fields';
import { getWrittenSlots } from '@/storage/journal/entries';
import type { Db } from '@/storage/schema';
import { getDaysBetween, getLocalDate } from '@/utils/dates';

type HabitRate = { id: string; name: string; percent: number };

export type Figures = {
  dayCount: number;
  daysJournalled: number;
  tasksDone: number;
  labels: string[];
  habits: HabitRate[];
};

/** A habit's rate counts from the day it was begun, or from an earlier day that was ticked. */
async function getHabitRates(db: Db, { from, to }: DateRange): Promise<HabitRate[]> {
  const habits = await db
    .selectFrom('habits')
    .leftJoin('habitChecks', (join) =>
      join
        .onRef('habitId', '=', 'id')
        .on('date', '>=', from)
        .on('date', '<=', to)
        .on('done', '=', true)
    )
    .select([
      'id',
      'name',
      'archived',
      'createdAt',
      sql<number>`count(date)`.as('count'),
      sql<string | null>`min(date)`.as('firstTick')
    ])
    .groupBy('id')
    .orderBy('archived')
    .orderBy('order')
    .execute();
  return habits.flatMap(({ id, name, archived, createdAt, count, firstTick }) => {
    const created = getLocalDate(new Date(createdAt));
    const begun = firstTick && firstTick < created ? firstTick : created;
    const days = getDaysBetween(begun > from ? begun : from, to) + 1;
    return days > 0 && (count || !archived)
      ? { id, name, percent: Math.round((100 * count) / days) }
      : [];
  });
}

export async function getFigures(db: Db, range: DateRange): Promise<Figures> {
  const isInRange = sql<boolean>`date between ${range.from} and ${range.to}`;
  const tasks = await db
    .selectFrom('tasks')
    .select(db.fn.countAll<number>().as('count'))
    .where(isInRange)
    .where('done', '=', true)
    .executeTakeFirstOrThrow();
  const labels = await db
    .selectFrom('dayLabels')
    .select('text')
    .where(isInRange)
    .orderBy('date')
    .execute();
  return {
    dayCount: getDaysBetween(range.from, range.to) + 1,
    daysJournalled: new Set((await getWrittenSlots(db, range)).map(({ date }) => date)).size,
    tasksDone: tasks.count,
    labels: labels.map(({ text }) => text),
    habits: await getHabitRates(db, range)
  };
}
