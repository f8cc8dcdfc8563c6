import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import inter400 from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import nunito600 from '@expo-google-fonts/nunito/600SemiBold/Nunito_600SemiBold.ttf';
import nunito800 from '@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf';
import { NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import DatabaseRecovery from '@/components/backup/DatabaseRecovery';
import CrashGuard from '@/components/feedback/CrashGuard';
import Overlays from '@/components/feedback/Overlays';
import SimulatedPhoneMark from '@/components/feedback/SimulatedPhoneMark';
import { useScreenChange } from '@/hooks/useScreenChange';
import { navigation } from '@/lib/routes';
import { fonts } from '@/lib/theme';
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

const FONT_FILES = {
  [fonts.heavy]: nunito800,
  [fonts.medium]: nunito600,
  [fonts.plain]: inter400,
  ...MaterialCommunityIcons.font
};

function Screens(): ReactNode {
  const look = useLook();
  const handleScreenChange = useScreenChange(isSheet);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => (isReady ? followReminderTaps() : undefined), [isReady]);

  function handleReady(): void {
    handleScreenChange();
    setIsReady(true);
  }

  return (
    <Overlays>
      <Upkeep hasScreens={isReady} />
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
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const canDraw = hasFonts || !!fontError;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ClockProvider>
            <ThemeProvider>
              <StatusBar style="auto" />
              <DatabaseProvider
                renderFailure={(failure) => canDraw && <DatabaseRecovery {...failure} />}
              >
                <DraftKeeper />
                <SyncProvider>
                  <CrashGuard>{canDraw && <Screens />}</CrashGuard>
                </SyncProvider>
              </DatabaseProvider>
            </ThemeProvider>
          </ClockProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
