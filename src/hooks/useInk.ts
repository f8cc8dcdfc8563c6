import { getInk } from '@/utils/ink';

import { usePalette } from './usePalette';

/** Turns a stored colour into the shade of it that reads well in the present theme. */
export function useInk(): (color: string | null) => string {
  const palette = usePalette();
  return (color) => getInk(color, palette);
}
