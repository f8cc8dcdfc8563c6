import { type ComponentRef, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

type SheetBodyProps = {
  isScrolling: boolean;
  children: ReactNode;
  /** Says whether the content is taller than the room for it. */
  onOverflow: (overflows: boolean) => void;
};

const ROOM_ABOVE_FIELD = 56;

/** The keyboard shortens a sheet, so the field being typed in is then brought into view. */
export default function SheetBody({
  isScrolling,
  children,
  onOverflow
}: SheetBodyProps): ReactNode {
  const insets = useSafeAreaInsets();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const content = useRef<ComponentRef<typeof View>>(null);
  const heights = useRef({ room: 0, content: 0 });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!content.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top) =>
        scroller.current?.scrollTo({ y: Math.max(0, top - ROOM_ABOVE_FIELD) })
      );
    });
    return () => subscription.remove();
  }, []);

  function handleHeight(part: 'room' | 'content', height: number): void {
    heights.current[part] = height;
    onOverflow(heights.current.content > heights.current.room + 1);
  }

  return (
    <ScrollView
      ref={scroller}
      scrollEnabled={isScrolling}
      onLayout={({ nativeEvent }) => handleHeight('room', nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => handleHeight('content', height)}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    >
      <View
        ref={content}
        collapsable={false}
        style={{ gap: 12, paddingHorizontal: 16, paddingBottom: Math.max(insets.bottom, 20) }}
      >
        {children}
      </View>
    </ScrollView>
  );
}
