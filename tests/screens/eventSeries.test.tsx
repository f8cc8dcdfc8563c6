// Repeating events through their sheets. All names and events are made up.
import { Platform } from 'react-native';

import { allDay, chooseFromMenu, connectFamily, phoneHolds } from '../journeys/steps/calendar';
import { save } from '../journeys/steps/common';
import { phone, simulated } from '../support/phone';
import { user } from '../support/phoneUser';

const WEEKLY = { repeat: { unit: 'week', interval: 1, until: '2027-04-01' } };

async function addLocalSwim() {
  await user.launch('/event/new?date=2027-03-11');
  await user.type('Title', 'Swim');
  await chooseFromMenu(user, 'Repeat', 'Weekly');
  await chooseFromMenu(user, 'Calendar', 'This phone only');
  await save(user);
}

async function remove(row, choice) {
  await user.tap(row);
  await user.tap('Delete');
  await user.tap(choice);
}

test('a series on this phone is changed for one date, skipped, ended and deleted in the app', async () => {
  await connectFamily(user);
  await addLocalSwim();
  await user.tap(/^Swim.*18 March/);
  await user.type('Title', 'Gala');
  await user.tap('Save');
  await user.tap('This date only');
  await remove(/^Swim.*25 March/, 'This date only');
  await user.sees('Deleted “Swim” on 25 March');
  await remove(/^Swim.* 8 April/, 'This and later dates');
  await user.counts('button', /^Swim.*(11 March| 1 April)$/, 2);
  await user.counts('button', /^Swim/, 2);
  await user.counts('button', /^Gala.*18 March/, 1);
  await remove(/^Swim.*11 March/, 'All dates');
  await user.counts('button', /^(Swim|Gala)/, 0);
  expect(phone.events()).toEqual([]);
});

test('a series with a skipped date is shared only after the user has heard what that means', async () => {
  await connectFamily(user);
  await addLocalSwim();
  await remove(/^Swim.*18 March/, 'This date only');
  await user.tap(/^Swim.*11 March/);
  await user.sees('can’t be shared as it is');
  await chooseFromMenu(user, 'Calendar', 'Family');
  await user.tap('Save');
  await user.sees('the skipped ones too');
  expect(phone.events()).toEqual([]);
  await user.tap('Share every date');
  await phoneHolds(user, ['Swim']);
  await user.counts('button', /^Swim.*18 March/, 1);
});

test('a shared series takes new details here, and hands its times over to the phone', async () => {
  const family = await connectFamily(user);
  const id = phone.addEvent(family, allDay('Swim', '2027-03-11', WEEKLY));
  await user.launch('/calendar');
  await user.tap(/^Swim.*18 March/);
  await user.counts('switch', 'All day', 0);
  await user.counts('button', /^(Repeat|Calendar), /, 0);
  await user.type('Place', 'Leisure centre');
  await save(user);
  await user.counts('button', /^Swim · Family · Leisure centre/, 4);
  await user.eventually(() =>
    expect(phone.events()).toMatchObject([
      { start: '2027-03-11', location: 'Leisure centre', ...WEEKLY }
    ])
  );

  await user.tap(/^Swim.*25 March/);
  phone.editEvent(id, { title: 'Swim club' });
  await user.tap(/^Change in Calendar/);
  if (Platform.OS === 'android') {
    await user.background();
    await user.foreground();
  }
  await user.seesValue('Title', 'Swim club');
});

test('one date of a shared series is skipped here on iOS, and handed over on Android', async () => {
  const family = await connectFamily(user);
  phone.addEvent(family, allDay('Swim', '2027-03-11', WEEKLY));
  await user.launch('/calendar');
  await user.tap(/^Swim.*18 March/);
  await user.tap('Delete');
  await user.sees('for everyone');
  if (Platform.OS === 'ios') {
    await user.tap('This date only');
    await user.sees('Up to date');
  } else {
    await user.counts('button', 'This date only', 0);
    await user.tap('Open in Calendar');
    await user.tap('Close');
  }
  await user.counts('button', /^Swim/, Platform.OS === 'ios' ? 3 : 4);
  await remove(/^Swim.*25 March/, 'All dates');
  await phoneHolds(user, []);
});

test('only an alert that the app itself gives asks for notifications', async () => {
  await connectFamily(user);
  for (const [calendar, permission] of [
    ['Family', 'undetermined'],
    ['This phone only', 'granted']
  ]) {
    await user.launch('/event/new?date=2027-03-15');
    await user.type('Title', `In ${calendar}`);
    await chooseFromMenu(user, 'Alert', 'The day before at 09:00');
    await chooseFromMenu(user, 'Calendar', calendar);
    await save(user);
    expect(simulated.state.permissions.notifications).toBe(permission);
  }
  await user.eventually(() =>
    expect(phone.reminders().filter(({ title }) => title.startsWith('In '))).toMatchObject([
      { title: 'In This phone only', fireAt: '2027-03-14T08:00:00.000Z' }
    ])
  );
});
