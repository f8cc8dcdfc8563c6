import { useKeepAwake } from 'expo-keep-awake';

import { journal } from '../journeys/journal';
import { user } from '../support/phoneUser';
import { disk } from '../support/sqlite';

test.each(Object.entries(journal))('%s', (_name, journey) => journey(user));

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
