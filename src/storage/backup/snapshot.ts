import type { Settings } from '@/lib/records/settings';
import { BACKUP_VERSION, tableList } from '@/lib/records/tables';
import type { Db } from '@/storage/schema';
import { rowid } from '@/storage/sqlParts';

import { selectKeptRows } from './contents';

/** What a backup holds that the database does not: the time, and the settings that are kept as flags. */
export type SnapshotExtras = { now: Date; settings: Partial<Settings> };

const ROWS_PER_PART = 200;

/**
 * Hands over a backup's text part by part, so that it is never all in memory. Run it in a
 * transaction or on a held connection, so that nothing is written in between.
 */
export async function writeSnapshot(
  db: Db,
  { now, settings }: SnapshotExtras,
  append: (text: string) => Promise<unknown>
): Promise<void> {
  let waiting = `{"schemaVersion":${BACKUP_VERSION},"exportedAt":"${now.toISOString()}","tables":{`;
  for (const [index, [name, { schema }]] of tableList.entries()) {
    waiting += `${index ? ',' : ''}\n"${name}":[`;
    let separator = '';
    for (let after: number | undefined = 0; after !== undefined;) {
      // SQLite reserves the name _rowid_, so no record has a field of that name.
      const rows: Record<string, unknown>[] = await selectKeptRows(db, name)
        .select([...Object.keys(schema.shape), rowid.as('_rowid_')])
        .where(rowid, '>', after)
        .orderBy(rowid)
        .limit(ROWS_PER_PART)
        .execute();
      after = rows[ROWS_PER_PART - 1]?._rowid_ as number | undefined;
      if (!rows.length) break;
      for (const row of rows) row._rowid_ = undefined;
      const records = name === 'settings' ? [{ ...rows[0], ...settings }] : rows;
      await append(waiting + separator + JSON.stringify(records).slice(1, -1));
      [waiting, separator] = ['', ',\n'];
    }
    waiting += ']';
  }
  await append(`${waiting}\n}}\n`);
}
