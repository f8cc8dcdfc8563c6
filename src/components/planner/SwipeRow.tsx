import { useAtom } from 'jotai';
import { type ReactNode, useEffect, useId } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { swipedRowAtom } from '@/atoms/swipedRow';

type SwipeRowProps = {
  /** Without them the row stays put. */
  buttons?: ReactNode;
  style: ViewStyle;
  children: ReactNode;
};

const OPEN_WIDTH = 168;
const SLOP = 10;
// A flick counts for where it would be a moment later.
const FLICK_SECONDS = 0.1;
const SLIDE = { duration: 160 };

/**
 * A swipe to the left uncovers the buttons. They are drawn only then, and the row costs one gesture
 * and one animated style, where gesture-handler's Swipeable has several of each on every row.
 */
export default function SwipeRow({ buttons, style, children }: SwipeRowProps): ReactNode {
  const id = useId();
  const [swipedId, setSwipedId] = useAtom(swipedRowAtom);
  const offset = useSharedValue(0);
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const isOpen = swipedId === id;

  const pan = usePanGesture({
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    enabled: !!buttons,
    onActivate: () => {
      'worklet';
      scheduleOnRN(setSwipedId, id);
    },
    onUpdate: ({ changeX }) => {
      'worklet';
      offset.set(clamp(offset.get() + changeX, -OPEN_WIDTH, 0));
    },
    onDeactivate: ({ velocityX }) => {
      'worklet';
      const opens = offset.get() + velocityX * FLICK_SECONDS < -OPEN_WIDTH / 3;
      offset.set(withTiming(opens ? -OPEN_WIDTH : 0, SLIDE));
      if (!opens) scheduleOnRN(setSwipedId, null);
    }
  });

  useEffect(() => (isOpen ? () => offset.set(withTiming(0, SLIDE)) : undefined), [isOpen, offset]);

  return (
    <>
      {isOpen && (
        <View className="absolute bottom-0 right-0 top-0 flex-row" style={{ width: OPEN_WIDTH }}>
          {buttons}
        </View>
      )}
      <GestureDetector gesture={pan}>
        <Animated.View style={[style, sliding]}>
          {children}
          {isOpen && (
            <Pressable
              aria-hidden
              tabIndex={-1}
              className="absolute inset-0"
              onPress={() => setSwipedId(null)}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </>
  );
}
