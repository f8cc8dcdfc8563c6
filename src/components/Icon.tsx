import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import { usePalette } from '@/hooks/usePalette';
import type { Tone } from '@/lib/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type IconProps = { name: IconName; size?: number; tone?: Tone; color?: string };

export default function Icon({ name, size = 22, tone = 'text', color }: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? palette[tone]} />
  );
}
