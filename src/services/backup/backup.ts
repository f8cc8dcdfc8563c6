import { createOutgoingFile, pickFile } from '@/device/backupFiles';
import { getPreference, setPreference } from '@/device/preferences';
import type { ReadableFile } from '@/lib/deviceTypes';
import { Refusal } from '@/lib/errors';
import type { Backup } from '@/lib/records/tables';
import { checkBackupSize, type OnProgress, parseBackup } from '@/rules/backup/parseBackup';
import type { Drafts } from '@/services/drafts';
import { getSafetyCopy, replaceAllData } from '@/storage/backup/replace';
import { writeSnapshot } from '@/storage/backup/snapshot';
import { beginWork, type Database, supersedeEarlierWork } from '@/storage/database';
import type { Db } from '@/storage/schema';
import { getSettings, updateSettings } from '@/storage/settings';
import { getLocalDate, getLocalTime } from '@/utils/dates';

async function readBackup(file: ReadableFile, onProgress?: OnProgress): Promise<Backup> {
  checkBackupSize(file.getSize());
  return parseBackup(await file.readBytes(), getLocalDate(new Date()), onProgress);
}

/** The tip’s state lives outside the database, and is copied in so that it travels. */
async function copyPreferencesIn(db: Db): Promise<void> {
  const dictationTipDismissed = getPreference('dictationTipDismissed');
  if ((await getSettings(db)).dictationTipDismissed !== dictationTipDismissed)
    await updateSettings(db, { dictationTipDismissed });
}

/** The file is read back and checked like any import before it is offered. */
export async function exportBackup(
  db: Database,
  drafts: Drafts,
  now: Date,
  onProgress?: OnProgress
): Promise<void> {
  await drafts.saveAll();
  const write = beginWork(db);
  const file = createOutgoingFile(
    `guided-journal-${getLocalDate(now)}-${getLocalTime(now).replace(':', '')}.json`
  );
  await write(async (transaction) => {
    await copyPreferencesIn(transaction);
    await writeSnapshot(transaction, now, file.append);
  });
  await readBackup(file, onProgress);
  await file.offer();
  await write((transaction) => updateSettings(transaction, { backupLastAt: now.toISOString() }));
}

/** Null when the user picks nothing. No stored data is touched. */
export async function chooseBackup(onProgress?: OnProgress): Promise<Backup | null> {
  const file = await pickFile();
  return file && readBackup(file, onProgress).finally(file.release);
}

export async function restoreBackup(
  db: Database,
  drafts: Drafts,
  backup: Backup,
  now: Date,
  onProgress?: OnProgress
): Promise<void> {
  await drafts.saveAll();
  const failure = drafts.getFailure();
  if (failure) throw new Refusal(`Some writing isn’t saved yet, and would be lost. ${failure}`);
  await beginWork(db)(async (transaction) => {
    await copyPreferencesIn(transaction);
    await replaceAllData(transaction, backup, now, onProgress);
    supersedeEarlierWork(db);
  });
  drafts.discardAll();
  setPreference(
    'dictationTipDismissed',
    !!backup.tables.settings.batches[0]?.()[0]?.dictationTipDismissed
  );
  setPreference('hiddenCalendarFilters', []);
  setPreference('lastCalendarId', null);
}

/** What it replaces becomes the safety copy in turn, so this too can be taken back. */
export async function restoreSafetyCopy(
  db: Database,
  drafts: Drafts,
  now: Date,
  onProgress?: OnProgress
): Promise<void> {
  await restoreBackup(
    db,
    drafts,
    await parseBackup(new TextEncoder().encode(await getSafetyCopy(db)), getLocalDate(now)),
    now,
    onProgress
  );
}
