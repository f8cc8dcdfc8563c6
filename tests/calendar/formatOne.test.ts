// Rows as database format 1 stored them, with changes still waiting. All events are made up.
import path from 'node:path';

import { getHeldEvents } from '@/storage/calendar/waitingChanges';

import { allDay, app, describeOnEachPhone, recordCalls, writesAmong } from '../support/calendarApp';
import { phone } from '../support/phone';
import { disk } from '../support/sqlite';

const DAY = '2027-06-10';
const EXTRAS = { location: 'The old mill', alarms: [30] };

const contentOf = (title) => ({
  title,
  when: { allDay: true, start: DAY, end: DAY },
  noteName: 'Mia'
});
const markerOf = (title, moves = 0) => `${title.toLowerCase().padEnd(10, '0')}000${moves}`;

function insert(table, row) {
  const values = Object.values(row).map((value) =>
    typeof value === 'object' ? JSON.stringify(value) : value
  );
  disk
    .open()
    .prepare(`insert into ${table} (${Object.keys(row)}) values (${values.map(() => '?')})`)
    .run(...values);
}

function insertEvent(title, columns) {
  const marker = markerOf(title);
  insert('events', {
    id: title,
    title,
    startDate: DAY,
    endDate: DAY,
    allDay: 1,
    personId: 'mia',
    noteName: 'Mia',
    marker,
    ...columns
  });
}

function addToPhone(calendarId, title, moves = 0) {
  const notes = `Boots\n[For Mia, gjp${markerOf(title, moves)}]`;
  return phone.addEvent(calendarId, { ...allDay(title, DAY), ...EXTRAS, notes });
}

describeOnEachPhone(() => {
  test('a create, an edit, a move and a delete that wait in format 1 each reach the phone once', async () => {
    phone.setPermission('granted');
    const [family, work] = ['Family', 'Work'].map((title) => phone.addCalendar({ title }));
    await app.launch();
    await app.choose(family, work);
    const calendars = disk.rows(
      'select id, title, account, accountType, color, shown, present, writable from calendars'
    );

    disk.load(path.join(__dirname, '../fixtures/database-v1.sqlite'));
    disk
      .open()
      .exec(
        'delete from events; delete from eventPeople; delete from people; delete from calendars'
      );
    calendars.forEach((calendar) => insert('calendars', calendar));
    insert('people', { id: 'mia', name: 'Mia', color: '#8133B8', deviceCalendarId: family });
    const waiting = (title) => ({
      deviceEventId: addToPhone(family, title),
      deviceCalendarId: family,
      linked: 1,
      pending: 1
    });
    const moving = (title) => ({
      ...waiting(title),
      synced: contentOf(title),
      targetCalendarId: work
    });
    insertEvent('Created', { pending: 1, targetCalendarId: family });
    insertEvent('Edited', {
      ...waiting('Edited'),
      title: 'Renamed',
      synced: contentOf('Edited'),
      problem: 'failed'
    });
    insertEvent('Moved', moving('Moved'));
    insertEvent('Deleted', { ...waiting('Deleted'), state: 'deleting' });
    insertEvent('Halfway', {
      ...moving('Halfway'),
      attempt: {
        calendarId: work,
        eventId: addToPhone(work, 'Halfway', 1),
        marker: markerOf('Halfway', 1),
        content: contentOf('Halfway'),
        extras: '{}'
      }
    });
    insertEvent('Held', { held: 1 });
    insertEvent('Private', {});
    phone.addEvent(family, allDay('Theirs', DAY));

    await app.launch();
    expect((await app.waiting()).map(({ kind }) => kind)).toEqual([
      'add',
      'edit',
      'move',
      'delete',
      'move'
    ]);
    const calls = await recordCalls(async () => {
      await app.view('2027-06');
      await app.sync.run();
    });
    expect(writesAmong(calls)).toEqual([
      'createEvent',
      'update',
      'createEvent',
      'delete',
      'delete',
      'delete'
    ]);
    const whole = { ...EXTRAS, notes: expect.stringMatching(/^Boots\n\[For Mia, /) };
    expect(phone.events()).toMatchObject([
      { title: 'Renamed', calendarId: family, ...whole },
      { title: 'Halfway', calendarId: work, ...whole },
      { title: 'Theirs' },
      { title: 'Created', calendarId: family },
      { title: 'Moved', calendarId: work, ...whole }
    ]);
    expect((await app.events()).map(({ title, people }) => `${title}: ${people[0].name}`)).toEqual(
      ['Created', 'Halfway', 'Held', 'Moved', 'Private', 'Renamed', 'Theirs'].map(
        (title) => `${title}: Mia`
      )
    );
    expect([await app.waiting(), await getHeldEvents(app.db)]).toMatchObject([
      [],
      [{ title: 'Held' }]
    ]);
  });
});
