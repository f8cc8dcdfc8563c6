// Places, notes, alerts and people. All names and events are made up.
import { getPeople, savePerson } from '@/storage/calendar/people';
import { getOpenedEvent } from '@/storage/calendar/visibleEvents';

import {
  allDay,
  app,
  describeOnEachPhone,
  idOf,
  recordCalls,
  setUpFamily,
  theEvent,
  writesAmong
} from '../support/calendarApp';
import { phone } from '../support/phone';

const DAY = '2027-06-10';
const MARKER = 'gjp0123456789abcd';

let family, work;

async function addTheirs(fields = {}, calendarId = family) {
  phone.addEvent(calendarId, { ...allDay('Trip', DAY), ...fields });
  await app.sync.run();
}

const timed = (title, start, end) => ({
  title,
  allDay: false,
  start: `${start}:00.000Z`,
  end: `${end}:00.000Z`
});

describeOnEachPhone(() => {
  beforeEach(async () => {
    ({ family, work } = await setUpFamily());
    await app.view('2027-06');
  });

  test('26: family’s new place and a waiting edit of the notes both hold', async () => {
    await app.add('Trip', DAY, family, { place: 'Zoo', notes: 'Boots' });
    await app.sync.run();
    await app.edit('Trip', { notes: 'Boots and a hat' });
    phone.editEvent(theEvent().id, { location: 'Farm' });
    await app.sync.run();
    expect(theEvent()).toMatchObject({
      location: 'Farm',
      notes: expect.stringMatching(/^Boots and a hat\n\[gjp\w+\]$/)
    });
    expect((await app.open('Trip')).form).toMatchObject({
      place: 'Farm',
      notes: 'Boots and a hat'
    });
  });

  test('27: HTML notes and three alarms survive a new title and new people', async () => {
    const notes = `<p>Bring <a href="https://example.org/socks">grip socks</a></p><p>[For Sam, ${MARKER}]</p>`;
    await addTheirs({ notes, alarms: [10, 60, 1440] });
    expect(await app.open('Trip')).toMatchObject({
      hasHtmlNotes: true,
      form: { notes: 'Bring grip socks [https://example.org/socks]' }
    });
    await app.edit('Trip', { title: 'Zoo', personIds: [await app.addPerson('Mia')] });
    await app.sync.run();
    expect(theEvent()).toMatchObject({
      title: 'Zoo',
      notes: notes.replace('Sam', 'Mia'),
      alarms: [10, 60, 1440]
    });
  });

  test.each([
    [30, [5, 30, 60]],
    [null, [5, 60]]
  ])('the alert becomes %s, and the other alarms stay', async (alert, alarms) => {
    await addTheirs({ alarms: [10, 60] });
    await app.sync.readAlerts(await app.find('Trip'));
    await app.sync.run();
    expect(await app.open('Trip')).toMatchObject({ form: { alert: 10 }, otherAlerts: [60] });
    await app.edit('Trip', { alert });
    phone.editEvent(theEvent().id, { alarms: [5, 10, 60] });
    await app.sync.run();
    expect(new Set(theEvent().alarms)).toEqual(new Set(alarms));
  });

  test('family’s long notes are never cut, while the user’s are refused', async () => {
    const notes = 'Long. '.repeat(3000).trim();
    await addTheirs({ notes });
    await expect(app.edit('Trip', { notes: `${notes}!` })).rejects.toThrow('8,000 characters');
    await app.edit('Trip', { title: 'Zoo', calendarId: work });
    await app.sync.run();
    expect(theEvent()).toMatchObject({ calendarId: work, notes: expect.stringContaining(notes) });
  });

  test.each([[['D’Arcy & Zoë']], [['D’Arcy', 'Zoë']]])(
    '28: an escaped line still names %j',
    async (names) => {
      for (const name of names) await app.addPerson(name);
      await addTheirs({ notes: `[For D&#39;Arcy &amp; Zoë,&nbsp;${MARKER}]` });
      expect([await app.whose('Trip'), (await app.open('Trip')).form.notes]).toEqual([names, '']);
    }
  );

  test('29: the same title and time in two calendars is one row, whose sheet reaches either', async () => {
    const calls = await recordCalls(async () => {
      for (const id of [family, work]) await addTheirs({}, id);
    });
    expect(writesAmong(calls)).toEqual([]);
    expect((await app.find('Trip')).calendars.map(({ title }) => title)).toEqual([
      'Family',
      'Work'
    ]);
    const [twin] = (await app.open('Trip')).twins;
    await app.save(await getOpenedEvent(app.db, twin.id), { title: 'Away day' });
    await app.sync.run();
    expect(phone.events()).toMatchObject([
      { title: 'Trip' },
      { title: 'Away day', calendarId: work }
    ]);
  });

  test('30: a declined invitation is hidden, and only invitations have their attendees read', async () => {
    await addTheirs();
    const calls = await recordCalls(() => addTheirs({ title: 'Party', declined: true }));
    expect(await app.titles()).toEqual(['Trip']);
    expect(calls.filter((name) => name === 'getAttendees')).toHaveLength(1);
  });

  test('31: nobody is a choice, whoever owns the calendar or is in the line', async () => {
    await app.addPerson('Sam', family);
    await addTheirs();
    await addTheirs({ title: 'Recital', notes: `[For Sam, ${MARKER}]` });
    await app.add('Bins', DAY, family);
    for (const title of ['Trip', 'Recital']) {
      expect(await app.whose(title)).toEqual(['Sam']);
      await app.edit(title, { personIds: [] });
    }
    phone.renumber();
    await app.sync.run();
    expect((await app.events()).map(({ people }) => people)).toEqual([[], [], []]);
  });

  test('a line that names nobody known is not the owner’s, and ownership ends when a second joins', async () => {
    await app.addPerson('Sam', family);
    await addTheirs();
    await addTheirs({ title: 'Bingo', notes: `[For Gran, ${MARKER}]` });
    expect(await app.whose('Bingo')).toEqual([]);
    const jo = { name: 'Jo', color: '#1B7032', deviceCalendarId: family, ownsCalendar: true };
    expect(await savePerson(app.db, jo)).toMatchObject({ name: 'Sam' });
    expect(await app.whose('Trip')).toEqual([]);
  });

  test('32: a renamed person keeps the events that other phones made for them', async () => {
    const id = await app.addPerson('Mia');
    await addTheirs({ notes: `[For Mia, ${MARKER}]` });
    for (const name of ['Amelia', 'Millie'])
      await savePerson(app.db, { ...(await getPeople(app.db))[0], name }, id);
    await app.edit('Trip', {});
    expect(writesAmong(await recordCalls(app.sync.run))).toEqual([]);
    expect(await app.whose('Trip')).toEqual(['Millie']);
  });

  test.each([
    [`Boots\n[For Sam, ${MARKER}]`, `Boots\n[For Mia & Leo, ${MARKER}]`, false],
    ['Boots', 'Boots', true]
  ])(
    '33: new people on family’s event with the notes %j',
    async (notes, written, peopleStayHere) => {
      await addTheirs({ notes });
      expect(await app.open('Trip')).toMatchObject({ peopleStayHere });
      await app.edit('Trip', {
        personIds: [await app.addPerson('Mia'), await app.addPerson('Leo')]
      });
      await app.sync.run();
      expect([theEvent().notes, await app.whose('Trip')]).toEqual([written, ['Mia', 'Leo']]);
    }
  );

  test('an untitled event takes a person, and stays untitled', async () => {
    await addTheirs({ title: '' });
    await app.edit('Untitled', { personIds: [await app.addPerson('Mia')] });
    await app.sync.run();
    expect([await app.whose('Untitled'), idOf('')]).toEqual([['Mia'], theEvent().id]);
  });

  test('39: an overnight event sorts by its start, and has its end on the next day', async () => {
    await addTheirs(timed('Sleepover', `${DAY}T17:00`, '2027-06-11T08:30'));
    await addTheirs(timed('Swim', `${DAY}T08:00`, `${DAY}T09:00`));
    expect(await app.titles({ from: DAY, to: DAY })).toEqual(['Swim', 'Sleepover']);
    expect(await app.events({ from: '2027-06-11', to: '2027-06-11' })).toMatchObject([
      { from: DAY, endTime: '10:30' }
    ]);
  });
});
