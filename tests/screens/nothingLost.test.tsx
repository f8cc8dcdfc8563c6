import { act, fireEvent, screen } from '@testing-library/react-native';
import { useSyncExternalStore } from 'react';
import { Dimensions, StyleSheet, useColorScheme } from 'react-native';

import { user } from '../support/phoneUser';
import { disk, failWrites } from '../support/sqlite';

const FIRST = 'How are you arriving this morning?';
const MORNING = '/journal/2027-03-10/morning';

const stored = () =>
  disk.rows("select date, answers ->> '$[0].answer' as text from journalEntries order by date");

test('text is saved a second after typing stops, and viewing saves nothing', async () => {
  await user.launch(MORNING);
  await user.type(FIRST, 'Slowly');
  await user.wait(900);
  expect(stored()).toEqual([]);
  await user.wait(200);
  expect(stored()).toEqual([{ date: '2027-03-10', text: 'Slowly' }]);

  await user.setClock('2027-03-12T09:00');
  await user.launch(MORNING);
  failWrites();
  await user.wait(6000);
  await user.seesNo(/Backfilled|Couldn’t save/);
});

test('text goes to its own entry when the user leaves by a link or the date strip', async () => {
  await user.launch(MORNING);
  await user.type(FIRST, 'The tenth');
  await user.followLink('/journal/2027-03-11/morning');
  await user.seesValue(FIRST, '');
  await user.type(FIRST, 'The eleventh');
  await user.followLink('/settings');
  await user.tap('Today', 'tab');
  await user.tap(/^Friday/, 'radio');
  await user.tap('Morning check-in');
  await user.seesValue(FIRST, '');
  await user.kill();
  expect(stored()).toEqual([
    { date: '2027-03-10', text: 'The tenth' },
    { date: '2027-03-11', text: 'The eleventh' }
  ]);
});

test('a minute of unbroken dictation is saved along the way, each word once', async () => {
  await user.launch(MORNING);
  const words = [];
  for (let step = 1; step <= 120; step++) {
    words.push(`word${step}`);
    await user.type(FIRST, words.join(' '));
    await user.wait(500);
    expect(step - (stored()[0]?.text.split(' ').length ?? 0)).toBeLessThanOrEqual(10);
  }
  await user.wait(1000);
  expect(stored()[0].text).toBe(words.join(' '));
  expect((await user.field(FIRST)).props).toMatchObject({ defaultValue: '' });
  expect((await user.field(FIRST)).props.value).toBeUndefined();
});

test('a failed save keeps the text, also after leaving, until Retry works', async () => {
  await user.launch(MORNING);
  failWrites();
  await user.type(FIRST, 'Precious');
  await user.sees('storage is full');
  await user.tap('Back');
  await user.sees('Some writing isn’t saved');
  await user.tap('Morning check-in');
  await user.seesValue(FIRST, 'Precious');
  disk.failing = null;
  await user.tap('Retry');
  await user.sees('Saved');
  expect(stored()).toEqual([{ date: '2027-03-10', text: 'Precious' }]);
});

test('text over the limit is refused at once and never cut', async () => {
  await user.launch(MORNING);
  await user.type(FIRST, 'a'.repeat(100_002));
  expect(screen.getByText('2 characters too long to save.')).toBeOnTheScreen();
  await user.sees('over the limit of 100,000');
  expect(stored()).toEqual([]);
  await user.type(FIRST, 'a'.repeat(100_000));
  await user.sees(/^Saved/);
  expect(stored()[0].text).toHaveLength(100_000);
});

test('one answer over the limit keeps what it had, and the others go on saving', async () => {
  const answers = () =>
    JSON.parse(disk.rows('select answers from journalEntries')[0].answers).map(
      ({ answer }) => answer
    );
  await user.launch(MORNING);
  await user.type(FIRST, 'Short');
  await user.sees(/^Saved/);
  await user.type(FIRST, 'a'.repeat(100_001));
  await user.type('What are you glad of, however small?', 'Toast');
  await user.sees('over the limit of 100,000');
  expect(answers()).toEqual(['Short', 'Toast', '']);
  await user.seesNo(/^Saved/);
  await user.tap('Back');
  await user.tap('Morning check-in, written');
  await user.sees('1 character too long');
});

test('an emoji is one character, on the screen and in storage', async () => {
  await user.launch(MORNING);
  await user.type(FIRST, '🎂'.repeat(100_000));
  await user.sees(/^Saved/);
  await user.seesNo('too long');
  await user.type(FIRST, '🎂'.repeat(100_003));
  await user.sees('3 characters too long');
  await user.sees('over the limit of 100,000');
  await user.seesNo(/^Saved/);
  expect(stored()[0].text).toHaveLength(200_000);
});

describe('React Native gives a field its text prop again when its look changes', () => {
  const screenSize = Dimensions.get('window');
  const schemeListeners = new Set();
  let scheme;

  const setFontScale = (fontScale) =>
    act(async () => Dimensions.set({ window: { ...screenSize, fontScale } }));

  beforeEach(() => {
    scheme = 'light';
    jest.mocked(useColorScheme).mockImplementation(function useScheme() {
      return useSyncExternalStore(
        (listener) => {
          schemeListeners.add(listener);
          return () => schemeListeners.delete(listener);
        },
        () => scheme
      );
    });
  });
  afterEach(() => setFontScale(screenSize.fontScale));

  const changes = {
    async 'dark mode'() {
      scheme = 'dark';
      await act(async () => schemeListeners.forEach((listener) => listener()));
    },
    'a new text size': () => setFontScale(1.6),
    async 'a lock'() {
      await user.tap('Pause');
      await user.tap('Resume');
    }
  };

  test.each([
    ['dark mode', MORNING, FIRST],
    ['a new text size', MORNING, FIRST],
    ['dark mode', '/free-write', /./],
    ['a lock', '/free-write', /./]
  ])('%s at %s keeps the text and the caret', async (change, address, name) => {
    const selection = { start: 3, end: 3 };
    await user.launch(address);
    await fireEvent(await user.field(name), 'focus');
    await user.type(name, 'One two');
    await fireEvent(await user.field(name), 'selectionChange', { nativeEvent: { selection } });
    await changes[change]();

    const { props } = await user.field(name);
    await user.type(name, `${props.value ?? props.defaultValue} three`);
    await user.wait(1100);
    expect(
      disk.rows('select folded from journalEntries union select folded from freeWrites')
    ).toEqual([{ folded: 'one two three' }]);
    expect(props).toMatchObject({ autoFocus: true, selection });
    expect(StyleSheet.flatten(props.style).color).toBe(scheme === 'dark' ? '#FFFFFF' : '#111114');
    expect((await user.field(name)).props.selection).toBeUndefined();
  });
});

test('Done saves at once, though a phone does not blur the field for it', async () => {
  await user.launch(MORNING);
  await user.type(FIRST, 'Last word');
  await user.type('New task', 'Half typed');
  await user.tap('Done');
  await user.kill();
  expect(stored()).toEqual([{ date: '2027-03-10', text: 'Last word' }]);
  expect(disk.rows('select title, date from tasks')).toEqual([
    { title: 'Half typed', date: '2027-03-10' }
  ]);
});

test('pasted text is not cut at a NUL', async () => {
  await user.launch(MORNING);
  await user.tap('Add notes');
  await user.type('Notes', 'From a PDF\0 and the rest');
  await user.sees('Saved');
  await user.launch(MORNING);
  await user.seesValue('Notes', 'From a PDF\ufffd and the rest');
  await user.launch('/history?q=the rest');
  await user.sees('1 day');
});

test('a screen that throws shows a way out and saves what was typed', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await user.launch(MORNING);
  await user.type(FIRST, 'Before');
  disk.failing = (sql) => sql.startsWith('select');
  await user.sees('This screen hit a problem');
  disk.failing = null;
  await user.tap('Go to today');
  await user.tap('Morning check-in, written');
  await user.seesValue(FIRST, 'Before');
  jest.mocked(console.error).mockRestore();
});

test('Today rolls over at midnight while an open entry keeps its date', async () => {
  await user.setClock('2027-03-10T23:59:30');
  await user.launch();
  await user.tap('Morning check-in');
  await user.wait(60_000);
  await user.type(FIRST, 'Still the tenth');
  await user.tap('Back');
  await user.sees('11 March · Today');
  expect(stored()).toEqual([{ date: '2027-03-10', text: 'Still the tenth' }]);
});
