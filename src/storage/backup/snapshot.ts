import { type Kysely, sql } from 'kysely';

import { BACKUP_VERSION, tableList } from '@/lib/records/tables';
import type { Db } from '@/storage/schema';
import { type AnyTables, rowid } from '@/storage/sqlParts';

import { getBackupRules } from './tablesInBackup';

const ROWS_PER_PART = 200;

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
        .select([...Object.keys(schema.shape), rowid.as('_rowid_')])
        .where(rowid, '>', after)
        .where(getBackupRules(name).keptRows ?? sql<boolean>`true`)
        .orderBy(rowid)
        .limit(ROWS_PER_PART)
        .execute();
      after = rows[ROWS_PER_PART - 1]?._rowid_ as number | undefined;
      if (!rows.length) break;
      for (const row of rows) row._rowid_ = undefined;
      await append(waiting + separator + JSON.stringify(rows).slice(1, -1));
      [waiting, separator] = ['', ',\n'];
    }
    waiting += ']';
  }
  await append(`${waiting}\n}}\n`);
}
