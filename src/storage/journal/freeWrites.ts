import type { DateRange } from '@/lib/records/fields';
import { type FreeWrite, type FreeWriteOutline, freeWriteSchema } from '@/lib/records/journal';
import { foldText } from '@/rules/history/searchText';
import { isBlank } from '@/rules/journal/entryText';
import type { Db } from '@/storage/schema';
import { saveById } from '@/storage/sqlParts';

const COLUMNS = freeWriteSchema.keyof().options;

/** A session that is left blank is not kept, unless it was sat through to the end. */
export async function saveFreeWrite(db: Db, session: FreeWrite): Promise<void> {
  if (isBlank(session.body) && !session.completed) await deleteFreeWrite(db, session.id);
  else
    await saveById(db, 'freeWrites', {
      ...freeWriteSchema.parse(session),
      folded: foldText(session.body)
    });
}

export function getFreeWrites(db: Db, dates: string[]): Promise<FreeWrite[]> {
  return db
    .selectFrom('freeWrites')
    .select(COLUMNS)
    .where('date', 'in', dates)
    .orderBy('startedAt')
    .execute();
}

export function getFreeWriteOutlines(db: Db, { from, to }: DateRange): Promise<FreeWriteOutline[]> {
  return db
    .selectFrom('freeWrites')
    .select(COLUMNS.filter((name) => name !== 'body'))
    .where('date', '>=', from)
    .where('date', '<=', to)
    .orderBy('startedAt')
    .execute();
}

/** That session, or without an id the one that was left unfinished. */
export async function getFreeWrite(db: Db, id?: string): Promise<FreeWrite | null> {
  const sessions = db.selectFrom('freeWrites').select(COLUMNS);
  return (
    (await (
      id ? sessions.where('id', '=', id) : sessions.where('draft', '=', true)
    ).executeTakeFirst()) ?? null
  );
}

export async function deleteFreeWrite(db: Db, id: string): Promise<void> {
  await db.deleteFrom('freeWrites').where('id', '=', id).execute();
}
