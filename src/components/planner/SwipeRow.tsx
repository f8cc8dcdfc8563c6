import { useAtom } from 'jotai';
import { type ReactNode, useEffect, useId } from 'react';
import { Pressable, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { swipedRowAtom } from '@/atoms/swipedRow';
import Tap from '@/components/buttons/Tap';
import Icon, { type IconName } from '@/components/Icon';
import AppText from '@/components/text/AppText';
import type { RowAction } from '@/hooks/useDragRow';

export type SwipeAction = RowAction & { icon: IconName; isDestructive?: boolean };

type SwipeRowProps = { actions: SwipeAction[]; children: ReactNode };

const BUTTON_WIDTH = 84;
const SLOP = 10;
// A flick counts for where it would be a moment later.
const FLICK_SECONDS = 0.1;
const SLIDE = { duration: 160 };

/**
 * A swipe to the left uncovers the buttons. They are drawn only then, and the row costs one gesture
 * and one animated style, where gesture-handler's Swipeable has several of each on every row.
 */
export default function SwipeRow({ actions, children }: SwipeRowProps): ReactNode {
  const id = useId();
  const [swipedId, setSwipedId] = useAtom(swipedRowAtom);
  const offset = useSharedValue(0);
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const isOpen = swipedId === id;
  const width = actions.length * BUTTON_WIDTH;

  const pan = usePanGesture({
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    onActivate: () => {
      'worklet';
      scheduleOnRN(setSwipedId, id);
    },
    onUpdate: ({ changeX }) => {
      'worklet';
      offset.set(clamp(offset.get() + changeX, -width, 0));
    },
    onDeactivate: ({ velocityX }) => {
      'worklet';
      const opens = offset.get() + velocityX * FLICK_SECONDS < -width / 3;
      offset.set(withTiming(opens ? -width : 0, SLIDE));
      if (!opens) scheduleOnRN(setSwipedId, null);
    }
  });

  useEffect(() => (isOpen ? () => offset.set(withTiming(0, SLIDE)) : undefined), [isOpen, offset]);

  return (
    <View>
      {isOpen && (
        <View className="absolute bottom-0 right-0 top-0 flex-row">
          {actions.map(({ label, icon, isDestructive, onPress }) => (
            <Tap
              key={label}
              aria-label={label}
              className={`items-center justify-center ${isDestructive ? 'bg-danger' : 'bg-accent'}`}
              style={{ width: BUTTON_WIDTH }}
              onPress={() => {
                setSwipedId(null);
                onPress();
              }}
            >
              <Icon name={icon} size={18} tone="onAccent" />
              <AppText variant="small" tone="onAccent" maxScale={1.3}>
                {label}
              </AppText>
            </Tap>
          ))}
        </View>
      )}
      <Animated.View style={sliding}>
        <GestureDetector gesture={pan} touchAction="pan-y">
          <View collapsable={false}>
            {children}
            {isOpen && (
              <Pressable
                aria-hidden
                tabIndex={-1}
                className="absolute inset-0"
                onPress={() => setSwipedId(null)}
              />
            )}
          </View>
        </GestureDetector>
      </Animated.View>
    </View>
  );
}
