import { QueryObserver } from '@tanstack/react-query';

import { beginWork, openDatabase, supersedeEarlierWork } from '@/storage/database';
import { setDayLabel } from '@/storage/planner/days';
import { createReadCache, MAX_UNUSED_ANSWERS } from '@/storage/readCache';
import { getSettings } from '@/storage/settings';
import { listDates } from '@/utils/dates';

import { disk, failWrites } from '../support/sqlite';

const DATE = '2027-03-10';

let db, cache;

const getLabels = async (from, date) =>
  (await from.selectFrom('dayLabels').select('text').where('date', '=', date).execute()).map(
    ({ text }) => text
  );
const ask = (read, ...args) => cache.client.query(cache.getQuery(read, args));
const label = (text) => beginWork(db)((each) => setDayLabel(each, DATE, text));
const countAnswers = () => cache.client.getQueryCache().getAll().length;

async function countTrips(work) {
  const before = disk.trips;
  await work();
  return disk.trips - before;
}

beforeEach(async () => {
  db = await openDatabase('journal.db');
  cache = createReadCache(db);
});

test('a write outdates the answers that read its table, and no others', async () => {
  await ask(getLabels, DATE);
  await ask(getSettings);
  await label('Snow day');
  expect(await countTrips(() => ask(getSettings))).toBe(0);
  expect(await ask(getLabels, DATE)).toEqual(['Snow day']);
  expect(await countTrips(() => ask(getLabels, DATE))).toBe(0);
});

test('a write that fails outdates nothing', async () => {
  await ask(getLabels, DATE);
  failWrites();
  await expect(label('Snow day')).rejects.toThrow();
  expect(await countTrips(() => ask(getLabels, DATE))).toBe(0);
});

test('a write between two statements of a first read is not missed', async () => {
  let isFirstTry = true;
  async function getLabelsSlowly(from) {
    const labels = await getLabels(from, DATE);
    if (isFirstTry) {
      isFirstTry = false;
      await label('Snow day');
    }
    return labels;
  }
  const screen = new QueryObserver(cache.client, cache.getQuery(getLabelsSlowly, []));
  const shown = await new Promise((resolve) =>
    screen.subscribe(({ data }) => data && resolve(data))
  );
  expect(shown).toEqual(['Snow day']);
});

test('a year of browsing keeps only the latest answers, and the small tables', async () => {
  await ask(getSettings);
  const dates = listDates(DATE, 365);
  for (const date of dates) await ask(getLabels, date);
  expect(countAnswers()).toBe(MAX_UNUSED_ANSWERS + 1);
  expect(await countTrips(() => ask(getSettings))).toBe(0);
  expect(await countTrips(() => ask(getLabels, dates.at(-1)))).toBe(0);
  expect(await countTrips(() => ask(getLabels, DATE))).toBeGreaterThan(0);
});

test('an import empties the cache', async () => {
  await ask(getSettings);
  await ask(getLabels, DATE);
  await supersedeEarlierWork(db, async () => undefined);
  expect(countAnswers()).toBe(0);
});
