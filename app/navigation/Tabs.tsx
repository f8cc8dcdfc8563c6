import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { enableScreens, screensEnabled } from 'react-native-screens';

import CrashGuard from '@/components/feedback/CrashGuard';
import UnsavedBanner from '@/components/feedback/UnsavedBanner';
import TabBar from '@/components/layout/TabBar';
import type { TabRoutes } from '@/lib/routes';

import CalendarTab from '../tabs/CalendarTab';
import HistoryTab from '../tabs/HistoryTab';
import ReviewsTab from '../tabs/ReviewsTab';
import SettingsTab from '../tabs/SettingsTab';
import TodayTab from '../tabs/TodayTab';

// Already so on phones. In a browser it takes hidden tabs out of the keyboard's and layout's way.
if (!screensEnabled()) enableScreens();

const { Navigator, Screen } = createBottomTabNavigator<TabRoutes>();

export default function Tabs(): ReactNode {
  return (
    <Navigator
      detachInactiveScreens
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <CrashGuard>{children}</CrashGuard>}
      tabBar={(props) => (
        <>
          <UnsavedBanner />
          <TabBar {...props} />
        </>
      )}
    >
      <Screen name="Today" component={TodayTab} />
      <Screen name="Calendar" component={CalendarTab} />
      <Screen name="Reviews" component={ReviewsTab} />
      <Screen name="History" component={HistoryTab} />
      <Screen name="Settings" component={SettingsTab} />
    </Navigator>
  );
}
