import type { ReactNode } from 'react';
import { type GestureResponderEvent, Pressable, type PressableProps } from 'react-native';

import { dispatchPress } from '@/rules/secondTap';

/** Every press goes through here, so that a double tap can be told from two taps. */
export function handlePress(event: GestureResponderEvent, label: string, handle: () => void): void {
  const { pageX: x, pageY: y, timestamp: at = event.timeStamp } = event.nativeEvent;
  // After its first comma a name gives the control's state, which a tap may change.
  const [name = ''] = label.split(',');
  dispatchPress({ control: event.currentTarget, name, x, y, at }, handle);
}

/** Anything that can be tapped: at least 44 points each way, and dimmed while pressed. */
export default function Tap({
  className = '',
  role = 'button',
  onPress,
  ...rest
}: PressableProps): ReactNode {
  const dimming = rest.disabled ? 'opacity-40' : '';
  return (
    <Pressable
      role={role}
      className={`min-h-11 min-w-11 active:opacity-60 ${dimming} ${className}`}
      onPress={(event) => handlePress(event, rest['aria-label'] ?? '', () => onPress?.(event))}
      {...rest}
    />
  );
}
