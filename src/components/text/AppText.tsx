import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { manualTextScale } from '@/device/textScale';
import { usePalette } from '@/hooks/usePalette';
import { type Palette, palettes, type TextVariant, textVariants, type Tone } from '@/lib/theme';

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

function createStyles<Name extends string>(
  names: Record<Name, unknown>,
  getStyle: (name: Name) => TextStyle
): Record<Name, TextStyle> {
  const entries = (Object.keys(names) as Name[]).map((name) => [name, getStyle(name)]);
  return StyleSheet.create(Object.fromEntries(entries)) as Record<Name, TextStyle>;
}

// Made once, because a screen draws hundreds of texts.
const FONTS = createStyles(textVariants, (variant) => ({ ...getTextStyle(variant), minWidth: 0 }));
const INKS = new Map<Palette, Record<Tone, TextStyle>>(
  Object.values(palettes).map((palette) => [
    palette,
    createStyles(palette, (tone) => ({ color: palette[tone] }))
  ])
);

export default function AppText({
  variant = 'body',
  tone = 'text',
  color,
  maxScale,
  style,
  ...rest
}: AppTextProps): ReactNode {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={maxScale ?? textVariants[variant].maxScale}
      style={[
        FONTS[variant],
        !!maxScale && getTextStyle(variant, maxScale),
        color ? { color } : INKS.get(palette)?.[tone],
        style
      ]}
      {...rest}
    />
  );
}
