import type { FreeWrite, JournalEntry } from '@/lib/records/journal';
import type { HistoryFilter } from '@/lib/routes/journal';
import { findMatches, markText } from '@/rules/history/marks';
import { parseQuery } from '@/rules/history/query';
import { generateSnippets, type HistoryDay, type SourceText } from '@/rules/history/snippets';
import { getWrittenTexts, isBlank } from '@/rules/journal/entryText';
import type { ReviewAnswer } from '@/rules/reviews/answers';
import { getEntries } from '@/storage/journal/entries';
import { getFreeWrites } from '@/storage/journal/freeWrites';
import { getDayLabels } from '@/storage/planner/days';
import { getReviewAnswers } from '@/storage/reviews/answers';
import type { Db } from '@/storage/schema';

/** Everything that the user wrote on some days. */
export type Writings = {
  labels: { date: string; text: string }[];
  entries: JournalEntry[];
  freeWrites: FreeWrite[];
  reviewAnswers: ReviewAnswer[];
};

export async function getWritings(db: Db, dates: string[]): Promise<Writings> {
  return {
    labels: await getDayLabels(db, dates),
    entries: await getEntries(db, dates),
    freeWrites: await getFreeWrites(db, dates),
    reviewAnswers: await getReviewAnswers(db, dates)
  };
}

/** One page of History's rows. */
export async function describeDays(
  db: Db,
  dates: string[],
  filter: HistoryFilter
): Promise<HistoryDay[]> {
  const terms = parseQuery(filter.q);
  const labelTerms = [...terms, ...parseQuery(filter.label)];
  const { labels, entries, freeWrites, reviewAnswers } = await getWritings(db, dates);
  return dates.map((date) => {
    const isOnDay = (row: { date: string }): boolean => row.date === date;
    const label = labels.find(isOnDay)?.text;
    const texts: SourceText[] = [
      ...entries
        .filter(isOnDay)
        .flatMap((entry) =>
          getWrittenTexts(entry).map((text) => ({ source: entry.session, text }))
        ),
      ...freeWrites
        .filter(isOnDay)
        .map(({ body }) => ({ source: 'freeWrite' as const, text: body })),
      ...reviewAnswers.filter(isOnDay).map(({ text }) => ({ source: 'review' as const, text }))
    ].filter(({ text }) => !isBlank(text));
    return {
      date,
      label: label ? markText(label, findMatches(label, labelTerms)) : null,
      snippets: generateSnippets(texts, terms)
    };
  });
}
