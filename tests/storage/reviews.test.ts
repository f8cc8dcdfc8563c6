// All names and text are made up.
import * as fc from 'fast-check';

import { isEmptyPeriod } from '@/rules/reviews/figures';
import { BLANK_GOAL } from '@/rules/reviews/goals';
import { isOpen } from '@/rules/reviews/periods';
import { catchUp } from '@/services/upkeep';
import { beginWork, openDatabase } from '@/storage/database';
import { saveEntry } from '@/storage/journal/entries';
import { getPrompts, getUnusedPrompt, markPromptUsed } from '@/storage/journal/prompts';
import { setDayLabel, setDayOverride, setWeekdayKind } from '@/storage/planner/days';
import { createHabit, getActiveHabits, setHabitDone } from '@/storage/planner/habits';
import { getFigures } from '@/storage/reviews/figures';
import { deleteGoal, getGoalsToReview, saveGoal } from '@/storage/reviews/goals';
import { keepHabit, removeHabit, replaceHabit } from '@/storage/reviews/habitChoices';
import { getWholeGroups, getWordGroups } from '@/storage/reviews/ownWords';
import {
  getLatestReviews,
  getReview,
  getReviewPeriods,
  updateReview
} from '@/storage/reviews/reviews';
import { finishStep, reopenStep } from '@/storage/reviews/steps';
import { addDays, getMonthRange, listDates } from '@/utils/dates';

import { anyDate, sampling } from '../support/property';
import { disk } from '../support/sqlite';

const FEBRUARY = getMonthRange('2027-02');

let db;

const launchOn = (date) => catchUp(db, new Date(`${date}T09:00`));
const keys = async () => (await getReviewPeriods(db)).map(({ periodKey }) => periodKey);
const dueDays = async (key) =>
  (await getReview(db, key)).steps.map(({ dueDate }) => Number(dueDate.slice(8)));

const dueOn = async (date) =>
  (await getLatestReviews(db, date, 0)).filter(isOpen).map(({ periodKey }) => periodKey);

function write(date, session, answers, notes = null) {
  const fields = Object.entries(answers).map(([promptText, answer]) => ({
    promptId: promptText,
    promptText,
    answer
  }));
  return saveEntry(db, { date, session }, { answers: fields, notes }, new Date());
}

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

test('a day under a wrong clock never changes which reviews are due afterwards', async () => {
  async function dueAfter(dates) {
    disk.wipe();
    db = await openDatabase('journal.db');
    for (const date of dates) await launchOn(date);
    return dueOn(dates.at(-1));
  }
  const gaps = fc.array(fc.nat(28), { minLength: 1, maxLength: 12 });
  const error = fc.oneof(
    fc.integer({ min: -400, max: 400 }),
    fc.integer({ min: -20_000, max: 20_000 })
  );
  await fc.assert(
    fc.asyncProperty(
      anyDate('2026-01-01', 730),
      gaps,
      error,
      fc.nat(),
      async (first, days, wrongBy, at) => {
        const dates = days.reduce((list, gap) => [...list, addDays(list.at(-1), gap)], [first]);
        const place = 1 + (at % days.length);
        const mixed = [
          ...dates.slice(0, place),
          addDays(dates[place], wrongBy),
          ...dates.slice(place)
        ];
        expect(await dueAfter(mixed)).toEqual(await dueAfter(dates));
      }
    ),
    sampling(60)
  );
});

test.each(['1970-01-01', '2020-06-01', '2028-03-10', '2037-08-10'])(
  'after a first use under a clock that said %s, reviews come as for a new user',
  async (wrong) => {
    for (const date of [wrong, '2027-05-10']) await launchOn(date);
    expect(await dueOn('2027-05-10')).toEqual(['2027-05']);
    await write('2027-05-10', 'morning', { 'How are you?': 'New here' });
    await launchOn('2027-06-01');
    expect(await dueOn('2027-06-01')).toEqual(['2027-06', '2027-05']);
    const { journal } = await getFigures(db, getMonthRange('2027-05'), '2027-06-01');
    expect(journal).toEqual({ count: 1, days: 22 });
  }
);

test('a review that was written in while the clock was behind is set aside, with its words', async () => {
  for (const date of ['2027-05-10', '2026-05-10']) await launchOn(date);
  await updateReview(db, (await getReview(db, '2026-05')).id, () => ({ wentWell: 'The garden' }));
  await launchOn('2027-05-10');
  expect(await dueOn('2027-05-10')).toEqual(['2027-05']);
  expect(await getReview(db, '2026-05')).toMatchObject({ wentWell: 'The garden', setAside: true });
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
  expect(await dueDays('2027')).toEqual(expected);
});

test('a year’s steps that are still ahead follow a change of day type', async () => {
  await launchOn('2027-01-01');
  for (const day of ['01', '04']) await setDayOverride(db, `2027-01-${day}`, 'off');
  await launchOn('2027-01-02');
  expect(await dueDays('2027')).toEqual([1, 2, 3, 5, 6]);
  await setDayOverride(db, '2027-01-04', null);
  await launchOn('2027-01-03');
  expect(await dueDays('2027')).toEqual([1, 2, 3, 4, 5]);
  expect((await getReview(db, '2027')).status).toBe('scheduled');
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
  for (const change of [finishStep, reopenStep, finishStep])
    await change(db, id, 'habits', '2027-04-05');
  await expect(beginWork(db)((each) => removeHabit(each, id, habits[1]))).rejects.toThrow(
    'Reopen it'
  );
  expect((await getActiveHabits(db)).map(({ name }) => name).sort()).toEqual(['B', 'C', 'E', 'F']);
});

test('a habit’s rate counts from the day it began', async () => {
  const id = await createHabit(db, 'Walk', new Date('2027-02-19T12:00'));
  await createHabit(db, 'Later', new Date('2027-03-02T12:00'));
  for (const date of listDates('2027-02-24', 9)) await setHabitDone(db, { id, date }, true);
  const { habits } = await getFigures(db, FEBRUARY, '2027-03-10');
  expect(habits).toMatchObject([{ name: 'Walk', count: 5, days: 10 }]);
});

test('days before the first use are not counted, and an empty period has no figures', async () => {
  await launchOn('2027-02-15');
  expect(isEmptyPeriod(await getFigures(db, FEBRUARY, '2027-03-10'))).toBe(true);
  for (const session of ['morning', 'evening'])
    await write('2027-02-20', session, { 'Well?': 'Yes' });
  expect((await getFigures(db, FEBRUARY, '2027-03-10')).journal).toEqual({ count: 1, days: 14 });
});

test('a period’s words are grouped by the wording of their prompts, whatever that is', async () => {
  for (const date of listDates('2027-01-31', 15))
    await write(date, 'evening', { 'Zing?': `Zing ${date}`, 'Blank?': ' \n', '“Ah”?': 'Ah' });
  await write('2027-02-03', 'morning', { labels: 'A prompt with an awkward name' }, 'A note');
  await setDayLabel(db, '2027-02-14', 'Snow day');
  const groups = await getWordGroups(db, FEBRUARY);
  expect(groups.map(({ title, count, latest }) => [title, count, latest.length])).toEqual([
    ['Labelled days', 1, 1],
    ['Zing?', 14, 3],
    ['“Ah”?', 14, 3],
    ['labels', 1, 1],
    ['Notes', 1, 1]
  ]);
  const [whole] = await getWholeGroups(db, FEBRUARY, [groups[1].key]);
  expect(whole.latest).toEqual(
    listDates('2027-02-01', 14)
      .reverse()
      .map((date) => ({ date, text: `Zing ${date}` }))
  );
});

test('a review revisits the goals that were active when it began, and a deleted one leaves it', async () => {
  const ids = {};
  for (const month of ['2027-02', '2027-03', '2027-05']) {
    await launchOn(`${month}-01`);
    ids[month] = (await getReview(db, month)).id;
  }
  const set = (id, month, status, date) =>
    saveGoal(
      db,
      { id, reviewId: ids[month] },
      { ...BLANK_GOAL, title: id, plan: 'P', system: 'S', status },
      new Date(`${date}T12:00`)
    );
  await set('done early', '2027-02', 'achieved', '2027-02-20');
  await set('done in the review', '2027-02', 'achieved', '2027-03-03');
  await set('ongoing', '2027-02', 'active', '2027-02-03');
  await set('later', '2027-05', 'active', '2027-05-03');
  const titles = (goals) => goals.map(({ title }) => title);
  expect(titles(await getGoalsToReview(db, ids['2027-03'], '2027-05-04'))).toEqual([
    'done in the review',
    'ongoing'
  ]);
  await finishStep(db, ids['2027-03'], 'goals', '2027-05-04');
  await deleteGoal(db, 'ongoing');
  expect(titles((await getReview(db, '2027-03')).goalsAsLeft)).toEqual(['done in the review']);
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
