import { getPreference, setPreference } from '@/device/preferences';
import { prepareStore, storeName } from '@/device/store';
import type { Backup } from '@/lib/records/backup';
import type { OnProgress } from '@/rules/backup/parseBackup';
import { createDrafts } from '@/services/drafts';
import { type Database, openDatabase } from '@/storage/database';

import { restoreBackup } from './restoreBackup';
import { resetPreferences } from './travellingPreferences';

function openNumbered(number: number): Promise<Database> {
  return openDatabase(number === 1 ? `${storeName}.db` : `${storeName}-${number}.db`);
}

export async function openCurrentDatabase(): Promise<Database> {
  await prepareStore();
  return openNumbered(getPreference('databaseNumber'));
}

/**
 * Sets the current file aside without touching it: the app moves on to one with the next number,
 * once that is ready. A browser has no way to rename a database.
 */
export async function openNextDatabase(
  backup: Backup | null,
  now: Date,
  onProgress?: OnProgress
): Promise<Database> {
  const number = getPreference('databaseNumber') + 1;
  const db = await openNumbered(number);
  try {
    if (backup) await restoreBackup(db, createDrafts(), backup, now, onProgress);
    else resetPreferences();
    setPreference('databaseNumber', number);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
