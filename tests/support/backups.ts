import path from 'node:path';

import { exportBackup } from '@/services/backup/exportBackup';
import { chooseBackup } from '@/services/backup/readBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { createDrafts } from '@/services/drafts';

import { files } from './files';
import { disk } from './sqlite';

export const NOW = new Date('2027-03-10T08:00:00Z');

export const fixture = (name) => path.join(__dirname, '../fixtures', name);

export async function exportText(db, drafts = createDrafts()) {
  await exportBackup(db, drafts, NOW);
  return files.shared.text;
}

/** Takes text, bytes, or an object to be written as JSON. */
export async function importFile(db, content, drafts = createDrafts()) {
  files.toPick = {
    bytes: Buffer.from(
      typeof content === 'string' || Buffer.isBuffer(content) ? content : JSON.stringify(content)
    )
  };
  await restoreBackup(db, drafts, await chooseBackup(NOW), NOW);
}

export const listTables = () =>
  disk.rows("select name from sqlite_schema where type = 'table'").map(({ name }) => name);

export const dumpDatabase = () =>
  Object.fromEntries(listTables().map((name) => [name, disk.rows(`select * from ${name}`)]));

const listValues = (value) =>
  value === null
    ? []
    : typeof value === 'object'
      ? Object.values(value).flatMap(listValues)
      : [value];

/**
 * A field that still exists has the value that it had. The values of one that was restructured are
 * somewhere in the same row, or in a row that holds its id.
 */
export function findLosses(released, current) {
  const everyRow = Object.values(current).flat().map(listValues);
  return Object.entries(released).flatMap(([name, rows]) =>
    rows.flatMap((old, index) => {
      const row =
        (old.id ? current[name]?.find(({ id }) => id === old.id) : current[name]?.[index]) ?? {};
      const isNearby = (value) =>
        listValues(row).includes(value) ||
        everyRow.some((values) => values.includes(old.id) && values.includes(value));
      return Object.entries(old)
        .filter(([field, value]) =>
          field in row
            ? !expect.objectContaining({ value }).asymmetricMatch({ value: row[field] })
            : !listValues(value).every(isNearby)
        )
        .map(([field, value]) => ({ name, index, field, was: value, is: row[field] }));
    })
  );
}
