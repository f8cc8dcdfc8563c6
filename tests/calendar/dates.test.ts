import { DateTime } from 'luxon';

import { getMonthRange } from '@/utils/dates';
import { followPhoneZone } from '@/utils/timeZone';

import { allDay, app, describeOnEachPhone, setUpFamily } from '../support/calendarApp';
import { phone } from '../support/phone';
import { hasSharedData, readSharedData } from '../support/sharedData';

const ZONES = [
  'Pacific/Pago_Pago',
  'UTC',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Europe/Berlin',
  'America/Santiago',
  'Asia/Jerusalem',
  'America/New_York'
];

// The first three cross a clock change in Berlin or in Santiago, where that day has no midnight.
const SPANS = [
  ['2027-03-27', '2027-03-29'],
  ['2027-09-04', '2027-09-05'],
  ['2027-10-31', '2027-10-31'],
  ['2026-09-24', '2026-09-24'],
  ['2027-07-31', '2027-07-31']
];

const spansInApp = async () => (await app.events()).map(({ from, to }) => [from, to]);
const spansOnPhone = () => phone.events().map(({ start, end }) => [start, end]);

describeOnEachPhone(() =>
  describe.each(ZONES)('23: all-day events in %s', (zone) => {
    test.each(SPANS)('%s to %s is written, read and kept after travel', async (start, end) => {
      globalThis.setTimeZone(zone);
      const { family } = await setUpFamily();
      await app.add('Mine', start, family, { endDate: end });
      phone.addEvent(family, allDay('Theirs', start, end));
      const both = [
        [start, end],
        [start, end]
      ];
      await app.view(start.slice(0, 7));
      expect([await spansInApp(), spansOnPhone()]).toEqual([both, both]);
      globalThis.setTimeZone(
        zone === 'Pacific/Kiritimati' ? 'Pacific/Pago_Pago' : 'Pacific/Kiritimati'
      );
      await app.sync.run();
      expect([await spansInApp(), spansOnPhone()]).toEqual([both, both]);
    });

    test('switching to times and back keeps the day', async () => {
      globalThis.setTimeZone(zone);
      const { family } = await setUpFamily();
      await app.add('Trip', '2027-06-10', family);
      await app.view('2027-06');
      await app.edit('Trip', { allDay: false, startTime: '15:30', endTime: '16:00' });
      await app.sync.run();
      expect(phone.events()[0]).toMatchObject({
        allDay: false,
        start: new Date('2027-06-10T15:30').toISOString(),
        end: new Date('2027-06-10T16:00').toISOString()
      });
      await app.edit('Trip', { allDay: true });
      await app.sync.run();
      expect(spansOnPhone()).toEqual([['2027-06-10', '2027-06-10']]);
    });
  })
);

test('a timed event keeps its instant after travel, even before any refresh', async () => {
  const { family } = await setUpFamily();
  await app.add('Call', '2027-06-10', family, {
    allDay: false,
    startTime: '20:00',
    endTime: '21:00'
  });
  globalThis.setTimeZone('Pacific/Auckland');
  followPhoneZone();
  expect(await app.events({ from: '2027-06-11', to: '2027-06-11' })).toMatchObject([
    { startTime: '06:00' }
  ]);
  await app.sync.run();
  expect(phone.events()[0].start).toBe('2027-06-10T18:00:00.000Z');
});

(hasSharedData ? test : test.skip).each([
  'America/Los_Angeles',
  'Europe/Berlin',
  'Pacific/Auckland'
])('all 781 public occurrences fall on the right days in %s', async (zone) => {
  globalThis.setTimeZone(zone);
  await setUpFamily();
  const expected = [];
  for (const [title, events] of Object.entries(
    JSON.parse(readSharedData('calendars.json').toString())
  )) {
    const id = phone.addCalendar({ title });
    await app.choose(id);
    for (const event of events) {
      phone.addEvent(id, event);
      const dateAt = (time) => DateTime.fromMillis(time, { zone }).toISODate();
      const [start, end] = [Date.parse(event.start), Date.parse(event.end)];
      const [from, to] = event.allDay
        ? [event.start, event.end]
        : [dateAt(start), dateAt(Math.max(start, end - 1))];
      expected.push({ title: event.title.trim() || 'Untitled', from, to });
    }
  }
  expect(expected).toHaveLength(781);

  const describeAll = (events) =>
    events.map(({ title, from, to }) => `${from} ${to} ${title}`).sort();
  // One row stands for an event that several calendars have.
  const listShown = async (range) =>
    (await app.events(range)).flatMap((event) => event.calendars.map(() => event));
  for (const month of new Set(
    expected.flatMap(({ from, to }) => [from.slice(0, 7), to.slice(0, 7)])
  )) {
    const range = getMonthRange(month);
    await app.sync.run(range);
    expect(describeAll(await listShown(range))).toEqual(
      describeAll(expected.filter(({ from, to }) => from <= range.to && to >= range.from))
    );
  }
  expect(await listShown({ from: '1900-01-01', to: '2100-01-01' })).toHaveLength(781);
});
