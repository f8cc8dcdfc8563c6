import { createCalendarAdapter } from '@/device/calendarAdapter';
import { deviceCalendar } from '@/device/deviceCalendar';

import { allDay, recordCalls, writesAmong } from '../support/calendarApp';
import { phone, simulated } from '../support/phone';

let family;

beforeEach(() => {
  phone.setPermission('granted');
  family = phone.addCalendar({ title: 'Family' });
});

test('read-only and phone-only calendars are told apart', async () => {
  const school = phone.addCalendar({ title: 'School', readOnly: true });
  simulated.state.calendars[0].local = true;
  expect(await deviceCalendar.listCalendars()).toMatchObject([
    { phoneOnly: true, writable: true },
    { phoneOnly: false, writable: false }
  ]);
  await expect(
    deviceCalendar.createEvent(school, { title: 'Trip', notes: '', when: allDay('', '2027-06-10') })
  ).rejects.toThrow('read-only');
});

test('a lookup answers found, missing or unknown', async () => {
  const id = phone.addEvent(family, allDay('Trip', '2027-06-10'));
  const kinds = [
    (await deviceCalendar.findEvent(id)).kind,
    (await deviceCalendar.findEvent('0')).kind
  ];
  phone.setPermission('denied');
  expect([...kinds, (await deviceCalendar.findEvent('0')).kind]).toEqual([
    'found',
    'missing',
    'unknown'
  ]);
});

test('a repeating event can be opened, and never written', async () => {
  const lesson = { ...allDay('Piano', '2027-06-10'), seriesId: 'piano' };
  const id = phone.addEvent(family, lesson);
  const calls = await recordCalls(async () => {
    await expect(deviceCalendar.updateEvent(id, { title: 'Flute' })).rejects.toThrow('repeats');
    await expect(deviceCalendar.deleteEvent(id)).rejects.toThrow('repeats');
    await deviceCalendar.openEvent(id, lesson);
  });
  expect([writesAmong(calls), calls.at(-1)]).toEqual([[], 'openInCalendar']);
});

test('a calendar that vanishes during a read is an error, not an empty list', async () => {
  simulated.gate = async (name) => void (name === 'listEvents' && phone.removeCalendar(family));
  await expect(deviceCalendar.listEvents(family, '2027-06-01', '2027-06-30')).rejects.toThrow(
    'not on this phone'
  );
});

test('edited occurrences count as repeating, and both spellings of cancelled are known', async () => {
  const times = {
    calendarId: 'c',
    startDate: '2027-06-10T08:00:00.000Z',
    endDate: '2027-06-10T09:00:00.000Z'
  };
  const listEvents = async () => [
    { ...times, id: '1', originalId: '9', status: 'canceled' },
    { ...times, id: '2', isDetached: true, status: 'cancelled' },
    { ...times, id: '3', status: null }
  ];
  const adapter = createCalendarAdapter(
    { EntityTypes: {}, getCalendars: async () => [{ id: 'c', listEvents }] },
    simulated.platform
  );
  expect(
    (await adapter.listEvents('c', '2027-06-10', '2027-06-10')).map(
      ({ seriesId, cancelled, title }) => [seriesId, cancelled, title]
    )
  ).toEqual([
    ['9', true, ''],
    ['2', true, ''],
    [null, false, '']
  ]);
});
