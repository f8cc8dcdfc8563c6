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
  const act = useAction();
  const { offerUndo } = useNotices();
  const [shown, save] = useInstantValue(habit, (db, tapped) =>
    setHabitDone(db, tapped, tapped.done)
  );

  // An archived habit shows only where it is ticked, so it leaves the day with its tick.
  function removeArchivedTick(): void {
    void act(
      (db) => setHabitDone(db, habit, false),
      () =>
        offerUndo(`Removed the tick of “${habit.name}”, which is archived`, (db) =>
          setHabitDone(db, habit, true)
        )
    );
  }

  // The circle may have turned to another day while its tap was being stored.
  const { done } = shown.date === habit.date ? shown : habit;
  return [done, habit.archived ? removeArchivedTick : (isDone) => save({ ...habit, done: isDone })];
}

export function useHabitActions(): HabitActions {
  const act = useAction();
  return {
    reorder: useReorder(reorderHabits),
    unarchive: ({ id }) => void act((db) => unarchiveHabit(db, id))
  };
}
