import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { Animated } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import BadAddress from '@/components/feedback/BadAddress';
import CrashGuard from '@/components/feedback/CrashGuard';
import { usePalette } from '@/hooks/usePalette';
import type { StackRoutes } from '@/lib/routes';

import AnniversariesPage from '../pages/AnniversariesPage';
import BackupPage from '../pages/BackupPage';
import CalendarsPage from '../pages/CalendarsPage';
import DayTypesPage from '../pages/DayTypesPage';
import EntryPage from '../pages/EntryPage';
import FreeWritePage from '../pages/FreeWritePage';
import HabitsPage from '../pages/HabitsPage';
import NotificationsPage from '../pages/NotificationsPage';
import PastDayPage from '../pages/PastDayPage';
import PeoplePage from '../pages/PeoplePage';
import PromptsPage from '../pages/PromptsPage';
import ReviewPage from '../pages/ReviewPage';
import AnniversarySheet from '../sheets/AnniversarySheet';
import DayLabelSheet from '../sheets/DayLabelSheet';
import DayOverrideSheet from '../sheets/DayOverrideSheet';
import DayTypeSheet from '../sheets/DayTypeSheet';
import EventSheet from '../sheets/EventSheet';
import GoalSheet from '../sheets/GoalSheet';
import GoToDateSheet from '../sheets/GoToDateSheet';
import HabitSheet from '../sheets/HabitSheet';
import PersonSheet from '../sheets/PersonSheet';
import PromptSheet from '../sheets/PromptSheet';
import TaskSheet from '../sheets/TaskSheet';
import Tabs from './Tabs';

const { Navigator, Group, Screen } = createStackNavigator<StackRoutes>();

function getSheetOptions(scrim: string): StackNavigationOptions {
  return {
    presentation: 'transparentModal',
    cardOverlayEnabled: true,
    cardOverlay: ({ style }) => (
      <Animated.View style={[{ flex: 1, backgroundColor: scrim }, style]} />
    ),
    cardStyleInterpolator: ({ current: { progress }, layouts }) => ({
      overlayStyle: { opacity: progress },
      cardStyle: {
        transform: [
          {
            translateY: progress.interpolate({
              inputRange: [0, 1],
              outputRange: [layouts.screen.height, 0]
            })
          }
        ]
      }
    })
  };
}

export default function RootStack(): ReactNode {
  const palette = usePalette();
  const motion = useReducedMotion() ? ({ animation: 'none' } as const) : {};
  return (
    <Navigator
      screenOptions={{ headerShown: false, cardStyle: { flex: 1 }, ...motion }}
      // A link can hand an open editor other params. It starts afresh, so no text crosses over.
      screenLayout={({ route, children }) => (
        <CrashGuard key={route.name === 'Tabs' ? '' : JSON.stringify(route.params)}>
          {children}
        </CrashGuard>
      )}
    >
      <Screen name="Tabs" component={Tabs} />
      <Screen name="Entry" component={EntryPage} />
      <Screen name="Habits" component={HabitsPage} />
      <Screen name="Prompts" component={PromptsPage} />
      <Screen name="DayTypes" component={DayTypesPage} />
      <Screen name="People" component={PeoplePage} />
      <Screen name="Calendars" component={CalendarsPage} />
      <Screen name="PastDay" component={PastDayPage} />
      <Screen name="Backup" component={BackupPage} />
      <Screen name="FreeWrite" component={FreeWritePage} />
      <Screen name="Review" component={ReviewPage} />
      <Screen name="Anniversaries" component={AnniversariesPage} />
      <Screen name="Notifications" component={NotificationsPage} />
      <Screen name="NotFound">{() => <BadAddress />}</Screen>
      <Group screenOptions={getSheetOptions(palette.scrim)}>
        <Screen name="Task" component={TaskSheet} />
        <Screen name="Habit" component={HabitSheet} />
        <Screen name="Prompt" component={PromptSheet} />
        <Screen name="DayLabel" component={DayLabelSheet} />
        <Screen name="DayType" component={DayTypeSheet} />
        <Screen name="DayOverride" component={DayOverrideSheet} />
        <Screen name="GoToDate" component={GoToDateSheet} />
        <Screen name="Event" component={EventSheet} />
        <Screen name="Person" component={PersonSheet} />
        <Screen name="Goal" component={GoalSheet} />
        <Screen name="Anniversary" component={AnniversarySheet} />
      </Group>
    </Navigator>
  );
}
