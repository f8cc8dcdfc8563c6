import { useAsk } from '@/hooks/useAsk';
import { useRead } from '@/hooks/useRead';
import { useAction, useNotices } from '@/hooks/useWrite';
import { useSync } from '@/providers/SyncProvider';
import type { WaitingChange } from '@/rules/calendar/status';
import { cancelChange, getWaitingChanges } from '@/storage/calendar/waitingChanges';

const OUTCOMES: Record<WaitingChange['kind'], string> = {
  add: 'stays on this phone only',
  edit: 'goes back to how its calendar has it',
  move: 'stays where it was, as its calendar has it',
  delete: 'stays in its calendar',
  withdraw: 'stays in its calendar'
};

export function useWaitingChanges(): WaitingChange[] | undefined {
  return useRead(getWaitingChanges);
}

/** Asks first, because a cancelled edit can't be brought back. */
export function useCancelChange(): (change: WaitingChange) => Promise<void> {
  const ask = useAsk();
  const act = useAction();
  const sync = useSync();
  const notices = useNotices();
  return async ({ id, title, kind }) => {
    const message = `“${title}” ${OUTCOMES[kind]}.`;
    const isSure = await ask({
      title: 'Cancel this change?',
      message,
      options: [{ label: 'Cancel the change', value: true, isDestructive: true }],
      cancelLabel: 'Keep waiting'
    });
    if (!isSure) return;
    await act(
      (db) => cancelChange(db, id),
      () => {
        notices.show(message);
        void sync.run();
      }
    );
  };
}
