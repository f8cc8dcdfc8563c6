import { useSetAtom } from 'jotai';

import { showNoticeAtom } from '@/atoms/overlays';
import { getSaveMessage, isRefusal } from '@/lib/errors';
import { useDatabase } from '@/providers/DatabaseProvider';
import { isSecondTap } from '@/rules/secondTap';
import { beginWork, type Database, Superseded, type Write } from '@/storage/database';
import type { Db } from '@/storage/schema';

type Work<Result = unknown> = (db: Db) => Promise<Result>;

/** `onSaved` is called once the work is committed, also when that took a Retry. */
type Action<Answer> = <Result>(work: Work<Result>, onSaved?: (result: Result) => void) => Answer;

type Notices = {
  /** Says where something went, or what happened out of sight. */
  show: (message: string) => void;
  offerUndo: (message: string, undo: Work) => void;
};

function beginUserWork(db: Database): Write {
  const write = beginWork(db);
  return (work) => {
    const writing = write(work);
    db.userWrites.add(writing);
    return writing.finally(() => db.userWrites.delete(writing));
  };
}

/** One transaction. It rejects on failure, for callers that show the error themselves. */
export function useWrite(): Write {
  const db = useDatabase();
  return (work) => beginUserWork(db)(work);
}

/** Prepares work to be run later. It can't write into data that was imported in between. */
function usePreparedAction(): Action<() => Promise<boolean>> {
  const db = useDatabase();
  const showNotice = useSetAtom(showNoticeAtom);
  return (work, onSaved) => {
    const write = beginUserWork(db);
    const run = (): Promise<boolean> =>
      write(work).then(
        (result) => {
          onSaved?.(result);
          return true;
        },
        (error: unknown) => {
          const action = isRefusal(error) ? undefined : { label: 'Retry', onPress: run };
          if (!(error instanceof Superseded))
            showNotice({ message: getSaveMessage(error), action });
          return false;
        }
      );
    return run;
  };
}

/** One transaction for a single tap. A failure is shown with Retry, and answers false. */
export function useAction(): Action<Promise<boolean>> {
  const prepare = usePreparedAction();
  return async (work, onSaved) => !isSecondTap() && prepare(work, onSaved)();
}

export function useNotices(): Notices {
  const prepare = usePreparedAction();
  const showNotice = useSetAtom(showNoticeAtom);
  return {
    show: (message) => showNotice({ message }),
    offerUndo: (message, undo) =>
      showNotice({ message, action: { label: 'Undo', onPress: prepare(undo) } })
  };
}
