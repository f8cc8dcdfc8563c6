import type { SQLiteBindValue, SQLiteDatabase } from 'expo-sqlite';
import {
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler
} from 'kysely';

import { toStorableText } from '@/rules/storableText';

import { columnKinds } from './schema';
import { createStatementRunner } from './statements';

type OnWritten = (tables: Set<string>) => void;

const WRITTEN_TABLE = /^(?:insert (?:or \w+ )?into|update|delete from) "(\w+)"/;

function encode(value: unknown): SQLiteBindValue {
  if (typeof value === 'string') return toStorableText(value);
  return (typeof value === 'object' && value ? JSON.stringify(value) : value) as SQLiteBindValue;
}

function decodeInPlace(rows: Record<string, unknown>[]): void {
  for (const column of Object.keys(rows[0] ?? {})) {
    const kind = columnKinds.get(column);
    if (!kind) continue;
    for (const row of rows) {
      const value = row[column];
      if (value !== null) row[column] = kind === 'json' ? JSON.parse(value as string) : !!value;
    }
  }
}

/** Kysely lends the one connection to one query or transaction at a time: that is the queue. */
function createDriver(sqlite: SQLiteDatabase, onWritten: OnWritten): Driver {
  const run = createStatementRunner(sqlite);
  let written = new Set<string>();

  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      const rows = await run(sql, parameters.map(encode));
      const table = WRITTEN_TABLE.exec(sql)?.[1];
      if (table) written.add(table);
      decodeInPlace(rows);
      return { rows: rows as Row[] };
    },
    streamQuery() {
      throw new Error('expo-sqlite results are read whole.');
    }
  };

  return {
    init: async () => undefined,
    acquireConnection: async () => connection,
    beginTransaction: () => sqlite.execAsync('begin immediate'),
    commitTransaction: () => sqlite.execAsync('commit'),
    async rollbackTransaction() {
      written.clear();
      // After some errors, such as a full disk, SQLite has already rolled back.
      if (await sqlite.isInTransactionAsync()) await sqlite.execAsync('rollback');
    },
    async releaseConnection() {
      const tables = written;
      written = new Set();
      if (tables.size) onWritten(tables);
    },
    destroy: () => sqlite.closeAsync()
  };
}

export function createDialect(sqlite: SQLiteDatabase, onWritten: OnWritten): Dialect {
  return {
    createDriver: () => createDriver(sqlite, onWritten),
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (db) => new SqliteIntrospector(db)
  };
}
