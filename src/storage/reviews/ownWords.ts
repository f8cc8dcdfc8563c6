import { type RawBuilder, sql } from 'kysely';

import type { DateRange } from '@/lib/records/fields';
import type { DatedText, WordGroup } from '@/rules/reviews/ownWords';
import type { Db } from '@/storage/schema';
import { anyOf } from '@/storage/sqlParts';
import { groupBy } from '@/utils/lists';

type Row = DatedText & Omit<WordGroup, 'latest'>;

export const LABELS_KEY = 'labels';

const LATEST_LABELS = 5;
const LATEST_ANSWERS = 3;
const BLANKS = ' \t\r\n\u00a0';

/** Labels come first, then the evening's prompts, which look back, the morning's, and the notes. */
async function getGroups(
  db: Db,
  { from, to }: DateRange,
  isWanted: RawBuilder<unknown>
): Promise<WordGroup[]> {
  const entries = sql.table('journalEntries');
  const isInRange = sql`date between ${from} and ${to}`;
  const { rows } = await sql<Row>`
    with words (key, title, part, place, date, text) as materialized (
      select ${LABELS_KEY}, 'Labelled days', 0, 0, date, text
        from ${sql.table('dayLabels')} where ${isInRange}
      union all
      select 'prompt:' || (value ->> 'promptText'), value ->> 'promptText',
          iif(session = 'evening', 1, 2), answer.key, date, value ->> 'answer'
        from ${entries}, json_each(answers) as answer where ${isInRange}
      union all
      select 'notes', 'Notes', 3, 0, date, notes from ${entries} where ${isInRange}
    )
    select key, title, count, date, text from (
      select key, title, date, text, row_number() over (partition by key order by date desc) as nth,
          count(*) over alike as count, min(part) over alike as part, avg(place) over alike as place
        from words where trim(text, ${BLANKS}) <> '' window alike as (partition by key)
    ) where ${isWanted} order by part, place, key, nth`.execute(db);
  return [...groupBy(rows, ({ key }) => key)].map(([key, texts]) => ({
    key,
    title: texts[0]?.title ?? '',
    count: texts[0]?.count ?? 0,
    latest: texts.map(({ date, text }) => ({ date, text: text.trim() }))
  }));
}

/** Everything that was written in the period, as groups that hold only their latest few texts. */
export function getWordGroups(db: Db, range: DateRange): Promise<WordGroup[]> {
  return getGroups(
    db,
    range,
    sql`nth <= iif(key = ${LABELS_KEY}, ${LATEST_LABELS}, ${LATEST_ANSWERS})`
  );
}

export async function getWholeGroups(
  db: Db,
  range: DateRange,
  keys: string[]
): Promise<WordGroup[]> {
  return keys.length ? getGroups(db, range, sql`key in ${anyOf(keys)}`) : [];
}
