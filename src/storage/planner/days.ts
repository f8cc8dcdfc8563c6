import { sql } from 'kysely';

import type { DateRange } from '@/lib/records/fields';
import {
  type DayKind,
  type DayLabel,
  dayLabelSchema,
  type DayOverride,
  dayOverrideSchema,
  type DayPattern,
  type DayType,
  type Weekday
} from '@/lib/records/planner';
import { foldText } from '@/rules/history/searchText';
import { isBlank } from '@/rules/journal/entryText';
import { type DaySpan, generateOverrides } from '@/rules/planner/daySpans';
import type { Db } from '@/storage/schema';
import { insertRows } from '@/storage/sqlParts';

export function getDayType(db: Db): Promise<DayType> {
  return db.selectFrom('dayTypes').selectAll().executeTakeFirstOrThrow();
}

export function getDayOverrides(db: Db, { from, to }: DateRange): Promise<DayOverride[]> {
  return db
    .selectFrom('dayOverrides')
    .selectAll()
    .where('date', '>=', from)
    .where('date', '<=', to)
    .orderBy('date')
    .execute();
}

export async function getDayPattern(db: Db, range: DateRange): Promise<DayPattern> {
  return { ...(await getDayType(db)), overrides: await getDayOverrides(db, range) };
}

export function getDayLabelsIn(db: Db, { from, to }: DateRange): Promise<DayLabel[]> {
  return db
    .selectFrom('dayLabels')
    .select(['date', 'text'])
    .where((row) => row.between('date', from, to))
    .execute();
}

export function getDayLabels(db: Db, dates: string[]): Promise<DayLabel[]> {
  return db.selectFrom('dayLabels').select(['date', 'text']).where('date', 'in', dates).execute();
}

export async function setWeekdayKind(db: Db, weekday: Weekday, kind: DayKind): Promise<void> {
  const weekdayDefaults = sql<
    DayType['weekdayDefaults']
  >`json_patch(weekdayDefaults, ${{ [weekday]: kind }})`;
  await db.updateTable('dayTypes').set({ weekdayDefaults }).execute();
}

async function replaceOverrides(
  db: Db,
  { from, to }: DateRange,
  overrides: DayOverride[]
): Promise<DayOverride[]> {
  const replaced = await db
    .deleteFrom('dayOverrides')
    .where((row) => row.between('date', from, to))
    .returningAll()
    .execute();
  await insertRows(db, 'dayOverrides', dayOverrideSchema.array().parse(overrides));
  return replaced;
}

export async function setDaySpan(db: Db, span: DaySpan): Promise<void> {
  await replaceOverrides(db, span, generateOverrides(await getDayType(db), span));
}

/** Hands the dates back to their weekdays' types, and answers with the way to undo that. */
export async function clearDaySpan(
  db: Db,
  range: DateRange
): Promise<(db: Db) => Promise<unknown>> {
  const cleared = await replaceOverrides(db, range, []);
  return (later) => replaceOverrides(later, range, cleared);
}

/** A null type hands the date back to its weekday's type. */
export async function setDayOverride(db: Db, date: string, type: DayKind | null): Promise<void> {
  const range = { from: date, to: date };
  await (type ? setDaySpan(db, { ...range, type }) : clearDaySpan(db, range));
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
