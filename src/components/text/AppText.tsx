import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { manualTextScale } from '@/device/textScale';
import { usePalette } from '@/hooks/usePalette';
import { type TextVariant, textVariants, type Tone } from '@/lib/theme';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  tone?: Tone;
  color?: string;
  maxScale?: number;
};

export function getTextStyle(
  variant: TextVariant,
  maxScale: number = textVariants[variant].maxScale
): TextStyle {
  const { fontFamily, size, line } = textVariants[variant];
  const scale = Math.min(manualTextScale, maxScale);
  return { fontFamily, fontSize: size * scale, lineHeight: line * scale };
}

export default function AppText({
  variant = 'body',
  tone = 'text',
  color,
  maxScale = textVariants[variant].maxScale,
  style,
  ...rest
}: AppTextProps): ReactNode {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[
        getTextStyle(variant, maxScale),
        { color: color ?? palette[tone], minWidth: 0 },
        style
      ]}
      {...rest}
    />
  );
}
