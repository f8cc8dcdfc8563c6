import { Refusal } from '@/lib/errors';
import type { Backup, Comparison } from '@/lib/records/backup';
import type { OnProgress } from '@/rules/backup/parseBackup';
import { countNewerWriting } from '@/rules/backup/writing';
import type { Drafts } from '@/services/drafts';
import { getCounts, getWriting, isAppEmpty } from '@/storage/backup/contents';
import { replaceAllData } from '@/storage/backup/replace';
import { createSafetyCopy } from '@/storage/backup/safetyCopies';
import { countWaitingChanges } from '@/storage/calendar/waitingChanges';
import { checkPages, type Database, showsDamage, supersedeEarlierWork } from '@/storage/database';

import { adoptPreferences, getSnapshotExtras } from './travellingPreferences';

/** A damaged database can't take an import, so the recovery screen carries on with the backup. */
async function handOverIfDamaged<Result>(
  db: Database,
  backup: Backup,
  work: () => Promise<Result>
): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    if (showsDamage(error)) db.damaged.emit(backup);
    throw error;
  }
}

export function compareWithApp(db: Database, drafts: Drafts, backup: Backup): Promise<Comparison> {
  return handOverIfDamaged(db, backup, async () => {
    await drafts.saveAll();
    await checkPages(db);
    return {
      counts: await getCounts(db),
      isEmpty: await isAppEmpty(db),
      newerWriting: countNewerWriting(await getWriting(db), backup.writing),
      waitingChanges: await countWaitingChanges(db)
    };
  });
}

/** In one transaction, keeps what is there as a safety copy and puts the backup in its place. */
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
  await handOverIfDamaged(db, backup, () =>
    supersedeEarlierWork(db, async (transaction) => {
      if (!(await isAppEmpty(transaction)))
        await createSafetyCopy(transaction, getSnapshotExtras(now));
      await replaceAllData(transaction, backup, onProgress);
    })
  );
  drafts.discardAll();
  adoptPreferences(backup);
}
