import { z } from 'zod';

import { generateId } from '@/device/ids';
import { habitSchema } from '@/lib/records/planner';
import { type Goal, goalSchema } from '@/lib/records/reviews';
import { createHabit } from '@/storage/planner/habits';
import type { Db } from '@/storage/schema';
import { rowid, saveById } from '@/storage/sqlParts';

import { updateReview } from './reviews';

/** In place of a habit's id: make a habit of that name, and link it. */
export const NEW_HABIT = 'new';

export const goalFormSchema = goalSchema
  .omit({ id: true, reviewId: true, closedOn: true })
  .extend({ habitName: z.string() })
  .superRefine(({ linkedHabitId, habitName }, context) => {
    const issue =
      linkedHabitId === NEW_HABIT && habitSchema.shape.name.safeParse(habitName).error?.issues[0];
    if (issue) context.addIssue({ code: 'custom', path: ['habitName'], message: issue.message });
  });

export type GoalForm = z.infer<typeof goalFormSchema>;

export async function saveGoal(
  db: Db,
  { reviewId, id }: { reviewId: string; id?: string },
  { habitName, ...fields }: GoalForm,
  now: Date
): Promise<void> {
  const linkedHabitId =
    fields.linkedHabitId === NEW_HABIT
      ? await createHabit(db, habitName, now)
      : fields.linkedHabitId;
  await saveById(
    db,
    'goals',
    goalSchema.parse({ ...fields, id: id ?? generateId(), reviewId, linkedHabitId })
  );
  if (!id) await updateReview(db, reviewId, () => ({}));
}

export function getGoals(db: Db): Promise<Goal[]> {
  return db.selectFrom('goals').selectAll().orderBy(rowid).execute();
}

export function getActiveGoals(db: Db): Promise<Goal[]> {
  return db.selectFrom('goals').selectAll().where('status', '=', 'active').orderBy(rowid).execute();
}
