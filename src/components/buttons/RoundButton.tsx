import type { ReactNode } from 'react';

import Icon, { type IconName } from '@/components/Icon';
import { usePalette } from '@/hooks/usePalette';
import type { Tone } from '@/lib/theme';

import Tap from './Tap';

type RoundButtonProps = {
  icon: IconName;
  label: string;
  look?: 'card' | 'filled' | 'bare';
  tone?: Tone;
  fill?: string;
  disabled?: boolean;
  onPress: () => void;
};

export default function RoundButton({
  icon,
  label,
  look = 'card',
  tone = look === 'bare' ? 'quiet' : 'text',
  fill,
  ...rest
}: RoundButtonProps): ReactNode {
  const palette = usePalette();
  const backgroundColor = { card: palette.card, filled: fill ?? palette.accent, bare: undefined }[
    look
  ];
  return (
    <Tap
      aria-label={label}
      className="h-11 w-11 items-center justify-center rounded-full"
      style={{ backgroundColor }}
      {...rest}
    >
      <Icon name={icon} tone={look === 'filled' ? 'onAccent' : tone} />
    </Tap>
  );
}
