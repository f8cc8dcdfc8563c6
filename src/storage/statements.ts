import type { SQLiteBindValue, SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

type Row = Record<string, unknown>;
type RunStatement = (sql: string, values: SQLiteBindValue[]) => Promise<Row[]>;

const MAX_PREPARED = 200;
const MAX_HELD_CHARACTERS = 2000;
const ANSWERS_NOTHING = /^(insert|update|delete) (?!.* returning )/s;

function countCharacters(values: SQLiteBindValue[]): number {
  return values.reduce<number>((sum, value) => sum + String(value).length, 0);
}

/**
 * Preparing and finalizing each cross into native code, so statements stay prepared. One that was
 * given much text does not, because it would hold on to it. Run one statement at a time.
 */
export function createStatementRunner(sqlite: SQLiteDatabase): RunStatement {
  const prepared = new Map<string, SQLiteStatement>();

  async function release(sql: string): Promise<void> {
    const statement = prepared.get(sql);
    prepared.delete(sql);
    // A statement that failed reports the same error when it is next reset or finalized.
    await statement?.finalizeAsync().catch(() => undefined);
  }

  return async (sql, values) => {
    const statement = prepared.get(sql) ?? (await sqlite.prepareAsync(sql));
    prepared.delete(sql);
    prepared.set(sql, statement);
    try {
      const result = await statement.executeAsync<Row>(values);
      const rows = ANSWERS_NOTHING.test(sql) ? [] : await result.getAllAsync();
      if (countCharacters(values) > MAX_HELD_CHARACTERS) await release(sql);
      const [leastRecent = ''] = prepared.keys();
      if (prepared.size > MAX_PREPARED) await release(leastRecent);
      return rows;
    } catch (error) {
      await release(sql);
      throw error;
    }
  };
}
