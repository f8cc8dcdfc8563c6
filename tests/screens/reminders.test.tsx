import { act } from '@testing-library/react-native';

import { reminders } from '../journeys/reminders';
import { save } from '../journeys/steps/common';
import { armedIds, EVENING, MORNING } from '../journeys/steps/reminders';
import { phone, simulated } from '../support/phone';
import { user } from '../support/phoneUser';
import { disk } from '../support/sqlite';

test.each(Object.entries(reminders))('%s', (_name, journey) => journey(user));

test('tapping a reminder opens its screen, also from a cold start', async () => {
  phone.tapReminder('review:2027-03:goals');
  await user.launch();
  await user.sees('What do you want to achieve in March?');
  await act(async () => phone.tapReminder('anniversary:any:2027'));
  await user.counts('button', 'Add anniversary', 1);
  await user.launch();
  await user.counts('button', 'Add anniversary', 0);
});

test('reminders that the system dropped are set again on return, in the new zone', async () => {
  phone.setNotificationPermission('granted');
  await user.launch();
  await user.wait(1500);
  expect(phone.reminders()[0].fireAt).toBe('2027-04-01T07:00:00.000Z');
  await user.background();
  globalThis.setTimeZone('Asia/Tokyo');
  await user.foreground();
  await user.wait(1500);
  expect(phone.reminders()[0].fireAt).toBe('2027-04-01T00:00:00.000Z');
});

test('a journal reminder opens its entry from a cold start, and over another entry', async () => {
  phone.tapReminder('journal:2027-03-10:morning');
  await user.launch();
  await user.sees('Morning check-in');
  await user.type(MORNING, 'Typed a moment ago');
  await act(async () => phone.tapReminder('journal:2027-03-09:evening'));
  await user.sees('Evening reflection');
  await user.seesValue(EVENING, '');
  await user.type(EVENING, 'Last night');
  await user.background();
  expect(disk.rows('select date, session, folded from journalEntries order by date')).toEqual([
    { date: '2027-03-09', session: 'evening', folded: 'last night' },
    { date: '2027-03-10', session: 'morning', folded: 'typed a moment ago' }
  ]);
});

test('an entry that is saved only on leaving the app loses its reminder at once', async () => {
  await user.launch('/settings/notifications');
  await user.tap('Evening reminder', 'switch');
  await user.sees('Today at 21:00');
  await user.followLink('/journal/2027-03-10/evening');
  await user.type(EVENING, 'Early night');
  disk.log = [];
  await user.background();
  expect((await armedIds(user, 'journal'))[0]).toBe('journal:2027-03-11:evening');
  expect(disk.log.filter(({ sql }) => /from "(anniversaries|reviews)"/.test(sql))).toEqual([]);
});

test('a declined offer of journal reminders does not come again, and asks for nothing', async () => {
  await user.launch('/journal/2027-03-10/morning');
  await user.type(MORNING, 'A first line');
  await user.tap('No thanks');
  await user.launch('/journal/2027-03-10/morning');
  await user.seesValue(MORNING, 'A first line');
  await user.counts('button', 'Remind me', 0);
  expect(simulated.state.permissions.notifications).toBe('undetermined');
});

async function addTimedTask(title, time) {
  await user.tap('Add task');
  await user.type('Title', title);
  await user.tap('Add time');
  await user.pick('Time', time);
  await save(user);
}

test('a timed task is announced until it is done, and Android asks once for exact alarms', async () => {
  const tasks = () => phone.reminders().filter(({ id }) => id.startsWith('task'));
  await user.launch('/day/2027-03-11');
  await addTimedTask('Ring the vet', '14:30');
  if (simulated.platform === 'android') {
    await user.tap('Not now');
    await user.sees('may be late');
  }
  await addTimedTask('Post the form', '16:00');
  await user.seesNo('Get reminders on time?');
  await user.wait(1500);
  expect(tasks()).toMatchObject([
    { title: 'Ring the vet', fireAt: '2027-03-11T13:30:00.000Z' },
    { title: 'Post the form' }
  ]);

  await user.kill();
  phone.tapReminder(tasks()[0].id);
  await user.launch();
  await user.tap(/^Ring the vet/, 'checkbox');
  await user.wait(1500);
  expect(tasks()).toMatchObject([{ title: 'Post the form' }]);

  await user.followLink('/settings/notifications');
  await user.sees('Tomorrow at 16:00');
  if (simulated.platform === 'android') await user.tap('Allow exact alarms');
  await user.seesNo('an hour late');
});

test('an event on this phone only is announced by the app, and a tap opens it', async () => {
  const alerts = () => phone.reminders().filter(({ id }) => id.startsWith('event'));
  await user.launch('/event/new?date=2027-12-01');
  await user.type('Title', 'Dentist');
  await user.type('Place', '14 Church Road');
  await user.tap('All day', 'switch');
  await user.pick('Start time', '15:30');
  await user.tap(/^Alert/);
  await user.tap('30 minutes before', 'menuitem');
  await save(user);
  if (simulated.platform === 'android') await user.tap('Allow exact alarms');
  await user.wait(1500);
  expect(alerts()).toMatchObject([
    { title: 'Dentist', body: 'Today · 15:30 · 14 Church Road', fireAt: '2027-12-01T14:00:00.000Z' }
  ]);
  await act(async () => phone.tapReminder(alerts()[0].id));
  await user.seesValue('Title', 'Dentist');
});
