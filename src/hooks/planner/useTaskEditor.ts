import { useAsk } from '@/hooks/useAsk';
import { type Editor, useEditor } from '@/hooks/useEditor';
import { useWrite } from '@/hooks/useWrite';
import { type SeriesScope, type TaskForm, taskFormSchema } from '@/lib/records/planner';
import { isRuleChanged, type TaskInSeries, toTaskForm } from '@/rules/planner/occurrences';
import { deleteTask, saveTaskForm } from '@/storage/planner/taskEdits';

import { useTaskActions } from './useTaskActions';

const THIS = { label: 'This occurrence', value: 'this' } as const;
const FUTURE = { label: 'This and future occurrences', value: 'future' } as const;

export function useTaskEditor(
  date: string,
  opened: TaskInSeries | null
): Editor<TaskForm> & { onDelete?: () => void } {
  const write = useWrite();
  const ask = useAsk();
  const { offerUndo } = useTaskActions();
  const blank = { title: '', date, tag: null, unit: null, interval: 1, endDate: null };

  async function askScope(title: string, canBeOne: boolean): Promise<SeriesScope | undefined> {
    if (!opened?.series) return 'this';
    return ask<SeriesScope>({ title, options: canBeOne ? [THIS, FUTURE] : [FUTURE] });
  }

  const editor = useEditor(taskFormSchema, opened ? toTaskForm(opened) : blank, async (form) => {
    if (opened && !editor.form.formState.isDirty) return;
    const scope = await askScope(
      'Change a repeating task',
      !opened || !isRuleChanged(opened, form)
    );
    return !!scope && write((db) => saveTaskForm(db, opened, form, scope));
  });

  async function remove(target: TaskInSeries): Promise<boolean> {
    const scope = await askScope('Delete a repeating task', true);
    if (scope) offerUndo('Task deleted', await write((db) => deleteTask(db, target, scope)));
    return !!scope;
  }

  return {
    ...editor,
    onDelete: opened ? () => void editor.finishWith(() => remove(opened)) : undefined
  };
}
