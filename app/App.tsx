import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import DatabaseRecovery from '@/components/backup/DatabaseRecovery';
import CrashGuard from '@/components/feedback/CrashGuard';
import Overlays from '@/components/feedback/Overlays';
import SimulatedPhoneMark from '@/components/feedback/SimulatedPhoneMark';
import { hideSplash } from '@/device/splash';
import { useFirstAnswers } from '@/hooks/useFirstAnswers';
import { useScreenChange } from '@/hooks/useScreenChange';
import { navigation } from '@/lib/routes';
import ClockProvider from '@/providers/ClockProvider';
import DatabaseProvider from '@/providers/DatabaseProvider';
import DemoSeeder from '@/providers/DemoSeeder';
import DraftKeeper from '@/providers/DraftKeeper';
import SyncProvider from '@/providers/SyncProvider';
import ThemeProvider, { useLook } from '@/providers/ThemeProvider';
import Upkeep from '@/providers/Upkeep';

import { followReminderTaps } from './navigation/followReminderTaps';
import { linking } from './navigation/linking';
import RootStack from './navigation/RootStack';
import { isSheet } from './navigation/screens';

function Screens(): ReactNode {
  const look = useLook();
  const handleScreenChange = useScreenChange(isSheet);
  const [isReady, setIsReady] = useState(false);
  const isDrawn = useFirstAnswers(isReady);

  useEffect(() => {
    if (isDrawn) hideSplash();
  }, [isDrawn]);
  useEffect(() => (isReady ? followReminderTaps() : undefined), [isReady]);

  function handleReady(): void {
    handleScreenChange();
    setIsReady(true);
  }

  return (
    <Overlays>
      <Upkeep hasScreens={isDrawn} />
      <DemoSeeder />
      <SimulatedPhoneMark />
      <NavigationContainer
        ref={navigation}
        linking={linking}
        theme={look.navigation}
        documentTitle={{ enabled: false }}
        onStateChange={handleScreenChange}
        onReady={handleReady}
      >
        <RootStack />
      </NavigationContainer>
    </Overlays>
  );
}

export default function App(): ReactNode {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ClockProvider>
            <ThemeProvider>
              <StatusBar style="auto" />
              <DatabaseProvider renderFailure={(failure) => <DatabaseRecovery {...failure} />}>
                <DraftKeeper />
                <SyncProvider>
                  <CrashGuard>
                    <Screens />
                  </CrashGuard>
                </SyncProvider>
              </DatabaseProvider>
            </ThemeProvider>
          </ClockProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
