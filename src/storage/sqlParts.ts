import { CompiledQuery, type Kysely, type RawBuilder, sql } from 'kysely';

import { chunk } from '@/utils/lists';

import type { Db, Tables } from './schema';

/** For code that works on any table. */
export type AnyTables = Record<string, Record<string, unknown>>;

const ROWS_PER_INSERT = 200;

/** Rows are listed, and backed up, in the order in which they were made. */
export const rowid = sql<number>`rowid`;

/** A list of any length as one parameter, for the right-hand side of `in`. */
export function anyOf(values: string[]): RawBuilder<string> {
  return sql`(select value from json_each(${JSON.stringify(values)}))`;
}

/** An upsert's update clause that takes these columns from the row that clashed. */
export function fromIncoming(columns: string[]): Record<string, RawBuilder<never>> {
  return Object.fromEntries(columns.map((name) => [name, sql.ref<never>(`excluded.${name}`)]));
}

/** Inserts a row, or rewrites the one with its id in place, so that it keeps its position. */
export async function saveById<Name extends keyof Tables>(
  db: Db,
  table: Name,
  row: Tables[Name] & { id: string }
): Promise<void> {
  await (db as unknown as Kysely<AnyTables>)
    .insertInto(table as string)
    .values(row)
    .onConflict((clash) => clash.column('id').doUpdateSet(fromIncoming(Object.keys(row))))
    .execute();
}

/** Many rows of one shape, in few statements. Their text is built once, not node by node. */
export async function insertRows(db: Db, table: keyof Tables, rows: object[]): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const head = `insert into "${table}" ("${columns.join('", "')}") values `;
  const slots = `(${columns.map(() => '?').join(',')})`;
  for (const batch of chunk(rows, ROWS_PER_INSERT)) {
    const values = batch.flatMap((row) =>
      columns.map((name) => (row as Record<string, unknown>)[name])
    );
    await db.executeQuery(CompiledQuery.raw(head + batch.map(() => slots).join(','), values));
  }
}
