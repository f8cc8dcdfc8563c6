import * as fc from 'fast-check';
import { Linking } from 'react-native';

import { deviceCalendar } from '@/device/deviceCalendar';
import { NeedsHandOver } from '@/lib/deviceErrors';
import { addDays, getLocalDate, getLocalTime, listDates } from '@/utils/dates';

import { listCalls } from '../support/nativeCalls';
import { phone, simulated } from '../support/phone';
import { anyDate, sampling } from '../support/property';

const isIos = simulated.platform === 'ios';
const [onIos, onAndroid] = isIos ? [test, test.skip] : [test.skip, test];
const WEEKLY = { unit: 'week', interval: 1, until: null };

let family;

const at = (date, time) => new Date(`${date}T${time}`).toISOString();
const timed = (date) => ({ allDay: false, start: at(date, '16:00'), end: at(date, '17:00') });
const allDay = (date) => ({ allDay: true, start: date, end: date });
const dateOf = ({ when }) => (when.allDay ? when.start : getLocalDate(new Date(when.start)));
const list = (from, to = from) => deviceCalendar.listEvents(family, from, to);
const listMarch = async () => (await list('2027-03-01', '2027-03-31')).map(dateOf);
const on = async (date) => (await list(date)).at(-1);
const create = (when, repeat) =>
  deviceCalendar.createEvent(family, { title: 'Swim', notes: '', when, repeat });

beforeEach(() => {
  phone.setPermission('granted');
  family = phone.addCalendar({ title: 'Family' });
});

test.each(['Pacific/Pago_Pago', 'Europe/Berlin', 'Asia/Kathmandu', 'Pacific/Kiritimati'])(
  'in %s a series is one event that keeps its time of day and includes its last date',
  (zone) => {
    globalThis.setTimeZone(zone);
    simulated.state.quirks.localDigits = true;
    const cases = [
      anyDate('2027-02-01', 330),
      fc.integer({ min: 1, max: 9 }),
      fc.nat(9),
      fc.boolean()
    ];
    const property = fc.asyncProperty(...cases, async (first, interval, more, isAllDay) => {
      simulated.state.events = [];
      const dates = listDates(first, more * interval + 1).filter((_, day) => !(day % interval));
      const repeat = { unit: 'day', interval, until: dates.at(-1) };
      const id = await create((isAllDay ? allDay : timed)(first), repeat);
      expect(phone.events()).toMatchObject([{ repeat }]);
      const listed = await list(addDays(first, -20), addDays(first, 120));
      expect(listed).toMatchObject(
        dates.map((date) => ({ seriesId: id, repeat, when: (isAllDay ? allDay : timed)(date) }))
      );
    });
    return fc.assert(property, sampling(25));
  }
);

test('a series stays in its own zone after travel', async () => {
  await create(timed('2027-03-24'), WEEKLY);
  globalThis.setTimeZone('Asia/Tokyo');
  const listed = await list('2027-03-24', '2027-04-01');
  expect(listed.map(({ when }) => getLocalTime(new Date(when.start)))).toEqual(['00:00', '23:00']);
});

test('an all-day series with no end is saved, reads as endless, and skips months without its day', async () => {
  const repeat = { unit: 'month', interval: 1, until: null };
  await create(allDay('2027-01-31'), repeat);
  const listed = await list('2047-01-01', '2047-05-31');
  expect(listed.map(dateOf)).toEqual(['2047-01-31', '2047-03-31', '2047-05-31']);
  expect(listed[0].repeat).toEqual(repeat);
});

onAndroid('a series that far listings leave out is still found by its id', async () => {
  simulated.state.quirks.losesEndedSeries = true;
  const id = await create(timed('2027-03-03'), { ...WEEKLY, until: '2027-12-31' });
  expect(await list('2027-09-01')).toEqual([]);
  const ref = { id, calendarId: family, when: timed('2027-09-01') };
  expect((await deviceCalendar.findEvent(ref)).kind).toBe('found');
});

describe.each([false, true])('when iOS’s lookup by id misses: %s', (lookupMisses) => {
  let id;

  beforeEach(async () => {
    simulated.state.quirks = { lookupMisses };
    id = await create(timed('2021-03-03'), WEEKLY);
  });

  test('a lookup from any date answers with the first', async () => {
    const { event } = await deviceCalendar.findEvent(await on('2027-03-17'));
    expect(event).toMatchObject({ when: timed('2021-03-03'), repeat: WEEKLY });
  });

  test('an edit from a later date reaches the whole series, past a year of skipped dates', async () => {
    for (const { when } of await list('2026-01-01', '2027-01-31'))
      phone.removeEvent(id, when.start);
    const changes = { title: 'Dive', alert: { from: null, to: 30 } };
    await deviceCalendar.updateEvent(await on('2027-03-17'), changes, 'series');
    expect(phone.events()).toMatchObject([{ title: 'Dive', alarms: [30], ...timed('2021-03-03') }]);
    expect(await list('2026-01-01', '2026-12-31')).toEqual([]);
  });

  test('a changed date belongs to its series, and leads to all of it', async () => {
    phone.editEvent(id, { title: 'Gala', ...timed('2027-03-18') }, at('2027-03-17', '16:00'));
    expect(await list('2027-03-10', '2027-03-18')).toMatchObject([
      { title: 'Swim', seriesId: id, isChanged: false },
      { title: 'Gala', seriesId: id, isChanged: true, when: timed('2027-03-18') }
    ]);
    await deviceCalendar.deleteEvent(await on('2027-03-18'), 'series');
    expect(phone.events()).toEqual([]);
  });

  test('a series is deleted from a date that family has just skipped', async () => {
    const occurrence = await on('2027-03-17');
    phone.removeEvent(id, occurrence.when.start);
    await deviceCalendar.deleteEvent(occurrence, 'series');
    expect(phone.events()).toEqual([]);
  });

  test('a write that the library can’t make safely is handed over, and changes nothing', async () => {
    const ref = await on('2027-03-17');
    phone.editEvent(id, timed('2021-03-20'), at('2021-03-03', '16:00'));
    const before = structuredClone(simulated.state.events);
    const { updateEvent, deleteEvent } = deviceCalendar;
    const outcomes = await Promise.allSettled([
      updateEvent(ref, { title: 'Dive' }),
      deleteEvent(ref),
      updateEvent(ref, { when: timed('2027-03-18') }, 'series'),
      ...(isIos
        ? [updateEvent(ref, { title: 'Dive' }, 'series'), deleteEvent(ref, 'series')]
        : [deleteEvent(ref, 'date'), deleteEvent(ref, 'onward')])
    ]);
    expect(outcomes.map(({ reason }) => reason)).toEqual(Array(5).fill(expect.any(NeedsHandOver)));
    expect(simulated.state.events).toEqual(before);
  });

  onIos('skipping one date spares another event at the same time', async () => {
    const occurrence = await on('2027-03-17');
    phone.addEvent(family, { title: 'Dentist', ...timed('2027-03-17') });
    simulated.state.events.reverse();
    await deviceCalendar.deleteEvent(occurrence, 'date');
    await deviceCalendar.deleteEvent(occurrence, 'date');
    const titles = (await list('2027-03-10', '2027-03-24')).map(({ title }) => title);
    expect(titles).toEqual(['Swim', 'Dentist', 'Swim']);
  });

  onIos(
    'ending a series keeps the earlier dates, and ending it at the first leaves nothing',
    async () => {
      await deviceCalendar.deleteEvent(await on('2027-03-17'), 'onward');
      expect(await listMarch()).toEqual(['2027-03-03', '2027-03-10']);
      expect((await on('2027-03-10')).repeat.until).toBe('2027-03-16');
      await deviceCalendar.deleteEvent(await on('2021-03-03'), 'onward');
      expect(phone.events()).toEqual([]);
    }
  );

  onIos('the chosen occurrence opens, and can be edited there', async () => {
    const occurrence = await on('2027-03-17');
    const calls = await listCalls(() => deviceCalendar.openEvent(occurrence));
    expect(calls.at(-1)).toEqual(['openInCalendar', `${id} ${occurrence.when.start}`]);
  });

  onAndroid('the calendar app opens at the chosen date', async () => {
    await deviceCalendar.openEvent(await on('2027-03-17'));
    expect(Linking.openURL).toHaveBeenLastCalledWith(
      `content://com.android.calendar/time/${Date.parse('2027-03-17T16:00')}`
    );
  });
});
