// A new user's first five weeks, from 10 March to 14 April. All names and text are made up.
import { expect } from '@playwright/test';

import { saveBackup } from '../journeys/steps/backup';
import { addEvent, addPerson, connectFamily } from '../journeys/steps/calendar';
import { save } from '../journeys/steps/common';
import { addHabit, addQuickTask, labelDay } from '../journeys/steps/planner';
import { addAnniversary } from '../journeys/steps/reminders';
import { test } from '../support/browserUser';

const EVENING = 'What went well today?';
const MISSED = '2027-03-16';
const DATES = Array.from({ length: 36 }, (_, day) =>
  new Date(Date.UTC(2027, 2, 10 + day)).toISOString().slice(0, 10)
);

// The test sets the zone itself, in order to travel.
test.use({ platform: 'ios', timezoneId: '' });

test('five weeks, with a missed day, a trip, failed writes and a new phone', async ({
  user,
  page
}) => {
  test.slow();
  const session = await page.context().newCDPSession(page);
  const travelTo = (timezoneId) => session.send('Emulation.setTimezoneOverride', { timezoneId });
  const titlesOnPhone = async () => (await user.phone('events')).map(({ title }) => title).sort();
  const birthdayReminder = async () =>
    (await user.phone('reminders')).find(({ title }) => title === 'Mum’s birthday')?.fireAt;

  await travelTo('Europe/Berlin');
  await user.launch();
  for (const name of ['Walk', 'Read']) await addHabit(user, name);
  const family = await connectFamily(user);
  await user.tap('Next: add your family');
  for (const name of ['Jo', 'Mia']) await addPerson(user, name);
  await user.tap('Birthdays and anniversaries');
  await addAnniversary(user, { name: 'Mum', month: 'Apr', day: 12, year: 1959, leadDays: 3 });
  await user.launch('/event/new?date=2027-04-13');
  await user.type('Title', 'School trip');
  await user.tap('Mia', 'checkbox');
  await user.pick('Ends', '2027-04-15');
  await save(user);
  await user.phone('addEvent', family, {
    title: 'Call Gran',
    allDay: false,
    start: '2027-03-23T19:00:00Z',
    end: '2027-03-23T19:30:00Z'
  });
  await user.tap('Today', 'tab');

  async function reflect(date) {
    await user.tap('Evening reflection');
    await user.type(EVENING, `Notes from ${date}`);
    await user.tap('Back');
    await user.counts('button', 'Evening reflection, written', 1);
  }

  const happenings = {
    async '2027-03-12'() {
      for (const question of ['What went well in February?', 'What would you like to improve?']) {
        if (question.includes('February'))
          await user.tap('March review: what went well, 2 more waiting');
        await user.type(question, 'A good start.');
        await user.tap('Mark step done');
      }
      await user.sees('What do you want to achieve');
      await user.tap('Mark step done');
      await user.tap('Done');
      await user.counts('button', /review:/, 0);
    },
    '2027-03-15': () => addQuickTask(user, 'Renew the passport'),
    async '2027-03-17'() {
      await user.tap(/^Tuesday/, 'radio');
      await user.sees('Yesterday');
      await reflect(MISSED);
      await user.tap('Back to today');
      await user.tap('Unfinished earlier · 1');
      await user.tap('Move all to today');
      await user.tap('Renew the passport', 'checkbox');
    },
    async '2027-03-22'() {
      await travelTo('Pacific/Auckland');
    },
    async '2027-03-24'() {
      await user.counts('button', /^Call Gran.*08:00/, 1);
      await labelDay(user, 'Beach at Piha');
      await expect.poll(birthdayReminder).toBe('2027-04-08T21:00:00.000Z');
    },
    '2027-03-27': () => travelTo('Europe/Berlin'),
    async '2027-03-30'() {
      await user.phone('setWrites', 'fail');
      await user.tap('Calendar', 'tab');
      await addEvent(user, 'Dentist');
      await user.sees('1 change waiting');
      await user.phone('setWrites', 'ok');
      await user.tap('Today', 'tab');
    },
    async '2027-03-31'() {
      await expect.poll(titlesOnPhone).toEqual(['Call Gran', 'Dentist', 'School trip']);
      await user.tap('Morning check-in');
      await user.seesValue('How are you arriving this morning?', '');
      await page.evaluate(() => {
        window.realPost = Worker.prototype.postMessage;
        Worker.prototype.postMessage = function (message) {
          if (message.data?.source === 'begin immediate') throw new Error('disk full');
          window.realPost.call(this, message);
        };
      });
      await user.type('How are you arriving this morning?', 'Jet-lagged');
      await user.sees('Your words are still here');
      await page.evaluate(() => void (Worker.prototype.postMessage = window.realPost));
      await user.tap('Retry');
      await user.sees('Saved');
      await user.tap('Back');
    },
    async '2027-04-01'() {
      await user.tap('Q2 review: what went well');
      for (const figure of ['Journal, 22 of 22 days', 'Tasks done, 1', 'Walk, 21 of 22 days'])
        await user.counts('img', figure, 1);
      await user.sees('Beach at Piha');
      await user.tap('Mark step done');
    },
    '2027-04-09': () => user.counts('button', 'Mum · in 3 days · birthday · turns 68', 1)
  };

  for (const date of DATES.filter((each) => each !== MISSED)) {
    await user.background();
    await user.setClock(`${date}T20:00`);
    await user.foreground();
    await user.sees(new RegExp(`^${Number(date.slice(8))} \\w+ · Today$`));
    await user.tap('Walk', 'checkbox');
    await reflect(date);
    await happenings[date]?.();
  }

  await user.tap('Back up your journal');
  const backup = await saveBackup(user);
  const familyEvents = await user.phone('events');

  await user.reinstall();
  await user.launch('/settings/backup');
  await user.phone('addCalendar', { title: 'Work' });
  const newFamily = await user.phone('addCalendar', { title: 'Family' });
  for (const event of familyEvents) await user.phone('addEvent', newFamily, event);
  await user.importBackup(backup);
  await user.tap('Replace all data');
  await user.sees('Backup restored');
  await user.launch('/calendar/2027-04');
  await user.tap('Allow calendar access');
  await user.sees('Up to date');
  await user.counts('button', /^School trip · Mia · day \d of 3 · \w+,? 1\d April$/, 3);
  expect(await titlesOnPhone()).toEqual(['Call Gran', 'Dentist', 'School trip']);

  await user.launch('/history?q=notes from');
  await user.sees('36 days');
  await user.launch('/history?q=jet-lagged');
  await user.counts('button', /^31 Mar/, 1);
  await user.launch('/history/2027-03-24');
  await user.sees('Notes from 2027-03-24');
  await user.sees('Beach at Piha');
  await user.launch(`/journal/${MISSED}/evening`);
  await user.sees('Backfilled');
  await user.launch('/reviews');
  await user.counts('img', 'Walk, 28 of 28 days', 1);
});
