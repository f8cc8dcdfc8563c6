import { type Anniversary, anniversarySchema } from '@/lib/records/anniversaries';
import type { Db } from '@/storage/schema';
import { rowid, saveById } from '@/storage/sqlParts';

export async function saveAnniversary(db: Db, anniversary: Anniversary): Promise<void> {
  await saveById(db, 'anniversaries', anniversarySchema.parse(anniversary));
}

export function getAnniversaries(db: Db): Promise<Anniversary[]> {
  return db.selectFrom('anniversaries').selectAll().orderBy(rowid).execute();
}

export async function setNotificationIds(
  db: Db,
  id: string,
  notificationIds: string[]
): Promise<void> {
  await db.updateTable('anniversaries').set({ notificationIds }).where('id', '=', id).execute();
}

export async function deleteAnniversary(db: Db, id: string): Promise<void> {
  await db.deleteFrom('anniversaries').where('id', '=', id).execute();
}
