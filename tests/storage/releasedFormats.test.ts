// The files in tests/fixtures were written by a release and are never changed. Their data is made up.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { setPreference } from '@/device/preferences';
import { openDatabase } from '@/storage/database';
import { findDays } from '@/storage/history/search';

import { dumpDatabase, exportText, importFile } from '../support/backups';
import { disk } from '../support/sqlite';

const fixture = (name) => path.join(__dirname, '../fixtures', name);
const backupText = readFileSync(fixture('backup-v1.json'), 'utf8');
const { tables } = JSON.parse(backupText);

async function expectWhole(db) {
  expect(JSON.parse(await exportText(db)).tables).toMatchObject(tables);
  expect(await findDays(db, { text: 'CAFE', label: '', from: '', to: '' })).not.toEqual([]);
}

test('a version 1 backup imports whole', async () => {
  expect(Object.values(tables).every((rows) => rows.length > 0)).toBe(true);
  const db = await openDatabase('journal.db');
  await importFile(db, backupText);
  await expectWhole(db);
});

test('a version 1 database opens whole', async () => {
  disk.load(fixture('database-v1.sqlite'));
  const before = dumpDatabase();
  expect(Object.values(before).every((rows) => rows.length > 0)).toBe(true);
  const db = await openDatabase('journal.db');
  expect(dumpDatabase()).toMatchObject(before);
  setPreference('dictationTipDismissed', true);
  await expectWhole(db);
});
