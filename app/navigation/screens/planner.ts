import type { PlannerRoutes } from '@/lib/routes/planner';

import DayTypesPage from '../../pages/DayTypesPage';
import HabitsPage from '../../pages/HabitsPage';
import PlannerDayPage from '../../pages/PlannerDayPage';
import DayLabelSheet from '../../sheets/DayLabelSheet';
import DayOverrideSheet from '../../sheets/DayOverrideSheet';
import DayTypeSheet from '../../sheets/DayTypeSheet';
import GoToDateSheet from '../../sheets/GoToDateSheet';
import HabitSheet from '../../sheets/HabitSheet';
import TaskSheet from '../../sheets/TaskSheet';
import type { ScreenList } from './screenList';

export const plannerScreens: ScreenList<PlannerRoutes> = {
  PlannerDay: { load: () => PlannerDayPage },
  Habits: { load: () => HabitsPage, address: 'settings/habits' },
  DayTypes: { load: () => DayTypesPage, address: 'settings/day-types' },
  Task: { load: () => TaskSheet, isSheet: true },
  Habit: { load: () => HabitSheet, isSheet: true },
  DayLabel: { load: () => DayLabelSheet, isSheet: true },
  DayType: { load: () => DayTypeSheet, isSheet: true },
  DayOverride: { load: () => DayOverrideSheet, isSheet: true },
  GoToDate: { load: () => GoToDateSheet, isSheet: true }
};
