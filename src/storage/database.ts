import { openDatabaseAsync } from 'expo-sqlite';
import { Kysely, sql } from 'kysely';

import { Refusal } from '@/lib/errors';

import { createDialect } from './dialect';
import { migrations } from './migrations';
import type { Db, Tables } from './schema';

export type Write = <Result>(work: (db: Db) => Promise<Result>) => Promise<Result>;

/** The data that this work started from has since been replaced by an import. */
export class Superseded extends Error {}

let importCount = 0;

export function supersedeEarlierWork(): void {
  importCount += 1;
}

/** Runs transactions for one piece of work, and none once an import has come after its start. */
export function beginWork(db: Db): Write {
  const importsAtStart = importCount;
  return (work) =>
    db.transaction().execute((transaction) => {
      if (importsAtStart !== importCount) throw new Superseded('A backup was restored meanwhile.');
      return work(transaction);
    });
}

/** A database that fails here is closed and left exactly as it was. */
export async function openDatabase(name: string): Promise<Db> {
  const sqlite = await openDatabaseAsync(name);
  const db = new Kysely<Tables>({ dialect: createDialect(sqlite) });
  try {
    const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
    const version = rows[0]?.user_version ?? 0;
    if (version > migrations.length) {
      throw new Refusal('Your journal was saved by a newer version of this app. Update the app.');
    }
    await sqlite.execAsync('pragma journal_mode = wal; pragma foreign_keys = on');
    if (version < migrations.length) {
      await beginWork(db)(async (transaction) => {
        for (const migrate of migrations.slice(version)) await migrate(sqlite, transaction);
        await sqlite.execAsync(`pragma user_version = ${migrations.length}`);
      });
    }
    return db;
  } catch (error) {
    await sqlite.closeAsync();
    throw error;
  }
}
