import { reorderItems } from 'react-native-reorderable-list';

import { useDroppedOrder } from '@/hooks/useDroppedOrder';
import { useStableHandler } from '@/hooks/useStableHandler';
import type { Task } from '@/lib/records/planner';

import { useTaskActions } from './useTaskActions';

type Shift = (task: Task, by: number) => void;

/** A day's tasks as the user has just left them, and the way to move one among those with no time. */
export function useDayOrder(stored: Task[]): [Task[], Shift] {
  const { reorder } = useTaskActions();
  const [tasks, hold] = useDroppedOrder(stored);

  const shift = useStableHandler((task: Task, by: number) => {
    const untimed = tasks.filter(({ time }) => !time);
    const from = untimed.findIndex(({ id }) => id === task.id);
    const to = Math.max(0, Math.min(untimed.length - 1, from + by));
    if (from < 0 || to === from) return;
    const dropped = reorderItems(untimed, from, to);
    hold(dropped, reorder(task, dropped));
  });

  return [tasks, shift];
}
