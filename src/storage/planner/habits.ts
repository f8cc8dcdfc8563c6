import { generateId } from '@/device/ids';
import { Refusal } from '@/lib/errors';
import type { DateRange } from '@/lib/records/fields';
import { type Habit, habitSchema } from '@/lib/records/planner';
import { findNamesake, type HabitOnDay, type HabitTick, hasFreeSlot } from '@/rules/planner/habits';
import { saveOrder } from '@/storage/ordering';
import type { Db } from '@/storage/schema';

function refuseNamesake(others: Habit[], name: string): void {
  const namesake = findNamesake(others, name);
  if (namesake)
    throw new Refusal(`You already have a habit called “${namesake.name}”. Rename one of them.`);
}

/** Closes any gaps in the order and answers with the next free place. */
async function claimSlot(db: Db, name: string): Promise<number> {
  const active = await getActiveHabits(db);
  if (!hasFreeSlot(active))
    throw new Refusal('You already have five habits. To add another, archive one first.');
  refuseNamesake(active, name);
  await reorderHabits(
    db,
    active.map(({ id }) => id)
  );
  return active.length;
}

export async function createHabit(db: Db, typedName: string, now: Date): Promise<string> {
  const name = habitSchema.shape.name.parse(typedName);
  const order = await claimSlot(db, name);
  const id = generateId();
  await db
    .insertInto('habits')
    .values({ id, name, order, archived: false, createdAt: now.toISOString() })
    .execute();
  return id;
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

function getHabit(db: Db, id: string): Promise<Habit> {
  return db.selectFrom('habits').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export function getHabitTicks(db: Db, { from, to }: DateRange): Promise<HabitTick[]> {
  return db
    .selectFrom('habitChecks')
    .select(['habitId', 'date'])
    .where('date', '>=', from)
    .where('date', '<=', to)
    .where('done', '=', true)
    .execute();
}

export async function setHabitDone(
  db: Db,
  { id, date }: Pick<HabitOnDay, 'id' | 'date'>,
  done: boolean
): Promise<void> {
  await db.insertInto('habitChecks').orReplace().values({ habitId: id, date, done }).execute();
}

export async function renameHabit(db: Db, id: string, typedName: string): Promise<void> {
  const name = habitSchema.shape.name.parse(typedName);
  const habit = await getHabit(db, id);
  // Older data may hold two habits of one name, and saving one unchanged is no fault.
  if (name === habit.name) return;
  if (!habit.archived)
    refuseNamesake(
      (await getActiveHabits(db)).filter((other) => other.id !== id),
      name
    );
  await db.updateTable('habits').set({ name }).where('id', '=', id).execute();
}

export function reorderHabits(db: Db, ids: string[]): Promise<void> {
  return saveOrder(db, 'habits', ids);
}

export async function archiveHabit(db: Db, id: string): Promise<void> {
  await db.updateTable('habits').set({ archived: true }).where('id', '=', id).execute();
}

/** The habit returns to the place that it had. */
export async function unarchiveHabit(db: Db, id: string): Promise<void> {
  const { archived, name, order } = await getHabit(db, id);
  if (!archived) return;
  await claimSlot(db, name);
  const ids = (await getActiveHabits(db)).map((habit) => habit.id);
  await db.updateTable('habits').set({ archived: false }).where('id', '=', id).execute();
  await reorderHabits(db, [...ids.slice(0, order), id, ...ids.slice(order)]);
}
