import type { ReactNode } from 'react';
import { View } from 'react-native';

import RoundButton from '@/components/buttons/RoundButton';
import { navigation } from '@/lib/routes';

/** Back, and whatever the page puts in the opposite corner. */
export default function PageHeader({ children }: { children?: ReactNode }): ReactNode {
  return (
    <View className="flex-row items-center justify-between gap-2">
      <RoundButton icon="chevron-left" label="Back" onPress={() => navigation.goBack()} />
      {children}
    </View>
  );
}
