import type { ReactNode } from 'react';
import { type ScrollViewProps, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Frame, { type FrameProps } from './Frame';

type ScreenProps = FrameProps & Pick<ScrollViewProps, 'refreshControl'>;

export const ROOM_BELOW_CARET = 72;

/** Lets the last row be scrolled clear of a notice. */
export const ROOM_AT_END = 72;

/** A scrolling screen that keeps the caret above the keyboard. */
export default function Screen({ header, children, refreshControl }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Frame header={header}>
      <KeyboardAwareScrollView
        bottomOffset={ROOM_BELOW_CARET}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + ROOM_AT_END }}
        tabIndex={0}
      >
        <View className="grow gap-4 px-4">{children}</View>
      </KeyboardAwareScrollView>
    </Frame>
  );
}
