// All names and text are made up.
import { listDaySpans } from '@/rules/planner/daySpans';
import { getDayPattern, setDayOverride, setDaySpan } from '@/storage/planner/days';
import { deleteTask } from '@/storage/planner/taskEdits';
import { moveUnfinishedTasks } from '@/storage/planner/taskMoves';
import { findMoveDate } from '@/storage/planner/tasks';

import { disk } from '../support/sqlite';
import {
  add,
  app,
  between,
  drag,
  edit,
  list,
  missedOn,
  move,
  on,
  remove,
  tick,
  titles,
  toLines
} from '../support/taskSteps';

describe('moving', () => {
  test('a daily task’s weekend is skipped rather than piled on Monday, unless it was edited', async () => {
    await add('Inbox', '03-12', { unit: 'day' });
    await edit('03-12', { title: 'Reply to Kim' }, 'this');
    for (const date of ['03-12', '03-13']) await move(date, '03-15');
    const { skipped, undo } = await move('03-14', '03-15');
    expect(toLines(skipped)).toBe('03-14 Inbox');
    expect(await list('03-12', '03-15')).toBe('03-15 Reply to Kim, 03-15 Inbox');
    await undo(app.db);
    expect(await list('03-12', '03-14')).toBe('03-14 Inbox');
  });

  test('Undo of a move keeps a tick that came in between', async () => {
    await add('Bins', '03-02', { unit: 'week' });
    const { undo } = await move('03-02', '03-03');
    await tick('03-03');
    await undo(app.db);
    expect(await list('03-01', '03-07')).toBe('03-02 Bins ✓');
  });

  test('Move never goes before today, and follows overrides', async () => {
    await add('Invoice', '02-06', { tag: 'work' });
    await setDayOverride(app.db, '2027-03-15', 'off');
    expect(await findMoveDate(app.db, await on('02-06'), '2027-03-10')).toBe('2027-03-10');
    expect(await findMoveDate(app.db, await on('02-06'), '2027-03-13')).toBe('2027-03-16');
  });

  test('nothing is moved past the last date that a backup accepts', async () => {
    await add('Gate', '2999-12-31', { tag: 'home' });
    expect(await findMoveDate(app.db, await on('2999-12-31'), app.today)).toBeUndefined();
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
    const { undo } = await moveUnfinishedTasks(app.db, '2027-03-10');
    expect(disk.log.length).toBeLessThan(8);
    expect(await between('03-10')).toHaveLength(2000);
    await undo(app.db);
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
    await (await move('03-10', '03-11')).undo(app.db);
    const undo = await deleteTask(app.db, await on('03-10', 2), 'this', app.today);
    await add('D', '03-10');
    await undo(app.db);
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
    app.today = '2027-03-10';
    await add('Rent', '01-01', { unit: 'month' });
    app.today = '2037-03-10';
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
  await setDaySpan(app.db, span);
  const pattern = await getDayPattern(app.db, span);
  expect(pattern.overrides).toHaveLength(10);
  expect(listDaySpans(pattern)).toEqual([span]);
  await setDayOverride(app.db, '2027-03-17', 'work');
  expect(listDaySpans(await getDayPattern(app.db, span))).toEqual([
    { ...span, to: '2027-03-16' },
    { ...span, from: '2027-03-18' }
  ]);
});
