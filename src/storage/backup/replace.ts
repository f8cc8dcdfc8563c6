import { type Backup, tableList } from '@/lib/records/tables';
import type { OnProgress } from '@/rules/backup/parseBackup';
import type { Db } from '@/storage/schema';
import { insertRows, rowid } from '@/storage/sqlParts';

import { writeSnapshot } from './snapshot';
import { getBackupRules } from './tablesInBackup';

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
    const { derive } = getBackupRules(name);
    for (const read of tables[name].batches) {
      const rows: object[] = read();
      await insertRows(db, name, derive ? rows.map((row) => ({ ...row, ...derive(row) })) : rows);
      stored += rows.length;
      await onProgress?.(stored / total);
    }
  }
}
