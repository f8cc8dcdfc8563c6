import { useInstantValue } from '@/hooks/useInstantValue';
import { useRead, useWeekRead } from '@/hooks/useRead';
import { useReorder } from '@/hooks/useReorder';
import { useAction, useNotices } from '@/hooks/useWrite';
import type { Habit } from '@/lib/records/planner';
import { getHabitsOn, type HabitOnDay } from '@/rules/planner/habits';
import {
  getAllHabits,
  getHabitTicks,
  reorderHabits,
  setHabitDone,
  unarchiveHabit
} from '@/storage/planner/habits';

type HabitActions = {
  reorder: (ids: string[]) => Promise<void>;
  unarchive: (habit: Habit) => void;
};

/** The active habits in their order, then the archived ones. */
export function useHabits(): Habit[] | undefined {
  return useRead(getAllHabits);
}

export function useDayHabits(date: string): HabitOnDay[] | undefined {
  const habits = useHabits();
  const ticks = useWeekRead(getHabitTicks, date);
  return habits && ticks && getHabitsOn(date, habits, ticks);
}

export function useHabitDone(habit: HabitOnDay): [boolean, (done: boolean) => void] {
  const { offerUndo } = useNotices();
  const [shown, save] = useInstantValue(habit, async (db, tapped) => {
    await setHabitDone(db, tapped, tapped.done);
    // An archived habit leaves the day with its tick.
    if (tapped.archived && !tapped.done)
      offerUndo(`Removed the tick of “${tapped.name}”, which is archived`, (later) =>
        setHabitDone(later, tapped, true)
      );
  });
  // The circle may have turned to another day while its tap was being stored.
  const isSame = shown.id === habit.id && shown.date === habit.date;
  return [isSame ? shown.done : habit.done, (done) => save({ ...habit, done })];
}

export function useHabitActions(): HabitActions {
  const act = useAction();
  return {
    reorder: useReorder(reorderHabits),
    unarchive: ({ id }) => void act((db) => unarchiveHabit(db, id))
  };
}
