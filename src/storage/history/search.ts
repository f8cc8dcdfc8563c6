import { type RawBuilder, sql } from 'kysely';

import type { HistoryFilter } from '@/lib/routes/journal';
import { parseQuery, type Term, WORD_CHARACTERS } from '@/rules/history/query';
import type { Db } from '@/storage/schema';

type Sql = RawBuilder<unknown>;

/** Each has a `date`, and its texts in `folded`. */
const SEARCHED = ['journalEntries', 'freeWrites', 'dayLabels', 'reviews'] as const;

const WORD_EDGE = `[^${WORD_CHARACTERS}]`;

function holds({ text, startsWord, endsWord }: Term): Sql {
  const holdsText = sql`instr(folded, ${text})`;
  if (!startsWord && !endsWord) return holdsText;
  const literal = text.replace(/[*?[]/g, '[$&]');
  const pattern = `*${startsWord ? WORD_EDGE : ''}${literal}${endsWord ? WORD_EDGE : ''}*`;
  return sql`${holdsText} and ' ' || folded || ' ' glob ${pattern}`;
}

/** One joined value crosses from the database far faster than thousands of rows. */
async function readDates(db: Db, select: Sql): Promise<string[]> {
  const joined = sql<{ dates: string | null }>`select group_concat(date) as dates from (${select})`;
  const { rows } = await joined.execute(db);
  return [...new Set(rows[0]?.dates?.split(','))];
}

/** The days on which the tables hold every term between them. */
async function findDaysIn(
  db: Db,
  tables: readonly (typeof SEARCHED)[number][],
  terms: Term[],
  { from, to }: HistoryFilter
): Promise<string[]> {
  // Only the longest term, which is likely the rarest, is looked for everywhere.
  const [longest, ...others] = terms.sort((a, b) => b.text.length - a.text.length);
  const scans = tables.map((table) => {
    const conditions = [
      table === 'reviews' ? sql`folded <> ''` : sql`true`,
      from && sql`date >= ${from}`,
      to && sql`date <= ${to}`,
      longest && holds(longest)
    ].filter(Boolean);
    return sql`select date from ${sql.table(table)} where ${sql.join(conditions, sql` and `)}`;
  });
  let dates = await readDates(db, sql.join(scans, sql` union all `));

  for (const term of others) {
    if (!dates.length) break;
    const checks = tables.map(
      (table) =>
        sql`exists (select 1 from ${sql.table(table)} where date = day.value and ${holds(term)})`
    );
    dates = await readDates(
      db,
      sql`select value as date from json_each(${JSON.stringify(dates)}) as day where ${sql.join(checks, sql` or `)}`
    );
  }
  return dates;
}

/** Every matching day, newest first. */
export async function findDays(db: Db, filter: HistoryFilter): Promise<string[]> {
  const dates = (await findDaysIn(db, SEARCHED, parseQuery(filter.q), filter)).sort().reverse();
  if (filter.label === undefined) return dates;
  const labelled = new Set(await findDaysIn(db, ['dayLabels'], parseQuery(filter.label), filter));
  return dates.filter((date) => labelled.has(date));
}
