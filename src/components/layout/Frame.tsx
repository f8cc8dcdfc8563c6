import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export type FrameProps = {
  /** Stays in place above what scrolls. */
  header?: ReactNode;
  children: ReactNode;
};

/** A screen's ground, clear of the status bar. Its children do their own scrolling. */
export default function Frame({ header, children }: FrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: Math.max(insets.top + 2, 12) }}>
      {!!header && <View className="px-4 pb-2">{header}</View>}
      {children}
    </View>
  );
}
