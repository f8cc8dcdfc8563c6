import { usePreventRemove } from '@react-navigation/native';
import { useSetAtom } from 'jotai';

import { noticeAtom } from '@/atoms/overlays';
import { useReminderAccess } from '@/hooks/reminders/useReminderAccess';
import { useWrite } from '@/hooks/useWrite';
import type { Backup, Comparison } from '@/lib/records/backup';
import { navigation } from '@/lib/routes';
import { useDatabase, useDrafts } from '@/providers/DatabaseProvider';
import { useSync } from '@/providers/SyncProvider';
import type { OnProgress } from '@/rules/backup/parseBackup';
import type { ExportOutcome } from '@/rules/backup/warnings';
import { exportBackup } from '@/services/backup/exportBackup';
import { chooseBackup, readSafetyCopy } from '@/services/backup/readBackup';
import { compareWithApp, restoreBackup } from '@/services/backup/restoreBackup';
import { updateSettings } from '@/storage/settings';

import { type Progress, useLongWork } from './useLongWork';

type BackupResult =
  | { kind: 'exported'; outcome: ExportOutcome }
  | { kind: 'preview'; backup: Backup; comparison: Comparison }
  | { kind: 'done'; message: string };

type BackupActions = {
  progress: Progress | null;
  result: BackupResult | null;
  failure: string | null;
  onExport: () => void;
  /** The user says that the exported file was saved. Nothing else counts as a backup. */
  onSaved: () => void;
  onChooseFile: () => void;
  onChooseCopy: (id: number) => void;
  onReplace: (backup: Backup) => void;
  onCancel: () => void;
};

/** An editor left open underneath would still hold the old text. */
function closeOtherScreens(): void {
  const state = navigation.getRootState();
  const routes = state?.routes.filter(({ name }) => name === 'Tabs' || name === 'Backup') ?? [];
  if (routes.length !== state?.routes.length)
    navigation.reset({ ...state, routes, index: routes.length - 1 } as NonNullable<typeof state>);
}

export function useBackup(): BackupActions {
  const db = useDatabase();
  const drafts = useDrafts();
  const sync = useSync();
  const write = useWrite();
  const setNotice = useSetAtom(noticeAtom);
  const { askIfNeeded } = useReminderAccess();
  const { run, setResult, ...state } = useLongWork<BackupResult>(null);

  usePreventRemove(!!state.progress, () => undefined);

  async function exportFile(onProgress: OnProgress): Promise<BackupResult> {
    return { kind: 'exported', outcome: await exportBackup(db, drafts, new Date(), onProgress) };
  }

  async function noteSaved(): Promise<BackupResult> {
    const backupLastAt = new Date().toISOString();
    await write((transaction) => updateSettings(transaction, { backupLastAt }));
    return { kind: 'done', message: 'Noted. Keep the file somewhere other than this phone.' };
  }

  async function preview(backup: Backup | null): Promise<BackupResult | null> {
    return (
      backup && { kind: 'preview', backup, comparison: await compareWithApp(db, drafts, backup) }
    );
  }

  async function replace(backup: Backup, onProgress: OnProgress): Promise<BackupResult> {
    await restoreBackup(db, drafts, backup, new Date(), onProgress);
    // An Undo that is still on offer belongs to the data that was replaced.
    setNotice(null);
    closeOtherScreens();
    void sync.run();
    void askIfNeeded();
    return { kind: 'done', message: 'Backup restored' };
  }

  return {
    ...state,
    onExport: () => run('Preparing your backup…', exportFile, 'The export didn’t finish.'),
    onSaved: () =>
      run('Noting the date…', noteSaved, 'The app couldn’t note the date of your backup.'),
    onChooseFile: () =>
      run('Checking the file…', (onProgress) => chooseBackup(new Date(), onProgress).then(preview)),
    onChooseCopy: (id) =>
      run('Opening the copy…', (onProgress) =>
        readSafetyCopy(db, id, new Date(), onProgress).then(preview)
      ),
    onReplace: (backup) => run('Replacing your data…', (onProgress) => replace(backup, onProgress)),
    onCancel: () => setResult(null)
  };
}
