import { createCalendarAdapter } from '@/device/calendarAdapter';
import { deviceCalendar } from '@/device/deviceCalendar';
import { NoAnswer } from '@/lib/deviceErrors';

import { listCalls } from '../support/nativeCalls';
import { phone, simulated } from '../support/phone';

const isIos = simulated.platform === 'ios';
const when = { allDay: false, start: '2027-06-10T08:00:00.000Z', end: '2027-06-10T09:00:00.000Z' };
const DENTIST = { title: 'Dentist', notes: '', when };

let family;

const listJune = () => deviceCalendar.listEvents(family, '2027-06-01', '2027-06-30');
const toRef = (id) => ({ id, calendarId: family, when });
const add = (fields = {}) =>
  toRef(phone.addEvent(family, { title: 'Dentist', ...when, ...fields }));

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
  await expect(deviceCalendar.createEvent(school, DENTIST)).rejects.toThrow('read-only');
});

test('after one refusal Android can be asked again, and iOS cannot', async () => {
  phone.setPermission('undetermined');
  simulated.state.promptAnswer = 'refuse';
  expect(await deviceCalendar.requestPermission()).toBe(isIos ? 'denied' : 'undetermined');
  expect(await deviceCalendar.requestPermission()).toBe('denied');
  simulated.state.promptAnswer = 'allow';
  expect(await deviceCalendar.requestPermission()).toBe('denied');
});

describe.each([false, true])('when iOS’s lookup by id misses: %s', (lookupMisses) => {
  beforeEach(() => void (simulated.state.quirks = { lookupMisses }));

  test('a lookup answers found, missing or unknown', async () => {
    const look = async (ref) => (await deviceCalendar.findEvent(ref)).kind;
    expect([await look(add()), await look(toRef('0'))]).toEqual(['found', 'missing']);
    phone.setPermission('denied');
    expect(await look(toRef('0'))).toBe('unknown');
  });

  test('an edit, an open and a delete reach the event and not its twin', async () => {
    const [twin, ref] = [add(), add()];
    await deviceCalendar.updateEvent(ref, { title: 'Doctor' });
    expect(phone.events().map(({ title }) => title)).toEqual(['Dentist', 'Doctor']);
    const calls = await listCalls(() => deviceCalendar.openEvent(ref));
    expect(calls.at(-1)).toEqual(['openInCalendar', ref.id]);
    await deviceCalendar.deleteEvent(ref);
    await deviceCalendar.deleteEvent(ref);
    expect(phone.events()).toMatchObject([{ id: twin.id }]);
    await expect(deviceCalendar.updateEvent(ref, { title: 'Vet' })).rejects.toThrow('not on this');
  });

  test('the organiser is not a guest', async () => {
    expect(await deviceCalendar.hasGuests(add())).toBe(false);
    expect(await deviceCalendar.hasGuests(add({ guests: ['sam@example.com'] }))).toBe(true);
  });
});

test('a place, notes and an alert are written, read back and cleared', async () => {
  const ref = toRef(
    await deviceCalendar.createEvent(family, {
      ...DENTIST,
      place: '4 Mill Lane',
      notes: 'Bring the card',
      alert: { from: null, to: 0 }
    })
  );
  expect(phone.events()).toMatchObject([{ location: '4 Mill Lane', alarms: [0] }]);
  expect(await listJune()).toMatchObject([
    { place: '4 Mill Lane', notes: 'Bring the card', alerts: isIos ? [0] : null }
  ]);
  expect((await deviceCalendar.findEvent(ref)).event.alerts).toEqual([0]);
  await deviceCalendar.updateEvent(ref, { place: '', alert: { from: 0, to: null } });
  expect((await deviceCalendar.findEvent(ref)).event).toMatchObject({
    place: '',
    notes: 'Bring the card',
    alerts: []
  });
});

test('changing one alert keeps every other alarm, also when sent twice or carried to a copy', async () => {
  const others = isIos
    ? [
        { relativeOffset: 0, absoluteDate: '2027-06-09T18:00:00.000Z' },
        { relativeOffset: 0, structuredLocation: { coords: { latitude: 52, longitude: 13 } } }
      ]
    : [{ relativeOffset: 0, method: 'email' }];
  const ref = add({ alarms: [1440, 0, ...others] });
  await deviceCalendar.updateEvent(ref, { title: 'Doctor' });
  await deviceCalendar.updateEvent(ref, { alert: { from: 0, to: 30 } });
  await deviceCalendar.updateEvent(ref, { alert: { from: 0, to: 30 } });
  const { event, extras } = await deviceCalendar.findEvent(ref);
  expect(event.alerts).toEqual([30, 1440]);
  await deviceCalendar.createEvent(family, { ...DENTIST, ...extras });
  const alarms = [1440, ...others, 30];
  expect(phone.events()).toMatchObject([{ alarms }, { alarms }]);
});

test('a declined invitation counts as cancelled, and only invitations have their attendees read', async () => {
  add({ guests: ['sam@example.com'] });
  add({ cancelled: true });
  const declined = add({ declined: true, repeat: { unit: 'week', interval: 2 } });
  const calls = await listCalls(async () =>
    expect((await listJune()).map(({ cancelled }) => cancelled)).toEqual([false, true, true, true])
  );
  expect(calls.filter(([name]) => name === 'getAttendees')).toEqual([
    ['getAttendees', declined.id]
  ]);
  expect((await deviceCalendar.findEvent(declined)).event.cancelled).toBe(true);
});

test('an invitation whose attendees can’t be read is shown', async () => {
  add({ declined: true });
  simulated.gate = async (name) => {
    if (name === 'getAttendees') throw new Error('Unreadable');
  };
  expect(await listJune()).toMatchObject([{ cancelled: false }]);
});

test('a calendar that vanishes during a read is an error, not an empty list', async () => {
  simulated.gate = async (name) => void (name === 'listEvents' && phone.removeCalendar(family));
  await expect(listJune()).rejects.toThrow('not on this phone');
});

test.each('arab arabext beng deva gujr khmr mymr olck tamldec thai tibt'.split(' '))(
  'dates are read in %s digits',
  async (numberingSystem) => {
    const { format } = new Intl.NumberFormat('en', { numberingSystem });
    const start = '2027-06-19T08:34:50.000Z';
    const startDate = start.replace(/\d/g, (digit) => format(digit));
    expect(startDate).not.toMatch(/\d/);
    const listEvents = async () => [{ id: '1', calendarId: 'c', startDate, endDate: startDate }];
    const library = { EntityTypes: {}, getCalendars: async () => [{ id: 'c', listEvents }] };
    expect(
      await createCalendarAdapter(library, 'android').listEvents('c', '2027-06-19', '2027-06-19')
    ).toMatchObject([{ title: '', when: { start, end: start } }]);
  }
);

describe('a call that does not answer', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('times out, and later calls carry on', async () => {
    phone.setWrites('hang');
    const failure = deviceCalendar.createEvent(family, DENTIST).catch((error) => error);
    const later = deviceCalendar.listCalendars();
    await jest.runAllTimersAsync();
    expect(await failure).toBeInstanceOf(NoAnswer);
    expect(await later).toHaveLength(1);
  });

  test('says when it has settled after all', async () => {
    let answer;
    simulated.gate = async (name, side) => {
      if (name === 'createEvent' && side === 'before') await new Promise((go) => (answer = go));
    };
    const onSettled = jest.fn();
    deviceCalendar.createEvent(family, DENTIST).catch(({ settled }) => settled.then(onSettled));
    await jest.runAllTimersAsync();
    expect([onSettled.mock.calls.length, phone.events().length]).toEqual([0, 0]);
    answer();
    await jest.runAllTimersAsync();
    expect([onSettled.mock.calls.length, phone.events().length]).toEqual([1, 1]);
  });

  test('has nothing to settle when the write had not begun', async () => {
    simulated.gate = () => new Promise(() => {});
    const failure = deviceCalendar.createEvent(family, DENTIST).catch((error) => error);
    await jest.runAllTimersAsync();
    await expect((await failure).settled).resolves.toBeUndefined();
  });

  test('makes a lookup unknown, and leads to no write when it answers late', async () => {
    const ref = add();
    simulated.gate = async (name) => {
      if (name === 'get') await new Promise((go) => setTimeout(go, 60_000));
    };
    const lookup = deviceCalendar.findEvent(ref);
    const failure = deviceCalendar.deleteEvent(ref).catch((error) => error);
    await jest.runAllTimersAsync();
    expect([await lookup, await failure]).toEqual([{ kind: 'unknown' }, expect.any(NoAnswer)]);
    expect(phone.events()).toHaveLength(1);
  });
});
