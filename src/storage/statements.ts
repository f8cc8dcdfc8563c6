import type { SQLiteBindValue, SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

type Row = Record<string, unknown>;
type RunStatement = (sql: string, values: SQLiteBindValue[]) => Promise<Row[]>;

/**
 * Preparing and finalizing each cross into native code, so reads stay prepared. Writes do not,
 * because a statement holds on to the text bound to it. Run one statement at a time.
 */
export function createStatementRunner(sqlite: SQLiteDatabase): RunStatement {
  const reads = new Map<string, SQLiteStatement>();

  return async (sql, values) => {
    if (!sql.startsWith('select')) return sqlite.getAllAsync<Row>(sql, values);
    const statement = reads.get(sql) ?? (await sqlite.prepareAsync(sql));
    reads.set(sql, statement);
    try {
      return await (await statement.executeAsync<Row>(values)).getAllAsync();
    } catch (error) {
      // A statement that failed reports the same error when it is next reset or finalized.
      reads.delete(sql);
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  };
}
