import type { Palette } from '@/lib/theme';
import { useLook } from '@/providers/ThemeProvider';

export function usePalette(): Palette {
  return useLook().palette;
}
