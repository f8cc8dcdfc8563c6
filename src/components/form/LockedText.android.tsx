import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/components/text/AppText';

import type { LockedTextProps } from './LockedText';

/** The field stays mounted behind the selectable text, so that it keeps what was typed. */
export default function LockedText({ isLocked, getText, children }: LockedTextProps): ReactNode {
  return (
    <>
      <View style={isLocked ? { display: 'none' } : undefined}>{children}</View>
      {isLocked && (
        <View className="rounded-lg bg-card px-4 py-3">
          <AppText selectable>{getText()}</AppText>
        </View>
      )}
    </>
  );
}
