import type { ReactNode } from 'react';

import type { IconName } from '@/components/Icon';
import Row from '@/components/layout/Row';
import { usePalette } from '@/hooks/usePalette';

import SwitchMark from './SwitchMark';

type SwitchRowProps = {
  title: string;
  detail?: string;
  icon?: IconName;
  value: boolean;
  tint?: string;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch. */
export default function SwitchRow({
  title,
  detail,
  icon,
  value,
  tint,
  onChange
}: SwitchRowProps): ReactNode {
  const palette = usePalette();
  return (
    <Row
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={detail}
      title={title}
      detail={detail}
      icon={icon}
      iconColor={palette.quiet}
      isLabel
      trailing={<SwitchMark isOn={value} tint={tint ?? palette.accent} />}
      onPress={() => onChange(!value)}
    />
  );
}
