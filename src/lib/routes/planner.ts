export type PlannerRoutes = {
  Habits: undefined;
  DayTypes: undefined;
  Task: { date: string; id?: string; needsDate?: boolean };
  Habit: { id?: string; replaceIn?: string } | undefined;
  DayLabel: { date: string };
  DayType: { date: string };
  DayOverride: undefined;
  GoToDate: { date: string };
};
