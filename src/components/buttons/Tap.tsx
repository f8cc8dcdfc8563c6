import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** Anything that can be tapped: at least 44 points each way, and dimmed while pressed. */
export default function Tap({
  className = '',
  role = 'button',
  ...rest
}: PressableProps): ReactNode {
  const dimming = rest.disabled ? 'opacity-40' : '';
  return (
    <Pressable
      role={role}
      className={`min-h-11 min-w-11 active:opacity-60 ${dimming} ${className}`}
      {...rest}
    />
  );
}
