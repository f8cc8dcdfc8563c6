// Tasks as format 1 stored them, opened from a database and from a backup. They are made up.
import { readFileSync } from 'node:fs';

import { toTaskForm } from '@/rules/planner/taskForm';
import { getMissedRange, listMissed } from '@/rules/planner/unfinished';
import { openDatabase } from '@/storage/database';
import { deleteTask, editTask } from '@/storage/planner/taskEdits';
import { getSeriesParts, getTasksIn } from '@/storage/planner/tasks';
import { getTaskInSeries } from '@/storage/planner/taskSeries';
import { getTaskWeek } from '@/storage/planner/taskWeek';

import { exportText, fixture, importFile, NOW } from '../support/backups';
import { disk } from '../support/sqlite';

const TODAY = '2027-03-10';

const series = (title, startDate, unit, endDate = null, anchorDay = null) => ({
  id: title,
  title,
  tag: null,
  startDate,
  unit,
  interval: 1,
  endDate,
  anchorDay,
  exceptions: []
});
const task = (title, date, seriesId = null, occurrenceDate = seriesId && date, done = false) => ({
  id: seriesId ? `${seriesId}:${occurrenceDate}` : title,
  title,
  date,
  tag: null,
  done,
  seriesId,
  reviewId: null,
  occurrenceDate
});

const ROWS = {
  taskSeries: [
    series('Rent', '2026-12-31', 'month', '2027-02-27'),
    series('Swim', '2027-03-03', 'week'),
    series('Tablets', '2027-03-01', 'day', '2027-03-16'),
    series('Course', '2027-01-04', 'week', '2027-02-01'),
    series('Lease', '2027-02-28', 'month', null, 31),
    series('Ferns', '2027-03-17', 'day', '2027-03-18')
  ],
  tasks: [
    task('Post', '2027-03-17'),
    task('Ferns', '2027-03-17', 'Ferns', '2027-03-17', true),
    task('Swim', '2027-03-17', 'Swim', '2027-03-24'),
    task('Call', '2027-03-17'),
    task('Gala', '2027-03-17', 'Swim'),
    task('Lease', '2027-04-30', 'Lease', '2027-04-30', true),
    task('Gate', '3000-01-04')
  ]
};

async function fromDatabase() {
  disk.load(fixture('database-v1.sqlite'));
  disk.open().exec('delete from tasks; delete from taskSeries');
  for (const [table, rows] of Object.entries(ROWS)) {
    const columns = Object.keys(rows[0]);
    const values = columns.map((name) => `value ->> '${name}'`);
    disk
      .open()
      .prepare(`insert into ${table} (${columns}) select ${values} from json_each(?)`)
      .run(JSON.stringify(rows));
  }
  disk.open().exec("insert into habitChecks select id, '3000-01-01', 1 from habits");
  return openDatabase('journal.db');
}

async function fromBackup(rows = ROWS) {
  const file = JSON.parse(readFileSync(fixture('backup-v1.json'), 'utf8'));
  const db = await openDatabase('journal.db');
  await importFile(db, { ...file, tables: { ...file.tables, ...rows } });
  return db;
}

describe.each([
  ['database', fromDatabase],
  ['backup', fromBackup]
])('a format 1 %s', (_, upgrade) => {
  let db;
  const between = (from, to = from) => getTasksIn(db, { from, to });
  const titles = async (...dates) => (await between(...dates)).map(({ title }) => title).join(' ');
  const find = async (title, date) => (await between(date)).find((each) => each.title === title);

  beforeEach(async () => {
    jest.useFakeTimers({
      now: NOW,
      advanceTimers: true,
      doNotFake: ['nextTick', 'queueMicrotask']
    });
    db = await upgrade();
  });
  afterEach(() => jest.useRealTimers());

  test('keeps its tasks’ dates and order', async () => {
    expect(await titles('2027-03-17')).toBe('Gala Ferns Post Swim Call');
    expect(await titles('2027-03-19', '2027-03-31')).toBe('Swim Lease');
  });

  test('has a split series joined again, and unrelated ones left apart', async () => {
    await deleteTask(db, await find('Rent', '2027-01-31'), 'future', TODAY);
    await deleteTask(db, await find('Tablets', '2027-03-15'), 'future', TODAY);
    expect(await titles('2027-03-18', '2027-03-31')).toBe('Ferns Swim');
    expect(await find('Lease', '2027-04-30')).toMatchObject({ done: true });
  });

  test('keeps a renamed occurrence through a later rename of its series', async () => {
    const opened = await getTaskInSeries(db, await find('Swim', TODAY), TODAY);
    await editTask(db, opened.task, { ...toTaskForm(opened), title: 'Dive' }, 'future', TODAY);
    expect(await titles('2027-03-17')).toBe('Gala Ferns Post Dive Call');
  });

  test('offers what a running series missed, and nothing from one that had ended', async () => {
    const parts = await getSeriesParts(db, getMissedRange(TODAY));
    const { tasks } = await getTaskWeek(db, { from: TODAY, to: TODAY }, TODAY);
    expect(listMissed({ parts, tasks }, TODAY)).toMatchObject([
      { title: 'Lease', date: '2027-02-28' }
    ]);
  });

  test('has what lay past the last date brought back, so that its backup imports', async () => {
    await importFile(db, await exportText(db));
    expect(await find('Gate', '2999-12-31')).toBeDefined();
  });
});

test('a format 1 series with a negative interval is refused by row and field', async () => {
  const taskSeries = ROWS.taskSeries.map((row) => ({ ...row, interval: -1 }));
  await expect(fromBackup({ ...ROWS, taskSeries })).rejects.toThrow(/row 1.*interval/);
});
