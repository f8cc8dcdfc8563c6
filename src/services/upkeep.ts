import { beginWork, type Database } from '@/storage/database';
import { createDueReviews } from '@/storage/reviews/reviews';
import { getSettings, updateSettings } from '@/storage/settings';
import { getLocalDate } from '@/utils/dates';

/** What the passing of time calls for. On most days it reads one row and writes nothing. */
export async function catchUp(db: Database, now: Date): Promise<void> {
  const write = beginWork(db);
  const today = getLocalDate(now);
  const { firstUsedAt, reviewsCheckedFor } = await getSettings(db);
  if (firstUsedAt && reviewsCheckedFor?.slice(0, 7) === today.slice(0, 7)) return;
  await write(async (transaction) => {
    await createDueReviews(transaction, today);
    if (!firstUsedAt) await updateSettings(transaction, { firstUsedAt: now.toISOString() });
  });
}
