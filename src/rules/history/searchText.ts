import type { EntryText } from '@/lib/records/journal';
import { getWrittenTexts } from '@/rules/journal/entryText';

export type Snippet = { before: string; match: string; after: string };

const CHARACTERS_BEFORE = 40;
const CHARACTERS_AFTER = 110;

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

/** Folded text holds no line break, so a query cannot match across two answers. */
export function foldEntry(entry: EntryText): string {
  return getWrittenTexts(entry).map(foldText).join('\n');
}

/** Folding changes lengths, so a position in the folded text is found again by bisection. */
function findOriginalOffset(text: string, foldedOffset: number): number {
  let [low, high] = [0, text.length];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (foldText(text.slice(0, middle)).length <= foldedOffset) low = middle;
    else high = middle - 1;
  }
  return low;
}

function tidy(text: string): string {
  return text.replace(/\s+/g, ' ').replace(/^[\udc00-\udfff]|[\ud800-\udbff]$/g, '');
}

export function generateSnippet(text: string, foldedQuery: string): Snippet | null {
  const at = foldText(text).indexOf(foldedQuery);
  if (at < 0) return null;
  const start = foldedQuery ? findOriginalOffset(text, at) : 0;
  const end = foldedQuery ? findOriginalOffset(text, at + foldedQuery.length) : 0;
  const before = tidy(text.slice(Math.max(0, start - CHARACTERS_BEFORE), start));
  const after = tidy(text.slice(end, end + CHARACTERS_AFTER));
  return {
    before: start > CHARACTERS_BEFORE ? `…${before.replace(/^\S{0,15} /, '')}` : before,
    match: tidy(text.slice(start, end)),
    after: end + CHARACTERS_AFTER < text.length ? `${after}…` : after
  };
}
