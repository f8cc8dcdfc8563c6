import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { planner } from '../journeys/planner';
import { addHabit, addQuickTask, addRepeatingTask } from '../journeys/steps/planner';
import { user } from '../support/phoneUser';
import { disk, failWrites } from '../support/sqlite';

test.each(Object.entries(planner))('%s', (_name, journey) => journey(user));

test('a failed write keeps a typed task, and takes back a tick', async () => {
  await user.launch();
  failWrites();
  await addQuickTask(user, 'Buy stamps');
  await user.seesValue('New task', 'Buy stamps');
  disk.failing = null;
  await user.tap('Retry');
  await user.seesValue('New task', '');

  failWrites();
  await user.tap('Buy stamps', 'checkbox');
  await user.seesChecked('Buy stamps', false);
  await user.tap('Edit Buy stamps');
  await user.type('Title', 'Buy envelopes');
  await user.tap('Save');
  await user.sees('storage is full');
  await user.seesValue('Title', 'Buy envelopes');
});

test('a habit ticked at 20:25 in New York lands on that local date', async () => {
  globalThis.setTimeZone('America/New_York');
  await user.setClock('2027-03-10T20:25-05:00');
  await user.launch();
  await addHabit(user, 'Walk');
  await user.tap('Walk', 'checkbox');
  expect(disk.rows('select date from habitChecks')).toEqual([{ date: '2027-03-10' }]);
  await user.launch('/day/2027-03-10');
  await user.seesChecked('Walk');
});

test('in Auckland, a daily task ticked before the clock change is due the day after', async () => {
  globalThis.setTimeZone('Pacific/Auckland');
  await user.setClock('2022-09-24T23:30+12:00');
  await user.launch();
  await addRepeatingTask(user, 'Feed the cat', 'Days', 1);
  await user.tap(/^Feed/, 'checkbox');
  await user.tap(/^Sunday,? 25 September/, 'radio');
  await user.seesChecked(/^Feed/, false);
  expect(disk.rows('select date from tasks')).toEqual([{ date: '2022-09-24' }]);
});

test('with no matching day in a year, Move says so and opens the date picker', async () => {
  await user.launch();
  disk.open().exec(`update dayTypes set weekdayDefaults = replace(weekdayDefaults, 'home', 'work');
    insert into tasks (id, title, date, tag, done) values ('gate', 'Fix the gate', '2027-03-10', 'home', 0)`);
  await user.launch();
  jest.mocked(DateTimePickerAndroid.open).mockClear();
  await user.tap('Move');
  await user.sees('No day in the next year');
  if (Platform.OS === 'android') expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  else expect(screen.getByLabelText('Date').props.display).toBe('inline');
});
