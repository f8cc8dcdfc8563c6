import { useInstantValue } from '@/hooks/useInstantValue';
import { useToday } from '@/hooks/useToday';
import { useAction, useNotices, useWrite } from '@/hooks/useWrite';
import type { SeriesScope, Task } from '@/lib/records/planner';
import { navigation } from '@/lib/routes';
import { useReadCache } from '@/providers/DatabaseProvider';
import { getNextDay } from '@/rules/planner/taskFlags';
import { isSecondTap } from '@/rules/secondTap';
import { deleteTask } from '@/storage/planner/taskEdits';
import { type Move, moveTasks, moveUnfinishedTasks } from '@/storage/planner/taskMoves';
import { reorderTask } from '@/storage/planner/taskOrder';
import { createTask, findMoveDate, updateTask } from '@/storage/planner/tasks';

import { describeDeletion, describeMove } from './taskNotices';
import { useTaskScope } from './useTaskScope';

export type TaskActions = {
  /** Rejects on failure, so that the caller can keep what was typed. */
  add: (title: string, date: string) => Promise<void>;
  edit: (task: Task) => void;
  /** Takes the day's untimed tasks in their new order, and answers once the day is read again. */
  reorder: (task: Task, list: Task[]) => Promise<boolean>;
  moveTo: (tasks: Task[], date: string) => void;
  moveToTomorrow: (task: Task) => void;
  moveToToday: (task: Task) => void;
  moveToMatchingDay: (task: Task) => void;
  moveAllToToday: () => void;
  skip: (task: Task) => void;
  remove: (task: Task) => void;
};

/** The tick shows at once, and is taken back if it can't be saved. */
export function useTaskDone(task: Task): [boolean, (done: boolean) => void] {
  const [tapped, setTapped] = useInstantValue(task, (db, ticked) =>
    updateTask(db, ticked, { done: ticked.done })
  );
  // A row may have been given another task since the tap.
  const { done } = tapped.id === task.id ? tapped : task;
  return [done, (isDone) => setTapped({ ...task, done: isDone })];
}

export function useTaskActions(): TaskActions {
  const act = useAction();
  const write = useWrite();
  const today = useToday();
  const askScope = useTaskScope();
  const { offerUndo } = useNotices();
  const { catchUp } = useReadCache();

  function announce(move: Move): void {
    if (move.moved.length || move.skipped.length) offerUndo(describeMove(move, today), move.undo);
  }

  function moveTo(tasks: Task[], date: string): void {
    void act((db) => moveTasks(db, tasks, date), announce);
  }

  function moveToMatchingDay(task: Task): void {
    void act(
      async (db) => {
        const date = await findMoveDate(db, task, today);
        return date ? moveTasks(db, [task], date) : null;
      },
      (move) => {
        if (move) announce(move);
        else navigation.navigate('Task', { id: task.id, date: task.date, needsDate: true });
      }
    );
  }

  function deleteAndSay(task: Task, scope: SeriesScope, message: string): void {
    void act(
      (db) => deleteTask(db, task, scope, today),
      (undo) => offerUndo(message, undo)
    );
  }

  async function remove(task: Task): Promise<void> {
    const scope = !isSecondTap() && (await askScope(task, 'Delete'));
    if (scope) deleteAndSay(task, scope, describeDeletion(task, scope, today));
  }

  return {
    add: (title, date) => write((db) => createTask(db, { title, date })),
    edit: ({ id, date }) => navigation.navigate('Task', { id, date }),
    async reorder(task, list) {
      const isSaved = await act((db) => reorderTask(db, task, list));
      await catchUp();
      return isSaved;
    },
    moveTo,
    moveToTomorrow: (task) => moveTo([task], getNextDay(task, today)),
    moveToToday: (task) => moveTo([task], today),
    moveToMatchingDay,
    moveAllToToday: () => void act((db) => moveUnfinishedTasks(db, today), announce),
    skip: (task) => deleteAndSay(task, 'this', `Skipped: ${task.title}`),
    remove: (task) => void remove(task)
  };
}
