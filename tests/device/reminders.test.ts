import { reminders } from '@/device/reminders';
import { taskSeriesSchema } from '@/lib/records/planner';
import { generateAnniversary } from '@/rules/anniversaries/yearlyDates';
import { createReminderKeeper } from '@/services/reminders/keeper';
import { catchUp } from '@/services/upkeep';
import { getAnniversaries, saveAnniversary } from '@/storage/anniversaries/anniversaries';
import { openDatabase } from '@/storage/database';
import { updateSettings } from '@/storage/settings';
import { getLocalDate, getLocalTime, listDates } from '@/utils/dates';

import { phone, simulated } from '../support/phone';

let db;

const add = (id, fields) =>
  saveAnniversary(db, {
    ...generateAnniversary(id, '2000-01-01'),
    name: 'Mum',
    leadDays: 0,
    ...fields
  });
const local = ({ fireAt }) => `${getLocalDate(new Date(fireAt))} ${getLocalTime(new Date(fireAt))}`;

async function arm(localTime, kind = 'anniversary') {
  jest.setSystemTime(new Date(localTime));
  await createReminderKeeper(db, reminders).arm(new Date());
  return phone.reminders().filter(({ id }) => id.startsWith(kind));
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  phone.setNotificationPermission('granted');
  db = await openDatabase('journal.db');
});
afterEach(() => jest.useRealTimers());

test('20 February with a lead of 7 days is announced on the 13th and the 20th', async () => {
  await add('a', { month: 2, day: 20, leadDays: 7 });
  const armed = (await arm('2027-01-10T12:00')).slice(0, 2);
  expect(armed.map(local)).toEqual(['2027-02-13 09:00', '2027-02-20 09:00']);
  expect(armed.map(({ body }) => body.split(' · ')[0])).toEqual(['In 7 days', 'Today']);
});

test('born on 29 February: the 28th in common years', async () => {
  await add('a', { month: 2, day: 29, year: 2000 });
  const armed = await arm('2027-01-10T12:00');
  expect(armed.map(local)).toEqual(['2027-02-28 09:00', '2028-02-29 09:00']);
  expect(armed.map(({ body }) => body.split(' · ').at(-1))).toEqual(['turns 27', 'turns 28']);
});

test('29 February with no year stays as entered, has no age, and is clamped before the lead', async () => {
  await add('a', { month: 2, day: 29, leadDays: 1 });
  const armed = await arm('2027-01-10T12:00');
  expect(armed.map(local)).toEqual(
    ['2027-02-27', '2027-02-28', '2028-02-28', '2028-02-29'].map((date) => `${date} 09:00`)
  );
  expect(armed[0].body).not.toContain('turns');
  expect(await getAnniversaries(db)).toMatchObject([
    { month: 2, day: 29, year: null, notificationIds: armed.map(({ id }) => id) }
  ]);
});

test('a lead across New Year counts the age in the birthday’s year', async () => {
  await add('a', { month: 1, day: 2, year: 1970, leadDays: 14 });
  const [first] = await arm('2021-12-01T12:00');
  expect([local(first), first.title, first.body]).toEqual([
    '2021-12-19 09:00',
    'Mum’s birthday',
    expect.stringMatching(/^In 14 days.*turns 52$/)
  ]);
});

test('a lead across a clock change, and travel, keep the local hour', async () => {
  await add('a', { month: 3, day: 30, leadDays: 5 });
  await add('b', { month: 11, day: 2, leadDays: 5 });
  expect((await arm('2027-03-01T12:00')).slice(0, 4).map(({ fireAt }) => fireAt)).toEqual([
    '2027-03-25T08:00:00.000Z',
    '2027-03-30T07:00:00.000Z',
    '2027-10-28T07:00:00.000Z',
    '2027-11-02T08:00:00.000Z'
  ]);
  globalThis.setTimeZone('America/New_York');
  expect((await arm('2027-03-01T12:00'))[0].fireAt).toBe('2027-03-25T13:00:00.000Z');
});

test('of more reminders than the phone keeps, the soonest are armed', async () => {
  const dates = listDates('2027-03-11', 250);
  for (const date of [...dates].reverse())
    await add(date, { month: Number(date.slice(5, 7)), day: Number(date.slice(8)) });
  const armed = await arm('2027-03-10T12:00');
  expect(phone.reminders()).toHaveLength(simulated.platform === 'ios' ? 60 : 400);
  // Six of the soonest sixty are review steps.
  expect(armed.slice(0, 54).map(local)).toEqual(dates.slice(0, 54).map((date) => `${date} 09:00`));
});

test('journal reminders and timed tasks leave half of the places to 80 birthdays and the reviews', async () => {
  await updateSettings(db, { morningReminder: true, eveningReminder: true });
  for (const time of ['08:25', '12:00', '15:15', '18:00']) {
    const daily = {
      startDate: '2027-03-01',
      unit: 'day',
      interval: 1,
      endDate: null,
      exceptions: []
    };
    const series = taskSeriesSchema.parse({
      id: time,
      title: 'School run',
      tag: null,
      time,
      ...daily
    });
    await db.insertInto('taskSeries').values(series).execute();
  }
  for (const date of listDates('2027-09-01', 80))
    await add(date, { month: Number(date.slice(5, 7)), day: Number(date.slice(8)), leadDays: 3 });
  const armed = await arm('2027-03-10T12:30', '');
  const distant = armed.filter(({ id }) => /^(anniversary|review)/.test(id));
  expect([armed.length, distant.length]).toEqual(
    simulated.platform === 'ios' ? [60, 30] : [400, 200]
  );
  expect(distant.map(({ id }) => id)).toContain('anniversary:2027-09-01:2027');
  expect(armed.slice(0, 4).map((each) => `${local(each)} ${each.title}`)).toEqual([
    '2027-03-10 15:15 School run',
    '2027-03-10 18:00 School run',
    '2027-03-10 21:00 Evening reflection',
    '2027-03-11 07:30 Morning check-in'
  ]);
});

test('an evening reminder after midnight is for the evening before', async () => {
  await updateSettings(db, { eveningReminder: true, eveningTime: '00:30' });
  const [first] = await arm('2027-03-11T00:10', 'journal');
  expect([first.id, local(first)]).toEqual(['journal:2027-03-10:evening', '2027-03-11 00:30']);
});

test('arming again a second before a reminder is due does not take it away', async () => {
  await add('a', { month: 3, day: 10 });
  await arm('2027-03-10T08:00');
  expect((await arm('2027-03-10T08:59:59')).map(local)[0]).toBe('2027-03-10 09:00');
});

test('a time that has passed today is skipped, and one still to come is not', async () => {
  await add('a', { month: 3, day: 10 });
  expect((await arm('2027-03-10T08:59')).map(local)[0]).toBe('2027-03-10 09:00');
  expect((await arm('2027-03-10T09:00')).map(local)).toEqual([
    '2028-03-10 09:00',
    '2029-03-10 09:00'
  ]);
});

test('reviews are announced on each step’s day, the coming one too, and later ones on their first', async () => {
  await catchUp(db, new Date('2027-04-02T07:00'));
  const armed = await arm('2027-04-02T07:00', 'review');
  expect(armed.slice(0, 9).map((each) => `${local(each).slice(5, 10)} ${each.title}`)).toEqual([
    '04-02 Q2 review',
    '04-03 Q2 review',
    '04-04 Q2 review',
    '04-05 Q2 review',
    '05-01 May review',
    '05-02 May review',
    '05-03 May review',
    '06-01 June review',
    '07-01 Q3 review'
  ]);
  expect(armed).toHaveLength(4 + 3 + 23);
});

test.each(['denied', 'undetermined'])(
  'with permission %s, scheduling answers "denied"',
  async (state) => {
    phone.setNotificationPermission(state);
    expect(await reminders.getPermission()).toBe(state);
    expect(await reminders.schedule('id', new Date(Date.now() + 60_000), 'Title', 'Body')).toBe(
      'denied'
    );
    expect(phone.reminders()).toEqual([]);
  }
);
