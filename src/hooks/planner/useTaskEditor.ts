import { dequal } from 'dequal';
import { useState } from 'react';

import { useReminderAccess } from '@/hooks/reminders/useReminderAccess';
import { type Editor, useEditor } from '@/hooks/useEditor';
import { useSnapshot } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { useNotices, useWrite } from '@/hooks/useWrite';
import type { Task, TaskForm } from '@/lib/records/planner';
import { generateFormSchema, getFirstDate } from '@/rules/planner/repeatPreview';
import {
  generateTaskForm,
  getEditScopes,
  type TaskInSeries,
  toTaskForm
} from '@/rules/planner/taskForm';
import { addTask, deleteTask, editTask } from '@/storage/planner/taskEdits';
import { getTaskInSeries } from '@/storage/planner/taskSeries';

import { describeDeletion, describeMove, describeSave, describeSeriesEdit } from './taskNotices';
import { useTaskScope } from './useTaskScope';

/** Null when there is no such task, and so the editor adds one. */
export function useOpenedTask(date: string, id?: string): TaskInSeries | null | undefined {
  // Reading again at midnight would throw away what has been typed.
  const [openedOn] = useState(useToday());
  const opened = useSnapshot(getTaskInSeries, { id, date }, openedOn);
  return id ? opened : null;
}

export function useTaskEditor(
  date: string,
  opened: TaskInSeries | null
): Editor<TaskForm> & { onDelete?: () => void } {
  const write = useWrite();
  const today = useToday();
  const askScope = useTaskScope();
  const { show, offerUndo } = useNotices();
  const { askForTimed } = useReminderAccess();
  const initial = opened ? toTaskForm(opened) : generateTaskForm(date);

  function sayIfElsewhere(form: TaskForm): void {
    const firstDate = getFirstDate(form) ?? form.date;
    if (firstDate !== date) show(describeSave(form.title, firstDate, today));
  }

  async function add(form: TaskForm): Promise<boolean> {
    await write((db) => addTask(db, form, today));
    sayIfElsewhere(form);
    return true;
  }

  async function edit(task: Task, form: TaskForm): Promise<boolean> {
    if (dequal(form, initial)) return true;
    const scope = await askScope(task, 'Change', getEditScopes(initial, form));
    if (!scope) return false;
    const move = await write((db) => editTask(db, task, form, scope, today));
    if (move) offerUndo(describeMove(move, today), move.undo);
    else if (!task.seriesId) sayIfElsewhere(form);
    // This notice also replaces any Undo that was made for the series as it stood before.
    else if (scope === 'future') show(describeSeriesEdit(task, form, today));
    return true;
  }

  async function remove(task: Task): Promise<boolean> {
    const scope = await askScope(task, 'Delete');
    if (!scope) return false;
    const undo = await write((db) => deleteTask(db, task, scope, today));
    offerUndo(describeDeletion(task, scope, today), undo);
    return true;
  }

  const editor = useEditor(generateFormSchema(opened), initial, async (form) => {
    const isSaved = await (opened ? edit(opened.task, form) : add(form));
    if (isSaved && form.time) void askForTimed();
    return isSaved;
  });

  return {
    ...editor,
    onDelete: opened ? () => void editor.finishWith(() => remove(opened.task)) : undefined
  };
}
