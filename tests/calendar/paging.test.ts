// How much a sync asks of the phone and the database. All events are made up.
import { getMonthRange } from '@/utils/dates';

import { allDay, app, recordCalls, setUpFamily } from '../support/calendarApp';
import { phone } from '../support/phone';
import { disk } from '../support/sqlite';

const [JUNE, JULY] = ['2027-06', '2027-07'].map(getMonthRange);

afterEach(() => jest.restoreAllMocks());

test('paging reads only dates that were not just read, and a full sync always reads', async () => {
  const { family } = await setUpFamily();
  await app.sync.run(JUNE);
  phone.addEvent(family, allDay('Fair', '2027-06-12'));
  phone.addEvent(family, allDay('Camp', '2027-07-12'));
  await app.sync.view(JULY);
  expect(await recordCalls(() => app.sync.view({ from: '2027-06-10', to: '2027-07-04' }))).toEqual(
    []
  );
  expect(await app.titles()).toEqual(['Camp']);

  await app.sync.run();
  expect(await app.titles()).toEqual(['Fair', 'Camp']);
  expect(await recordCalls(() => app.sync.view(JULY))).toContain('listEvents');
  jest.spyOn(performance, 'now').mockReturnValue(performance.now() + 61_000);
  expect(await recordCalls(() => app.sync.view(JULY))).toContain('listEvents');
});

test('an unchanged refresh of 50 series is four reads of the database, and one of each calendar', async () => {
  const { family } = await setUpFamily();
  for (let count = 0; count < 25; count++) {
    await app.add(`Ours ${count}`, '2027-06-01', family, {
      allDay: false,
      repeatUnit: 'week',
      repeatUntil: JULY.to,
      alert: 10
    });
    phone.addEvent(family, {
      ...allDay(`Theirs ${count}`, '2027-05-03'),
      repeat: { unit: 'week', interval: 1 }
    });
  }
  await app.sync.run(JUNE);
  disk.log = [];
  const calls = await recordCalls(app.sync.run);
  expect(calls.filter((name) => !name.startsWith('getCalendar'))).toEqual([
    'listEvents',
    'listEvents'
  ]);
  expect(disk.log.map(({ sql }) => sql.split(' ')[0])).toEqual(Array(4).fill('select'));
  expect(await app.events(JUNE)).toHaveLength(25 * 5 + 25 * 4);
});

test('an agenda that has run on for six years holds each event once', async () => {
  const { family } = await setUpFamily();
  const years = { from: '2027-01-01', to: '2032-12-31' };
  phone.addEvent(family, allDay('New Year', '2027-12-30', '2028-01-04'));
  phone.addEvent(family, allDay('Graduation', '2032-07-01'));
  await app.sync.run(years);
  expect(await app.titles(years)).toEqual(['New Year', 'Graduation']);
});
