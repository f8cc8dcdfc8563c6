import { type Kysely, type SelectQueryBuilder, sql } from 'kysely';

import { getDefaultPrompts } from '@/lib/defaultPrompts';
import { FIRST_DATE } from '@/lib/limits';
import { countedTables, type Counts, type Writing } from '@/lib/records/backup';
import { sessionSchema } from '@/lib/records/journal';
import { tableList, type TableName } from '@/lib/records/tables';
import { FIRST_OFFER_DAYS } from '@/rules/backup/backupOffer';
import { addWriting, createWriting } from '@/rules/backup/writing';
import type { Db } from '@/storage/schema';
import type { AnyTables } from '@/storage/sqlParts';

import { getBackupRules } from './tablesInBackup';

const FILLED_BY_THE_APP: TableName[] = ['settings', 'prompts', 'reviews', 'dayTypes', 'calendars'];

/** The rows of a table that a backup holds. */
export function selectKeptRows(
  db: Db,
  name: TableName
): SelectQueryBuilder<AnyTables, string, object> {
  return (db as unknown as Kysely<AnyTables>)
    .selectFrom(name as string)
    .where(getBackupRules(name).keptRows ?? sql<boolean>`true`);
}

async function countKeptRows(db: Db, name: TableName): Promise<number> {
  const { count } = await selectKeptRows(db, name)
    .select(sql<number>`count(*)`.as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

export async function getCounts(db: Db): Promise<Counts> {
  const counts = {} as Counts;
  for (const name of countedTables) counts[name] = await countKeptRows(db, name);
  return counts;
}

export async function getWriting(db: Db): Promise<Writing> {
  const writing = createWriting();
  addWriting(writing, {
    journalEntries: await db
      .selectFrom('journalEntries')
      .select(['date', 'session', 'updatedAt'])
      .execute(),
    freeWrites: await db.selectFrom('freeWrites').select(['id', 'durationSec']).execute(),
    reviews: await db.selectFrom('reviews').select(['periodKey', 'wentWell', 'improve']).execute()
  });
  return writing;
}

/** Whether the user has entered nothing yet. */
export async function isAppEmpty(db: Db): Promise<boolean> {
  for (const [name] of tableList) {
    if (!FILLED_BY_THE_APP.includes(name) && (await countKeptRows(db, name))) return false;
  }
  const defaults = sessionSchema.options.flatMap(getDefaultPrompts).map(({ text }) => text);
  const prompts = await db
    .selectFrom('prompts')
    .select('text')
    .where('session', '!=', 'free')
    .execute();
  return (
    prompts.every(({ text }) => defaults.includes(text)) && !(await getWriting(db)).reviews.size
  );
}

/** The earliest days with an entry or a free write: enough to tell whether a backup is due. */
export async function getFirstWrittenDates(db: Db): Promise<string[]> {
  const rows = await db
    .selectFrom('journalEntries')
    .select('date')
    .where('date', '>=', FIRST_DATE)
    .union(db.selectFrom('freeWrites').select('date').where('date', '>=', FIRST_DATE))
    .orderBy('date')
    .limit(FIRST_OFFER_DAYS)
    .execute();
  return rows.map(({ date }) => date);
}
