import { useGoalWarning } from '@/hooks/reviews/useGoalWarning';
import { type Editor, useEditor } from '@/hooks/useEditor';
import { useAction, useNotices, useWrite } from '@/hooks/useWrite';
import { type Habit, habitSchema } from '@/lib/records/planner';
import { isSecondTap } from '@/rules/secondTap';
import { archiveHabit, createHabit, renameHabit, unarchiveHabit } from '@/storage/planner/habits';
import { replaceHabit } from '@/storage/reviews/habitChoices';

type HabitEditor = Editor<{ name: string }> & {
  /** Archives the opened habit under the name just typed, and closes. */
  onArchive: (habit: Habit) => void;
  /** Archives another habit to free its slot, and stays open. */
  onMakeRoom: (habit: Habit) => void;
};

const FORM = habitSchema.pick({ name: true });

/** With a review's id, the opened habit is replaced by a new one instead of being renamed. */
export function useHabitEditor(opened?: Habit, replaceIn?: string): HabitEditor {
  const write = useWrite();
  const act = useAction();
  const { offerUndo } = useNotices();
  const mayArchive = useGoalWarning();
  const editor = useEditor(FORM, { name: opened && !replaceIn ? opened.name : '' }, ({ name }) =>
    write<unknown>((db) => {
      if (!opened) return createHabit(db, name, new Date());
      return replaceIn
        ? replaceHabit(db, replaceIn, opened.id, name, new Date())
        : renameHabit(db, opened.id, name);
    })
  );
  const { form, finishWith } = editor;

  function announceArchived(id: string, name: string): void {
    offerUndo(`Archived “${name}”. It is under Settings, Habits.`, (db) => unarchiveHabit(db, id));
  }

  async function archiveOpened(habit: Habit): Promise<boolean> {
    if (!(await mayArchive(habit))) return false;
    const name = form.getValues('name').trim() || habit.name;
    await write(async (db) => {
      await archiveHabit(db, habit.id);
      await renameHabit(db, habit.id, name);
    });
    announceArchived(habit.id, name);
    return true;
  }

  async function makeRoom(habit: Habit): Promise<void> {
    if (isSecondTap() || !(await mayArchive(habit))) return;
    if (!(await act((db) => archiveHabit(db, habit.id)))) return;
    announceArchived(habit.id, habit.name);
    editor.clearFailure();
  }

  return {
    ...editor,
    onArchive: (habit) => void finishWith(() => archiveOpened(habit)),
    onMakeRoom: (habit) => void makeRoom(habit)
  };
}
