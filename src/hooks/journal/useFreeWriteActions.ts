import { useAsk } from '@/hooks/useAsk';
import { useRead } from '@/hooks/useRead';
import { useAction, useNotices } from '@/hooks/useWrite';
import type { FreeWrite } from '@/lib/records/journal';
import { useDrafts } from '@/providers/DatabaseProvider';
import { deleteFreeWrite, getFreeWrite, saveFreeWrite } from '@/storage/journal/freeWrites';

import { FREE_WRITE_DRAFT } from './useFreeWriteOpening';

type FreeWriteActions = {
  confirmFinish: () => Promise<boolean>;
  /** Finishes a paused session without opening it. */
  finish: (session: FreeWrite) => Promise<void>;
  remove: (session: FreeWrite) => Promise<boolean>;
};

export function usePausedFreeWrite(): FreeWrite | null | undefined {
  return useRead(getFreeWrite);
}

export function useFreeWriteActions(): FreeWriteActions {
  const act = useAction();
  const ask = useAsk();
  const drafts = useDrafts();
  const { offerUndo } = useNotices();

  /** The session's latest words, if their save has failed or is still to come. */
  function getUnsaved({ id }: FreeWrite): FreeWrite | undefined {
    const waiting = drafts.get<FreeWrite>(FREE_WRITE_DRAFT);
    return waiting?.id === id ? waiting : undefined;
  }

  function dropUnsaved(session: FreeWrite): void {
    if (getUnsaved(session)) drafts.discard(FREE_WRITE_DRAFT);
  }

  async function confirmFinish(): Promise<boolean> {
    return !!(await ask({
      title: 'Finish early?',
      message: 'The text is then locked. You can still read and copy it.',
      options: [{ label: 'Finish', value: true }],
      cancelLabel: 'Not yet'
    }));
  }

  return {
    confirmFinish,
    async finish(session) {
      if (!(await confirmFinish())) return;
      const finished = { ...(getUnsaved(session) ?? session), draft: false };
      if (await act((db) => saveFreeWrite(db, finished))) dropUnsaved(session);
    },
    async remove(session) {
      if (!(await act((db) => deleteFreeWrite(db, session.id)))) return false;
      dropUnsaved(session);
      offerUndo('Free write deleted', (db) => saveFreeWrite(db, session));
      return true;
    }
  };
}
