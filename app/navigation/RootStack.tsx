import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { ComponentType, ReactNode } from 'react';
import { Animated } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import BadAddress from '@/components/feedback/BadAddress';
import CrashGuard from '@/components/feedback/CrashGuard';
import { usePalette } from '@/hooks/usePalette';
import type { StackRoutes } from '@/lib/routes';

import { stackScreens } from './screens';
import Tabs from './Tabs';

const { Navigator, Screen } = createStackNavigator<StackRoutes>();

function getSheetOptions(scrim: string): StackNavigationOptions {
  return {
    presentation: 'transparentModal',
    gestureEnabled: false,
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
  const sheetOptions = getSheetOptions(usePalette().scrim);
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
      <Screen name="NotFound">{() => <BadAddress />}</Screen>
      {stackScreens.map(({ name, load, isSheet }) => (
        <Screen
          key={name}
          name={name}
          getComponent={load as () => ComponentType}
          options={isSheet ? sheetOptions : undefined}
        />
      ))}
    </Navigator>
  );
}
