import type { DayKind } from '@/lib/records/planner';

export type PlannerRoutes = {
  PlannerDay: { date: string };
  Habits: undefined;
  DayTypes: undefined;
  Task: { date: string; id?: string; needsDate?: boolean };
  Habit: { id?: string; replaceIn?: string } | undefined;
  DayLabel: { date: string };
  DayType: { date: string };
  DayOverride: { from: string; to: string; type?: DayKind } | undefined;
  GoToDate: { date: string };
};
