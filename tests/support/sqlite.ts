// Stands in for expo-sqlite's native half with Node's SQLite. Its JavaScript half is the real one.
import { mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const { DatabaseSync } = process.getBuiltinModule('node:sqlite');

let files = new Map();
let connections = [];

export const disk = {
  /** Makes matching statements fail, as on a full disk. */
  failing: null as null | ((sql: string) => boolean),
  /** Awaited before each statement, so that a test can interleave or kill there. */
  gate: null as null | ((sql: string) => Promise<void>),
  log: [] as { sql: string; params: unknown[] }[],
  /** Calls into the native half, each of which is a round trip. */
  trips: 0,

  /** The file itself, for looking at what was stored. */
  open(name = 'journal.db') {
    if (!files.has(name)) files.set(name, new DatabaseSync(':memory:'));
    return files.get(name);
  },
  /** Starts from a copy of a database file, which may be damaged first. Answers with its path. */
  load(file: string, damage = (bytes: Buffer) => bytes) {
    const copy = path.join(mkdtempSync(path.join(tmpdir(), 'journal-')), 'journal.db');
    writeFileSync(copy, damage(readFileSync(file)));
    files.set('journal.db', new DatabaseSync(copy));
    return copy;
  },
  rows: (sql: string) =>
    disk
      .open()
      .prepare(sql)
      .all()
      .map((row) => ({ ...row })),
  /** What a crash leaves: everything committed, and nothing else. */
  crash() {
    for (const connection of connections.splice(0)) connection.isDead = true;
    for (const file of files.values()) if (file.isTransaction) file.exec('rollback');
  },
  wipe() {
    files = new Map();
    connections = [];
    Object.assign(disk, { failing: null, gate: null, log: [], trips: 0 });
  }
};

export const failWrites = () => (disk.failing = (sql) => /^(insert|update|delete)/.test(sql));

async function admit(connection: NativeDatabase, sql: string, params: unknown[]) {
  disk.trips += 1;
  if (disk.gate) await disk.gate(sql);
  // A killed app's work never resumes.
  if (connection.isDead) await new Promise(() => undefined);
  disk.log.push({ sql, params });
  if (disk.failing?.(sql)) throw new Error('database or disk is full');
}

class NativeDatabase {
  file;
  isDead = false;
  constructor(location: string) {
    this.file = disk.open(path.basename(location));
    connections.push(this);
  }
  async initAsync() {}
  async closeAsync() {}
  async isInTransactionAsync() {
    return this.file.isTransaction;
  }
  async execAsync(sql: string) {
    await admit(this, sql, []);
    this.file.exec(sql);
  }
  async prepareAsync(statement: NativeStatement, sql: string) {
    disk.trips += 1;
    statement.sql = sql;
  }
}

class NativeStatement {
  sql = '';
  prepared;
  rest = [];
  async runAsync(database: NativeDatabase, primitives: object) {
    // The real module passes text as C strings, which end at a NUL.
    const params = Object.values(primitives).map((value) =>
      typeof value === 'string' ? value.split('\0')[0] : value
    );
    await admit(database, this.sql, params);
    this.prepared = database.file.prepare(this.sql);
    this.prepared.setReturnArrays(true);
    const rows = this.prepared.all(...params);
    this.rest = rows.slice(1);
    return { lastInsertRowId: 0, changes: 0, firstRowValues: rows[0] ?? [] };
  }
  async stepAsync() {
    disk.trips += 1;
    return this.rest.shift() ?? null;
  }
  async getAllAsync() {
    disk.trips += 1;
    return this.rest;
  }
  async getColumnNamesAsync() {
    disk.trips += 1;
    return this.prepared.columns().map(({ name }) => name);
  }
  async finalizeAsync() {
    disk.trips += 1;
  }
}

export const nativeSQLite = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/SQLite',
  async ensureDatabasePathExistsAsync() {}
};
