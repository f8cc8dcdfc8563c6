import { createOutgoingFile, pickFile } from '@/device/backupFiles';
import { getFlagValue, setFlagValue } from '@/device/flags';
import type { ReadableFile } from '@/lib/deviceTypes';
import { Refusal } from '@/lib/errors';
import type { Backup } from '@/lib/records/tables';
import { getSafetyCopy, replaceAllData } from '@/storage/backup/replace';
import { writeSnapshot } from '@/storage/backup/snapshot';
import { beginWork, supersedeEarlierWork } from '@/storage/database';
import type { Db } from '@/storage/schema';
import { getSettings, updateSettings } from '@/storage/settings';
import { checkBackupSize, type OnProgress, parseBackup } from '@/utils/backup/parseBackup';
import { getLocalDate, getLocalTime } from '@/utils/dates';

import { discardDrafts, getDraftFailure, saveDrafts } from './drafts';

async function readBackup(file: ReadableFile, onProgress?: OnProgress): Promise<Backup> {
  checkBackupSize(file.getSize());
  return parseBackup(await file.readBytes(), onProgress);
}

/** The tip's flag lives outside the database, and is copied in so that it travels. */
async function copyFlagsIn(db: Db): Promise<void> {
  const dictationTipDismissed = getFlagValue('dictationTipDismissed');
  if ((await getSettings(db)).dictationTipDismissed !== dictationTipDismissed)
    await updateSettings(db, { dictationTipDismissed });
}

/** The file is read back and checked like any import before it is offered. */
export async function exportBackup(db: Db, now: Date, onProgress?: OnProgress): Promise<void> {
  await saveDrafts();
  const write = beginWork(db);
  const file = createOutgoingFile(
    `guided-journal-${getLocalDate(now)}-${getLocalTime(now).replace(':', '')}.json`
  );
  await write(async (transaction) => {
    await copyFlagsIn(transaction);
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
  db: Db,
  backup: Backup,
  now: Date,
  onProgress?: OnProgress
): Promise<void> {
  await saveDrafts();
  const failure = getDraftFailure();
  if (failure) throw new Refusal(`Some writing isn’t saved yet, and would be lost. ${failure}`);
  await beginWork(db)(async (transaction) => {
    await copyFlagsIn(transaction);
    await replaceAllData(transaction, backup, now, onProgress);
    supersedeEarlierWork();
  });
  discardDrafts();
  setFlagValue(
    'dictationTipDismissed',
    !!backup.tables.settings.batches[0]?.()[0]?.dictationTipDismissed
  );
  setFlagValue('hiddenCalendarFilters', []);
  setFlagValue('lastCalendarId', null);
}

/** What it replaces becomes the safety copy in turn, so this too can be taken back. */
export async function restoreSafetyCopy(db: Db, now: Date, onProgress?: OnProgress): Promise<void> {
  await restoreBackup(
    db,
    await parseBackup(new TextEncoder().encode(await getSafetyCopy(db))),
    now,
    onProgress
  );
}
