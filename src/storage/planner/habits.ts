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

/** From the start of the last run that began by `from`, so that no run is cut short. */
async function getDoneDates(db: Db, habitId: string, from: string): Promise<string[]> {
  const ticks = db
    .selectFrom('habitChecks as tick')
    .select('date')
    .where('habitId', '=', habitId)
    .where('done', '=', true);
  const runStart = await ticks
    .where('date', '<=', from)
    .where(
      sql<boolean>`not exists (select 1 from habitChecks
        where habitId = tick.habitId and date = date(tick.date, '-1 day') and done)`
    )
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  const rows = await ticks.where('date', '>=', runStart?.date ?? from).execute();
  return rows.map(({ date }) => date);
}

/** Every habit; the active ones come with their ticks since `from`, and the runs that lead there. */
export async function getHabitRecords(db: Db, from: string): Promise<HabitRecord[]> {
  return Promise.all(
    (await getAllHabits(db)).map(async (habit) => ({
      ...habit,
      doneDates: habit.archived ? [] : await getDoneDates(db, habit.id, from)
    }))
  );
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
