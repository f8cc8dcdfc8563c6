import * as fc from 'fast-check';

import {
  generateAnniversary,
  getAnniversariesIn,
  getLeadDate
} from '@/rules/anniversaries/yearlyDates';
import { catchUp } from '@/services/upkeep';
import { getAnnouncedOn, saveAnniversary } from '@/storage/anniversaries/anniversaries';
import { beginWork, openDatabase } from '@/storage/database';
import { getPrompts, getUnusedPrompt, markPromptUsed } from '@/storage/journal/prompts';
import { setDayOverride, setWeekdayKind } from '@/storage/planner/days';
import { createHabit, getActiveHabits, setHabitDone } from '@/storage/planner/habits';
import { getFigures } from '@/storage/reviews/figures';
import { keepHabit, removeHabit, replaceHabit } from '@/storage/reviews/habitChoices';
import { getAllReviews, getReview, setStepDone } from '@/storage/reviews/reviews';
import { addDays, listDates } from '@/utils/dates';

import { anyDate, sampling } from '../support/property';

let db;

const launchOn = (date) => catchUp(db, new Date(`${date}T09:00`));
const keys = async () => (await getAllReviews(db)).map(({ periodKey }) => periodKey);
const dueDays = async (key) =>
  (await getReview(db, key)).steps.map(({ dueDate }) => Number(dueDate.slice(8)));

beforeEach(async () => {
  db = await openDatabase('journal.db');
});

test.each([
  ['2027-05-20', '2027-05'],
  ['2027-04-30', '2027-Q2'],
  ['2027-01-15', '2027']
])('a first launch on %s makes only %s', async (date, key) => {
  await launchOn(date);
  expect(await keys()).toEqual([key]);
});

test('after more than a year away, the running year, quarter and month are made', async () => {
  await launchOn('2026-02-03');
  await launchOn('2027-08-20');
  expect(await keys()).toEqual(['2026-02', '2027', '2027-Q3', '2027-08']);
});

test('a clock that goes back and forth over the 1st doubles nothing', async () => {
  for (const date of ['2027-03-31', '2027-04-01', '2027-03-31', '2027-04-01']) await launchOn(date);
  expect(await keys()).toEqual(['2027-03', '2027-Q2']);
});

test.each([
  [['01'], [1, 4, 5, 6, 7]],
  [
    ['01', '05', '07'],
    [1, 2, 3, 4, 6]
  ]
])('a year’s steps avoid days off (weekend and %j)', async (offDays, expected) => {
  for (const weekday of ['0', '6']) await setWeekdayKind(db, weekday, 'off');
  for (const day of offDays) await setDayOverride(db, `2027-01-${day}`, 'off');
  await launchOn('2027-01-01');
  await setDayOverride(db, '2027-01-04', 'off');
  expect(await dueDays('2027')).toEqual(expected);
});

test('replacing works at five habits, and reopening the step applies nothing again', async () => {
  await launchOn('2027-04-01');
  const { id } = await getReview(db, '2027-Q2');
  const habits = [];
  for (const name of 'ABCDE') habits.push(await createHabit(db, name, new Date()));
  await beginWork(db)((each) => replaceHabit(each, id, habits[0], 'F', new Date()));
  await expect(
    beginWork(db)((each) => replaceHabit(each, id, habits[1], ' ', new Date()))
  ).rejects.toThrow('Enter a name');
  await removeHabit(db, id, habits[2]);
  await keepHabit(db, id, habits[2]);
  await removeHabit(db, id, habits[3]);
  for (const done of [true, false, true]) await setStepDone(db, id, 'habits', done);
  expect((await getActiveHabits(db)).map(({ name }) => name).sort()).toEqual(['B', 'C', 'E', 'F']);
});

test('a habit’s rate counts from the day it began', async () => {
  const id = await createHabit(db, 'Walk', new Date('2027-02-19T12:00'));
  await createHabit(db, 'Later', new Date('2027-03-02T12:00'));
  for (const date of listDates('2027-02-24', 9)) await setHabitDone(db, { id, date }, true);
  expect(await getFigures(db, { from: '2027-02-01', to: '2027-02-28' })).toMatchObject({
    dayCount: 28,
    habits: [{ name: 'Walk', percent: 50 }]
  });
});

test('no free-write prompt comes twice until all have been used', async () => {
  const count = (await getPrompts(db, 'free')).length;
  const drawn = [];
  for (let turn = 0; turn < 2 * count - 1; turn++) {
    drawn.push(await getUnusedPrompt(db));
    await markPromptUsed(db, drawn.at(-1));
  }
  expect(count).toBeGreaterThanOrEqual(60);
  expect([new Set(drawn.slice(0, count)).size, new Set(drawn.slice(-count)).size]).toEqual([
    count,
    count
  ]);
});

test('a day lists exactly the anniversaries between their lead day and their date', async () => {
  const all = listDates('2000-01-01', 366).map((date, index) => ({
    ...generateAnniversary(`a${index}`, date),
    name: date,
    leadDays: (index * 7) % 61
  }));
  for (const anniversary of all) await saveAnniversary(db, anniversary);
  const names = (dated) => dated.map(({ anniversary }) => anniversary.name).sort();
  await fc.assert(
    fc.asyncProperty(anyDate('2027-01-01', 730), async (date) => {
      const expected = getAnniversariesIn(all, { from: date, to: addDays(date, 100) }).filter(
        (dated) => getLeadDate(dated) <= date
      );
      expect(names(await getAnnouncedOn(db, date))).toEqual(names(expected));
    }),
    sampling(300)
  );
});
