import * as fc from 'fast-check';

import { getPreference, setPreference } from '@/device/preferences';
import { getErrorMessage } from '@/lib/errors';
import { tableList } from '@/lib/records/tables';
import { exportBackup } from '@/services/backup/exportBackup';
import { createDrafts } from '@/services/drafts';
import { getBackupRules } from '@/storage/backup/tablesInBackup';
import { calendarLocalSchemas } from '@/storage/calendar/localColumns';
import { openDatabase } from '@/storage/database';
import { setDayLabel } from '@/storage/planner/days';

import { exportText, findLosses, importFile, listTables, NOW } from '../support/backups';
import { files } from '../support/files';
import { makeUpBackup } from '../support/madeUpYears';
import { sampling } from '../support/property';
import { disk } from '../support/sqlite';

const sample = (options = {}) => makeUpBackup({ today: '2027-01-12', days: 20, ...options });
const exportTables = async () => JSON.parse(await exportText(db, drafts)).tables;

let db;

async function reinstall() {
  disk.wipe();
  db = await openDatabase('journal.db');
}

beforeEach(reinstall);
const drafts = createDrafts();
afterEach(drafts.discardAll);

test('every table and column is backed up, rebuilt, or declared as this phone’s own', async () => {
  await importFile(db, sample());
  const tables = await exportTables();
  expect(listTables().filter((name) => !(name in tables))).toEqual([
    'safetyCopies',
    'safetyCopyParts'
  ]);
  const local = calendarLocalSchemas.flatMap(({ shape }) => Object.keys(shape));
  for (const [name, { schema }] of tableList) {
    const derived = getBackupRules(name).derive?.(tables[name][0]);
    const known = [...Object.keys({ ...schema.shape, ...derived }), ...local];
    const columns = disk.rows(`select name from pragma_table_info('${name}')`);
    expect([name, columns.filter((column) => !known.includes(column.name))]).toEqual([name, []]);
  }
});

test('any text survives import, export, a reinstall and import again', async () => {
  const texts = fc.array(fc.string({ unit: 'grapheme', maxLength: 12 }), { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(fc.nat(), texts, async (seed, pieces) => {
      let count = 0;
      const makeText = (random) =>
        `<${pieces[random(pieces.length)].slice(0, 30).toWellFormed()}'"\\>${count++}`;
      const backup = sample({ seed, makeText });
      await reinstall();
      await importFile(db, backup);
      const text = await exportText(db, drafts);
      expect(findLosses(backup.tables, JSON.parse(text).tables)).toEqual([]);
      await reinstall();
      await importFile(db, text);
      expect(await exportText(db, drafts)).toBe(text);
    }),
    sampling(6)
  );
});

test('a large file is written whole, and read back in pieces', async () => {
  const backup = sample({ days: 110 });
  await importFile(db, backup);
  const text = await exportText(db);
  expect(findLosses(backup.tables, JSON.parse(text).tables)).toEqual([]);
  expect(Math.max(...files.reads)).toBeLessThan(text.length);
  expect([files.openHandles, getPreference('dictationTipDismissed')]).toEqual([0, true]);
});

const reverseKeys = (_key, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

test.each([
  ['a BOM', (backup) => `\ufeff${JSON.stringify(backup)}`],
  [
    'CRLF and tabs',
    (backup) => `${JSON.stringify(backup, null, '\t').replaceAll('\n', '\r\n')}\r\n`
  ],
  ['its keys reordered', (backup) => JSON.stringify(backup, reverseKeys, 4)],
  [
    'escapes for all but ASCII',
    (backup) =>
      JSON.stringify(backup).replace(
        /[^ -~]/g,
        (c) => `\\u${c.charCodeAt(0).toString(16).padStart(4, '0')}`
      )
  ]
])('a backup with %s imports the same', async (_name, rewrite) => {
  await importFile(db, sample({ days: 3 }));
  const backup = JSON.parse(await exportText(db));
  await reinstall();
  await importFile(db, rewrite(backup));
  expect(await exportTables()).toEqual(backup.tables);
  expect(files.list()).not.toContain('file:///cache/picked');
});

test('fields beyond the core records may be left out', async () => {
  const added = [
    'used',
    'draft',
    'anchorDay',
    'startAt',
    'endAt',
    'marker',
    'noteName',
    'setAside',
    'habitChoices',
    'firstUsedAt',
    'reviewsCheckedFor',
    'occurrenceDate'
  ];
  await importFile(
    db,
    JSON.stringify(sample(), (key, value) => (added.includes(key) ? undefined : value))
  );
  expect((await exportTables()).journalEntries).toEqual(sample().tables.journalEntries);
});

test('pending text is exported, and an import waits while it cannot be saved', async () => {
  const type = (text) => drafts.put('label', text, () => setDayLabel(db, '2027-03-10', text));
  type('Just typed');
  expect((await exportTables()).dayLabels).toEqual([{ date: '2027-03-10', text: 'Just typed' }]);
  type('x'.repeat(41));
  expect(await exportBackup(db, drafts, NOW)).toMatchObject({ lacksDrafts: true });
  await expect(importFile(db, sample(), drafts)).rejects.toThrow('isn’t saved yet');
});

test('an export only reads the database', async () => {
  setPreference('dictationTipDismissed', true);
  disk.failing = (sql) => !sql.startsWith('select');
  expect((await exportTables()).settings).toMatchObject([{ dictationTipDismissed: true }]);
});

test('an export that does not fit says so, and gives its space back', async () => {
  await importFile(db, sample());
  files.capacity = 100_000;
  expect(await exportBackup(db, drafts, NOW).catch(getErrorMessage)).toContain('storage is full');
  expect([files.shared, files.list()]).toEqual([null, ['file:///cache/exports']]);
});

test('a file that was not written whole is offered with its fault, and older exports are cleared away', async () => {
  files.damage = (text) => text.slice(0, -3);
  expect((await exportBackup(db, drafts, new Date(0))).fault).toContain('cut short');
  expect(files.shared.text).toContain('schemaVersion');
  files.damage = null;
  expect((await exportBackup(db, drafts, NOW)).fault).toBeNull();
  expect(files.list().filter((uri) => uri.endsWith('.json'))).toEqual([
    'file:///cache/exports/guided-journal-2027-03-10-0900.json'
  ]);
});
