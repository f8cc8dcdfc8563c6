import { useSetAtom } from 'jotai';

import { showNoticeAtom } from '@/atoms/overlays';
import { formatDate } from '@/device/formats';
import { useToday } from '@/hooks/useToday';
import { useAction } from '@/hooks/useWrite';
import type { Task } from '@/lib/records/planner';
import { navigation } from '@/lib/routes';
import { moveTasks, type Undo } from '@/storage/planner/taskEdits';
import { findMoveDate, getUnfinishedTasks } from '@/storage/planner/tasks';
import type { Db } from '@/storage/schema';
import { countOf } from '@/utils/words';

type TaskActions = {
  offerUndo: (message: string, undo: Undo) => void;
  moveToMatchingDay: (task: Task) => void;
  moveToToday: (task: Task) => void;
  moveAllToToday: () => void;
};

const NO_LIMIT = -1;

export function useTaskActions(): TaskActions {
  const act = useAction();
  const today = useToday();
  const showNotice = useSetAtom(showNoticeAtom);

  function offerUndo(message: string, undo: Undo): void {
    showNotice({ message, action: { label: 'Undo', onPress: () => void act(undo) } });
  }

  async function move(db: Db, tasks: Task[], date: string): Promise<void> {
    const what = tasks.length === 1 ? 'Moved' : `Moved ${countOf(tasks.length, 'task')}`;
    const where = date === today ? 'today' : formatDate(date, 'long', today);
    offerUndo(`${what} to ${where}`, await moveTasks(db, tasks, date));
  }

  return {
    offerUndo,
    moveToMatchingDay: (task) =>
      void act(async (db) => {
        const date = await findMoveDate(db, task, today);
        if (date) return move(db, [task], date);
        navigation.navigate('Task', { date: task.date, id: task.id, needsDate: true });
      }),
    moveToToday: (task) => void act((db) => move(db, [task], today)),
    moveAllToToday: () =>
      void act(async (db) => move(db, await getUnfinishedTasks(db, today, NO_LIMIT), today))
  };
}
