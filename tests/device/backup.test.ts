import * as fc from 'fast-check';

import { getPreference } from '@/device/preferences';
import { tableList } from '@/lib/records/tables';
import { chooseBackup, exportBackup, restoreSafetyCopy } from '@/services/backup/backup';
import { createDrafts } from '@/services/drafts';
import { beginWork, openDatabase, Superseded } from '@/storage/database';
import { findDays } from '@/storage/history/search';
import { setDayLabel } from '@/storage/planner/days';

import { dumpDatabase, exportText, importFile, NOW } from '../support/backups';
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

test('generated data in every table survives import, export, a reinstall and import again', async () => {
  const texts = fc.array(fc.string({ unit: 'grapheme', maxLength: 12 }), { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(fc.nat(), texts, async (seed, pieces) => {
      const makeText = (random, length) =>
        `<${[...pieces[random(pieces.length)]]
          .slice(0, length / 2)
          .join('')
          .slice(0, 30)
          .toWellFormed()}'"\\>`;
      const { tables } = sample({ seed, makeText });
      for (const [name] of tableList)
        expect([name, tables[name]?.length > 0]).toEqual([name, true]);
      await reinstall();
      await importFile(db, { ...sample(), tables });
      const text = await exportText(db, drafts);
      expect(JSON.parse(text).tables).toEqual(tables);
      await reinstall();
      await importFile(db, text);
      expect(await exportTables()).toEqual(tables);
    }),
    sampling(15)
  );
});

test('tables longer than one part are written whole, and both years are found again', async () => {
  const backup = sample({ days: 260 });
  await importFile(db, backup);
  expect(await exportTables()).toEqual(backup.tables);
  const days = await findDays(db, { text: "IT'S", label: '', from: '', to: '' });
  expect([days[0], days.at(-1), getPreference('dictationTipDismissed')]).toEqual([
    '2027-01-12',
    '2026-04-27',
    true
  ]);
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
  await importFile(db, rewrite(sample()));
  expect(await exportTables()).toEqual(sample().tables);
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

function spoilt(spoil) {
  const backup = structuredClone(sample({ seed: 2 }));
  spoil(backup.tables, backup);
  return backup;
}

describe('a refusal names its cause and touches nothing', () => {
  test.each([
    ['cut short', JSON.stringify(sample()).slice(0, 9000), 'cut short'],
    ['empty', '', 'is empty'],
    ['not JSON', 'date,text\n2027-01-01,hello', 'not JSON'],
    [
      'in another encoding',
      Buffer.from(JSON.stringify(sample()).replace(/[^ -~]/g, 'é'), 'latin1'),
      'UTF-8'
    ],
    ['someone else’s JSON', { entries: [] }, 'not a backup'],
    ['a bare list', [], 'not a backup'],
    ['newer', { schemaVersion: 3, everything: 'changed' }, 'Update the app'],
    ...tableList.map(([name]) => [
      `missing ${name}`,
      spoilt((tables) => delete tables[name]),
      `missing its “${name}” table`
    ]),
    [
      'wrong in one field',
      spoilt(({ tasks }) => (tasks[30].date = '2027-02-30')),
      '“tasks”, row 31, field “date”'
    ],
    [
      'wrong deep in a row',
      spoilt(({ journalEntries }) => (journalEntries[2].answers[1].answer = 7)),
      'row 3, field “answers.1.answer”'
    ],
    [
      'with a colour that cannot be drawn',
      spoilt(({ calendars }) => (calendars[0].color = 'bluish')),
      '“calendars”, row 1, field “color”'
    ],
    ['with a null row', spoilt(({ goals }) => goals.push(null)), '“goals”, row 2'],
    [
      'with 31 April',
      spoilt(({ anniversaries }) => Object.assign(anniversaries[0], { month: 4, day: 31 })),
      'April has only 30 days'
    ],
    [
      'with a doubled entry',
      spoilt(({ journalEntries }) => journalEntries.push({ ...journalEntries[0], id: 'other' })),
      'same value'
    ],
    [
      'with a broken reference',
      spoilt(({ habitChecks }) => (habitChecks[4].habitId = 'nobody')),
      'row 5, field “habitId”: A broken reference'
    ],
    [
      'with six active habits',
      spoilt(({ habits }) => (habits[5].archived = false)),
      '6 active habits'
    ],
    ['with no settings', spoilt(({ settings }) => settings.pop()), 'exactly one row']
  ])('a file that is %s', async (_name, content, cause) => {
    await importFile(db, sample());
    const before = dumpDatabase();
    await expect(importFile(db, content)).rejects.toThrow(cause);
    expect(dumpDatabase()).toEqual(before);
  });
});

test('a file over the limit is refused before it is read', async () => {
  files.toPick = { bytes: Buffer.from('{}'), size: 200_000_001 };
  await expect(chooseBackup()).rejects.toThrow('201 MB, and a backup holds up to 200 MB');
  expect(files.reads).toBe(0);
});

test('a failure at any statement of an import leaves the data as it was', async () => {
  await importFile(db, sample({ days: 12 }));
  const [before, incoming] = [dumpDatabase(), sample({ days: 12, seed: 2 })];
  let failures = 0;
  for (let isDone = false; !isDone;) {
    let count = 0;
    disk.failing = () => count++ === failures;
    isDone = await importFile(db, incoming).then(
      () => true,
      () => false
    );
    if (!isDone) expect([failures++, dumpDatabase()]).toEqual([failures - 1, before]);
  }
  disk.failing = null;
  expect(failures).toBeGreaterThan(3 * tableList.length);
  expect(await exportTables()).toEqual(incoming.tables);
});

test('the safety copy brings back what an import replaced, and can itself be taken back', async () => {
  const [mine, other] = [sample(), sample({ seed: 2 })];
  await importFile(db, mine);
  await importFile(db, other);
  await restoreSafetyCopy(db, drafts, NOW);
  expect(await exportTables()).toEqual(mine.tables);
  await restoreSafetyCopy(db, drafts, NOW);
  expect(await exportTables()).toEqual(other.tables);
});

test('work that began before an import cannot write after it', async () => {
  const write = beginWork(db);
  await importFile(db, sample());
  await expect(write((late) => setDayLabel(late, '2020-01-01', 'Stale'))).rejects.toThrow(
    Superseded
  );
});

test('pending text is exported, and an import waits while it cannot be saved', async () => {
  const type = (text) => drafts.put('label', text, () => setDayLabel(db, '2027-03-10', text));
  type('Just typed');
  expect((await exportTables()).dayLabels).toEqual([{ date: '2027-03-10', text: 'Just typed' }]);
  type('x'.repeat(41));
  await expect(importFile(db, sample(), drafts)).rejects.toThrow('isn’t saved yet');
});

test('a file that was not written whole is never offered, and older exports are cleared away', async () => {
  files.damage = (text) => text.slice(0, -3);
  await expect(exportBackup(db, drafts, new Date(0))).rejects.toThrow('cut short');
  expect([files.shared, disk.rows('select backupLastAt from settings')]).toEqual([
    null,
    [{ backupLastAt: null }]
  ]);
  files.damage = null;
  await exportBackup(db, drafts, NOW);
  expect(files.list().filter((uri) => uri.endsWith('.json'))).toEqual([
    'file:///cache/exports/guided-journal-2027-03-10-0900.json'
  ]);
});
