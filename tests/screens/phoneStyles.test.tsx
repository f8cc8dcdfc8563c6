// Other tests ignore class names. Here they are compiled and applied as they are on a phone.
import { execFileSync } from 'node:child_process';

import { screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { getWarnings, registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { palettes } from '@/lib/theme';

import { addEvent } from '../journeys/steps/calendar';
import { addHabit, addQuickTask } from '../journeys/steps/planner';
import { user } from '../support/phoneUser';

const css = execFileSync('tailwindcss', ['--input', 'global.css'], {
  env: { ...process.env, NATIVEWIND_OS: Platform.OS },
  stdio: 'pipe'
}).toString();

const styleOf = ({ props }) => StyleSheet.flatten(props.style);

beforeAll(() => {
  // NativeWind registers a component that React Native has deprecated.
  const quiet = jest.spyOn(console, 'warn').mockImplementation(() => {});
  setupAllComponents();
  quiet.mockRestore();
});

beforeEach(() => registerCSS(css, { inlineRem: 16 }));

test('no class has a second meaning on phones', () => {
  const selectors = css.match(/^\.\S+(?= \{)/gm);
  expect(selectors).toEqual([...new Set(selectors)]);
});

test('a list row has a line below it and on no other side, and a tick fills its circle', async () => {
  await user.launch();
  await addQuickTask(user, 'Post the letter');
  const row = styleOf((await user.find('checkbox', 'Post the letter')).parent);
  expect(Object.entries(row).filter(([name]) => name.startsWith('border'))).toEqual([
    ['borderBottomWidth', 1],
    ['borderColor', '#C6C6CC']
  ]);

  await addHabit(user, 'Walk');
  await user.tap('Walk', 'checkbox');
  const [mark] = (await user.find('checkbox', 'Walk')).children;
  const circle = mark.children.at(-1);
  expect(styleOf(circle)).toMatchObject({ width: 44, backgroundColor: palettes.light.accent });
});

test('no screen uses a style that phones drop, and every button is 44 points high', async () => {
  await user.launch('/calendar');
  await addEvent(user, 'Picnic');
  const settings = ['habits', 'prompts', 'day-types', 'people', 'calendars', 'backup'];
  for (const address of [
    '/',
    '/journal/2027-03-10/morning',
    '/calendar',
    '/event/new',
    '/reviews/2027-03',
    '/history',
    '/history/2027-03-10',
    '/anniversaries',
    '/free-write',
    ...settings.map((page) => `/settings/${page}`)
  ]) {
    await user.launch(address);
    const heights = screen.getAllByRole('button').map((button) => styleOf(button).minHeight ?? 0);
    expect([address, Math.min(...heights)]).toEqual([address, 44]);
  }
  const dropped = [...getWarnings().values()].flat();
  expect(dropped.filter(({ property }) => !/^-(webkit|moz)-/.test(property))).toEqual([]);
});
