import { pickFile } from '@/device/backupFiles';
import type { ReadableFile } from '@/lib/backupFileTypes';
import type { Backup } from '@/lib/records/backup';
import { checkOpening, OPENING_BYTES } from '@/rules/backup/envelope';
import { type OnProgress, parseBackup } from '@/rules/backup/parseBackup';
import { getSafetyCopyBytes } from '@/storage/backup/safetyCopies';
import type { Db } from '@/storage/schema';
import { getLocalDate } from '@/utils/dates';

export async function readBackupFile(
  file: ReadableFile,
  now: Date,
  onProgress?: OnProgress
): Promise<Backup> {
  const size = file.getSize();
  checkOpening(await file.readBytes(Math.min(size, OPENING_BYTES)), size);
  return parseBackup(await file.readBytes(size), {
    source: 'file',
    today: getLocalDate(now),
    onProgress
  });
}

/** Null when the user picks nothing. No stored data is touched. */
export async function chooseBackup(now: Date, onProgress?: OnProgress): Promise<Backup | null> {
  const file = await pickFile();
  return file && readBackupFile(file, now, onProgress).finally(file.release);
}

export async function readSafetyCopy(
  db: Db,
  id: number,
  now: Date,
  onProgress?: OnProgress
): Promise<Backup> {
  const bytes = await getSafetyCopyBytes(db, id);
  return parseBackup(bytes, { source: 'safetyCopy', today: getLocalDate(now), onProgress });
}
