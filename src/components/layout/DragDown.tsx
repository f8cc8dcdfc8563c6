import type { ReactNode } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

type DragDownProps = {
  /** Limits the grip to this much of the top, so that what is below can scroll. */
  gripHeight?: number;
  children: ReactNode;
  onDismiss: () => void;
};

const SLOP = 12;
const DISMISS_POINTS = 100;
// A flick counts for where it would be a moment later.
const FLICK_SECONDS = 0.15;
const RETURN_MS = 300;

export default function DragDown({ gripHeight, children, onDismiss }: DragDownProps): ReactNode {
  const drop = useSharedValue(0);
  const following = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  const pan = usePanGesture({
    activeOffsetY: SLOP,
    failOffsetY: -SLOP,
    failOffsetX: [-2 * SLOP, 2 * SLOP],
    hitSlop: gripHeight ? { top: 0, height: gripHeight } : 0,
    onUpdate: ({ translationY }) => {
      'worklet';
      drop.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      'worklet';
      if (!canceled && translationY + velocityY * FLICK_SECONDS > DISMISS_POINTS)
        scheduleOnRN(onDismiss);
      // It may stay open, to ask about its edits.
      drop.set(withTiming(0, { duration: RETURN_MS }));
    }
  });
  return (
    <GestureDetector gesture={pan} userSelect="text" enableContextMenu>
      <Animated.View style={[{ flexShrink: 1 }, following]}>{children}</Animated.View>
    </GestureDetector>
  );
}
