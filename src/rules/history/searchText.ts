import type { EntryText } from '@/lib/records/journal';
import { getWrittenTexts } from '@/rules/journal/entryText';

// Accents, Hebrew and Arabic vowel points, variation selectors and invisible characters.
const IGNORED =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u0652]|[\ufe00-\ufe0f]|[\u00ad\u200b\u2060\ufeff]/g;

const PLAIN_FORMS: [RegExp, string][] = [
  [/[‘’‚‛ʼ′]/g, "'"],
  [/[“”„‟]/g, '"'],
  [/[‐-―−]/g, '-'],
  [/ß/g, 'ss'],
  [/æ/g, 'ae'],
  [/œ/g, 'oe'],
  [/ø/g, 'o'],
  [/ł/g, 'l'],
  [/đ/g, 'd'],
  [/ı/g, 'i'],
  [/ς/g, 'σ'],
  [/\s/g, ' ']
];

const foldedCharacters = new Map<string, string>();

function foldRun(run: string): string {
  let folded = foldedCharacters.get(run);
  if (folded !== undefined) return folded;
  folded = run.normalize('NFKD').toLowerCase().replace(IGNORED, '');
  for (const [fancy, plain] of PLAIN_FORMS) folded = folded.replace(fancy, plain);
  folded = folded.normalize('NFC');
  if (run.length === 1) foldedCharacters.set(run, folded);
  return folded;
}

/** Makes case, accents, curly quotes and odd spaces stop mattering. */
export function foldText(text: string): string {
  const folded = text.replace(/[^ -~]+/g, foldRun).toLowerCase();
  return folded.includes('  ') ? folded.replace(/ {2,}/g, ' ') : folded;
}

/** Folded text holds no line break, so a phrase cannot match across two answers. */
export function foldEntry(entry: EntryText): string {
  return getWrittenTexts(entry).map(foldText).join('\n');
}
