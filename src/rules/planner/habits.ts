import { MAX_HABITS } from '@/lib/limits';
import type { Habit } from '@/lib/records/planner';
import { foldText } from '@/rules/history/searchText';

export type HabitTick = { habitId: string; date: string };

export type HabitOnDay = Pick<Habit, 'id' | 'name' | 'archived'> & { date: string; done: boolean };

/** The active habits, and the archived ones that were ticked on that day. */
export function getHabitsOn(date: string, habits: Habit[], ticks: HabitTick[]): HabitOnDay[] {
  return habits
    .map(({ id, name, archived }) => {
      const done = ticks.some((tick) => tick.habitId === id && tick.date === date);
      return { id, name, archived, date, done };
    })
    .filter(({ archived, done }) => done || !archived);
}

export function hasFreeSlot(habits: Pick<Habit, 'archived'>[]): boolean {
  return habits.filter(({ archived }) => !archived).length < MAX_HABITS;
}

/** Case, accents and spacing don't make two names different. */
export function findNamesake(habits: Habit[], name: string): Habit | undefined {
  return habits.find((habit) => foldText(habit.name) === foldText(name));
}
