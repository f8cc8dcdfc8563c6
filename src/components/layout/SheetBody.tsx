import { type ComponentRef, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const ROOM_ABOVE_FIELD = 56;

/** The keyboard shortens a sheet, so the field being typed in is then brought into view. */
export default function SheetBody({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const content = useRef<ComponentRef<typeof View>>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!content.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top) =>
        scroller.current?.scrollTo({ y: Math.max(0, top - ROOM_ABOVE_FIELD) })
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" tabIndex={0}>
      <View
        ref={content}
        collapsable={false}
        style={{ gap: 12, paddingHorizontal: 16, paddingBottom: insets.bottom + 20 }}
      >
        {children}
      </View>
    </ScrollView>
  );
}
