// What family does on the phone, and what the app makes of it. All names and events are made up.
import { THIS_PHONE } from '@/lib/records/calendar';
import { getCalendars, updateCalendar } from '@/storage/calendar/calendars';
import { deleteEvent } from '@/storage/calendar/eventEdits';
import { deletePerson, savePerson } from '@/storage/calendar/people';
import { getOpenedEvent } from '@/storage/calendar/visibleEvents';
import { getHeldEvents, publishHeldEvents } from '@/storage/calendar/waitingChanges';
import { getMonthRange } from '@/utils/dates';

import {
  allDay,
  app,
  describeOnEachPhone,
  idOf,
  onPhone,
  recordCalls,
  setUpFamily,
  writesAmong
} from '../support/calendarApp';
import { phone, simulated } from '../support/phone';
import { disk } from '../support/sqlite';

let family, work, mia;

describeOnEachPhone(() => {
  beforeEach(async () => {
    ({ family, work } = await setUpFamily());
    mia = await app.addPerson('Mia');
    await app.add('Trip', '2027-06-10', family, { personIds: [mia] });
    phone.addEvent(family, allDay('Fair', '2027-06-12'));
    await app.view('2027-06');
  });

  test('1: what family deletes is gone on the next refresh, and relinks if it comes back', async () => {
    const before = simulated.state.events;
    phone.removeEvent(idOf('Trip'));
    phone.removeEvent(idOf('Fair'));
    await app.view('2027-06');
    expect(await app.titles()).toEqual([]);

    simulated.state.events = before.map((event) => ({ ...event, id: `${event.id}0` }));
    await app.view('2027-06');
    expect(await app.titles()).toEqual(['Trip', 'Fair']);
    expect((await app.find('Trip')).row.personId).toBe(mia);
  });

  test('2: events outside or across the viewed month are kept', async () => {
    await app.add('August', '2027-08-03', family);
    await app.add('Across', '2027-05-29', family, { endDate: '2027-06-02' });
    phone.addEvent(family, allDay('Theirs', '2027-06-29', '2027-07-04'));
    await app.view('2027-06');
    await app.view('2027-06');
    expect(await app.titles(getMonthRange('2027-06'))).toEqual([
      'Across',
      'Trip',
      'Fair',
      'Theirs'
    ]);
    expect(await app.titles(getMonthRange('2027-07'))).toEqual(['Theirs']);
    expect(await app.titles(getMonthRange('2027-08'))).toEqual(['August']);

    phone.addEvent(work, allDay('Course', '2027-06-06', '2027-06-10'));
    await app.sync.run({ from: '2027-06-08', to: '2027-06-12' });
    await app.sync.run();
    expect(await app.titles({ from: '2027-06-08', to: '2027-06-08' })).toEqual(['Course']);
  });

  test.each([
    ['2027-06', '2027-09'],
    ['2027-09', '2027-06']
  ])('3: a moved event follows with its person, viewing %s first', async (...months) => {
    await app.edit('Fair', { personIds: [mia] });
    for (const title of ['Trip', 'Fair'])
      phone.editEvent(idOf(title), { start: '2027-09-01', end: '2027-09-01' });
    for (const month of months) await app.view(month);
    expect(
      (await app.events()).map(({ title, from, people }) => [title, from, people[0]?.name])
    ).toEqual([
      ['Fair', '2027-09-01', 'Mia'],
      ['Trip', '2027-09-01', 'Mia']
    ]);
  });

  test.each(['denied', 'undetermined', 'writeOnly'])(
    '4: with permission %s nothing is removed or written',
    async (permission) => {
      await app.add('Queued', '2027-06-20', family);
      simulated.state.permissions.calendar = permission;
      await app.view('2027-06');
      await app.add('Local', '2027-06-21', family);
      await app.view('2027-06');
      expect(await app.titles()).toEqual(['Trip', 'Fair', 'Queued', 'Local']);
      expect(onPhone().sort()).toEqual(['Fair', 'Trip']);
      expect(app.news.access).toBe(permission === 'undetermined' ? permission : 'denied');
      expect((await app.status('Local')).kind).toBe('local');
      expect((await app.status('Trip')).text).toContain('calendar access is off');
    }
  );

  test.each(['Family', 'Work', null])(
    '5: events made without access go only where the user says (%s)',
    async (choice) => {
      phone.setPermission('denied');
      await app.sync.run();
      await app.add('Meanwhile', '2027-06-20', null);
      await app.add('Private', '2027-06-21', THIS_PHONE);
      phone.setPermission('granted');
      expect(writesAmong(await recordCalls(app.sync.run))).toEqual([]);

      const held = await getHeldEvents(app.db);
      expect(held.map(({ title }) => title)).toEqual(['Meanwhile']);
      await app.add('Not in the list', '2027-06-22', null);
      const calendar = (await getCalendars(app.db)).find(({ title }) => title === choice) ?? null;
      await app.write((db) => publishHeldEvents(db, [held[0].id], calendar));
      const calls = await recordCalls(app.sync.run);
      expect(phone.events().slice(2)).toMatchObject(
        choice ? [{ title: 'Meanwhile', calendarId: calendar.id }] : []
      );
      expect((await app.status('Meanwhile')).kind).toBe(choice ? 'saved' : 'local');
      if (choice) expect(calls.indexOf('listEvents')).toBeLessThan(calls.indexOf('createEvent'));
    }
  );

  test('6: a calendar whose read throws keeps its events, marked stale, while the others refresh', async () => {
    phone.addEvent(work, allDay('Audit', '2027-06-15'));
    simulated.gate = async (name, _side, id) => {
      if (name === 'listEvents' && id === family) throw new Error('Malformed repeat rule');
    };
    await app.view('2027-06');
    expect(await app.titles()).toEqual(['Trip', 'Fair', 'Audit']);
    expect(await app.status('Fair')).toEqual({
      kind: 'stale',
      text: expect.stringContaining('couldn’t read')
    });
    expect((await app.status('Audit')).kind).toBe('saved');

    simulated.gate = undefined;
    await app.view('2027-06');
    expect((await app.status('Fair')).kind).toBe('saved');
  });

  test('6: a hidden calendar keeps its events; only Android calls them stale', async () => {
    phone.setCalendarHidden(family, true);
    await app.view('2027-06');
    expect(await app.titles()).toEqual(['Trip', 'Fair']);
    expect((await app.status('Trip')).text).toMatch(
      simulated.platform === 'android' ? /hidden/ : /^Saved to Family/
    );
  });

  test('7: an account that is signed out and returns with new ids relinks without doubles', async () => {
    await app.edit('Fair', { personIds: [mia] });
    await savePerson(
      app.db,
      { name: 'Mia', color: '#8133B8', deviceCalendarId: family, ownsCalendar: true },
      mia
    );
    await app.addPerson('Sam', family);
    const { calendars, events } = simulated.state;
    phone.removeCalendar(family);
    await app.view('2027-06');
    expect(await app.titles()).toEqual(['Trip', 'Fair']);
    expect((await app.status('Trip')).text).toContain('no longer on this phone');
    await app.edit('Trip', { title: 'School trip' });
    await app.sync.run();

    Object.assign(simulated.state, { calendars, events });
    phone.renumber();
    await app.view('2027-06');
    expect((await app.events()).map(({ title, people }) => [title, people[0]?.name])).toEqual([
      ['School trip', 'Mia'],
      ['Fair', 'Mia']
    ]);
    expect(onPhone().sort()).toEqual(['Fair', 'School trip']);
    expect(disk.rows('select distinct deviceCalendarId id from people')).toEqual([
      { id: simulated.state.calendars[0].id }
    ]);
  });

  test('7: two calendars that swap ids keep their own events and settings', async () => {
    await updateCalendar(app.db, work, { shown: false });
    const swap = (id) => (id === family ? work : family);
    simulated.state.calendars.forEach((calendar) => (calendar.id = swap(calendar.id)));
    simulated.state.events.forEach((event) => (event.calendarId = swap(event.calendarId)));
    await app.view('2027-06');
    expect((await getCalendars(app.db)).map(({ id, title, shown }) => [id, title, shown])).toEqual([
      [work, 'Family', true],
      [family, 'Work', false]
    ]);
    expect(await app.titles()).toEqual(['Trip', 'Fair']);
    expect((await app.status('Trip')).text).toBe('Saved to Family');
  });

  test('8: hiding a calendar, remapping or deleting a person writes nothing to the phone', async () => {
    const calls = await recordCalls(async () => {
      await savePerson(
        app.db,
        { name: 'Amelia', color: '#1B7032', deviceCalendarId: work, ownsCalendar: true },
        mia
      );
      await app.sync.run();
      await deletePerson(app.db, mia);
      await updateCalendar(app.db, family, { shown: false });
      await app.sync.run();
    });
    expect(writesAmong(calls)).toEqual([]);
    expect(await app.titles()).toEqual([]);
  });

  test('8: a hidden calendar’s events return up to date', async () => {
    await updateCalendar(app.db, family, { shown: false });
    phone.editEvent(idOf('Trip'), { start: '2027-06-20', end: '2027-06-20' });
    phone.removeEvent(idOf('Fair'));
    await app.sync.run();
    expect(await app.titles()).toEqual([]);
    await updateCalendar(app.db, family, { shown: true });
    await app.sync.run();
    expect(await app.events()).toMatchObject([{ title: 'Trip', from: '2027-06-20' }]);
  });

  test('8: a deleted person’s events go to no one else', async () => {
    const leo = await app.addPerson('Leo', family);
    await app.edit('Fair', { personIds: [mia] });
    await app.add('Zoo', '2027-06-14', family, { personIds: [mia, leo] });
    phone.addEvent(family, {
      ...allDay('Recital', '2027-06-16'),
      notes: '[For Mia, gjp0123456789abcd]'
    });
    await app.sync.run();
    await deletePerson(app.db, mia);
    expect(writesAmong(await recordCalls(app.sync.run))).toEqual([]);
    expect((await app.events()).map(({ people }) => people.map(({ name }) => name))).toEqual([
      [],
      [],
      ['Leo'],
      []
    ]);
  });

  test('19: each lesson of a series shows on its own date, takes a person, and is never written', async () => {
    const lesson = (day) => ({
      title: 'Piano',
      allDay: false,
      start: `2027-06-${day}T14:00:00.000Z`,
      end: `2027-06-${day}T15:00:00.000Z`,
      seriesId: 'piano'
    });
    const [id] = ['01', '08', '15'].map((day) => phone.addEvent(work, lesson(day)));
    const lessons = async () => (await app.events()).filter(({ title }) => title === 'Piano');
    const calls = await recordCalls(async () => {
      await app.view('2027-06');
      await app.edit('Piano', { personIds: [mia] });
      await app.sync.run();
    });
    expect(writesAmong(calls)).toEqual([]);

    phone.editEvent(id, lesson('09'), lesson('08').start);
    phone.renumber();
    await app.view('2027-06');
    expect((await lessons()).map(({ from, people }) => [from, people[0]?.name])).toEqual([
      ['2027-06-01', 'Mia'],
      ['2027-06-09', 'Mia'],
      ['2027-06-15', 'Mia']
    ]);
  });

  test('19: a queued edit is parked when family makes the event repeat', async () => {
    await app.edit('Trip', { title: 'Weekly trip' });
    phone.editEvent(idOf('Trip'), { seriesId: 'trips' });
    expect(writesAmong(await recordCalls(app.sync.run))).toEqual([]);
    expect((await app.status('Weekly trip')).text).toContain('It repeats');
    await app.resolve('Weekly trip', 'discard');
    await app.sync.run();
    expect((await app.find('Trip')).row.seriesId).not.toBeNull();
  });

  test('20: a copy with the same marker is another event, and a live id wins', async () => {
    const { id, ...original } = phone.events().find(({ title }) => title === 'Trip');
    const copyId = phone.addEvent(family, original);
    simulated.state.events.reverse();
    await app.view('2027-06');
    const trips = (await app.events()).filter(({ title }) => title === 'Trip');
    expect(
      trips.map(({ row, people }) => [row.origin, row.deviceEventId, people[0].name]).sort()
    ).toEqual([
      ['app', id, 'Mia'],
      ['phone', copyId, 'Mia']
    ]);

    const own = await getOpenedEvent(app.db, trips.find(({ row }) => row.origin === 'app').id);
    await app.write((db) => deleteEvent(db, own));
    await app.sync.run();
    await app.sync.run();
    expect(idOf('Trip')).toBe(copyId);
  });

  test('20: an erased marker changes nothing while the id lives', async () => {
    phone.editEvent(idOf('Trip'), { notes: 'Packed lunch', title: 'Zoo trip' });
    expect(writesAmong(await recordCalls(app.sync.run))).toEqual([]);
    expect(await app.find('Zoo trip')).toMatchObject({
      people: [{ name: 'Mia' }],
      row: { origin: 'app' }
    });
  });

  test('22: cancelled, untitled, zero-length and midnight-ending events', async () => {
    const timed = (title, start, end) => phone.addEvent(work, { title, allDay: false, start, end });
    timed('', '2027-06-20T08:00:00Z', '2027-06-20T09:00:00Z');
    timed('Instant', '2027-06-20T22:00:00Z', '2027-06-20T22:00:00Z');
    timed('Party', '2027-06-22T18:00:00Z', '2027-06-22T22:00:00Z');
    for (const title of ['Trip', 'Fair']) phone.editEvent(idOf(title), { cancelled: true });
    await app.view('2027-06');
    expect((await app.events()).map(({ title, from, to }) => [title, from, to])).toEqual([
      ['Untitled', '2027-06-20', '2027-06-20'],
      ['Instant', '2027-06-21', '2027-06-21'],
      ['Party', '2027-06-22', '2027-06-22']
    ]);
  });

  test('an event is the assigned person’s, else the one in its notes, else its calendar’s owner’s', async () => {
    const sam = await app.addPerson('Sam', work);
    phone.addEvent(work, allDay('Audit', '2027-06-15'));
    phone.addEvent(work, {
      ...allDay('Recital', '2027-06-16'),
      notes: '<p>Bring flowers</p><p>[For MIA, gjp0123456789abcd]</p>'
    });
    await app.view('2027-06');
    const whose = async () => (await app.events()).map(({ people }) => people[0]?.name);
    expect(await whose()).toEqual(['Mia', undefined, 'Sam', 'Mia']);
    await app.edit('Recital', { personIds: [sam] });
    await app.addPerson('Jo', work);
    expect(await whose()).toEqual(['Mia', undefined, undefined, 'Sam']);
  });

  test('a refresh with nothing changed reads each calendar once and writes nothing', async () => {
    await app.edit('Fair', { personIds: [mia] });
    disk.log = [];
    const calls = await recordCalls(app.sync.run);
    expect(calls.filter((name) => !name.startsWith('getCalendar'))).toEqual([
      'listEvents',
      'listEvents'
    ]);
    expect(disk.log.filter(({ sql }) => /^(insert|update|delete)/.test(sql))).toEqual([]);
  });
});
