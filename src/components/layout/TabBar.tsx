import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import Tap from '@/components/buttons/Tap';
import Icon, { type IconName } from '@/components/Icon';
import AppText from '@/components/text/AppText';
import { openTab, type TabRoutes } from '@/lib/routes';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Today: 'calendar-today',
  Calendar: 'calendar-month-outline',
  Reviews: 'compass-outline',
  History: 'history',
  Settings: 'cog-outline'
};

export default function TabBar({ state, insets, navigation }: BottomTabBarProps): ReactNode {
  return (
    <View className="bg-page px-4 pt-1" style={{ paddingBottom: Math.max(insets.bottom, 12) }}>
      <View role="tablist" className="flex-row rounded-full bg-card px-1.5">
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const isCurrent = index === state.index;
          const tone = isCurrent ? 'accent' : 'quiet';
          // Today always opens on today. A second tap drops another tab's month or query.
          const params = isCurrent || name === 'Today' ? {} : route.params;
          return (
            <Tap
              key={route.key}
              role="tab"
              aria-label={name}
              aria-selected={isCurrent}
              className="flex-1 items-center py-2"
              onPress={() => {
                openTab(name, params);
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              }}
            >
              <Icon name={ICONS[name]} size={24} tone={tone} />
              <AppText variant="tiny" tone={tone} numberOfLines={1}>
                {name}
              </AppText>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}
