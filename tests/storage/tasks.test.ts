// All names and text are made up.
import { listDaySpans } from '@/rules/planner/daySpans';
import { previewRepeat } from '@/rules/planner/repeatPreview';
import { generateTaskForm, toTaskForm } from '@/rules/planner/taskForm';
import { getMissedRange, listMissed } from '@/rules/planner/unfinished';
import { openDatabase } from '@/storage/database';
import { getDayPattern, setDayOverride, setDaySpan } from '@/storage/planner/days';
import { addTask, deleteTask, editTask } from '@/storage/planner/taskEdits';
import { moveTasks, moveUnfinishedTasks } from '@/storage/planner/taskMoves';
import { reorderTask } from '@/storage/planner/taskOrder';
import {
  findMoveDate,
  getSeriesParts,
  getTasksIn,
  getTimedTasks,
  updateTask
} from '@/storage/planner/tasks';
import { getTaskInSeries } from '@/storage/planner/taskSeries';
import { getTaskWeek } from '@/storage/planner/taskWeek';

import { disk } from '../support/sqlite';

let db;
let today;

beforeEach(async () => {
  db = await openDatabase('journal.db');
  today = '2027-01-01';
});

/** Dates are in 2027 unless they say otherwise. */
const full = (date) => (date.length > 5 ? date : `2027-${date}`);
const between = (from, to = from) => getTasksIn(db, { from: full(from), to: full(to) });
const on = async (date, index = 0) => (await between(date))[index];
const toLines = (tasks) =>
  tasks.map(({ date, title, done }) => `${date.slice(5)} ${title}${done ? ' ✓' : ''}`).join(', ');
const list = async (from, to) => toLines(await between(from, to));
const titles = async (date) => (await between(date)).map(({ title }) => title).join(' ');
const open = async (date) => getTaskInSeries(db, await on(date), today);

const add = (title, date, fields = {}) =>
  addTask(db, { ...generateTaskForm(full(date)), title, ...fields }, today);
const tick = async (date, done = true) => updateTask(db, await on(date), { done });
const move = async (from, to) => moveTasks(db, [await on(from)], full(to));
const remove = async (date, scope) => deleteTask(db, await on(date), scope, today);

async function edit(date, changes, scope = 'future') {
  const opened = await open(date);
  await editTask(db, opened.task, { ...toTaskForm(opened), ...changes }, scope, today);
}

async function drag(date, from, to) {
  const tasks = (await between(date)).filter(({ time }) => !time);
  tasks.splice(to, 0, ...tasks.splice(from, 1));
  await reorderTask(db, tasks[to], tasks);
}

async function missedOn(date) {
  today = full(date);
  const parts = await getSeriesParts(db, getMissedRange(today));
  const { tasks } = await getTaskWeek(db, { from: today, to: today }, today);
  return toLines(listMissed({ parts, tasks }, today));
}

describe('editing a series', () => {
  test('occurrences are stored only once ticked, one row each', async () => {
    await add('Water', '03-01', { unit: 'day' });
    const task = await on('03-02');
    expect(disk.rows('select * from tasks')).toEqual([]);
    for (const done of [true, false, true]) await updateTask(db, task, { done });
    expect(disk.rows('select date, done from tasks')).toEqual([{ date: '2027-03-02', done: 1 }]);
  });

  test('deleting this and future reaches a part that was renamed later on', async () => {
    await add('Rent', '03-31', { unit: 'month' });
    await edit('09-30', { title: 'New rent' });
    expect(toTaskForm(await open('06-30')).endDate).toBeNull();
    const undo = await remove('06-30', 'future');
    expect(await list('03-01', '2030-01-01')).toBe('03-31 Rent, 04-30 Rent, 05-31 Rent');
    await undo(db);
    expect(await list('08-01', '10-31')).toBe('08-31 Rent, 09-30 New rent, 10-31 New rent');
  });

  test('a new interval reaches later parts, which keep their own titles', async () => {
    await add('Rent', '03-31', { unit: 'month' });
    await edit('09-30', { title: 'New rent' });
    await edit('06-30', { interval: 2 });
    expect(await list('05-01', '11-30')).toBe('05-31 Rent, 06-30 Rent, 08-31 Rent, 10-31 New rent');
  });

  test.each(['03-06', '03-13'])(
    'an end date set from %s leaves one renamed week alone',
    async (date) => {
      await add('Swim', '03-06', { unit: 'week' });
      await edit('03-13', { title: 'Gala' }, 'this');
      await edit(date, { endDate: '2027-03-21' });
      expect(await list('03-01', '04-30')).toBe('03-06 Swim, 03-13 Gala, 03-20 Swim');
    }
  );

  test('a new interval keeps what was deleted, renamed, moved or ticked', async () => {
    await add('Swim', '03-06', { unit: 'week' });
    await edit('03-13', { title: 'Gala' }, 'this');
    await remove('03-20', 'this');
    await tick('03-27');
    await move('04-03', '04-04');
    for (const done of [true, false]) await tick('04-10', done);
    await edit('03-06', { interval: 2 });
    expect(await list('03-01', '04-30')).toBe(
      '03-06 Swim, 03-13 Gala, 03-27 Swim ✓, 04-04 Swim, 04-17 Swim'
    );
  });

  test('a new title passes over ticked and renamed weeks, which still take a new time', async () => {
    await add('Rent', '03-01', { unit: 'week' });
    await tick('03-15');
    await move('03-22', '03-24');
    await edit('03-29', { title: 'Glass' }, 'this');
    await edit('03-08', { title: 'Bins', time: '07:00' });
    expect(await list('03-01', '03-31')).toBe(
      '03-01 Rent, 03-08 Bins, 03-15 Rent ✓, 03-24 Bins, 03-29 Glass'
    );
    const timed = await getTimedTasks(db, { from: '2027-03-01', to: '2027-03-31' });
    expect(toLines(timed)).toBe('03-08 Bins, 03-24 Bins, 03-29 Glass');
  });

  test('“future” goes by the date that a moved occurrence is on', async () => {
    await add('Piano', '03-03', { unit: 'week' });
    await move('03-03', '03-19');
    await move('03-31', '03-12');
    await remove('03-19', 'future');
    expect(await list('03-01', '04-30')).toBe('03-10 Piano, 03-12 Piano, 03-17 Piano');
  });

  test('a new interval set from a postponed week keeps the series’ weekday', async () => {
    await add('Piano', '03-03', { unit: 'week' });
    await move('03-10', '03-12');
    await edit('03-12', { interval: 2 });
    expect(await list('03-01', '03-31')).toBe('03-03 Piano, 03-12 Piano, 03-24 Piano');
  });

  test('an edit on 28 February keeps the 31st', async () => {
    await add('Rent', '01-31', { unit: 'month' });
    await edit('02-28', { title: 'Lease' });
    expect(await list('01-01', '04-30')).toBe('01-31 Rent, 02-28 Lease, 03-31 Lease, 04-30 Lease');
    await edit('02-28', { interval: 3 });
    expect(await list('02-01', '06-30')).toBe('02-28 Lease, 05-31 Lease');
  });

  test('a rename in the middle of a fortnight’s weekdays keeps the fortnights', async () => {
    await add('Gym', '03-01', { unit: 'week', interval: 2, weekdays: [1, 5] });
    await edit('03-05', { title: 'Run' });
    expect(await list('03-01', '03-21')).toBe('03-01 Gym, 03-05 Run, 03-15 Run, 03-19 Run');
  });

  test('a series on one named weekday follows a new date', async () => {
    await add('Bins', '03-03', { unit: 'week', weekdays: [3] });
    await edit('03-10', { date: '2027-03-08' });
    expect(await list('03-01', '03-21')).toBe('03-03 Bins, 03-08 Bins, 03-15 Bins');
  });

  test('a new rhythm, or none, starts from the opened occurrence', async () => {
    await add('Rent', '03-01', { unit: 'week' });
    await edit('03-08', { date: '2027-03-09', interval: 2 });
    await edit('04-06', { unit: null });
    expect(await list('03-01', '05-31')).toBe('03-01 Rent, 03-09 Rent, 03-23 Rent, 04-06 Rent');
  });

  test('a one-off task that starts repeating is not doubled, and keeps its tick', async () => {
    await add('Water', '03-01');
    await tick('03-01');
    await edit('03-01', { unit: 'day', endDate: '2027-03-02' }, 'this');
    expect(await list('03-01', '03-05')).toBe('03-01 Water ✓, 03-02 Water');
  });

  test('the next dates run from today, and follow moves and deletions', async () => {
    await add('Bins', '01-05', { unit: 'week' });
    await remove('03-16', 'this');
    await move('03-23', '03-24');
    today = '2027-03-10';
    const opened = await open('04-06');
    expect(previewRepeat(opened, toTaskForm(opened), today).nextDates).toEqual(
      ['03-24', '03-30', '04-06'].map(full)
    );
  });
});

describe('moving', () => {
  test('a daily task’s weekend is skipped rather than piled on Monday, unless it was edited', async () => {
    await add('Inbox', '03-12', { unit: 'day' });
    await edit('03-12', { title: 'Reply to Kim' }, 'this');
    for (const date of ['03-12', '03-13']) await move(date, '03-15');
    const { skipped, undo } = await move('03-14', '03-15');
    expect(toLines(skipped)).toBe('03-14 Inbox');
    expect(await list('03-12', '03-15')).toBe('03-15 Reply to Kim, 03-15 Inbox');
    await undo(db);
    expect(await list('03-12', '03-14')).toBe('03-14 Inbox');
  });

  test('Undo of a move keeps a tick that came in between', async () => {
    await add('Bins', '03-02', { unit: 'week' });
    const { undo } = await move('03-02', '03-03');
    await tick('03-03');
    await undo(db);
    expect(await list('03-01', '03-07')).toBe('03-02 Bins ✓');
  });

  test('Move never goes before today, and follows overrides', async () => {
    await add('Invoice', '02-06', { tag: 'work' });
    await setDayOverride(db, '2027-03-15', 'off');
    expect(await findMoveDate(db, await on('02-06'), '2027-03-10')).toBe('2027-03-10');
    expect(await findMoveDate(db, await on('02-06'), '2027-03-13')).toBe('2027-03-16');
  });

  test('nothing is moved past the last date that a backup accepts', async () => {
    await add('Gate', '2999-12-31', { tag: 'home' });
    expect(await findMoveDate(db, await on('2999-12-31'), today)).toBeUndefined();
    await expect(move('2999-12-31', '3000-01-01')).rejects.toThrow('1600 to 2999');
    expect(disk.rows('select date from tasks')).toEqual([{ date: '2999-12-31' }]);
  });

  test('2,000 unfinished tasks move in a few statements, and go back to their places', async () => {
    disk.open().exec(`
      with recursive each(n) as (select 1 union all select n + 1 from each where n < 2000)
      insert into tasks (id, title, date, done, "order")
      select 'task ' || n, 'Task', date('2027-03-09', -(n % 50) || ' days'), 0, n from each`);
    const before = disk.rows('select * from tasks');
    disk.log = [];
    const { undo } = await moveUnfinishedTasks(db, '2027-03-10');
    expect(disk.log.length).toBeLessThan(8);
    expect(await between('03-10')).toHaveLength(2000);
    await undo(db);
    expect(disk.rows('select * from tasks')).toEqual(before);
  });
});

describe('order', () => {
  test('timed tasks come first, and a dragged series keeps its place on other days', async () => {
    await add('Call', '03-11');
    await add('Post', '03-10');
    await add('Ferns', '03-10', { unit: 'day' });
    await add('Tea', '03-10', { time: '16:00' });
    await add('School', '03-10', { time: '08:25' });
    expect(await titles('03-10')).toBe('School Tea Post Ferns');
    await drag('03-10', 1, 0);
    expect(await titles('03-10')).toBe('School Tea Ferns Post');
    expect(await titles('03-11')).toBe('Ferns Call');
  });

  test('Undo restores the place, also above a task that was added since', async () => {
    for (const title of 'ABC') await add(title, '03-10');
    await (await move('03-10', '03-11')).undo(db);
    const undo = await deleteTask(db, await on('03-10', 2), 'this', today);
    await add('D', '03-10');
    await undo(db);
    expect(await titles('03-10')).toBe('A B C D');
  });

  test('the room between two tasks never runs out', async () => {
    for (const title of 'ABCD') await add(title, '03-10');
    for (let turn = 1; turn <= 70; turn++) {
      await drag('03-10', 2, 1);
      expect(await titles('03-10')).toBe(turn % 2 ? 'A C B D' : 'A B C D');
    }
  });
});

describe('a missed occurrence', () => {
  test('waits from the day after until the next is due', async () => {
    await add('Rent', '01-31', { unit: 'month' });
    expect(await missedOn('01-31')).toBe('');
    expect(await missedOn('02-27')).toBe('01-31 Rent');
    expect(await missedOn('02-28')).toBe('');
    expect(await missedOn('04-02')).toBe('03-31 Rent');
  });

  test.each([
    [{ unit: 'day' }, ''],
    [{ unit: 'day', interval: 6 }, ''],
    [{ unit: 'week', weekdays: [1, 4] }, ''],
    [{ unit: 'day', interval: 7 }, '03-11 Bins'],
    [{ unit: 'week', weekdays: [4] }, '03-11 Bins']
  ])('of %j is offered as “%s”', async (schedule, offered) => {
    await add('Bins', '03-04', schedule);
    expect(await missedOn('03-13')).toBe(offered);
  });

  test.each([
    ['ticked', () => tick('03-11')],
    ['skipped', () => remove('03-11', 'this')],
    ['moved to today', () => move('03-11', '03-13')],
    ['moved far ahead', () => move('03-11', '05-01')],
    ['deleted with its future', () => remove('03-11', 'future')],
    ['given a new weekday', () => edit('03-11', { date: '2027-03-15' })]
  ])('that is %s does not bring up the one before', async (_, act) => {
    await add('Bins', '02-04', { unit: 'week' });
    expect(await missedOn('03-13')).toBe('03-11 Bins');
    await act();
    expect(await missedOn('03-13')).toBe('');
  });

  test('comes once from a split series, on the date that it was moved to', async () => {
    await add('Rent', '01-15', { unit: 'month' });
    await edit('03-15', { title: 'Lease' });
    await move('03-15', '03-12');
    expect(await missedOn('03-13')).toBe('03-12 Lease');
    expect(await missedOn('03-20')).toBe('03-12 Lease');
  });

  test('is not one from before the series was made, unless the clock was wrong then', async () => {
    today = '2027-03-10';
    await add('Rent', '01-01', { unit: 'month' });
    today = '2037-03-10';
    await add('Rates', '01-02', { unit: 'month' });
    expect(await missedOn('03-11')).toBe('03-02 Rates');
    expect(await missedOn('04-02')).toBe('04-01 Rent');
  });

  test('that was the last of its series goes on waiting', async () => {
    await add('Loan', '01-15', { unit: 'month', endDate: '2027-03-15' });
    expect(await missedOn('09-01')).toBe('03-15 Loan');
  });
});

test('a fortnight at home is one exception, and stores nothing for its weekend', async () => {
  const span = { from: '2027-03-15', to: '2027-03-26', type: 'home' };
  await setDaySpan(db, span);
  const pattern = await getDayPattern(db, span);
  expect(pattern.overrides).toHaveLength(10);
  expect(listDaySpans(pattern)).toEqual([span]);
  await setDayOverride(db, '2027-03-17', 'work');
  expect(listDaySpans(await getDayPattern(db, span))).toEqual([
    { ...span, to: '2027-03-16' },
    { ...span, from: '2027-03-18' }
  ]);
});
