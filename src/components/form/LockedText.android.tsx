import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/components/text/AppText';

import type { LockedTextProps } from './LockedText';

/** Android does not let a read-only field be selected, so this is plain text. */
export default function LockedText({ text, minHeight }: LockedTextProps): ReactNode {
  return (
    <View className="rounded-lg bg-card px-4 py-3" style={{ minHeight }}>
      <AppText selectable>{text}</AppText>
    </View>
  );
}
