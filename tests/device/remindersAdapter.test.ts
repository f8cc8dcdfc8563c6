import { reminders } from '@/device/reminders';

import { phone, simulated } from '../support/phone';

const isIos = simulated.platform === 'ios';
const inAnHour = () => new Date(Date.now() + 3_600_000);

test('a reminder waits only once permission is granted, and its id replaces it', async () => {
  expect(await reminders.schedule('task', inAnHour(), 'Call', '')).toBe('denied');
  expect(await reminders.requestPermission()).toBe('granted');
  await reminders.schedule('task', inAnHour(), 'Call', '');
  await reminders.schedule('task', inAnHour(), 'Write', '');
  expect(phone.reminders()).toMatchObject([{ id: 'task', title: 'Write' }]);
  await reminders.cancel('task');
  expect(await reminders.listIds()).toEqual([]);
});

test('after one refusal Android can be asked again, and iOS cannot', async () => {
  simulated.state.promptAnswer = 'refuse';
  expect(await reminders.requestPermission()).toBe(isIos ? 'denied' : 'undetermined');
  expect(await reminders.requestPermission()).toBe('denied');
});

test('only Android has to ask for exact times', async () => {
  simulated.state.promptAnswer = 'refuse';
  expect([await reminders.canBeExact(), await reminders.requestExact()]).toEqual([isIos, isIos]);
  simulated.state.promptAnswer = 'allow';
  expect([await reminders.requestExact(), await reminders.canBeExact()]).toEqual([true, true]);
});

test('each tap is reported once, the one that launched the app included', () => {
  const listener = jest.fn();
  phone.tapReminder('first');
  const stop = reminders.onTap(listener);
  phone.tapReminder('second');
  stop();
  reminders.onTap(listener)();
  expect(listener.mock.calls).toEqual([['first'], ['second']]);
});
