import { type Kysely, type RawBuilder, sql } from 'kysely';

import { BACKUP_VERSION, tableList, type TableName } from '@/lib/records/tables';
import type { Db } from '@/storage/schema';
import { type AnyTables, rowid } from '@/storage/sqlParts';

const ROWS_PER_PART = 200;

const OWN_EVENTS = sql<boolean>`origin = 'app' and state = 'shown'`;

// What is only cached from the phone stays out.
const KEPT_ROWS: Partial<Record<TableName, RawBuilder<boolean>>> = {
  events: OWN_EVENTS,
  calendars: sql`(shown or id in (select deviceCalendarId from events where ${OWN_EVENTS}
    union select deviceCalendarId from people union select deviceCalendarId from eventPeople))`
};

/** Hands over a backup's text piece by piece, so that it is never all in memory. Run it in a transaction. */
export async function writeSnapshot(
  db: Db,
  now: Date,
  append: (text: string) => Promise<unknown>
): Promise<void> {
  let waiting = `{"schemaVersion":${BACKUP_VERSION},"exportedAt":"${now.toISOString()}","tables":{`;
  for (const [index, [name, { schema }]] of tableList.entries()) {
    waiting += `${index ? ',' : ''}\n"${name}":[`;
    let separator = '';
    for (let after: number | undefined = 0; after !== undefined;) {
      const rows: Record<string, unknown>[] = await (db as unknown as Kysely<AnyTables>)
        .selectFrom(name as string)
        .select([...Object.keys(schema.shape), rowid.as('position')])
        .where(rowid, '>', after)
        .where(KEPT_ROWS[name] ?? sql<boolean>`true`)
        .orderBy(rowid)
        .limit(ROWS_PER_PART)
        .execute();
      after = rows[ROWS_PER_PART - 1]?.position as number | undefined;
      if (!rows.length) break;
      for (const row of rows) row.position = undefined;
      await append(waiting + separator + JSON.stringify(rows).slice(1, -1));
      [waiting, separator] = ['', ',\n'];
    }
    waiting += ']';
  }
  await append(`${waiting}\n}}\n`);
}
