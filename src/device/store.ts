import { requireOptionalNativeModule } from 'expo';
import { defaultDatabaseDirectory } from 'expo-sqlite';

type BackupExclusion = { exclude(directory: string): Promise<void> };

const backupExclusion = requireOptionalNativeModule<BackupExclusion>('BackupExclusion');

export const storeName: string = 'journal';

/** Keeps the database folder out of iCloud Backup. Android opts out in its manifest. */
export async function prepareStore(): Promise<void> {
  await backupExclusion?.exclude(defaultDatabaseDirectory);
}
