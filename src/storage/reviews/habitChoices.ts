import type { HabitChoice } from '@/lib/records/reviews';
import {
  archiveHabit,
  createHabit,
  getActiveHabits,
  unarchiveHabit
} from '@/storage/planner/habits';
import type { Db } from '@/storage/schema';

import { beginStep, updateReview } from './reviews';

// A choice takes effect when it is made, so finishing or reopening the step applies nothing again.
async function recordChoice(
  db: Db,
  reviewId: string,
  habitId: string,
  choice: HabitChoice
): Promise<void> {
  await beginStep(db, reviewId, 'habits');
  await updateReview(db, reviewId, ({ habitChoices }) => ({
    habitChoices: [...habitChoices.filter((each) => each.habitId !== habitId), { habitId, choice }]
  }));
}

export async function keepHabit(db: Db, reviewId: string, habitId: string): Promise<void> {
  if (!(await getActiveHabits(db)).some(({ id }) => id === habitId))
    await unarchiveHabit(db, habitId);
  await recordChoice(db, reviewId, habitId, 'keep');
}

export async function removeHabit(db: Db, reviewId: string, habitId: string): Promise<void> {
  await archiveHabit(db, habitId);
  await recordChoice(db, reviewId, habitId, 'remove');
}

/** Archives first, in the same transaction, so that it works with five habits. */
export async function replaceHabit(
  db: Db,
  reviewId: string,
  habitId: string,
  name: string,
  now: Date
): Promise<void> {
  await archiveHabit(db, habitId);
  await recordChoice(db, reviewId, habitId, 'replace');
  await recordChoice(db, reviewId, await createHabit(db, name, now), 'new');
}
