import { useConfirm } from '@/hooks/useAsk';
import type { Backup } from '@/lib/records/backup';
import type { DatabaseFailure } from '@/providers/DatabaseProvider';
import { chooseBackup } from '@/services/backup/readBackup';

import { type Progress, useLongWork } from './useLongWork';

type RecoveryActions = {
  progress: Progress | null;
  failure: string | null;
  backup: Backup | null;
  onChooseFile: () => void;
  onReplace: () => void;
  onCancel: () => void;
  onStartAfresh: () => void;
};

export function useRecovery(
  chosen: Backup | null,
  onSetAside: DatabaseFailure['onSetAside']
): RecoveryActions {
  const confirm = useConfirm();
  const { run, result: backup, setResult, ...state } = useLongWork(chosen);

  function setAside(label: string): void {
    run(label, (onProgress) => onSetAside(backup, onProgress).then(() => null));
  }

  async function startAfresh(): Promise<void> {
    const message =
      'The damaged file stays on this phone, but the app won’t open it again. You can import a backup later.';
    if (await confirm('Start with an empty journal?', message, 'Start afresh'))
      setAside('Starting afresh…');
  }

  return {
    ...state,
    backup,
    onChooseFile: () =>
      run('Checking the file…', (onProgress) => chooseBackup(new Date(), onProgress)),
    onReplace: () => setAside('Replacing your data…'),
    onCancel: () => setResult(null),
    onStartAfresh: () => void startAfresh()
  };
}
