import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { Kysely, sql } from 'kysely';

import { Refusal } from '@/lib/errors';
import { createSignal, type Signal } from '@/utils/signal';

import { createDialect } from './dialect';
import { migrations } from './migrations';
import type { Db, Tables } from './schema';

export type Write = <Result>(work: (db: Db) => Promise<Result>) => Promise<Result>;

/** The data that this work started from has since been replaced by an import. */
export class Superseded extends Error {}

/** The open database. Queries take a `Db`, which may also be a transaction on it. */
export class Database extends Kysely<Tables> {
  /** Names the tables that each committed write touched. */
  readonly written: Signal<Set<string>>;
  /** An import has replaced everything. */
  readonly replaced = createSignal();
  /** The user's changes that show already, and are still on their way to disk. */
  readonly userWrites = new Set<Promise<unknown>>();
  importCount = 0;

  constructor(sqlite: SQLiteDatabase) {
    const written = createSignal<Set<string>>();
    super({ dialect: createDialect(sqlite, written.emit) });
    this.written = written;
  }
}

export function supersedeEarlierWork(db: Database): void {
  db.importCount += 1;
  db.replaced.emit();
}

/** Runs transactions for one piece of work, and none once an import has come after its start. */
export function beginWork(db: Database): Write {
  const importsAtStart = db.importCount;
  return (work) =>
    db.transaction().execute((transaction) => {
      if (importsAtStart !== db.importCount)
        throw new Superseded('A backup was restored meanwhile.');
      return work(transaction);
    });
}

/** A database that fails here is closed and left exactly as it was. */
export async function openDatabase(name: string): Promise<Database> {
  const sqlite = await openDatabaseAsync(name);
  const db = new Database(sqlite);
  try {
    const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
    const version = rows[0]?.user_version ?? 0;
    if (version > migrations.length) {
      throw new Refusal('Your journal was saved by a newer version of this app. Update the app.');
    }
    await sqlite.execAsync('pragma journal_mode = wal; pragma foreign_keys = on');
    if (version < migrations.length) {
      await beginWork(db)(async () => {
        for (const migrate of migrations.slice(version)) await migrate(sqlite);
        await sqlite.execAsync(`pragma user_version = ${migrations.length}`);
      });
    }
    return db;
  } catch (error) {
    await sqlite.closeAsync();
    throw error;
  }
}
