import { readFileSync } from 'node:fs';

import { countedTables } from '@/lib/records/backup';
import { tableList } from '@/lib/records/tables';
import { chooseBackup, readSafetyCopy } from '@/services/backup/readBackup';
import { compareWithApp, restoreBackup } from '@/services/backup/restoreBackup';
import { createDrafts } from '@/services/drafts';
import { deleteSafetyCopy, getSafetyCopies } from '@/storage/backup/safetyCopies';
import { beginWork, openDatabase, Superseded } from '@/storage/database';
import { setDayLabel } from '@/storage/planner/days';

import { dumpDatabase, exportText, findLosses, fixture, importFile, NOW } from '../support/backups';
import { files } from '../support/files';
import { makeUpBackup } from '../support/madeUpYears';
import { disk } from '../support/sqlite';

const sample = (options = {}) => makeUpBackup({ today: '2027-01-02', days: 2, ...options });
const drafts = createDrafts();

let db;

beforeEach(async () => {
  db = await openDatabase('journal.db');
});

function choose(json) {
  files.toPick = { bytes: Buffer.from(JSON.stringify(json)) };
  return chooseBackup(NOW);
}

async function restoreCopy({ id }) {
  await restoreBackup(db, drafts, await readSafetyCopy(db, id, NOW), NOW);
}

test('a failure at any statement of an import leaves the data as it was, and open work able to write', async () => {
  await importFile(db, sample());
  const [before, incoming] = [JSON.stringify(dumpDatabase()), await choose(sample({ seed: 2 }))];
  const write = beginWork(db);
  let failures = 0;
  for (; ; failures++) {
    let count = 0;
    disk.failing = () => count++ === failures;
    const failure = await restoreBackup(db, drafts, incoming, NOW).catch(String);
    disk.failing = null;
    if (!failure) break;
    expect(failure).toContain('disk is full');
    expect(JSON.stringify(dumpDatabase())).toBe(before);
    expect(await write(async () => 'written')).toBe('written');
  }
  expect(failures).toBeGreaterThan(3 * tableList.length);
  expect(findLosses(sample({ seed: 2 }).tables, JSON.parse(await exportText(db)).tables)).toEqual(
    []
  );
});

test('work that began before an import, or queued behind it, cannot write after it', async () => {
  const stale = (late) => setDayLabel(late, '2020-01-01', 'Stale');
  const earlier = beginWork(db);
  let queued;
  disk.gate = async (sql) => {
    if (sql === 'commit') queued ??= beginWork(db)(stale).catch((error) => error);
  };
  await importFile(db, sample());
  expect(await queued).toBeInstanceOf(Superseded);
  await expect(earlier(stale)).rejects.toThrow(Superseded);
});

test('every import and restore keeps a copy, and each brings back exactly what it replaced', async () => {
  const states = [];
  for (const days of [1, 2, 3]) {
    await importFile(db, sample({ days }));
    states.push(await exportText(db));
  }
  const copies = await getSafetyCopies(db);
  expect(copies.map(({ counts }) => counts.journalEntries)).toEqual([6, 4]);
  await restoreCopy(copies[1]);
  expect(await exportText(db)).toBe(states[0]);

  await deleteSafetyCopy(db, copies[1].id);
  const left = await getSafetyCopies(db);
  expect(disk.rows('select distinct copyId from safetyCopyParts')).toHaveLength(2);
  for (const [index, copy] of left.entries()) {
    await restoreCopy(copy);
    expect(await exportText(db)).toBe(states[2 - index]);
  }
});

test.each([
  ['a reworded prompt', "update prompts set text = 'Mine?' where id = 'morning-1'"],
  [
    'a row that a file’s checks would refuse',
    "insert into dayLabels values ('3000-01-01', 'Far', 'far')"
  ]
])('an app that holds only %s gets it back', async (_name, change) => {
  disk.open().exec(change);
  const before = await exportText(db);
  await importFile(db, sample());
  await restoreCopy((await getSafetyCopies(db))[0]);
  expect(await exportText(db)).toBe(before);
});

test('the safety copy of a version 1 database is listed with its counts, and comes back whole', async () => {
  disk.load(fixture('database-v1.sqlite'));
  const text = readFileSync(fixture('backup-v1.json'), 'utf8');
  const { tables } = JSON.parse(text);
  disk.open().exec("delete from safetyCopy where part = 'text'");
  for (const part of text.split(/(?=\],\n)/))
    disk.open().prepare("insert into safetyCopy values ('text', ?)").run(part);
  const [{ json: madeAt }] = disk.rows("select json from safetyCopy where part = 'madeAt'");

  db = await openDatabase('journal.db');
  const copies = await getSafetyCopies(db);
  const counts = Object.fromEntries(countedTables.map((name) => [name, tables[name].length]));
  expect(copies).toMatchObject([{ madeAt, counts }]);
  await importFile(db, sample());
  await restoreCopy(copies[0]);
  expect(findLosses(tables, JSON.parse(await exportText(db)).tables)).toEqual([]);
});

test('newer writing is found piece by piece, whatever the file’s own date', async () => {
  await importFile(db, sample());
  const findNewer = async (json) =>
    (await compareWithApp(db, drafts, await choose(json))).newerWriting;
  expect(await findNewer(sample({ days: 5 }))).toEqual({
    journalEntries: 0,
    freeWrites: 0,
    reviews: 0
  });

  const { tables } = sample();
  tables.journalEntries.pop();
  tables.journalEntries[0].updatedAt = tables.journalEntries[0].createdAt;
  tables.freeWrites[0].durationSec = 60;
  tables.reviews[0].improve = '';
  expect(await findNewer({ ...sample(), exportedAt: '2030-01-01T00:00:00Z', tables })).toEqual({
    journalEntries: 2,
    freeWrites: 1,
    reviews: 1
  });
});
