import { useConfirm } from '@/hooks/useAsk';
import { type Editor, useEditor } from '@/hooks/useEditor';
import { useSnapshot } from '@/hooks/useRead';
import { useNotices, useWrite } from '@/hooks/useWrite';
import { goalStatusLabels } from '@/lib/labels/reviews';
import type { Habit } from '@/lib/records/planner';
import type { Goal } from '@/lib/records/reviews';
import { BLANK_GOAL, type GoalForm, goalFormSchema } from '@/rules/reviews/goals';
import { getAllHabits } from '@/storage/planner/habits';
import { deleteGoal, getGoal, saveGoal } from '@/storage/reviews/goals';

/** The goal is null when it is new. `habits` are those that it can be linked to. */
export type OpenedGoal = { goal: Goal | null; habits: Habit[] };

export function useOpenedGoal(id: string = ''): OpenedGoal | undefined {
  const goal = useSnapshot(getGoal, id);
  const habits = useSnapshot(getAllHabits);
  if (goal === undefined || !habits) return undefined;
  return {
    goal,
    habits: habits.filter((habit) => !habit.archived || habit.id === goal?.linkedHabitId)
  };
}

export function useGoalEditor(
  reviewId: string,
  goal: Goal | null
): Editor<GoalForm> & { onDelete?: () => void } {
  const write = useWrite();
  const confirm = useConfirm();
  const notices = useNotices();

  const editor = useEditor(goalFormSchema, { ...BLANK_GOAL, ...goal }, async (values) => {
    await write((db) => saveGoal(db, { reviewId, id: goal?.id }, values, new Date()));
    if (!goal || goal.status === values.status) return;
    const list = values.status === 'active' ? 'Goals' : goalStatusLabels[values.status].name;
    notices.show(`“${values.title}” is now under ${list}, in Reviews.`);
  });

  async function remove({ id, title }: Goal): Promise<unknown> {
    const warning =
      'It also goes from your past reviews. To keep a record, mark it Dropped instead.';
    return (
      (await confirm(`Delete “${title}”?`, warning, 'Delete')) && write((db) => deleteGoal(db, id))
    );
  }

  return {
    ...editor,
    onDelete: goal ? () => void editor.finishWith(() => remove(goal)) : undefined
  };
}
