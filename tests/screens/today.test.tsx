import { fireEvent, screen } from '@testing-library/react-native';

import { addHabit, addQuickTask } from '../journeys/steps/planner';
import { today } from '../journeys/today';
import { user } from '../support/phoneUser';
import { disk, failWrites } from '../support/sqlite';

test.each(Object.entries(today))('%s', (_name, journey) => journey(user));

function getTitles(options = {}) {
  return screen
    .queryAllByRole('checkbox', options)
    .map(({ props }) => (props.accessibilityLabel ?? props['aria-label']).split(',')[0]);
}

async function actOn(title: string, actionName: string) {
  const row = await user.find('checkbox', new RegExp(`^${title}`));
  expect(row.props.accessibilityActions.map(({ name }) => name)).toContain(actionName);
  await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
  await user.wait(50);
}

/** Nothing reaches the database until the answer is called. */
function holdDisk() {
  const { promise, resolve } = Promise.withResolvers<void>();
  disk.gate = () => promise;
  return resolve;
}

test('text in the quick row goes to the day on which it was typed, with no blur', async () => {
  await user.launch();
  await user.type('New task', 'Buy stamps');
  await user.tap(/^Friday/, 'radio');
  await user.seesValue('New task', '');
  await user.sees(/Added “Buy stamps” to Wednesday,? 10 March/);
  await user.type('New task', 'Post it');
  await user.tap('Settings', 'tab');
  expect(disk.rows('select title, date from tasks order by date')).toEqual([
    { title: 'Buy stamps', date: '2027-03-10' },
    { title: 'Post it', date: '2027-03-12' }
  ]);
});

test('an over-long quick task says so at once, and waits on its own day', async () => {
  await user.launch();
  await user.type('New task', 'x'.repeat(121));
  await user.sees('Keep the title to 120 characters');
  await user.tap(/^Friday/, 'radio');
  await user.seesValue('New task', '');
  await user.tap('Back to today');
  await user.seesValue('New task', 'x'.repeat(121));
  await user.type('New task', 'x'.repeat(120));
  await user.seesNo('Keep the title');
});

test('a screen reader can reorder, postpone and delete', async () => {
  await user.launch();
  for (const title of ['Bake', 'Call', 'Dust', 'Iron']) await addQuickTask(user, title);
  await actOn('Bake', 'Move down');
  await actOn('Iron', 'Move up');
  await user.launch();
  await user.eventually(() => expect(getTitles()).toEqual(['Call', 'Bake', 'Iron', 'Dust']));

  await actOn('Bake', 'Delete');
  await user.tap('Undo');
  await actOn('Iron', 'Tomorrow');
  expect(getTitles()).toEqual(['Call', 'Bake', 'Dust']);
  failWrites();
  await actOn('Dust', 'Move up');
  await user.sees('storage is full');
  expect(getTitles()).toEqual(['Call', 'Bake', 'Dust']);
  await user.tap(/^Thursday/, 'radio');
  expect(getTitles()).toEqual(['Iron']);
});

test('a ticked unfinished task keeps its place for a moment', async () => {
  await user.launch('/day/2027-03-09');
  for (const title of ['Bake', 'Call']) await addQuickTask(user, title);
  await user.tap('Back to today');
  await user.tap('Unfinished earlier · 2');
  const before = getTitles();
  await user.tap(new RegExp(`^${before[0]}`), 'checkbox');
  await user.wait(360);
  const drawn = { includeHiddenElements: true };
  expect(getTitles(drawn)).toEqual(before);
  expect(getTitles({ ...drawn, checked: true })).toEqual([before[0]]);
  await user.wait(1000);
  expect(getTitles(drawn)).toEqual([before[1]]);
});

test('neighbouring days are drawn with no round trip, into the next week and month', async () => {
  await user.launch('/day/2027-03-01');
  await addQuickTask(user, 'Pay rent');
  await user.launch('/day/2027-02-27');
  await user.wait(1000);
  await user.wait(1000);
  const release = holdDisk();
  await user.tap(/^Sunday/, 'radio');
  await user.sees('28 February · 10 days ago');
  await user.followLink('/day/2027-03-01');
  expect(getTitles()).toEqual(['Pay rent']);
  release();
});

test.each(['Walk', 'Buy stamps'])('ticking %s takes at most 8 round trips', async (name) => {
  await user.launch();
  await addHabit(user, 'Walk');
  await addQuickTask(user, 'Buy stamps');
  await user.launch();
  await user.wait(3000);
  await user.wait(3000);
  disk.trips = 0;
  await user.tap(name, 'checkbox');
  await user.wait(200);
  await user.seesChecked(name);
  expect(disk.trips).toBeLessThanOrEqual(8);
});

test('a tick that is still being stored does not show on the next day', async () => {
  await user.launch('/day/2027-03-11');
  await addHabit(user, 'Walk');
  await addQuickTask(user, 'Call');
  await user.tap('Back to today');
  await addQuickTask(user, 'Bake');
  const release = holdDisk();
  await user.tap('Walk', 'checkbox');
  await user.tap('Bake', 'checkbox');
  expect(getTitles({ checked: true })).toEqual(['Walk', 'Bake']);
  await user.tap(/^Thursday/, 'radio');
  expect(getTitles({ checked: false })).toEqual(['Walk', 'Call']);
  release();
});
