import { type Settings, settingsSchema } from '@/lib/records/settings';

import type { Db } from './schema';

export function getSettings(db: Db): Promise<Settings> {
  return db.selectFrom('settings').selectAll().executeTakeFirstOrThrow();
}

export async function updateSettings(db: Db, changes: Partial<Settings>): Promise<void> {
  const settings = settingsSchema.parse({ ...(await getSettings(db)), ...changes });
  await db.updateTable('settings').set(settings).execute();
}
