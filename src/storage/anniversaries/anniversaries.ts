import { sql } from 'kysely';

import { MAX_LEAD_DAYS } from '@/lib/limits';
import { type Anniversary, anniversarySchema } from '@/lib/records/anniversaries';
import type { DateRange } from '@/lib/records/fields';
import {
  type DatedAnniversary,
  getAnniversariesIn,
  getLeadDate
} from '@/rules/anniversaries/yearlyDates';
import type { Db } from '@/storage/schema';
import { rowid, saveById } from '@/storage/sqlParts';
import { addDays, getDayOfMonth, toMonthNumber } from '@/utils/dates';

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

/** Those that the day lists: each from its lead day through its date. */
export async function getAnnouncedOn(db: Db, date: string): Promise<DatedAnniversary[]> {
  const reach = { from: date, to: addDays(date, MAX_LEAD_DAYS) };
  const months = listMonths(reach);
  // No month is shorter than 28 days, which lets the database leave out most of those still far off.
  const fewestDaysAway = sql<number>`(month - ${months[0]} + 12) % 12 * 28 + day - ${getDayOfMonth(date)}`;
  const near = await db
    .selectFrom('anniversaries')
    .selectAll()
    .where('month', 'in', months)
    .where(sql<boolean>`${fewestDaysAway} <= leadDays + 1`)
    .where((row) => row('month', '!=', months[0] ?? 0).or('day', '>=', getDayOfMonth(date)))
    .execute();
  return getAnniversariesIn(near, reach).filter((dated) => getLeadDate(dated) <= date);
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
