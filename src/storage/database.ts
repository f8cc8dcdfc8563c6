import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { Kysely, sql } from 'kysely';

import { isDamage, Refusal } from '@/lib/errors';
import type { Backup } from '@/lib/records/backup';
import { createSignal, type Signal } from '@/utils/signal';

import { createDialect } from './dialect';
import { migrations } from './migrations';
import type { Db, Tables } from './schema';

export type Write = <Result>(work: (db: Db) => Promise<Result>) => Promise<Result>;

/** The data that this work started from has since been replaced by an import. */
export class Superseded extends Error {}

/** SQLite does not notice damage inside a long text, which then fails to parse as JSON. */
export function showsDamage(error: unknown): boolean {
  return isDamage(error) || error instanceof SyntaxError;
}

/** The open database. Queries take a `Db`, which may also be a transaction on it. */
export class Database extends Kysely<Tables> {
  /** Names the tables that each committed write touched. */
  readonly written: Signal<Set<string>>;
  /** An import has replaced everything. */
  readonly replaced = createSignal();
  /** A statement has run into damage in the file. An import that did hands on its backup. */
  readonly damaged: Signal<Backup | null>;
  /** The user's changes that show already, and are still on their way to disk. */
  readonly userWrites = new Set<Promise<unknown>>();
  importCount = 0;

  constructor(sqlite: SQLiteDatabase) {
    const written = createSignal<Set<string>>();
    const damaged = createSignal<Backup | null>();
    super({
      dialect: createDialect(sqlite, written.emit),
      log(event) {
        if (event.level === 'error' && showsDamage(event.error)) damaged.emit(null);
      }
    });
    this.written = written;
    this.damaged = damaged;
  }
}

/** An import's transaction. Earlier work is shut out once it commits, before the queue moves on. */
export function supersedeEarlierWork(
  db: Database,
  replace: (db: Db) => Promise<void>
): Promise<void> {
  return db.connection().execute(async (connection) => {
    await connection.transaction().execute(replace);
    db.importCount += 1;
    db.replaced.emit();
  });
}

/** Reads every page, so it is too slow for a launch. */
export async function checkPages(db: Db): Promise<void> {
  const { rows } = await sql<{ quick_check: string }>`pragma quick_check(1)`.execute(db);
  const finding = rows[0]?.quick_check;
  if (finding !== 'ok') throw new Error(`The database is malformed: ${finding}`);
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
