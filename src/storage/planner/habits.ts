import { sql } from 'kysely';

import { generateId } from '@/device/ids';
import { Refusal } from '@/lib/errors';
import { MAX_HABITS } from '@/lib/limits';
import { type Habit, habitSchema } from '@/lib/records/planner';
import { saveOrder, shiftRow } from '@/storage/ordering';
import type { Db } from '@/storage/schema';

export type HabitOnDay = Pick<Habit, 'id' | 'name' | 'archived'> & { date: string; done: boolean };
export type HabitRecord = Habit & { doneDates: string[] };

/** Closes any gaps in the order and answers with the next free place. */
async function claimSlot(db: Db): Promise<number> {
  const ids = (await getActiveHabits(db)).map(({ id }) => id);
  if (ids.length >= MAX_HABITS) {
    throw new Refusal('You already have five habits. To add another, archive one first.');
  }
  await saveOrder(db, 'habits', ids);
  return ids.length;
}

export async function createHabit(db: Db, name: string, now: Date): Promise<string> {
  const habit = habitSchema.parse({
    id: generateId(),
    name,
    order: await claimSlot(db),
    archived: false,
    createdAt: now.toISOString()
  });
  await db.insertInto('habits').values(habit).execute();
  return habit.id;
}

export function getActiveHabits(db: Db): Promise<Habit[]> {
  return db
    .selectFrom('habits')
    .selectAll()
    .where('archived', '=', false)
    .orderBy('order')
    .execute();
}

export function getAllHabits(db: Db): Promise<Habit[]> {
  return db.selectFrom('habits').selectAll().orderBy('archived').orderBy('order').execute();
}

export async function getHabitsOnDay(
  db: Db,
  date: string,
  archived: boolean = false
): Promise<HabitOnDay[]> {
  const rows = await db
    .selectFrom('habits')
    .leftJoin('habitChecks', (join) => join.onRef('habitId', '=', 'id').on('date', '=', date))
    .select(['id', 'name', 'archived', 'done'])
    .where('archived', '=', archived)
    .orderBy('order')
    .execute();
  return rows.map((row) => ({ ...row, date, done: row.done ?? false }));
}

/** Every habit; the active ones come with each date on which they were ticked. */
export async function getHabitRecords(db: Db): Promise<HabitRecord[]> {
  const habits = await getAllHabits(db);
  const activeIds = habits.filter(({ archived }) => !archived).map(({ id }) => id);
  // Joined, because years of ticks cross from the database far faster as one value.
  const ticks = await db
    .selectFrom('habitChecks')
    .select(['habitId', sql<string>`group_concat(date)`.as('dates')])
    .where('habitId', 'in', activeIds)
    .where('done', '=', true)
    .groupBy('habitId')
    .execute();
  return habits.map((habit) => ({
    ...habit,
    doneDates: ticks.find(({ habitId }) => habitId === habit.id)?.dates.split(',') ?? []
  }));
}

export async function setHabitDone(
  db: Db,
  { id, date }: Pick<HabitOnDay, 'id' | 'date'>,
  done: boolean
): Promise<void> {
  await db.insertInto('habitChecks').orReplace().values({ habitId: id, date, done }).execute();
}

export async function renameHabit(db: Db, id: string, newName: string): Promise<void> {
  const name = habitSchema.shape.name.parse(newName);
  await db.updateTable('habits').set({ name }).where('id', '=', id).execute();
}

export async function shiftHabit(db: Db, id: string, by: -1 | 1): Promise<void> {
  await shiftRow(db, 'habits', await getActiveHabits(db), id, by);
}

export async function archiveHabit(db: Db, id: string): Promise<void> {
  await db.updateTable('habits').set({ archived: true }).where('id', '=', id).execute();
}

export async function unarchiveHabit(db: Db, id: string): Promise<void> {
  const order = await claimSlot(db);
  await db.updateTable('habits').set({ archived: false, order }).where('id', '=', id).execute();
}
