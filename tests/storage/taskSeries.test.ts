// All names and text are made up.
import { previewRepeat } from '@/rules/planner/repeatPreview';
import { toTaskForm } from '@/rules/planner/taskForm';
import { getTimedTasks, updateTask } from '@/storage/planner/tasks';

import { disk } from '../support/sqlite';
import {
  add,
  app,
  edit,
  full,
  list,
  move,
  on,
  open,
  remove,
  tick,
  toLines
} from '../support/taskSteps';

describe('editing a series', () => {
  test('occurrences are stored only once ticked, one row each', async () => {
    await add('Water', '03-01', { unit: 'day' });
    const task = await on('03-02');
    expect(disk.rows('select * from tasks')).toEqual([]);
    for (const done of [true, false, true]) await updateTask(app.db, task, { done });
    expect(disk.rows('select date, done from tasks')).toEqual([{ date: '2027-03-02', done: 1 }]);
  });

  test('deleting this and future reaches a part that was renamed later on', async () => {
    await add('Rent', '03-31', { unit: 'month' });
    await edit('09-30', { title: 'New rent' });
    expect(toTaskForm(await open('06-30')).endDate).toBeNull();
    const undo = await remove('06-30', 'future');
    expect(await list('03-01', '2030-01-01')).toBe('03-31 Rent, 04-30 Rent, 05-31 Rent');
    await undo(app.db);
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
    const timed = await getTimedTasks(app.db, { from: '2027-03-01', to: '2027-03-31' });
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

  test('a series can’t go back past years of itself, but a mistyped start can be mended', async () => {
    await add('Water', '2072-03-01', { unit: 'day' });
    await expect(edit('2075-03-01', { date: '2027-03-01' })).rejects.toThrow('up to a year');
    await edit('2072-03-01', { date: '2027-03-01' });
    expect(await list('02-28', '03-02')).toBe('03-01 Water, 03-02 Water');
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
    app.today = '2027-03-10';
    const opened = await open('04-06');
    expect(previewRepeat(opened, toTaskForm(opened), app.today).nextDates).toEqual(
      ['03-24', '03-30', '04-06'].map(full)
    );
  });
});
