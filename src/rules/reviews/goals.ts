import { z } from 'zod';

import { habitSchema } from '@/lib/records/planner';
import { type Goal, goalSchema } from '@/lib/records/reviews';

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

export const BLANK_GOAL: GoalForm = {
  title: '',
  plan: '',
  system: '',
  linkedHabitId: null,
  habitName: '',
  status: 'active'
};

/** What archiving the habit would mean for the goals, or null when it carries none. */
export function getCarrierWarning(activeGoals: Goal[], habitId: string): string | null {
  const titles = activeGoals
    .filter(({ linkedHabitId }) => linkedHabitId === habitId)
    .map(({ title }) => `“${title}”`);
  if (!titles.length) return null;
  const noun = titles.length > 1 ? 'goals' : 'goal';
  return `This habit carries your ${noun} ${titles.join(' and ')}, which will have no habit until you choose another.`;
}
