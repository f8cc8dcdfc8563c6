import {
  createNavigationContainerRef,
  type NavigatorScreenParams,
  type RouteProp
} from '@react-navigation/native';

import type { BackupRoutes } from './backup';
import type { CalendarRoutes } from './calendar';
import type { JournalRoutes } from './journal';
import type { PlannerRoutes } from './planner';
import type { RemindersRoutes } from './reminders';
import type { ReviewsRoutes } from './reviews';

export type TabRoutes = {
  Today: { date?: string } | undefined;
  Calendar: { month?: string } | undefined;
  Reviews: undefined;
  History: { q?: string } | undefined;
  Settings: undefined;
};

export type StackRoutes = PlannerRoutes &
  JournalRoutes &
  CalendarRoutes &
  ReviewsRoutes &
  RemindersRoutes &
  BackupRoutes & { Tabs: NavigatorScreenParams<TabRoutes> | undefined; NotFound: undefined };

type AllRoutes = StackRoutes & TabRoutes;

export type ScreenProps<Name extends keyof AllRoutes> = { route: RouteProp<AllRoutes, Name> };

export const navigation = createNavigationContainerRef<StackRoutes>();

export function openTab<Name extends keyof TabRoutes>(
  screen: Name,
  params?: TabRoutes[Name]
): void {
  navigation.navigate('Tabs', { screen, params } as StackRoutes['Tabs'], { pop: true });
}

/** Today carries no date, so that it rolls over at midnight. */
export function openDay(date: string, today: string): void {
  openTab('Today', { date: date === today ? undefined : date });
}
