import { type RawBuilder, sql } from 'kysely';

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
