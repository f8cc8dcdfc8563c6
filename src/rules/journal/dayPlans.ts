import type { DayKind, Task } from '@/lib/records/planner';
import type { ShownEvent } from '@/rules/calendar/shownEvents';
import type { HabitOnDay } from '@/rules/planner/habits';
import { countOf, joinParts } from '@/utils/words';

/** The planner's side of a day, as the journal shows it. */
export type DayPlans = {
  date: string;
  kind: DayKind;
  tasks: Task[];
  habits: HabitOnDay[];
  events: ShownEvent[];
};

function countDone(items: { done: boolean }[], noun: string): string {
  if (!items.length) return '';
  return `${items.filter(({ done }) => done).length} of ${countOf(items.length, noun)}`;
}

/** "4 of 6 tasks · 3 of 5 habits · Dentist". Empty for a day that holds nothing. */
export function summariseDay({ tasks, habits, events }: DayPlans): string {
  return joinParts(
    countDone(tasks, 'task'),
    countDone(habits, 'habit'),
    events.map(({ title }) => title).join(', ')
  );
}
