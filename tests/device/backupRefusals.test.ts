import { VERSION_1_TABLES } from '@/rules/backup/version2';
import { chooseBackup } from '@/services/backup/readBackup';
import { openDatabase } from '@/storage/database';
import { setDayLabel } from '@/storage/planner/days';

import { dumpDatabase, importFile, NOW } from '../support/backups';
import { files } from '../support/files';
import { makeUpBackup } from '../support/madeUpYears';

const sample = (options = {}) => makeUpBackup({ today: '2027-01-03', days: 5, ...options });

let db;

beforeEach(async () => {
  db = await openDatabase('journal.db');
  await setDayLabel(db, '2027-03-10', 'Mine');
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
    ['in UTF-16', Buffer.from(`\ufeff${JSON.stringify(sample())}`, 'utf16le'), 'UTF-8'],
    ['another app’s, with a version', { schemaVersion: 7, app: 'Other' }, 'not a backup'],
    ['without its date', { ...sample(), exportedAt: 'today' }, 'no valid “exportedAt”'],
    ['two backups in a row', JSON.stringify(sample()).repeat(2), 'not valid JSON'],
    ['newer', { schemaVersion: 3, exportedAt: NOW, tables: { all: 'new' } }, 'Update the app'],
    [
      'without a field',
      spoilt(({ tasks }) => delete tasks[1].done),
      'row 2, field “done”: The value is missing.'
    ],
    ...VERSION_1_TABLES.map((name) => [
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
      'row 3, field “answers.1.answer”: The value is not one that the app can use.'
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
    const before = dumpDatabase();
    await expect(importFile(db, content)).rejects.toThrow(cause);
    expect(dumpDatabase()).toEqual(before);
  });
});

const readings = Array.from({ length: 50_000 }, (_, index) => ({ sensor: 'made up', index }));

test.each([
  ['over the limit', sample(), 200_000_001, '201 MB, and a backup holds up to 200 MB'],
  ['an unrelated list', readings, undefined, 'not a backup'],
  ['an unrelated object', { readings }, undefined, 'not a backup']
])('a large file that is %s is refused from its first bytes', async (_name, json, size, cause) => {
  files.toPick = { bytes: Buffer.from(JSON.stringify(json)), size };
  await expect(chooseBackup(NOW)).rejects.toThrow(cause);
  expect(files.reads).toEqual([64_000]);
});

test.each([
  ['another app’s', { schemaVersion: 1, readings }, 'not a backup'],
  [
    'wrong in its first row',
    spoilt(({ settings }) => delete settings[0].reminderTime),
    '“settings”, row 1'
  ]
])('of a file that is %s, next to nothing is parsed', async (_name, json, cause) => {
  files.toPick = { bytes: Buffer.from(JSON.stringify(json)) };
  const parse = jest.spyOn(JSON, 'parse');
  await expect(chooseBackup(NOW)).rejects.toThrow(cause);
  const parsed = parse.mock.calls
    .map(([text]) => text)
    .filter((text) => text.startsWith('[') || text.includes('made up'));
  parse.mockRestore();
  expect(parsed.join('').length).toBeLessThan(1000);
});
