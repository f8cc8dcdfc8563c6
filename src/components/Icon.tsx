import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { fonts, type Tone } from '@/lib/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type IconProps = { name: IconName; size?: number; tone?: Tone; color?: string };

/** One text of a fixed size, so that nothing moves as the font arrives. */
export default function Icon({ name, size = 22, tone = 'text', color }: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={{
        fontFamily: fonts.icons,
        fontSize: size,
        lineHeight: size,
        width: size,
        color: color ?? palette[tone]
      }}
    >
      {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
    </Text>
  );
}
