import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { familyCalendar } from '../journeys/familyCalendar';
import { allDay, connectFamily, setUpFamily } from '../journeys/steps/calendar';
import { save } from '../journeys/steps/common';
import { phone, simulated } from '../support/phone';
import { user } from '../support/phoneUser';
import { disk } from '../support/sqlite';

test.each(Object.entries(familyCalendar))('%s', (_name, journey) => journey(user));

test('the banner opens the phone’s Settings, and leaves once access is given there', async () => {
  jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  phone.setPermission('denied');
  await user.launch('/calendar/2027-03');
  await user.tap('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  await user.background();
  phone.setPermission('granted');
  await user.foreground();
  await user.seesNo('permission is off');
  await user.sees('No phone calendar is shown yet');
});

test('pulling down refreshes, and launching asks for no permission', async () => {
  await user.launch();
  expect(simulated.state.permissions).toEqual({
    calendar: 'undetermined',
    notifications: 'undetermined'
  });
  const family = await connectFamily(user);
  await user.launch('/calendar/2027-03');
  phone.addEvent(family, { title: 'Fair', allDay: true, start: '2027-03-12', end: '2027-03-12' });
  const [scroller] = screen.root.queryAll(({ props }) => props.refreshControl);
  await act(async () => scroller.props.refreshControl.props.onRefresh());
  await user.counts('button', /^Fair/, 1);
});

test('a neighbouring month is painted before any round trip', async () => {
  const family = await connectFamily(user);
  for (const month of ['02', '03', '04', '05'])
    phone.addEvent(family, allDay(`Fair ${month}`, `2027-${month}-15`));
  await user.launch('/calendar/2027-02');
  await user.launch('/calendar/2027-04');
  await user.launch('/calendar');

  for (const [arrow, name] of [
    ['Next', 'April'],
    ['Next', 'May'],
    ['Previous', 'April'],
    ['Previous', 'March'],
    ['Previous', 'February']
  ]) {
    await user.wait(500);
    const button = await user.find('button', `${arrow} month`);
    disk.trips = 0;
    await fireEvent.press(button);
    screen.getByRole('radio', { name: new RegExp(`15 ${name}, 1 event$`) });
    screen.getByRole('button', { name: new RegExp(`^Fair.*15 ${name}$`) });
    expect([name, disk.trips]).toEqual([name, 0]);
  }
});

test('with 2,000 events in a month no more rows are mounted than with 100', async () => {
  const family = await connectFamily(user);
  async function countRowsAfterAdding(count) {
    for (let index = 0; index < count; index++)
      phone.addEvent(family, allDay(`Fair ${count}-${index}`, `2027-03-${10 + (index % 20)}`));
    await user.launch('/calendar');
    await user.find('radio', new RegExp(`11 March, ${phone.events().length / 20} events`));
    return screen.getAllByRole('button', { name: /^Fair/ }).length;
  }
  const few = await countRowsAfterAdding(100);
  expect(few).toBeLessThan(40);
  expect(await countRowsAfterAdding(1900)).toBe(few);
});

test('an overnight event is in time order on its first day, and shows its end on the second', async () => {
  const family = await connectFamily(user);
  const add = (title, start, end) =>
    phone.addEvent(family, {
      title,
      allDay: false,
      start: `2027-03-${start}:00+01:00`,
      end: `2027-03-${end}:00+01:00`
    });
  add('Sleepover', '13T19:00', '14T10:30');
  add('Swim', '13T10:00', '13T10:45');
  add('Party', '13T20:00', '14T00:00');
  add('Run', '14T08:00', '14T09:00');
  await user.launch('/calendar');
  await user.find('button', /^Swim/);
  const names = screen.getAllByRole('button', { name: / · Family · / });
  expect(
    names.map(({ props }) =>
      (props['aria-label'] ?? props.accessibilityLabel).replace(/ · \w+,? (\d+) March$/, ' $1')
    )
  ).toEqual([
    'Swim · Family · 10:00 13',
    'Sleepover · Family · until Sunday 10:30 · 19:00 13',
    'Party · Family · 20:00 13',
    'Sleepover · Family · until 10:30 14',
    'Run · Family · 08:00 14'
  ]);
});

test('the fold and the filter outlast a launch, and the chosen day does not', async () => {
  await setUpFamily(user, 'Mia', 'Leo');
  await user.launch('/calendar');
  await user.tap('Show one week');
  await user.counts('radio', /March/, 7);
  for (let week = 0; week < 4; week++) await user.tap('Next week');
  await user.seesChecked(/^Wednesday,? 7 April/, true, 'radio');
  await user.tap('Show Mia', 'checkbox');
  await user.tap('Add event');
  await user.type('Title', 'Judo');
  await user.tap('Leo', 'checkbox');
  await save(user);
  await user.sees(/“Judo” is on Wednesday,? 7 April. The Calendar’s filter hides it/);

  await user.launch('/calendar');
  await user.counts('radio', /March/, 7);
  await user.seesChecked(/^Wednesday,? 10 March/, true, 'radio');
  await user.counts('button', /^Judo/, 0);
  await user.tap('Show Leo', 'checkbox');
  await user.counts('button', /^Judo/, 1);
});

test('the chosen day survives another tab, and a link or a second tap on the tab replaces it', async () => {
  await user.launch('/calendar');
  await user.tap('Next month');
  await user.tap(/^Friday,? 16 April/, 'radio');
  await user.tap('Settings', 'tab');
  await user.tap('Calendar', 'tab');
  await user.seesChecked(/^Friday,? 16 April/, true, 'radio');
  await user.followLink('/calendar/2027-08');
  await user.seesChecked(/^Sunday,? 1 August/, true, 'radio');
  await user.tap('Calendar', 'tab');
  await user.seesChecked(/^Wednesday,? 10 March/, true, 'radio');
});
