import type { ReactNode } from 'react';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { LEAVING_MS } from '@/hooks/useSlots';
import type { Phase } from '@/utils/slots';

type EasedProps = { phase: Phase; maxWidth?: number; children: ReactNode };

// A height can't be eased to "auto", so its limit is eased instead.
const SHUT = { opacity: 0, maxHeight: 0 };
const ROW_HEIGHT = 96;

const STILL = css.create({
  resting: {},
  entering: {},
  leaving: { pointerEvents: 'none', opacity: 0.4 }
});

const MOVING = css.create({
  resting: {},
  entering: {
    overflow: 'hidden',
    animationDuration: 200,
    animationName: css.keyframes({ from: SHUT, to: { opacity: 1, maxHeight: ROW_HEIGHT } })
  },
  leaving: {
    pointerEvents: 'none',
    overflow: 'hidden',
    animationDuration: LEAVING_MS,
    animationFillMode: 'forwards',
    animationName: css.keyframes({
      from: { opacity: 1, maxHeight: 4 * ROW_HEIGHT },
      '70%': { opacity: 0.3, maxHeight: ROW_HEIGHT },
      to: SHUT
    })
  }
});

/** Eases a row or a chip in and out. One that is leaving takes no tap. */
export default function Eased({ phase, maxWidth, children }: EasedProps): ReactNode {
  const styles = useReducedMotion() ? STILL : MOVING;
  return (
    <Animated.View
      collapsable={false}
      aria-hidden={phase === 'leaving'}
      style={[styles[phase], { maxWidth }]}
    >
      {children}
    </Animated.View>
  );
}
