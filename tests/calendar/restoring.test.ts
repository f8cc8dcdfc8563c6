import { THIS_PHONE } from '@/lib/records/calendar';
import { countWaitingChanges, getHeldEvents } from '@/storage/calendar/waitingChanges';

import { exportText, importFile } from '../support/backups';
import {
  allDay,
  app,
  describeOnEachPhone,
  onPhone,
  pauseAt,
  recordCalls,
  setUpFamily,
  theEvent,
  writesAmong
} from '../support/calendarApp';
import { phone, resetPhone, simulated } from '../support/phone';
import { disk } from '../support/sqlite';

describeOnEachPhone(() => {
  test('18: on another phone no link is trusted until it matches, and nothing queued is replayed', async () => {
    const { family } = await setUpFamily();
    const mia = await app.addPerson('Mia');
    for (const [index, title] of ['Shared', 'Edited', 'Deleted', 'Unmatched', 'Moved'].entries())
      await app.add(title, `2027-06-1${index}`, family, { personIds: [mia] });
    phone.addEvent(family, allDay('Theirs', '2027-06-20'));
    await app.view('2027-06');
    await app.edit('Theirs', { personIds: [mia] });
    await app.edit('Edited', { title: 'Edited, queued' });
    await app.remove('Deleted');
    await app.add('Never sent', '2027-06-21', family);
    await app.add('Private', '2027-10-01', THIS_PHONE);
    expect(await countWaitingChanges(app.db)).toBe(3);
    const backup = await exportText(app.db);
    expect(JSON.parse(backup).tables.events.map(({ title }) => title)).not.toContain('Theirs');
    const oldEvents = phone.events();

    // The old calendar id now names Work, and the old event ids name strangers in it.
    disk.wipe();
    const { quirks } = simulated.state;
    resetPhone();
    simulated.state.quirks = quirks;
    phone.setPermission('granted');
    const [work, newFamily] = ['Work', 'Family'].map((title) => phone.addCalendar({ title }));
    expect(work).toBe(family);
    oldEvents.forEach(({ start }, index) =>
      phone.addEvent(newFamily, allDay(`Stranger ${index}`, start))
    );
    const changes = {
      Shared: { title: 'Shared, renamed' },
      Moved: { start: '2027-09-01', end: '2027-09-01' }
    };
    for (const event of oldEvents)
      if (event.title !== 'Unmatched')
        phone.addEvent(newFamily, { ...event, ...changes[event.title] });
    const before = structuredClone(simulated.state.events);

    await app.launch();
    await importFile(app.db, backup);
    const calls = await recordCalls(async () => {
      await app.view('2027-06');
      await app.sync.run();
    });
    expect([writesAmong(calls), simulated.state.events]).toEqual([[], before]);
    const shown = (await app.events()).filter(({ title }) => !title.startsWith('Stranger'));
    expect(
      shown.map(({ title, row, people }) => [title, row.sync.state === 'shared', people[0]?.name])
    ).toEqual([
      ['Shared, renamed', true, 'Mia'],
      ['Edited', true, 'Mia'],
      ['Deleted', true, 'Mia'],
      ['Unmatched', false, 'Mia'],
      ['Theirs', true, 'Mia'],
      ['Never sent', false, undefined],
      ['Moved', true, 'Mia'],
      ['Private', false, undefined]
    ]);
    expect(await getHeldEvents(app.db)).toMatchObject([{ title: 'Never sent' }]);

    await app.edit('Unmatched', { title: 'Still local' });
    await app.remove('Never sent');
    expect(writesAmong(await recordCalls(app.sync.run))).toEqual([]);
  });

  test.each(['arrives late', 'is added again'])(
    '18: a restored event that is not on the phone yet shows once when it %s',
    async (sequel) => {
      const { family } = await setUpFamily();
      await app.add('Trip', '2027-06-10', family);
      await app.view('2027-06');
      const [backup, event] = [await exportText(app.db), theEvent()];
      phone.removeEvent(event.id);
      await importFile(app.db, backup);
      await app.sync.run();
      expect((await app.open('Trip')).waysOut).toMatchObject([
        { label: 'Add again', warning: expect.stringContaining('twice') }
      ]);

      if (sequel === 'arrives late') phone.addEvent(family, event);
      else await app.resolve('Trip', 'addAgain');
      await app.sync.run();
      expect([await app.titles(), onPhone(), (await app.status('Trip')).kind]).toEqual([
        ['Trip'],
        ['Trip'],
        'saved'
      ]);
    }
  );

  const REPEAT = { unit: 'week', interval: 1, until: '2027-06-17' };

  test.each([
    ['erased its marker', { notes: 'Packed lunch' }, 1],
    ['made it repeat', { repeat: REPEAT }, 2],
    ['did both', { notes: '', repeat: REPEAT }, 2]
  ])('24: an event shows once after a restore, though family %s', async (_name, changes, count) => {
    const { family } = await setUpFamily();
    await app.add('Trip', '2027-06-10', family, { personIds: [await app.addPerson('Mia')] });
    await app.view('2027-06');
    const backup = await exportText(app.db);
    phone.editEvent(theEvent().id, changes);
    phone.renumber();
    await importFile(app.db, backup);
    expect(writesAmong(await recordCalls(app.sync.run))).toEqual([]);
    expect(
      (await app.events()).map(({ from, people, calendars }) => [
        from,
        people[0].name,
        calendars.length
      ])
    ).toEqual(['2027-06-10', '2027-06-17'].slice(0, count).map((date) => [date, 'Mia', 1]));
  });

  test('an edit made after a restore, before the event is linked again, is not lost', async () => {
    const { family } = await setUpFamily();
    await app.add('Trip', '2027-06-10', family);
    await app.sync.run();
    await importFile(app.db, await exportText(app.db));
    await app.edit('Trip', { title: 'Zoo' });
    await app.view('2027-06');
    expect([await app.titles(), onPhone()]).toEqual([['Zoo'], ['Zoo']]);
  });

  test('a sync that began before an import writes nothing after it', async () => {
    const { family } = await setUpFamily();
    const backup = await exportText(app.db);
    phone.addEvent(family, allDay('Theirs', '2027-06-20'));
    const resume = await pauseAt('listEvents', 'after', () => app.view('2027-06'));
    await importFile(app.db, backup);
    await resume();
    expect([disk.rows('select * from events'), app.news.failure]).toEqual([[], null]);
  });
});
