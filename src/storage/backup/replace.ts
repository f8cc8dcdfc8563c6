import { type Backup, type Records, tableList, type TableName } from '@/lib/records/tables';
import type { OnProgress } from '@/rules/backup/parseBackup';
import { foldEntry, foldText } from '@/rules/history/searchText';
import type { Db } from '@/storage/schema';
import { insertRows, rowid } from '@/storage/sqlParts';

import { writeSnapshot } from './snapshot';

// Derived columns are rebuilt, not backed up.
const FOLDERS: { [Name in TableName]?: (row: Records[Name]) => string } = {
  journalEntries: foldEntry,
  freeWrites: ({ body }) => foldText(body),
  dayLabels: ({ text }) => foldText(text)
};

export async function getSafetyCopyDate(db: Db): Promise<string | null> {
  const row = await db
    .selectFrom('safetyCopy')
    .select('json')
    .where('part', '=', 'madeAt')
    .executeTakeFirst();
  return row?.json ?? null;
}

export async function getSafetyCopy(db: Db): Promise<string> {
  const parts = await db
    .selectFrom('safetyCopy')
    .select('json')
    .where('part', '=', 'text')
    .orderBy(rowid)
    .execute();
  return parts.map(({ json }) => json).join('');
}

export async function deleteSafetyCopy(db: Db): Promise<void> {
  await db.deleteFrom('safetyCopy').execute();
}

/** What was there becomes the safety copy. Run it in one transaction. */
export async function replaceAllData(
  db: Db,
  { tables }: Backup,
  now: Date,
  onProgress?: OnProgress
): Promise<void> {
  await deleteSafetyCopy(db);
  await insertRows(db, 'safetyCopy', [{ part: 'madeAt', json: now.toISOString() }]);
  await writeSnapshot(db, now, (json) => insertRows(db, 'safetyCopy', [{ part: 'text', json }]));

  for (const [name] of [...tableList].reverse()) await db.deleteFrom(name).execute();
  const total = tableList.reduce((sum, [name]) => sum + tables[name].count, 0);
  let stored = 0;
  for (const [name] of tableList) {
    const fold = FOLDERS[name] as ((row: object) => string) | undefined;
    for (const read of tables[name].batches) {
      const rows: object[] = read();
      await insertRows(db, name, fold ? rows.map((row) => ({ ...row, folded: fold(row) })) : rows);
      stored += rows.length;
      await onProgress?.(stored / total);
    }
  }
}
