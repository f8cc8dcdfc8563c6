import type { Backup } from '@/lib/records/backup';
import { tableList } from '@/lib/records/tables';
import type { OnProgress } from '@/rules/backup/parseBackup';
import type { Db } from '@/storage/schema';
import { insertRows } from '@/storage/sqlParts';

import { getBackupRules } from './tablesInBackup';

/** Run it in one transaction. */
export async function replaceAllData(
  db: Db,
  { tables }: Backup,
  onProgress?: OnProgress
): Promise<void> {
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
