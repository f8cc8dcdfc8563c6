import { type ReactNode, useState } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import Icon from '@/components/Icon';
import { usePalette } from '@/hooks/usePalette';

type TickMarkProps = {
  /** Names what is ticked. Only a change to the same thing is eased, and never a change of day. */
  subject: string;
  isDone: boolean;
  size: number;
};

const RING = 2;
const EMPTY = { opacity: 0, transform: [{ scale: 0.5 }] };
const FULL = { opacity: 1, transform: [{ scale: 1 }] };
const TIMING = {
  animationDuration: 160,
  animationTimingFunction: 'ease-out',
  animationFillMode: 'forwards'
} as const;
const FILLING = { ...TIMING, animationName: css.keyframes({ from: EMPTY, to: FULL }) };
const EMPTYING = { ...TIMING, animationName: css.keyframes({ from: FULL, to: EMPTY }) };

export default function TickMark({ subject, isDone, size }: TickMarkProps): ReactNode {
  const palette = usePalette();
  const isStill = useReducedMotion();
  const [seen, setSeen] = useState({ subject, isDone, hasChanged: false });
  if (seen.subject !== subject || seen.isDone !== isDone)
    setSeen({ subject, isDone, hasChanged: seen.subject === subject });

  const circle: ViewStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    alignItems: 'center',
    justifyContent: 'center'
  };
  const ring = { ...circle, borderWidth: RING, borderColor: palette.quiet };
  const disc = { ...circle, backgroundColor: palette.accent };
  const check = <Icon name="check" size={10 + size / 4} tone="onAccent" />;

  if (isStill || !seen.hasChanged)
    return <View style={isDone ? disc : ring}>{isDone && check}</View>;
  return (
    <View style={circle}>
      <View style={[ring, isDone && { borderColor: palette.accent }]} />
      <Animated.View style={[disc, { position: 'absolute' }, isDone ? FILLING : EMPTYING]}>
        {check}
      </Animated.View>
    </View>
  );
}
