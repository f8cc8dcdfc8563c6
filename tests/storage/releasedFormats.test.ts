// The files in tests/fixtures were written by a release and are never changed. Their data is made up.
import { readFileSync } from 'node:fs';

import { setPreference } from '@/device/preferences';
import { tableList } from '@/lib/records/tables';
import { readSafetyCopy } from '@/services/backup/readBackup';
import { getSafetyCopies } from '@/storage/backup/safetyCopies';
import { openDatabase } from '@/storage/database';
import { findDays } from '@/storage/history/search';
import { migrations } from '@/storage/migrations';

import { dumpDatabase, exportText, findLosses, fixture, importFile, NOW } from '../support/backups';
import { disk } from '../support/sqlite';

const readBackup = (version) => readFileSync(fixture(`backup-v${version}.json`), 'utf8');
const readSchema = () => disk.rows('select name, sql from sqlite_schema order by name');

describe.each([1, 2])('format %i', (version) => {
  const { tables } = JSON.parse(readBackup(version));

  async function expectWhole(db) {
    const exported = JSON.parse(await exportText(db)).tables;
    expect(findLosses(tables, exported)).toEqual([]);
    for (const name in tables) expect(exported[name]).toHaveLength(tables[name].length);
    const { date } = tables.journalEntries.find((entry) => /café/i.test(JSON.stringify(entry)));
    expect(await findDays(db, { q: 'CAFE' })).toContain(date);
    expect(await findDays(db, { q: 'zeppelin' })).toEqual([]);
  }

  test('its backup imports whole', async () => {
    expect(Object.values(tables).every((rows) => rows.length > 0)).toBe(true);
    const db = await openDatabase('journal.db');
    await importFile(db, readBackup(version));
    await expectWhole(db);
  });

  test('its database opens whole, with its safety copy', async () => {
    disk.load(fixture(`database-v${version}.sqlite`));
    expect(Object.values(dumpDatabase()).every((rows) => rows.length > 0)).toBe(true);
    const db = await openDatabase('journal.db');
    setPreference('dictationTipDismissed', true);
    await expectWhole(db);
    const [{ id, counts }] = await getSafetyCopies(db);
    expect((await readSafetyCopy(db, id, NOW)).tables.journalEntries.count).toBe(
      counts.journalEntries
    );
  });
});

test('a format 1 database and its backup are upgraded alike', async () => {
  jest.useFakeTimers({ now: NOW, advanceTimers: true });
  const db = await openDatabase('journal.db');
  await importFile(db, readBackup(1));
  const fromBackup = JSON.parse(await exportText(db));
  disk.load(fixture('database-v1.sqlite'));
  const fromDatabase = JSON.parse(await exportText(await openDatabase('journal.db')));
  jest.useRealTimers();
  expect(fromDatabase).toEqual(fromBackup);
});

test('the migrations still make the latest released database', async () => {
  await openDatabase('journal.db');
  const made = readSchema();
  disk.load(fixture(`database-v${migrations.length}.sqlite`));
  expect(made).toEqual(readSchema());
});

test('the format 2 fixtures give every new field a value other than its default', () => {
  const [old, { tables }] = [1, 2].map((version) => JSON.parse(readBackup(version)));
  const newFields = tableList.flatMap(([name, { schema }]) =>
    Object.entries(schema.shape)
      .filter(([field]) => !(field in (old.tables[name]?.[0] ?? {})))
      .map(([field, rule]) => ({ name, field, blank: JSON.stringify(rule.parse(undefined)) }))
  );
  const unused = newFields.filter(({ name, field, blank }) =>
    tables[name].every((row) => (JSON.stringify(row[field]) ?? blank) === blank)
  );
  expect(newFields).not.toEqual([]);
  expect(unused).toEqual([]);
});
