import type { Session } from '@/lib/records/journal';

import { findMatches, type MarkedText, markText } from './marks';
import type { Span, Term } from './query';
import { foldText } from './searchText';

type Source = Session | 'freeWrite' | 'review';
export type SourceText = { source: Source; text: string };
export type Snippet = { source: Source; pieces: MarkedText };
export type HistoryDay = { date: string; label: MarkedText | null; snippets: Snippet[] };

const MAX_SNIPPETS = 3;
const CHARACTERS_BEFORE = 24;
const CHARACTERS_AFTER = 72;
const LONGEST_WORD = 20;

function tidy(text: string): string {
  return text.replace(/\s+/g, ' ').replace(/^[\udc00-\udfff]|[\ud800-\udbff]$/g, '');
}

/** The text around that place, cut between words where it can be. */
function generateSnippet({ source, text }: SourceText, matches: Span[], at: number): Snippet {
  const earliest = Math.max(0, at - CHARACTERS_BEFORE);
  const start = earliest && earliest + text.slice(earliest, at).search(/\s/) + 1;
  const least = at + CHARACTERS_AFTER;
  const end = least + text.slice(least, least + LONGEST_WORD).search(/\s|$/);
  const pieces = markText(text, matches, { start, end }).map(tidy);
  pieces[0] = `${start ? '…' : ''}${pieces[0]?.trimStart()}`;
  if (end < text.length) pieces.push(`${pieces.pop()}…`);
  return { source, pieces };
}

/** One snippet for each term, unless an earlier snippet shows that term already. */
function generateMatchSnippets(texts: SourceText[], terms: Term[]): Snippet[] {
  const snippets: Snippet[] = [];
  let unseen = terms;
  for (const each of texts) {
    if (!unseen.length) break;
    const matches = findMatches(each.text, terms);
    let inViewUpTo = 0;
    for (const { start, end } of matches) {
      const match = foldText(each.text.slice(start, end));
      const others = unseen.filter((term) => !match.includes(term.text));
      if (others.length < unseen.length && end > inViewUpTo) {
        snippets.push(generateSnippet(each, matches, start));
        inViewUpTo = start + CHARACTERS_AFTER;
      }
      unseen = others;
    }
  }
  return snippets;
}

/** What a day's row shows: its matches, or with none the first words of each kind of writing. */
export function generateSnippets(texts: SourceText[], terms: Term[]): Snippet[] {
  const matching = generateMatchSnippets(texts, terms);
  if (matching.length) return matching.slice(0, MAX_SNIPPETS);
  return texts
    .filter(({ source }, index) => source !== texts[index - 1]?.source)
    .slice(0, MAX_SNIPPETS)
    .map((text) => generateSnippet(text, [], 0));
}
