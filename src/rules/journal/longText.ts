import { MAX_LONG_TEXT } from '@/lib/limits';

const SURROGATE_PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g;

/** How many characters a text is over the limit. Like zod and SQLite, it counts code points. */
export function getExcess(text: string | null): number {
  if (!text || text.length <= MAX_LONG_TEXT) return 0;
  return Math.max(0, text.replace(SURROGATE_PAIRS, '.').length - MAX_LONG_TEXT);
}
