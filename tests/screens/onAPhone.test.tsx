// What phones do and browsers don't, on stand-ins that follow the libraries' native source.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import { addQuickTask } from '../journeys/steps/planner';
import { phone, simulated } from '../support/phone';
import { user } from '../support/phoneUser';
import { disk } from '../support/sqlite';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

const isAndroid = Platform.OS === 'android';

describe('the splash', () => {
  beforeEach(() => jest.mocked(SplashScreen.hide).mockClear());

  test('stays until Today has its tasks', async () => {
    let release;
    const slowDisk = new Promise((resolve) => (release = resolve));
    disk.gate = async (sql) => void (/^select .* from "tasks"/.test(sql) && (await slowDisk));
    await user.launch();
    await user.wait(1000);
    expect(SplashScreen.hide).not.toHaveBeenCalled();
    release();
    await user.field('New task');
    await user.eventually(() => expect(SplashScreen.hide).toHaveBeenCalled());
  });

  test.each([
    ['a link to another screen', '/anniversaries', null],
    ['a link that leads nowhere', '/nowhere', null],
    ['a screen that can’t be read', '/', (sql) => /^select .* from "tasks"/.test(sql)],
    ['a database that won’t open', '/', () => true]
  ])('leaves after %s', async (_name, address, failing) => {
    const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
    disk.failing = failing;
    await user.launch(address);
    await user.eventually(() => expect(SplashScreen.hide).toHaveBeenCalled());
    quiet.mockRestore();
  });
});

// React Native leaves out views that only lay out. Giving one of them these props brings it back,
// which moves its children to another parent: on Android, fields lose the focus and screens detach.
test('a view that is hidden or stops taking taps can’t be collapsed', async () => {
  const last = new WeakMap();
  const toggled = new Set();
  const watch = setInterval(() => {
    for (const view of screen.container.queryAll(({ type }) => type === 'View')) {
      const { style, pointerEvents, 'aria-hidden': isHidden } = view.props;
      const takesNoTap = (pointerEvents ?? StyleSheet.flatten(style)?.pointerEvents) === 'none';
      const now = `${!!isHidden} ${takesNoTap}`;
      if ((last.get(view) ?? now) !== now) toggled.add(view.props);
      last.set(view, now);
    }
  }, 10);
  await user.launch();
  await addQuickTask(user, 'Post the letter');
  await user.followLink('/day/2028-01-01');
  await user.tap('Add task');
  await user.type('Title', 'Half a thought');
  await user.tap('Close');
  await user.tap('Keep editing');
  clearInterval(watch);
  expect(toggled.size).toBeGreaterThan(0);
  const collapsible = [...toggled].filter(({ collapsable }) => collapsable !== false);
  expect(collapsible.map(({ className, style }) => ({ className, style }))).toEqual([]);
});

test('a refused calendar question leads to Settings once the phone stops asking', async () => {
  simulated.state.promptAnswer = 'refuse';
  phone.addCalendar({ title: 'Family' });
  await user.launch('/settings/calendars');
  await user.tap('Allow calendar access');
  if (isAndroid) await user.tap('Allow calendar access');
  await user.counts('button', 'Allow calendar access', 0);
  await user.tap(/Open Settings/i);
  await user.background();
  phone.setPermission('granted');
  await user.foreground();
  await user.counts('switch', /^Family/, 1);
});

(isAndroid ? describe : describe.skip)('on Android', () => {
  const backListeners = new Set<() => boolean>();

  async function pressBack() {
    await act(async () => void [...backListeners].reverse().some((listener) => listener()));
    await user.wait(100);
  }

  beforeEach(() => {
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, listener) => {
      backListeners.add(listener);
      return { remove: () => backListeners.delete(listener) };
    });
  });

  test('Back closes a menu, and leaves the sheet under it open', async () => {
    // A menu starts to listen once it has been measured.
    View.prototype.measureInWindow.mockImplementation((report) => report(0, 0, 100, 100));
    await user.launch('/event/new?date=2027-03-10');
    await user.tap(/^Repeat/);
    await user.counts('menuitem', 'Weekly', 1);
    await pressBack();
    await user.counts('menuitem', 'Weekly', 0);
    await user.counts('button', 'Save', 1);
    View.prototype.measureInWindow.mockReset();
  });

  test('Back saves an entry at once, though its field is not blurred', async () => {
    await user.launch('/journal/2027-03-10/evening');
    await user.type('What went well today?', 'The walk');
    await pressBack();
    await user.launch('/journal/2027-03-10/evening');
    await user.seesValue('What went well today?', 'The walk');
  });

  test('a date dialog opens once on the chosen date, and says so if it can’t', async () => {
    const open = jest.mocked(DateTimePickerAndroid.open).mockClear();
    await user.launch('/event/new?date=2027-03-28');
    await user.tap('Starts');
    await user.type('Title', 'Picnic');
    expect(open.mock.calls).toMatchObject([
      [{ mode: 'date', value: new Date('2027-03-28T12:00') }]
    ]);
    await act(async () => open.mock.lastCall[0].onError(new Error('No activity')));
    await user.sees('The picker didn’t open. Try again.');
  });
});
