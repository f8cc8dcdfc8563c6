import type { StackRoutes } from '@/lib/routes';

import { backupScreens } from './backup';
import { calendarScreens } from './calendar';
import { journalScreens } from './journal';
import { plannerScreens } from './planner';
import { remindersScreens } from './reminders';
import { reviewsScreens } from './reviews';
import type { ScreenList } from './screenList';

type Name = Exclude<keyof StackRoutes, 'Tabs' | 'NotFound'>;

const screens: ScreenList<Pick<StackRoutes, Name>> = {
  ...plannerScreens,
  ...journalScreens,
  ...calendarScreens,
  ...reviewsScreens,
  ...remindersScreens,
  ...backupScreens
};

/** Everything that opens over the tabs. */
export const stackScreens = (Object.keys(screens) as Name[]).map((name) => ({
  name,
  ...screens[name]
}));

export function isSheet(name: string): boolean {
  return !!screens[name as Name]?.isSheet;
}
