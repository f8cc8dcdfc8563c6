import { sql } from 'kysely';

import { generateId } from '@/device/ids';
import type { DateRange } from '@/lib/records/fields';
import {
  type EntryOutline,
  type EntrySlot,
  type EntryText,
  type JournalEntry,
  journalEntrySchema
} from '@/lib/records/journal';
import { foldEntry } from '@/rules/history/searchText';
import { getWrittenTexts } from '@/rules/journal/entryText';
import type { Db } from '@/storage/schema';
import { fromIncoming } from '@/storage/sqlParts';
import { getLocalDate } from '@/utils/dates';

const ENTRY_COLUMNS = journalEntrySchema.keyof().options;

const WHITE_SPACE = sql`char(9, 10, 13, 32, 160)`;

const FIRST_WORDS = sql<string>`substr(ltrim(coalesce(
  (select value ->> 'answer' from json_each(answers)
    where ltrim(value ->> 'answer', ${WHITE_SPACE}) <> ''),
  notes, ''), ${WHITE_SPACE}), 1, 80)`;

/** A blank entry is not stored, so clearing every field removes it. */
export async function saveEntry(
  db: Db,
  slot: EntrySlot,
  text: EntryText,
  now: Date
): Promise<void> {
  if (!getWrittenTexts(text).length) {
    await db
      .deleteFrom('journalEntries')
      .where(({ and }) => and(slot))
      .execute();
    return;
  }
  const entry = journalEntrySchema.parse({
    id: generateId(),
    ...slot,
    ...text,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    backfilled: slot.date < getLocalDate(now)
  });
  const changing = ['answers', 'notes', 'folded', 'updatedAt'];
  if (entry.backfilled) changing.push('backfilled');
  await db
    .insertInto('journalEntries')
    .values({ ...entry, folded: foldEntry(entry) })
    .onConflict((clash) => clash.columns(['date', 'session']).doUpdateSet(fromIncoming(changing)))
    .execute();
}

export function getEntries(db: Db, dates: string[]): Promise<JournalEntry[]> {
  return db
    .selectFrom('journalEntries')
    .select(ENTRY_COLUMNS)
    .where('date', 'in', dates)
    .orderBy('session', 'desc')
    .execute();
}

export async function getEntry(db: Db, { date, session }: EntrySlot): Promise<JournalEntry | null> {
  return (await getEntries(db, [date])).find((entry) => entry.session === session) ?? null;
}

export function getWrittenSlots(db: Db, { from, to }: DateRange): Promise<EntrySlot[]> {
  return db
    .selectFrom('journalEntries')
    .select(['date', 'session'])
    .where('date', '>=', from)
    .where('date', '<=', to)
    .execute();
}

export function getEntryOutlines(db: Db, { from, to }: DateRange): Promise<EntryOutline[]> {
  return db
    .selectFrom('journalEntries')
    .select(['date', 'session', 'backfilled', FIRST_WORDS.as('firstWords')])
    .where('date', '>=', from)
    .where('date', '<=', to)
    .execute();
}

export async function getFirstEntryDate(db: Db): Promise<string | null> {
  const { first } = await db
    .selectFrom('journalEntries')
    .select(({ fn }) => fn.min<string | null>('date').as('first'))
    .executeTakeFirstOrThrow();
  return first;
}
