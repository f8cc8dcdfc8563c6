import { type RawBuilder, sql } from 'kysely';

import { foldText, generateSnippet, type Snippet } from '@/rules/history/searchText';
import { getWrittenTexts } from '@/rules/journal/entryText';
import { getEntries } from '@/storage/journal/entries';
import { getFreeWrites } from '@/storage/journal/freeWrites';
import { getDayLabels } from '@/storage/planner/days';
import type { Db } from '@/storage/schema';

/** An empty string leaves that part open. `text` is looked for in labels too. */
export type HistoryFilter = { text: string; label: string; from: string; to: string };

export type HistoryDay = { date: string; label: Snippet | null; snippet: Snippet | null };

function foldQuery(query: string): string {
  return foldText(query).trim();
}

/** Every matching day, newest first. */
export async function findDays(db: Db, filter: HistoryFilter): Promise<string[]> {
  const [text, label] = [foldQuery(filter.text), foldQuery(filter.label)];
  const conditions = [
    filter.from && sql`date >= ${filter.from}`,
    filter.to && sql`date <= ${filter.to}`,
    label && sql`date in (select date from dayLabels where instr(folded, ${label}))`,
    text && sql`instr(folded, ${text})`
  ].filter((each): each is RawBuilder<unknown> => !!each);

  const matching = sql.join([sql`true`, ...conditions], sql` and `);
  const selects = ['dayLabels', 'journalEntries', 'freeWrites'].map(
    (table) => sql`select date from ${sql.table(table)} where ${matching}`
  );
  // One joined value crosses from the database far faster than thousands of rows.
  const { rows } = await sql<{
    dates: string | null;
  }>`select group_concat(date) as dates from (${sql.join(selects, sql` union all `)})`.execute(db);
  return [...new Set(rows[0]?.dates?.split(','))].sort().reverse();
}

function findSnippet(texts: string[], queries: string[]): Snippet | null {
  for (const query of queries) {
    for (const text of texts) {
      const snippet = generateSnippet(text, query);
      if (snippet) return snippet;
    }
  }
  return null;
}

/** One page of results. Where the match is in the label alone, the snippet is the day's first words. */
export async function describeDays(
  db: Db,
  dates: string[],
  filter: HistoryFilter
): Promise<HistoryDay[]> {
  const [text, label] = [foldQuery(filter.text), foldQuery(filter.label)];
  const [labels, entries, sessions] = [
    await getDayLabels(db, dates),
    await getEntries(db, dates),
    await getFreeWrites(db, dates)
  ];
  return dates.map((date) => {
    const isOnDay = (row: { date: string }): boolean => row.date === date;
    const texts = [
      ...entries.filter(isOnDay).flatMap(getWrittenTexts),
      ...sessions.filter(isOnDay).map(({ body }) => body)
    ];
    return {
      date,
      label: findSnippet(
        labels.filter(isOnDay).map((row) => row.text),
        [label || text, '']
      ),
      snippet: findSnippet(texts, [text, ''])
    };
  });
}
