import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

type PagerProps = {
  height: number;
  /** Draws the page before (-1), the current one (0) or the page after (1). */
  renderPage: (offset: number) => ReactNode;
  onTurn: (by: number) => void;
};

type SlideProps = { page: number; position: SharedValue<number>; children: ReactNode };

const SLOP = 12;
const TURNING_POINTS = 80;
// A flick counts for where it would be a moment later.
const FLICK_SECONDS = 0.15;
const TURN_MS = 220;

function Slide({ page, position, children }: SlideProps): ReactNode {
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(page - position.get()) * 100}%` }]
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, sliding]}>{children}</Animated.View>;
}

/** Swipes without end in both directions. Each swipe turns one page, as the finger lifts. */
export default function Pager({ height, renderPage, onTurn }: PagerProps): ReactNode {
  const [page, setPage] = useState(0);
  const [isMoving, setIsMoving] = useState(false);
  const width = useSharedValue(1);
  // In pages: where the slides are, and where they come to rest.
  const position = useSharedValue(0);
  const target = useSharedValue(0);

  function handleTurn(by: number): void {
    setPage((last) => last + by);
    onTurn(by);
  }

  const pan = usePanGesture({
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    onActivate: () => {
      'worklet';
      scheduleOnRN(setIsMoving, true);
    },
    onUpdate: ({ changeX }) => {
      'worklet';
      position.set(position.get() - changeX / width.get());
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const reach = translationX + velocityX * FLICK_SECONDS;
      const by = -Math.sign(translationX);
      if (!canceled && -reach * by > TURNING_POINTS) {
        target.set(target.get() + by);
        scheduleOnRN(handleTurn, by);
      }
      position.set(
        withTiming(target.get(), { duration: TURN_MS }, (hasArrived) => {
          'worklet';
          if (hasArrived) scheduleOnRN(setIsMoving, false);
        })
      );
    }
  });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View
        collapsable={false}
        style={{ height, overflow: 'hidden' }}
        onLayout={({ nativeEvent: { layout } }) => layout.width && width.set(layout.width)}
      >
        <View collapsable={false} style={{ flex: 1, pointerEvents: isMoving ? 'none' : 'auto' }}>
          {(isMoving ? [-1, 0, 1] : [0]).map((offset) => (
            <Slide key={page + offset} page={page + offset} position={position}>
              {renderPage(offset)}
            </Slide>
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}
