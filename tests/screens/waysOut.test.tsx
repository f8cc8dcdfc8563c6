import { act } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform, ScrollView, TextInput } from 'react-native';

import { user } from '../support/phoneUser';
import { disk } from '../support/sqlite';

const backListeners = [];

async function pressBack() {
  await act(async () => void [...backListeners].reverse().some((listener) => listener()));
  await user.wait(100);
}

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, listener) => {
    backListeners.push(listener);
    return { remove: () => backListeners.splice(backListeners.indexOf(listener), 1) };
  });
});

(Platform.OS === 'android' ? test : test.skip)(
  'Android’s Back closes a sheet, and asks first when it has changes',
  async () => {
    await user.launch('/calendar/2027-03');
    await user.tap('Add event');
    await user.counts('button', 'Save', 1);
    await pressBack();
    await user.counts('button', 'Save', 0);

    await user.tap('Add event');
    await user.type('Title', 'Picnic');
    await pressBack();
    await user.sees('Discard your changes?');
    await pressBack();
    await user.seesValue('Title', 'Picnic');
  }
);

test.each([
  ['/', 'Add task', 'Title'],
  ['/', 'Add habit', 'Name'],
  ['/', 'Add day label', 'Day label'],
  ['/calendar', 'Add event', 'Title'],
  ['/reviews', 'Add goal', 'Plan'],
  ['/anniversaries', 'Add anniversary', 'Name'],
  ['/settings/people', 'Add person', 'Name'],
  ['/settings/prompts', 'Add prompt: morning', 'Prompt']
])(
  'closing the editor behind %s “%s” asks before it loses anything',
  async (path, button, field) => {
    await user.launch(path);
    await user.tap(button);
    await user.type(field, 'Half a thought');
    await user.tap('Close');
    await user.tap('Keep editing');
    await user.seesValue(field, 'Half a thought');
  }
);

test('when the keyboard opens, a sheet scrolls to the field being typed in', async () => {
  await user.launch('/anniversaries');
  const listen = jest.spyOn(Keyboard, 'addListener');
  await user.tap('Add anniversary');
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValueOnce({ measureLayout: (_within, report) => report(0, 400) });
  listen.mock.calls.find(([name]) => name === 'keyboardDidShow')[1]();
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 344 });
});

test('a screen that throws offers a way out, and what was typed is kept', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  await user.launch('/journal/2027-03-10/evening');
  await user.type('What went well today?', 'One');
  disk.failing = (sql) => /^select .* from "journalEntries"/s.test(sql);
  await user.sees('This screen hit a problem');
  disk.failing = null;
  await user.tap('Go to today');
  await user.tap('Evening reflection, written');
  await user.seesValue('What went well today?', 'One');
  quiet.mockRestore();
});
