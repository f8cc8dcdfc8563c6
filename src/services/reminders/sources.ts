import { getAnniversaries } from '@/storage/anniversaries/anniversaries';
import type { Db } from '@/storage/schema';
import { getSettings } from '@/storage/settings';

export async function hasReminders(db: Db): Promise<boolean> {
  const { morningReminder, eveningReminder } = await getSettings(db);
  return morningReminder || eveningReminder || (await getAnniversaries(db)).length > 0;
}
