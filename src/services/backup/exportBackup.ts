import { createOutgoingFile } from '@/device/backupFiles';
import { BadFile } from '@/rules/backup/badFile';
import type { OnProgress } from '@/rules/backup/parseBackup';
import type { ExportOutcome } from '@/rules/backup/warnings';
import type { Drafts } from '@/services/drafts';
import { writeSnapshot } from '@/storage/backup/snapshot';
import { countWaitingChanges } from '@/storage/calendar/waitingChanges';
import type { Database } from '@/storage/database';
import { getLocalDate, getLocalTime } from '@/utils/dates';

import { readBackupFile } from './readBackup';
import { getSnapshotExtras } from './travellingPreferences';

/** Needs no database write. The file is checked like any import, and offered whatever is found. */
export async function exportBackup(
  db: Database,
  drafts: Drafts,
  now: Date,
  onProgress?: OnProgress
): Promise<ExportOutcome> {
  await drafts.saveAll();
  const lacksDrafts = drafts.hasAny();
  const waitingChanges = await countWaitingChanges(db);
  const file = createOutgoingFile(
    `guided-journal-${getLocalDate(now)}-${getLocalTime(now).replace(':', '')}.json`
  );
  await db.connection().execute((held) => writeSnapshot(held, getSnapshotExtras(now), file.append));
  const fault = await readBackupFile(file, now, onProgress).then(
    () => null,
    (error: unknown) => (error instanceof BadFile ? error.fault : 'It couldn’t be read back.')
  );
  await file.offer();
  return { fault, lacksDrafts, waitingChanges };
}
