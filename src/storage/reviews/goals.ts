import { sql } from 'kysely';

import { generateId } from '@/device/ids';
import { type Goal, goalSchema } from '@/lib/records/reviews';
import { type GoalForm, NEW_HABIT } from '@/rules/reviews/goals';
import { createHabit } from '@/storage/planner/habits';
import type { Db } from '@/storage/schema';
import { rowid, saveById } from '@/storage/sqlParts';
import { getLocalDate } from '@/utils/dates';

import { updateReview } from './reviews';

export async function saveGoal(
  db: Db,
  { reviewId, id = generateId() }: { reviewId: string; id?: string },
  { habitName, ...fields }: GoalForm,
  now: Date
): Promise<void> {
  const stored = await getGoal(db, id);
  const linkedHabitId =
    fields.linkedHabitId === NEW_HABIT
      ? await createHabit(db, habitName, now)
      : fields.linkedHabitId;
  const changedOn = stored?.status === fields.status ? stored.closedOn : getLocalDate(now);
  const closedOn = fields.status === 'active' ? null : changedOn;
  await saveById(
    db,
    'goals',
    goalSchema.parse({ ...fields, id, reviewId, linkedHabitId, closedOn })
  );
  if (!stored) await updateReview(db, reviewId, () => ({}));
}

export async function getGoal(db: Db, id: string): Promise<Goal | null> {
  return (await db.selectFrom('goals').selectAll().where('id', '=', id).executeTakeFirst()) ?? null;
}

export function getActiveGoals(db: Db): Promise<Goal[]> {
  return db.selectFrom('goals').selectAll().where('status', '=', 'active').orderBy(rowid).execute();
}

/** The achieved goals and then the dropped ones, each latest first. */
export function getPastGoals(db: Db): Promise<Goal[]> {
  return db
    .selectFrom('goals')
    .selectAll()
    .where('status', '!=', 'active')
    .orderBy('status')
    .orderBy('closedOn', 'desc')
    .orderBy(rowid, 'desc')
    .execute();
}

export async function countGoals(db: Db): Promise<Partial<Record<Goal['status'], number>>> {
  const counts = await db
    .selectFrom('goals')
    .select(['status', db.fn.countAll<number>().as('count')])
    .groupBy('status')
    .execute();
  return Object.fromEntries(counts.map(({ status, count }) => [status, count]));
}

/**
 * A review's own goals, and the earlier ones that were still active when its period began. A goal
 * that was set while the clock ran ahead counts as an earlier one.
 */
export function getGoalsToReview(db: Db, reviewId: string, today: string): Promise<Goal[]> {
  const start = db.selectFrom('reviews').select('date').where('id', '=', reviewId);
  return db
    .selectFrom('goals')
    .innerJoin('reviews as origin', 'origin.id', 'reviewId')
    .selectAll('goals')
    .where((row) =>
      row('reviewId', '=', reviewId)
        .or('goals.status', '=', 'active')
        .or(row.between('closedOn', start, today))
    )
    .where((row) => row('origin.date', '<=', start).or('origin.date', '>', today))
    .orderBy(sql`goals.rowid`)
    .execute();
}

/** It also goes from the finished reviews that list it. */
export async function deleteGoal(db: Db, id: string): Promise<void> {
  await db.deleteFrom('goals').where('id', '=', id).execute();
  const listing = await db
    .selectFrom('reviews')
    .select('id')
    .where(sql<boolean>`exists (select 1 from json_each(goalsAsLeft) where value ->> 'id' = ${id})`)
    .execute();
  for (const review of listing) {
    await updateReview(db, review.id, ({ goalsAsLeft }) => ({
      goalsAsLeft: goalsAsLeft?.filter((goal) => goal.id !== id)
    }));
  }
}
