import type { SQLiteDatabase } from 'expo-sqlite';

const SCHEMA = `
create table safetyCopies (id integer primary key, madeAt text not null, countsJson text not null);
create table safetyCopyParts (
  copyId integer not null references safetyCopies on delete cascade, json text not null
);
create index safetyCopyPartsByCopy on safetyCopyParts (copyId);

insert into safetyCopies select 1, json, '{}' from safetyCopy where part = 'madeAt';
insert into safetyCopyParts select 1, json from safetyCopy where part = 'text' order by rowid;
drop table safetyCopy;
`;

/**
 * Counts the rows that have an id. Version 1 began a new line for each table, and wrote a row's id
 * first. Neither mark can occur inside a JSON string, so the text needs no parsing.
 */
async function countCopiedRows(sqlite: SQLiteDatabase): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  let table = '';
  for (let rowid = 1; ; rowid++) {
    const part = await sqlite.getFirstAsync<{ json: string }>(
      'select json from safetyCopyParts where rowid = ?',
      rowid
    );
    if (!part) return counts;
    for (const line of part.json.split('\n')) {
      table = /^"(\w+)":\[/.exec(line)?.[1] ?? table;
      if (table) counts[table] = (counts[table] ?? 0) + line.split('{"id":').length - 1;
    }
  }
}

/** Version 1 kept a single safety copy, which becomes the first of a list. */
export async function upgradeBackup(sqlite: SQLiteDatabase): Promise<void> {
  await sqlite.execAsync(SCHEMA);
  await sqlite.runAsync(
    'update safetyCopies set countsJson = ?',
    JSON.stringify(await countCopiedRows(sqlite))
  );
}
