// The files in tests/fixtures were written by a release and are never changed. Their data is made up.
import { readFileSync } from 'node:fs';

import { setPreference } from '@/device/preferences';
import { openDatabase } from '@/storage/database';
import { findDays } from '@/storage/history/search';

import { dumpDatabase, exportText, findLosses, fixture, importFile } from '../support/backups';
import { disk } from '../support/sqlite';

const backupText = readFileSync(fixture('backup-v1.json'), 'utf8');
const { tables } = JSON.parse(backupText);

async function expectWhole(db) {
  expect(findLosses(tables, JSON.parse(await exportText(db)).tables)).toEqual([]);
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
  expect(Object.values(dumpDatabase()).every((rows) => rows.length > 0)).toBe(true);
  const db = await openDatabase('journal.db');
  setPreference('dictationTipDismissed', true);
  await expectWhole(db);
});
