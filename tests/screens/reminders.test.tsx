import { act } from '@testing-library/react-native';

import { reminders } from '../journeys/reminders';
import { tapNotification } from '../support/notifications';
import { phone } from '../support/phone';
import { user } from '../support/phoneUser';

test.each(Object.entries(reminders))('%s', (_name, journey) => journey(user));

test('tapping a reminder opens its screen, also from a cold start', async () => {
  tapNotification('review:2027-03:goals');
  await user.launch();
  await user.sees('What do you want to achieve in March?');
  await act(async () => tapNotification('anniversary:any:2027'));
  await user.counts('button', 'Add anniversary', 1);
  await user.launch();
  await user.counts('button', 'Add anniversary', 0);
});

test('reminders that the system dropped are set again on return, in the new zone', async () => {
  phone.setNotificationPermission('granted');
  await user.launch();
  await user.wait(1500);
  expect(phone.reminders()[0].fireAt).toBe('2027-04-01T07:00:00.000Z');
  await user.background();
  globalThis.setTimeZone('Asia/Tokyo');
  await user.foreground();
  await user.wait(1500);
  expect(phone.reminders()[0].fireAt).toBe('2027-04-01T00:00:00.000Z');
});
