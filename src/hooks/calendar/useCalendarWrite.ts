import { useWrite } from '@/hooks/useWrite';
import { useSync } from '@/providers/SyncProvider';
import type { Write } from '@/storage/database';

/** Stores a change and starts a sync, which the screen never waits for. */
export function useCalendarWrite(): Write {
  const write = useWrite();
  const sync = useSync();
  return async (work) => {
    const result = await write(work);
    void sync.run();
    return result;
  };
}
