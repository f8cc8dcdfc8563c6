import { useReadCache } from '@/providers/DatabaseProvider';
import type { Db } from '@/storage/schema';

import { useAction } from './useWrite';

/** Stores a new order, and resolves once the screen's reads show it, or the write has failed. */
export function useReorder(
  save: (db: Db, ids: string[]) => Promise<unknown>
): (ids: string[]) => Promise<void> {
  const act = useAction();
  const { catchUp } = useReadCache();
  return (ids) => act((db) => save(db, ids)).then(catchUp);
}
