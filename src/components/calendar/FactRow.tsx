import type { ReactNode } from 'react';
import { View } from 'react-native';

import Icon, { type IconName } from '@/components/Icon';
import AppText from '@/components/text/AppText';

/** A part of an event that can be read and copied here, but not changed. */
export default function FactRow({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View className="flex-row gap-3 px-4 py-3">
      <View className="pt-0.5">
        <Icon name={icon} size={20} tone="quiet" />
      </View>
      <AppText selectable className="flex-1">
        {text}
      </AppText>
    </View>
  );
}
