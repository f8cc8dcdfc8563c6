import { type Anniversary, anniversarySchema } from '@/lib/records/anniversaries';
import type { DateRange } from '@/lib/records/fields';
import { type DatedAnniversary, getAnniversariesIn } from '@/rules/anniversaries/yearlyDates';
import type { Db } from '@/storage/schema';
import { rowid, saveById } from '@/storage/sqlParts';
import { toMonthNumber } from '@/utils/dates';

export async function saveAnniversary(db: Db, anniversary: Anniversary): Promise<void> {
  await saveById(db, 'anniversaries', anniversarySchema.parse(anniversary));
}

export function getAnniversaries(db: Db): Promise<Anniversary[]> {
  return db.selectFrom('anniversaries').selectAll().orderBy(rowid).execute();
}

export async function hasAnniversaries(db: Db): Promise<boolean> {
  return !!(await db
    .selectFrom('anniversaries')
    .select('month')
    .where('month', '>', 0)
    .limit(1)
    .executeTakeFirst());
}

function listMonths({ from, to }: DateRange): number[] {
  const first = toMonthNumber(from);
  return Array.from(
    { length: toMonthNumber(to) - first + 1 },
    (_, index) => ((first + index) % 12) + 1
  );
}

export async function getDatedAnniversaries(db: Db, range: DateRange): Promise<DatedAnniversary[]> {
  return getAnniversariesIn(
    await db
      .selectFrom('anniversaries')
      .selectAll()
      .where('month', 'in', listMonths(range))
      .execute(),
    range
  );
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
