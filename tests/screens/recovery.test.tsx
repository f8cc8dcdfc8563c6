import { readFileSync } from 'node:fs';

import { openDatabase } from '@/storage/database';

import { PROMPT, replaceAll, restoreFile, writeEvening } from '../journeys/steps/backup';
import { fixture } from '../support/backups';
import { user } from '../support/phoneUser';
import { disk } from '../support/sqlite';

const backupText = readFileSync(fixture('backup-v1.json'), 'utf8');
const [entry] = JSON.parse(backupText).tables.journalEntries;

/** Zeroes part of an up-to-date database: the first page of a table, or else the file's header. */
async function loadDamaged(table?: string) {
  const whole = disk.load(fixture('database-v1.sqlite'));
  await openDatabase('journal.db');
  const [{ page_size: size }] = disk.rows('pragma page_size');
  const [root] = disk.rows(`select rootpage from sqlite_schema where name = '${table}'`);
  const [from, to] = table ? [(root.rootpage - 1) * size, root.rootpage * size] : [0, 100];
  disk.open().close();
  const file = disk.load(whole, (bytes) => bytes.fill(0, from, to));
  const bytes = readFileSync(file);
  return () => expect(readFileSync(file).equals(bytes)).toBe(true);
}

async function seesRestoredEntry() {
  await user.launch(`/journal/${entry.date}/${entry.session}`);
  await user.seesValue(entry.answers[0].promptText, entry.answers[0].answer);
}

test.each([
  ['a damaged header', undefined],
  ['a zeroed page that Today reads', 'settings']
])('with %s, a backup is imported and the file is left as it was', async (_name, table) => {
  const expectUntouched = await loadDamaged(table);
  await user.launch();
  await user.sees('Your journal’s file is damaged');
  await user.importBackup('date,text');
  await user.sees('Nothing was changed. The file is not JSON');
  await restoreFile(user, backupText);
  await user.tap('Open your journal');
  await user.counts('tab', 'Today', 1);
  await seesRestoredEntry();
  expectUntouched();
});

test('an import finds a zeroed page that nothing has read, and carries on with the same file', async () => {
  const expectUntouched = await loadDamaged('safetyCopyParts');
  await user.launch('/settings/backup');
  await user.sees('The file is not encrypted');
  await user.importBackup(backupText);
  await user.sees('The damaged file will be set aside');
  await replaceAll(user);
  await seesRestoredEntry();
  expectUntouched();
});

test('starting afresh asks first, and the new journal lasts', async () => {
  const expectUntouched = await loadDamaged();
  await user.launch();
  await user.tap('Start afresh');
  await user.tap('Cancel');
  await user.tap('Try again');
  await user.tap('Start afresh');
  await user.sees('Start with an empty journal?');
  await user.tap('Start afresh');
  await user.counts('tab', 'Today', 1);
  await writeEvening(user, '2027-03-10', 'A new start.');
  await user.launch('/journal/2027-03-10/evening');
  await user.seesValue(PROMPT, 'A new start.');
  expectUntouched();
});

test('a recovery that fails part-way does not leave an empty journal in the damaged one’s place', async () => {
  await loadDamaged();
  await user.launch();
  await user.importBackup(backupText);
  disk.failing = (sql) => sql.startsWith('insert into "tasks"');
  await user.tap('Replace all data');
  await user.sees('Nothing was changed. The phone’s storage is full.');
  disk.failing = null;
  await user.launch();
  await user.sees('Your journal’s file is damaged');
  await restoreFile(user, backupText);
  await seesRestoredEntry();
});

test('what is undamaged can still be read', async () => {
  await loadDamaged('safetyCopies');
  await user.launch(`/journal/${entry.date}/${entry.session}`);
  await user.followLink('/settings/backup');
  await user.tap('Carry on for now');
  await user.seesValue(entry.answers[0].promptText, entry.answers[0].answer);
});

test('a database from a newer version is left alone', async () => {
  disk
    .open()
    .exec(
      "create table later (words); insert into later values ('mine'); pragma user_version = 99"
    );
  await user.launch();
  await user.sees('newer version');
  await user.counts('button', 'Start afresh', 0);
  expect(disk.rows('select name from sqlite_schema')).toEqual([{ name: 'later' }]);
});
