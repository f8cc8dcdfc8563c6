import {
  createNavigationContainerRef,
  type NavigatorScreenParams,
  type RouteProp
} from '@react-navigation/native';

import type { Session } from './records/journal';
import type { StepKey } from './records/reviews';

export type TabRoutes = {
  Today: { date?: string } | undefined;
  Calendar: { month?: string } | undefined;
  Reviews: undefined;
  History: { q?: string } | undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Entry: { date: string; session: Session };
  FreeWrite: { id?: string; resumes?: boolean } | undefined;
  PastDay: { date: string };
  Habits: undefined;
  Prompts: undefined;
  DayTypes: undefined;
  People: undefined;
  Calendars: undefined;
  Anniversaries: undefined;
  Notifications: undefined;
  Backup: undefined;
  Review: { periodKey: string; step?: StepKey };
  NotFound: undefined;
  Task: { date: string; id?: string; needsDate?: boolean };
  Habit: { id?: string; replaceIn?: string } | undefined;
  Prompt: { session: Session; id?: string };
  DayLabel: { date: string };
  DayType: { date: string };
  DayOverride: undefined;
  GoToDate: { date: string };
  Event: { id: string; date?: string };
  Person: { id?: string } | undefined;
  Anniversary: { id?: string } | undefined;
  Goal: { reviewId: string; id?: string };
};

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

export function openMonth(month: string, today: string): void {
  openTab('Calendar', { month: today.startsWith(month) ? undefined : month });
}
