import type { ReactNode } from 'react';
import { KeyboardToolbar } from 'react-native-keyboard-controller';

import { usePalette } from '@/hooks/usePalette';

/** Previous, Next and Done above the keyboard, which leaves Return free to start a paragraph. */
export default function KeyboardBar(): ReactNode {
  const { accent, divider, card } = usePalette();
  const colors = { primary: accent, disabled: divider, background: card, ripple: divider };
  return (
    <KeyboardToolbar theme={{ light: colors, dark: colors }}>
      <KeyboardToolbar.Prev />
      <KeyboardToolbar.Next />
      <KeyboardToolbar.Done />
    </KeyboardToolbar>
  );
}
