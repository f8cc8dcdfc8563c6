// Drives the whole app under jest as a user would. The browser has a twin with the same methods.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Linking, Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';

import App from '../../app/App';
import { files } from './files';
import { phone } from './phone';
import { disk } from './sqlite';

const appStateListeners = new Set<(state: string) => void>();
const linkListeners = new Set<(link: { url: string }) => void>();
let isRunning = false;

function subscribeWith(listeners) {
  return (type, listener) => {
    if (type === 'change' || type === 'url') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
}

async function wait(ms: number) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

/** Lets queries, effects and transitions run, in less time than an autosave waits. */
async function settle() {
  for (let round = 0; round < 4; round++) await wait(10);
}

async function eventually<Result>(check: () => Result | Promise<Result>): Promise<Result> {
  for (let tries = 0; ; tries++) {
    try {
      return await check();
    } catch (error) {
      if (tries === 20) throw new Error(`${error.message}\nOn screen: ${describeScreen()}`);
      await wait(100);
    }
  }
}

function describeScreen() {
  return screen
    .queryAllByText(/\w/)
    .map(({ children }) => children.filter((child) => typeof child === 'string').join(''))
    .join(' | ');
}

function theOnly(elements, description: string) {
  if (elements.length !== 1) throw new Error(`Found ${elements.length} of: ${description}`);
  return elements[0];
}

function find(role: string, name: string | RegExp, group?: string) {
  return eventually(() => {
    const candidates = screen.queryAllByRole(role, { name });
    const inGroup = group
      ? candidates.filter((each) => each.parent.props['aria-label'] === group)
      : candidates;
    return theOnly(inGroup, `${role} ${name}`);
  });
}

function field(name: string) {
  return eventually(() => {
    const inputs = screen.queryAllByLabelText(name).filter(({ type }) => type === 'TextInput');
    return theOnly(inputs, `field ${name}`);
  });
}

async function kill() {
  if (!isRunning) return;
  // A killed app runs no clean-up, so it loses its database first.
  disk.crash();
  await screen.unmount();
  await settle();
  isRunning = false;
}

async function setAppState(state: string) {
  AppState.currentState = state;
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
  await settle();
}

export const user = {
  wait,
  eventually,
  kill,
  find,
  field,
  /** Plays the family, or the phone's settings. */
  phone: (method: string, ...args) => act(async () => phone[method](...args)),
  async setClock(localTime: string) {
    jest.setSystemTime(new Date(localTime));
  },
  /** Launches the app afresh at an address. */
  async launch(path = '/') {
    await kill();
    jest.mocked(Linking.getInitialURL).mockResolvedValue(`guidedjournal:/${path}`);
    AppState.currentState = 'active';
    await render(<App />);
    isRunning = true;
    await settle();
  },
  async reinstall() {
    await kill();
    disk.wipe();
    createMMKV().clearAll();
  },
  async exportBackup() {
    files.shared = null;
    await user.tap('Export backup');
    await user.sees('Your backup was made');
    return files.shared.text;
  },
  async importBackup(text: string) {
    files.toPick = { bytes: Buffer.from(text) };
    await user.tap('Import backup');
  },
  /** No text area takes typing. */
  async seesLocked() {
    const open = () =>
      screen.queryAllByLabelText(/./).filter(({ props }) => props.multiline && !props.readOnly);
    await eventually(() => expect(open()).toHaveLength(0));
  },
  async followLink(path: string) {
    await act(async () =>
      linkListeners.forEach((listener) => listener({ url: `guidedjournal:/${path}` }))
    );
    await settle();
  },
  background: () => setAppState('background'),
  foreground: () => setAppState('active'),
  async tap(name: string | RegExp, role = 'button', group?: string) {
    await fireEvent.press(await find(role, name, group));
    await settle();
  },
  async type(name: string, text: string) {
    await fireEvent.changeText(await field(name), text);
  },
  async pressReturn(name: string) {
    await fireEvent(await field(name), 'submitEditing');
    await settle();
  },
  /** Takes `YYYY-MM-DD` or `HH:mm`, through the platform's own kind of picker. */
  async pick(name: string, value: string) {
    const picked = new Date(value.includes(':') ? `2027-01-15T${value}` : `${value}T12:00`);
    if (Platform.OS === 'android') {
      await user.tap(name);
      await act(async () =>
        jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0].onValueChange({}, picked)
      );
    } else {
      await fireEvent(
        await eventually(() => screen.getByLabelText(name)),
        'valueChange',
        {},
        picked
      );
    }
    await settle();
  },
  async sees(text: string | RegExp) {
    await eventually(() =>
      theOnly(screen.queryAllByText(text, { exact: false }).slice(0, 1), `text ${text}`)
    );
  },
  async seesNo(text: string | RegExp) {
    await eventually(() => expect(screen.queryAllByText(text, { exact: false }).length).toBe(0));
  },
  async counts(role: string, name: string | RegExp, count: number) {
    await eventually(() =>
      expect([name, screen.queryAllByRole(role, { name }).length]).toEqual([name, count])
    );
  },
  async seesChecked(name: string | RegExp, isChecked = true, role = 'checkbox') {
    await eventually(() =>
      theOnly(
        screen.queryAllByRole(role, { name, checked: isChecked }),
        `${name}, checked ${isChecked}`
      )
    );
  },
  async seesDisabled(name: string, isDisabled = true) {
    await eventually(() =>
      theOnly(
        screen.queryAllByRole('button', { name, disabled: isDisabled }),
        `${name}, disabled ${isDisabled}`
      )
    );
  },
  async seesValue(name: string, text: string) {
    await eventually(async () => expect(await field(name)).toHaveDisplayValue(text));
  }
};

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date('2027-03-10T09:00'),
    doNotFake: ['nextTick', 'queueMicrotask']
  });
  jest.mocked(AppState.addEventListener).mockImplementation(subscribeWith(appStateListeners));
  jest.mocked(Linking.addEventListener).mockImplementation(subscribeWith(linkListeners));
});

afterEach(async () => {
  await kill();
  jest.useRealTimers();
});
