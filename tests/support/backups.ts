import { chooseBackup, exportBackup, restoreBackup } from '@/services/backup/backup';
import { createDrafts } from '@/services/drafts';

import { files } from './files';
import { disk } from './sqlite';

export const NOW = new Date('2027-03-10T08:00:00Z');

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
  await restoreBackup(db, drafts, await chooseBackup(), NOW);
}

export const listTables = () =>
  disk.rows("select name from sqlite_schema where type = 'table'").map(({ name }) => name);

export const dumpDatabase = () =>
  Object.fromEntries(listTables().map((name) => [name, disk.rows(`select * from ${name}`)]));
