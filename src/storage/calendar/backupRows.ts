import type { Db } from '@/storage/schema';

import { getQueuedEvents } from './events';

/** A backup carries none of these, and an import drops them. */
export async function countWaitingChanges(db: Db): Promise<number> {
  return (await getQueuedEvents(db)).length;
}
