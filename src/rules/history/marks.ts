import { findInFolded, type Span, type Term } from './query';
import { foldText } from './searchText';

/** A text in pieces. Every second one is a match, starting with the second. */
export type MarkedText = string[];

// Some words of plain ASCII, or any other character with those that combine with it.
const PIECES =
  /[!-~]+(?: [!-~]+){0,99}|[^](?:[\u0300-\u036f]|[\u1160-\u11ff]|[\u3099\u309a]|[\uff9e\uff9f])*/gu;

/** Folding changes lengths. This gives each folded character's place in the original text. */
function getOrigins(text: string): number[] {
  const origins: number[] = [];
  let isAfterSpace = false;
  for (const { 0: piece, index } of text.matchAll(PIECES)) {
    const folded: string = isAfterSpace ? foldText(piece).trimStart() : foldText(piece);
    const step = folded === piece.toLowerCase() ? 1 : 0;
    for (let at = 0; at < folded.length; at++) origins.push(index + at * step);
    if (folded) isAfterSpace = folded.endsWith(' ');
  }
  return origins;
}

/** Where the terms are in the original text, in order. Matches that touch become one. */
export function findMatches(text: string, terms: Term[]): Span[] {
  const folded = terms.length ? foldText(text) : '';
  const found = terms.flatMap((term) => findInFolded(folded, term));
  if (!found.length) return [];
  const origins = getOrigins(text);
  const matches: Span[] = [];
  for (const span of found.sort((a, b) => a.start - b.start)) {
    // A match that ends inside one character, as "s" does in "ß", takes all of it.
    let after = span.end;
    while (after < origins.length && origins[after] === origins[span.end - 1]) after++;
    const [start = text.length, end = text.length] = [origins[span.start], origins[after]];
    const last = matches.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else matches.push({ start, end });
  }
  return matches;
}

/** The part of the text that the window covers, cut at its matches. */
export function markText(
  text: string,
  matches: Span[],
  window: Span = { start: 0, end: text.length }
): MarkedText {
  const cuts = matches
    .filter(({ start, end }) => end > window.start && start < window.end)
    .flatMap(({ start, end }) => [Math.max(start, window.start), Math.min(end, window.end)]);
  return [window.start, ...cuts].map((from, index) => text.slice(from, cuts[index] ?? window.end));
}
