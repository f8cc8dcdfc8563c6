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
function findLosses(released, current) {
  const everyRow = Object.values(current).flat();
  return Object.entries(released).flatMap(([name, rows]) =>
    rows.flatMap((old, index) => {
      const row =
        (old.id ? current[name]?.find(({ id }) => id === old.id) : current[name]?.[index]) ?? {};
      const related = everyRow.filter((other) => listValues(other).includes(old.id));
      const nearby = listValues([row, ...related]);
      return Object.entries(old)
        .filter(([field, value]) =>
          field in row
            ? !expect.objectContaining({ value }).asymmetricMatch({ value: row[field] })
            : !listValues(value).every((each) => nearby.includes(each))
        )
        .map(([field, value]) => ({ name, index, field, was: value, is: row[field] }));
    })
  );
}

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
