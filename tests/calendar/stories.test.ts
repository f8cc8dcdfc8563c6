import * as fc from 'fast-check';

import * as locate from '@/services/calendar/locate';

import { isIos } from '../support/calendarApp';
import { playStory, WORLD_MOVES } from '../support/calendarStory';
import { USER_MOVES } from '../support/calendarStoryUser';
import { sampling } from '../support/property';

const n = fc.noBias(fc.nat(999));
const kinds = [...USER_MOVES, ...USER_MOVES, ...WORLD_MOVES];
const interruption = fc.record({
  kind: fc.constantFrom(...kinds, ...Array(10).fill('kill')),
  n,
  at: fc.noBias(fc.integer({ min: 1, max: 70 }))
});
const move = fc.oneof(
  { weight: 2, arbitrary: fc.record({ kind: fc.constantFrom(...kinds), n }) },
  {
    weight: 1,
    arbitrary: fc.record({
      kind: fc.constant('sync'),
      n,
      interruptions: fc.array(interruption, { maxLength: 4 })
    })
  }
);
const stories = fc.asyncProperty(
  fc.array(move, { minLength: 5, maxLength: 40, size: 'max' }),
  // Whether every lookup by id misses.
  isIos ? fc.boolean() : fc.constant(false),
  playStory
);

const HOUR_MS = 3_600_000;

// A slow write still yields to everything else, but nobody waits three seconds for it.
beforeEach(() =>
  jest.spyOn(globalThis, 'setTimeout').mockImplementation((work) => setImmediate(work))
);
afterEach(() => jest.restoreAllMocks());

test(
  'whatever happens, each surviving event ends up once on the phone, as it was meant to be',
  () => fc.assert(stories, sampling(100)),
  HOUR_MS
);

describe('the stories notice', () => {
  const playUntilFailure = () => fc.assert(stories, { ...sampling(300), endOnFailure: true });

  test('a missing marker search', async () => {
    jest.spyOn(locate, 'search').mockResolvedValue({ kind: 'gone' });
    await expect(playUntilFailure()).rejects.toThrow('Property failed');
  });

  test('a failed read that is taken for deletion', async () => {
    const { listLiveEvents } = locate;
    jest
      .spyOn(locate, 'listLiveEvents')
      .mockImplementation(async (...args) => (await listLiveEvents(...args)) ?? []);
    await expect(playUntilFailure()).rejects.toThrow('Property failed');
  });
});
