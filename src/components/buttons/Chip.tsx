import type { ReactNode } from 'react';
import { type PressableProps, View } from 'react-native';

import Icon, { type IconName } from '@/components/Icon';
import AppText from '@/components/text/AppText';
import { usePalette } from '@/hooks/usePalette';

import Tap from './Tap';

type ChipProps = Pick<
  PressableProps,
  'role' | 'aria-checked' | 'aria-label' | 'accessibilityHint'
> & {
  label: string;
  icon?: IconName;
  /** Outlines the chip and colours its words. */
  color?: string;
  iconColor?: string;
  isQuiet?: boolean;
  /** Without it the chip is a badge. */
  onPress?: () => void;
};

export default function Chip({
  label,
  icon,
  color,
  iconColor,
  isQuiet,
  ...rest
}: ChipProps): ReactNode {
  const palette = usePalette();
  const ink = color ?? (isQuiet ? palette.quiet : palette.text);
  const pill = (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-lg border bg-card px-2.5 py-1"
      style={{ borderColor: color ?? palette.card }}
    >
      {icon && <Icon name={icon} size={icon === 'circle' ? 10 : 16} color={iconColor ?? ink} />}
      <AppText variant="caption" color={ink} className="shrink" numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
  if (!rest.onPress) return pill;
  return (
    <Tap aria-label={label} className="max-w-full items-start justify-center py-0.5" {...rest}>
      {pill}
    </Tap>
  );
}
