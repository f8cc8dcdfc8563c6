import type { ReactNode } from 'react';
import { View } from 'react-native';

import Icon from '@/components/Icon';
import AppText from '@/components/text/AppText';

/** No taller than a caption, so that nothing moves when it appears beside the entry's date. */
export default function BackfilledBadge(): ReactNode {
  return (
    <View className="flex-row items-center gap-1 self-start rounded-full bg-card px-2">
      <Icon name="history" size={14} />
      <AppText variant="caption">Backfilled</AppText>
    </View>
  );
}
