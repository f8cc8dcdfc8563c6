import type { ReactNode } from 'react';

import Icon, { type IconName } from '@/components/Icon';
import AppText from '@/components/text/AppText';
import type { Tone } from '@/lib/theme';

import Tap from './Tap';

type TextButtonProps = {
  label: string;
  /** A fuller name for screen readers, where the label leans on what is beside it. */
  name?: string;
  icon?: IconName;
  look?: 'plain' | 'filled' | 'card';
  tone?: Tone;
  disabled?: boolean;
  onPress: () => void;
};

const LOOKS = {
  plain: 'self-start px-1',
  filled: 'justify-center rounded-full bg-accent px-6 py-3',
  card: 'justify-center rounded-full bg-card px-6 py-3'
};

export default function TextButton({
  label,
  name = label,
  icon,
  look = 'plain',
  tone = look === 'filled' ? 'onAccent' : 'accent',
  ...rest
}: TextButtonProps): ReactNode {
  return (
    <Tap
      aria-label={name}
      className={`max-w-full flex-row items-center gap-2 ${LOOKS[look]}`}
      {...rest}
    >
      {icon && <Icon name={icon} size={20} tone={tone} />}
      <AppText variant="control" tone={tone} className="shrink">
        {label}
      </AppText>
    </Tap>
  );
}
