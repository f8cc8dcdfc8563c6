import { foldText } from './searchText';

/** Folded text to look for. A quoted phrase must start and end where a word does. */
export type Term = { text: string; startsWord: boolean; endsWord: boolean };

export type Span = { start: number; end: number };

/**
 * Digits and the letters of scripts that put spaces between words, as ranges that a regular
 * expression and SQLite's `glob` read alike. Chinese, Japanese and Thai have no word edges to check.
 */
export const WORD_CHARACTERS =
  '0-9a-z\u00df-\u00f6\u00f8-\u0588\u05d0-\u05f2\u0620-\u0669\u066e-\u06d3\u0900-\u0963' +
  '\u0966-\u0dff\u10a0-\u10ff\u1200-\u135a\uac00-\ud7a3';

const WORD_CHARACTER = new RegExp(`[${WORD_CHARACTERS}]`);
const PHRASE_OR_WORD = /["«»]([^"«»]*)["«»]|[^ "«»]+/g;

function isInWord(text: string, index: number): boolean {
  return WORD_CHARACTER.test(text.charAt(index));
}

/** A quotation mark that is not closed yet is ignored, so results stay while a phrase is typed. */
export function parseQuery(query = ''): Term[] {
  return [...foldText(query).matchAll(PHRASE_OR_WORD)].flatMap(([word, phrase]) => {
    const text = (phrase ?? word).trim();
    if (!text) return [];
    return {
      text,
      startsWord: !!phrase && isInWord(text, 0),
      endsWord: !!phrase && isInWord(text, text.length - 1)
    };
  });
}

export function findInFolded(folded: string, { text, startsWord, endsWord }: Term): Span[] {
  const spans: Span[] = [];
  for (let start = folded.indexOf(text); start >= 0; start = folded.indexOf(text, start + 1)) {
    const end = start + text.length;
    if (!(startsWord && isInWord(folded, start - 1)) && !(endsWord && isInWord(folded, end)))
      spans.push({ start, end });
  }
  return spans;
}
