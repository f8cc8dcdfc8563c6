import { act } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { reviewsAndWriting } from '../journeys/reviewsAndWriting';
import { tapNotification } from '../support/notifications';
import { phone } from '../support/phone';
import { user } from '../support/phoneUser';
import { disk } from '../support/sqlite';

test.each(Object.entries(reviewsAndWriting))('%s', (_name, journey) => journey(user));

test('review text that is typed just before a kill in the background is kept', async () => {
  await user.launch('/reviews/2027-03');
  await user.type('What went well in February?', 'The snow day');
  await user.background();
  await user.launch('/reviews/2027-03');
  await user.seesValue('What went well in February?', 'The snow day');
});

test('the wheel shows the previous one behind it', async () => {
  await user.setClock('2027-04-01T09:00');
  await user.launch('/reviews/2027-Q2?step=wheel');
  await user.type('Health', '4');
  await user.seesNo('dashed');
  await user.setClock('2027-07-01T09:00');
  await user.launch('/reviews/2027-Q3?step=wheel');
  await user.sees('Health (was 4)');
  await user.sees('The dashed shape is your last wheel');
});

test('a free write that is killed with no warning keeps its time to within five seconds', async () => {
  await user.launch('/free-write');
  await user.type(/./, 'Then I sat and thought');
  expect(useKeepAwake).toHaveBeenCalled();
  await user.wait(300_000);
  await user.launch('/free-write');
  await user.sees(/^15:0[0-5]$/);
  await user.counts('button', 'Finish', 1);
  await user.tap('Resume');
  await user.seesValue(/./, 'Then I sat and thought');
});

test('a free write that is left blank stores nothing', async () => {
  await user.launch('/free-write');
  await user.wait(30_000);
  await user.tap('Back');
  expect(disk.rows('select * from freeWrites')).toEqual([]);
});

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
