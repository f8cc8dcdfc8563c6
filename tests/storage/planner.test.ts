import * as fc from 'fast-check';

import { getCurrentRun } from '@/rules/planner/habitRuns';
import { toTaskForm } from '@/rules/planner/occurrences';
import { beginWork, openDatabase } from '@/storage/database';
import { getEntry, saveEntry } from '@/storage/journal/entries';
import { createPrompt, getPrompts } from '@/storage/journal/prompts';
import { setDayOverride } from '@/storage/planner/days';
import {
  archiveHabit,
  createHabit,
  getActiveHabits,
  getHabitRecords,
  setHabitDone,
  shiftHabit
} from '@/storage/planner/habits';
import { deleteTask, moveTasks, saveTaskForm } from '@/storage/planner/taskEdits';
import { findMoveDate, getTaskInSeries, getTasksOnDay, updateTask } from '@/storage/planner/tasks';
import { listDates } from '@/utils/dates';

import { sampling } from '../support/property';
import { disk } from '../support/sqlite';

let db;

beforeEach(async () => {
  db = await openDatabase('journal.db');
});

const add = (fields) =>
  saveTaskForm(
    db,
    null,
    { title: 'Rent', tag: null, unit: null, interval: 1, endDate: null, ...fields },
    'this'
  );
const open = async (date, index = 0) =>
  getTaskInSeries(db, date, (await getTasksOnDay(db, date))[index].id);

async function edit(date, changes, scope) {
  const opened = await open(date);
  await saveTaskForm(db, opened, { ...toTaskForm(opened), ...changes }, scope);
}

async function list(from, days) {
  const lines = [];
  for (const date of listDates(from, days)) {
    for (const { title, done } of await getTasksOnDay(db, date))
      lines.push(`${date.slice(5)} ${title}${done ? ' ✓' : ''}`);
  }
  return lines;
}

test('occurrences are stored only once ticked, one row each', async () => {
  await add({ date: '2027-03-01', unit: 'day' });
  const { task } = await open('2027-03-02');
  expect(disk.rows('select * from tasks')).toEqual([]);
  for (const done of [true, false, true]) await updateTask(db, task, { done });
  expect(disk.rows('select date, done from tasks')).toEqual([{ date: '2027-03-02', done: 1 }]);
});

test('a “this and future” edit on 28 February keeps the 31st', async () => {
  await add({ date: '2025-01-31', unit: 'month' });
  await edit('2025-02-28', { title: 'New rent' }, 'future');
  expect(await list('2025-01-01', 120)).toEqual([
    '01-31 Rent',
    '02-28 New rent',
    '03-31 New rent',
    '04-30 New rent'
  ]);
});

test('a “this and future” edit leaves earlier, ticked, moved and deleted occurrences in place', async () => {
  await add({ date: '2027-03-01', unit: 'week' });
  await updateTask(db, (await open('2027-03-15')).task, { done: true });
  await moveTasks(db, [(await open('2027-03-22')).task], '2027-03-24');
  await deleteTask(db, await open('2027-03-29'), 'this');
  await edit('2027-03-08', { title: 'Bins' }, 'future');
  expect(await list('2027-03-01', 36)).toEqual([
    '03-01 Rent',
    '03-08 Bins',
    '03-15 Rent ✓',
    '03-24 Bins',
    '04-05 Bins'
  ]);
});

test('changing the rhythm or ending the repeat starts from the opened occurrence', async () => {
  await add({ date: '2027-03-01', unit: 'week' });
  await edit('2027-03-08', { date: '2027-03-09', interval: 2 }, 'future');
  await edit('2027-04-06', { unit: null }, 'future');
  expect(await list('2027-03-01', 90)).toEqual([
    '03-01 Rent',
    '03-09 Rent',
    '03-23 Rent',
    '04-06 Rent'
  ]);
});

test('a one-off task that starts repeating is not doubled', async () => {
  await add({ date: '2027-03-01' });
  await edit('2027-03-01', { unit: 'day', endDate: '2027-03-02' }, 'this');
  expect(await list('2027-03-01', 5)).toEqual(['03-01 Rent', '03-02 Rent']);
});

test('after any edits, Undo brings back exactly what a delete removed', async () => {
  const step = fc.tuple(
    fc.constantFrom('tick', 'move', 'this', 'future', 'rhythm'),
    fc.nat(),
    fc.nat(11)
  );
  const dates = listDates('2027-03-01', 12);
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { maxLength: 6 }),
      fc.nat(),
      fc.constantFrom('this', 'future'),
      async (steps, last, scope) => {
        disk.wipe();
        db = await openDatabase('journal.db');
        await add({ date: dates[0], unit: 'day', interval: 2 });
        async function pick(index) {
          const tasks = (await Promise.all(dates.map((date) => getTasksOnDay(db, date)))).flat();
          const task = tasks[index % tasks.length];
          return getTaskInSeries(db, task.date, task.id);
        }
        for (const [kind, index, day] of steps) {
          const opened = await pick(index);
          const form = { ...toTaskForm(opened), title: `${kind} ${day}` };
          if (kind === 'tick') await updateTask(db, opened.task, { done: true });
          else if (kind === 'move') await moveTasks(db, [opened.task], dates[day]);
          else if (kind === 'rhythm')
            await saveTaskForm(db, opened, { ...form, interval: 3 }, 'future');
          else await saveTaskForm(db, opened, form, kind);
        }
        const before = (await list(dates[0], 14)).sort();
        const undo = await deleteTask(db, await pick(last), scope);
        expect((await list(dates[0], 14)).length).toBeLessThan(before.length);
        await undo(db);
        expect((await list(dates[0], 14)).sort()).toEqual(before);
      }
    ),
    sampling(40)
  );
});

test('Move never goes before today, and follows overrides', async () => {
  await add({ date: '2027-02-06', tag: 'work' });
  await setDayOverride(db, '2027-03-15', 'off');
  const { task } = await open('2027-02-06');
  expect(await findMoveDate(db, task, '2027-03-10')).toBe('2027-03-10');
  expect(await findMoveDate(db, task, '2027-03-13')).toBe('2027-03-16');
});

test('the schema itself refuses a sixth active habit', async () => {
  const ids = [];
  for (const name of 'abcde') ids.push(await createHabit(db, name, new Date()));
  await archiveHabit(db, ids[1]);
  await createHabit(db, 'f', new Date());
  await shiftHabit(db, ids[2], -1);
  expect((await getActiveHabits(db)).map(({ name }) => name).join('')).toBe('cadef');
  expect(() => disk.open().exec('update habits set archived = 0')).toThrow('five active habits');
  expect(() => disk.open().exec("insert into habits values ('g', 'g', 0, 0, '')")).toThrow(
    'five active habits'
  );
});

test('a session holds at most ten prompts', async () => {
  for (let count = 3; count < 10; count++) await createPrompt(db, 'morning', `Prompt ${count}`);
  await expect(createPrompt(db, 'morning', 'One more')).rejects.toThrow('up to 10 prompts');
  expect(await getPrompts(db, 'morning')).toHaveLength(10);
});

test('an entry becomes backfilled by a late save, and goes when it is cleared', async () => {
  const slot = { date: '2027-03-10', session: 'evening' };
  await saveEntry(db, slot, { answers: [], notes: 'On the day' }, new Date('2027-03-10T23:59'));
  expect((await getEntry(db, slot)).backfilled).toBe(false);
  await saveEntry(db, slot, { answers: [], notes: 'Later' }, new Date('2027-03-11T00:01'));
  expect(await getEntry(db, slot)).toMatchObject({
    backfilled: true,
    createdAt: '2027-03-10T22:59:00.000Z'
  });
  await saveEntry(db, slot, { answers: [], notes: ' \n' }, new Date());
  expect(await getEntry(db, slot)).toBeNull();
});

test('overlapping transactions queue, and one that fails takes only its own work with it', async () => {
  const write = beginWork(db);
  const outcomes = await Promise.allSettled([
    write((tx) => createHabit(tx, 'Kept', new Date())),
    write(async (tx) => {
      await createHabit(tx, 'Lost', new Date());
      throw new Error('Interrupted');
    }),
    write((tx) => createHabit(tx, 'Also kept', new Date()))
  ]);
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(disk.rows('select name from habits')).toEqual([{ name: 'Kept' }, { name: 'Also kept' }]);
});

test('a habit’s recent ticks and whole run are read without its older years', async () => {
  const id = await createHabit(db, 'Walk', new Date());
  const dates = listDates('2027-01-01', 70);
  const [from, today] = [dates[45], dates[69]];
  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(fc.constantFrom(...dates), { maxLength: 4 }),
      async (missed) => {
        for (const date of dates) await setHabitDone(db, { id, date }, !missed.includes(date));
        const done = dates.filter((date) => !missed.includes(date));
        const [{ doneDates }] = await getHabitRecords(db, from);
        const lastTick = done.findLast((date) => date <= from);
        const lastGap =
          missed
            .filter((date) => date < lastTick)
            .sort()
            .at(-1) ?? '';
        expect(doneDates.sort()).toEqual(done.filter((date) => date > lastGap));
        expect(getCurrentRun(new Set(doneDates), today)).toBe(getCurrentRun(new Set(done), today));
      }
    ),
    sampling(30)
  );
});
