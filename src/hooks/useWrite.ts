import { useSetAtom } from 'jotai';
import { useCallback } from 'react';

import { showNoticeAtom } from '@/atoms/overlays';
import { getSaveMessage, isRefusal } from '@/lib/errors';
import { useDatabase } from '@/providers/DatabaseProvider';
import { beginWork, type Write } from '@/storage/database';
import type { Db } from '@/storage/schema';

/** One transaction. It rejects on failure, for callers that show the error themselves. */
export function useWrite(): Write {
  const db = useDatabase();
  return useCallback(
    (work) => {
      const write = beginWork(db)(work);
      db.userWrites.add(write);
      return write.finally(() => db.userWrites.delete(write));
    },
    [db]
  );
}

/** One transaction for a single tap. A failure is shown with Retry, and answers false. */
export function useAction(): (work: (db: Db) => Promise<unknown>) => Promise<boolean> {
  const write = useWrite();
  const showNotice = useSetAtom(showNoticeAtom);
  return useCallback(
    async function run(work): Promise<boolean> {
      try {
        await write(work);
        return true;
      } catch (error) {
        const retry = { label: 'Retry', onPress: () => void run(work) };
        showNotice({
          message: getSaveMessage(error),
          action: isRefusal(error) ? undefined : retry
        });
        return false;
      }
    },
    [write, showNotice]
  );
}
