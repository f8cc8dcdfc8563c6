import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { setPreference } from '@/device/preferences';
import { getErrorMessage } from '@/lib/errors';
import type { Backup } from '@/lib/records/tables';
import { navigation } from '@/lib/routes';
import { useDatabase, useDrafts } from '@/providers/DatabaseProvider';
import { useSync } from '@/providers/SyncProvider';
import type { OnProgress } from '@/rules/backup/parseBackup';
import {
  chooseBackup,
  exportBackup,
  restoreBackup,
  restoreSafetyCopy
} from '@/services/backup/backup';

type BackupPhase =
  | { kind: 'idle' }
  | { kind: 'working'; label: string; fraction: number }
  | { kind: 'preview'; backup: Backup }
  | { kind: 'done' | 'failed'; message: string };

type BackupActions = {
  phase: BackupPhase;
  onExport: () => void;
  onChoose: () => void;
  onReplace: (backup: Backup) => void;
  onCancel: () => void;
  onRestoreSafetyCopy: () => void;
};

const IDLE = { kind: 'idle' } as const;
const DRAW_EVERY_MS = 150;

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
  const [phase, setPhase] = useState<BackupPhase>(IDLE);
  const isWorking = useRef(false);

  usePreventRemove(phase.kind === 'working', () => undefined);

  async function run(
    label: string,
    onFailure: string,
    work: (onProgress: OnProgress) => Promise<BackupPhase>
  ): Promise<void> {
    if (isWorking.current) return;
    isWorking.current = true;
    setPhase({ kind: 'working', label, fraction: 0 });
    let drawnAt = Date.now();
    async function handleProgress(fraction: number): Promise<void> {
      if (Date.now() - drawnAt < DRAW_EVERY_MS) return;
      setPhase({ kind: 'working', label, fraction });
      await new Promise((resolve) => setTimeout(resolve));
      drawnAt = Date.now();
    }
    setPhase(
      await work(handleProgress).catch((error: unknown) => ({
        kind: 'failed' as const,
        message: `${onFailure} ${getErrorMessage(error)}`
      }))
    );
    isWorking.current = false;
  }

  function replace(
    message: string,
    exportedAt: string | null,
    work: (onProgress: OnProgress) => Promise<void>
  ): void {
    void run('Replacing your data…', 'Nothing was changed.', async (onProgress) => {
      await work(onProgress);
      setPreference('restoredBackupAt', exportedAt);
      closeOtherScreens();
      void sync.run();
      return { kind: 'done', message };
    });
  }

  return {
    phase,
    onExport: () =>
      void run('Preparing your backup…', 'The export didn’t finish.', async (onProgress) => {
        await exportBackup(db, drafts, new Date(), onProgress);
        const gap = drafts.hasAny() ? ' It lacks the writing that couldn’t be saved.' : '';
        return {
          kind: 'done',
          message: `Your backup was made. Keep the file somewhere other than this phone.${gap}`
        };
      }),
    onChoose: () =>
      void run('Checking the file…', 'Nothing was changed.', async (onProgress) => {
        const backup = await chooseBackup(onProgress);
        return backup ? { kind: 'preview', backup } : IDLE;
      }),
    onReplace: (backup) =>
      replace('Backup restored', backup.exportedAt, (onProgress) =>
        restoreBackup(db, drafts, backup, new Date(), onProgress)
      ),
    onCancel: () => setPhase(IDLE),
    onRestoreSafetyCopy: () =>
      replace('Safety copy restored', null, (onProgress) =>
        restoreSafetyCopy(db, drafts, new Date(), onProgress)
      )
  };
}
