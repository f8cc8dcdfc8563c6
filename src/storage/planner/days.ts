import type { DateRange } from '@/lib/records/fields';
import {
  type DayKind,
  dayLabelSchema,
  dayOverrideSchema,
  type DayPattern,
  type DayType,
  type Weekday
} from '@/lib/records/planner';
import { foldText } from '@/rules/history/searchText';
import { isBlank } from '@/rules/journal/entryText';
import type { Db } from '@/storage/schema';

function getDayType(db: Db): Promise<DayType> {
  return db.selectFrom('dayTypes').selectAll().executeTakeFirstOrThrow();
}

export async function getDayPattern(db: Db, { from, to }: DateRange): Promise<DayPattern> {
  const overrides = await db
    .selectFrom('dayOverrides')
    .selectAll()
    .where('date', '>=', from)
    .where('date', '<=', to)
    .orderBy('date')
    .execute();
  return { ...(await getDayType(db)), overrides };
}

export function getDayLabels(db: Db, dates: string[]): Promise<{ date: string; text: string }[]> {
  return db.selectFrom('dayLabels').select(['date', 'text']).where('date', 'in', dates).execute();
}

export async function getDayLabel(db: Db, date: string): Promise<string> {
  return (await getDayLabels(db, [date]))[0]?.text ?? '';
}

export async function setWeekdayKind(db: Db, weekday: Weekday, kind: DayKind): Promise<void> {
  const weekdayDefaults = { ...(await getDayType(db)).weekdayDefaults, [weekday]: kind };
  await db.updateTable('dayTypes').set({ weekdayDefaults }).execute();
}

/** A null type hands the date back to its weekday's default. */
export async function setDayOverride(db: Db, date: string, type: DayKind | null): Promise<void> {
  await db.deleteFrom('dayOverrides').where('date', '=', date).execute();
  if (!type) return;
  await db.insertInto('dayOverrides').values(dayOverrideSchema.parse({ date, type })).execute();
}

export async function setDayLabel(db: Db, date: string, text: string): Promise<void> {
  await db.deleteFrom('dayLabels').where('date', '=', date).execute();
  if (isBlank(text)) return;
  const label = dayLabelSchema.parse({ date, text });
  await db
    .insertInto('dayLabels')
    .values({ ...label, folded: foldText(label.text) })
    .execute();
}
