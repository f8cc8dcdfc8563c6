import { useDayEvents } from '@/hooks/calendar/useDayEvents';
import { useDayKind } from '@/hooks/planner/useDayKind';
import { useDayHabits } from '@/hooks/planner/useHabits';
import { useDayTasks } from '@/hooks/planner/useTasks';
import type { DayPlans } from '@/rules/journal/dayPlans';

export function useDayPlans(date: string): DayPlans | undefined {
  const kind = useDayKind(date);
  const tasks = useDayTasks(date);
  const habits = useDayHabits(date);
  const events = useDayEvents(date);
  return kind && tasks && habits && events && { date, kind, tasks, habits, events };
}
