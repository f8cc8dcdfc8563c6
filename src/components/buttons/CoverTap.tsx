import type { ReactNode } from 'react';
import type { PressableProps } from 'react-native';

import Tap from './Tap';

type CoverTapProps = Omit<PressableProps, 'children'> & { ground: 'page' | 'card' };

const PRESSED = { page: 'active:bg-page', card: 'rounded-lg active:bg-card' };

/** Lies over the whole of its parent, so a screen reader meets a short name and then the words. */
export default function CoverTap({ ground, ...rest }: CoverTapProps): ReactNode {
  return <Tap className={`absolute inset-0 z-10 ${PRESSED[ground]}`} {...rest} />;
}
