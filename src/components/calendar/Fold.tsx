import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import Tap from '@/components/buttons/Tap';

type FoldProps = {
  isFolded: boolean;
  openHeight: number;
  foldedHeight: number;
  /** How far down the month the week is that stays. */
  weekTop: number;
  /** Inside a list only the handle drags, so that the rest can scroll. */
  isInList: boolean;
  header: ReactNode;
  renderDays: (isFolded: boolean) => ReactNode;
  onFold: (isFolded: boolean) => void;
};

const SLOP = 12;
const HANDLE_HEIGHT = 32;
const SETTLE_MS = 180;
// A flick counts for where it would be a moment later.
const FLICK_SECONDS = 0.15;
const DECIDING_POINTS = 40;

/** The card that folds from a month to a week, under the finger or by a tap on its handle. */
export default function Fold({
  isFolded,
  openHeight,
  foldedHeight,
  weekTop,
  isInList,
  header,
  renderDays,
  onFold
}: FoldProps): ReactNode {
  const [isMoving, setIsMoving] = useState(false);
  const openness = useSharedValue(isFolded ? 0 : 1);

  const travel = openHeight - foldedHeight;
  const frame = useAnimatedStyle(() => ({ height: foldedHeight + openness.get() * travel }));
  const shift = isMoving ? weekTop : 0;
  const days = useAnimatedStyle(() => ({
    transform: [{ translateY: (openness.get() - 1) * shift }]
  }));

  function handleSettled(folds: boolean): void {
    setIsMoving(false);
    onFold(folds);
  }

  function settle(folds: boolean): void {
    openness.set(
      withTiming(folds ? 0 : 1, { duration: SETTLE_MS }, (isFinished) => {
        'worklet';
        if (isFinished) scheduleOnRN(handleSettled, folds);
      })
    );
  }

  function handleTap(): void {
    setIsMoving(true);
    settle(!isFolded);
  }

  const pan = usePanGesture({
    activeOffsetY: [-SLOP, SLOP],
    failOffsetX: [-SLOP, SLOP],
    hitSlop: isInList ? { bottom: 0, height: HANDLE_HEIGHT } : 0,
    onActivate: () => {
      'worklet';
      scheduleOnRN(setIsMoving, true);
    },
    onUpdate: ({ translationY }) => {
      'worklet';
      openness.set(clamp((isFolded ? 0 : 1) + translationY / travel, 0, 1));
    },
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      'worklet';
      const reach = canceled ? 0 : translationY + velocityY * FLICK_SECONDS;
      scheduleOnRN(settle, Math.abs(reach) < DECIDING_POINTS ? isFolded : reach < 0);
    }
  });

  return (
    <GestureDetector gesture={pan} touchAction={isInList ? 'pan-y' : 'none'}>
      <View
        collapsable={false}
        className={`z-10 pb-2 ${isInList ? 'max-[359px]:-mx-2.5' : 'mx-4 max-[359px]:mx-1.5'}`}
      >
        <View className="rounded-lg bg-card pb-3.5">
          {header}
          <Animated.View style={[{ overflow: 'hidden' }, frame]}>
            <Animated.View style={days}>{renderDays(isFolded && !isMoving)}</Animated.View>
          </Animated.View>
        </View>
        <Tap
          aria-label={isFolded ? 'Show the month' : 'Show one week'}
          className="absolute -bottom-3.5 h-11 w-20 items-center self-center pt-3"
          onPress={handleTap}
        >
          <View className="mt-0.5 h-1 w-9 rounded-full bg-divider" />
        </Tap>
      </View>
    </GestureDetector>
  );
}
