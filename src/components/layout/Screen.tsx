import type { ReactNode } from 'react';
import { type ScrollViewProps, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

type ScreenProps = Pick<ScrollViewProps, 'refreshControl'> & {
  /** Stays in place above what scrolls. */
  header?: ReactNode;
  children: ReactNode;
};

const ROOM_BELOW_CARET = 72;

/** A scrolling screen, clear of the status bar, that keeps the caret above the keyboard. */
export default function Screen({ header, children, refreshControl }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top + 12 }}>
      {!!header && <View className="px-4 pb-2">{header}</View>}
      <KeyboardAwareScrollView
        bottomOffset={ROOM_BELOW_CARET}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + 24 }}
        tabIndex={0}
      >
        <View className="grow gap-4 px-4">{children}</View>
      </KeyboardAwareScrollView>
    </View>
  );
}
