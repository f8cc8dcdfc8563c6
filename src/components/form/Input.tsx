import type { ComponentProps, ReactNode } from 'react';
import { TextInput } from 'react-native';

import { getTextStyle } from '@/components/text/AppText';
import { usePalette } from '@/hooks/usePalette';
import { textVariants } from '@/lib/theme';

type InputProps = ComponentProps<typeof TextInput> & { label: string };

export default function Input({ label, className = '', style, ...rest }: InputProps): ReactNode {
  const palette = usePalette();
  const { lineHeight, ...font } = getTextStyle('body');
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={textVariants.body.maxScale}
      placeholderTextColor={palette.quiet}
      cursorColor={palette.accent}
      textAlignVertical={rest.multiline ? 'top' : 'center'}
      // On iOS a field that can scroll by itself lets its caret go under the keyboard.
      scrollEnabled={rest.multiline ? false : undefined}
      className={`min-w-0 ${className}`}
      // iOS pushes a single line off centre when it is given a line height.
      style={[font, { color: palette.text }, rest.multiline && { lineHeight }, style]}
      {...rest}
    />
  );
}
