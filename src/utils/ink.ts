import Color from 'color';

import type { Palette } from '@/lib/theme';

const READABLE_CONTRAST = 4.6;
const STEP = 2;

const inks = new Map<string, string>();

/** A person's or a calendar's colour, made just dark or light enough to read on every ground. */
export function getInk(color: string | null, palette: Palette): string {
  if (!color) return palette.accent;
  const key = color + palette.well;
  let ink = inks.get(key);
  if (!ink) {
    const ground = Color(palette.well);
    let shade = Color(color);
    while (shade.contrast(ground) < READABLE_CONTRAST) {
      shade = shade.lightness(shade.lightness() + (ground.isDark() ? STEP : -STEP));
    }
    ink = shade.hex();
    inks.set(key, ink);
  }
  return ink;
}
