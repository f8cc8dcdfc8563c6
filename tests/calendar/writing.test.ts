// What the app writes to the phone when things go wrong on the way. All events are made up.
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
import { phone, simulated } from '../support/phone';
import { disk } from '../support/sqlite';

const EXTRAS = { location: 'The old mill', alarms: [30] };
const NEXT_DAY = { start: '2027-06-11', end: '2027-06-11' };

let family, work;

async function addShared(changes = {}) {
  await app.add('Trip', '2027-06-10', family);
  await app.sync.run();
  Object.assign(theEvent(), changes);
}

describeOnEachPhone(() => {
  beforeEach(async () => {
    ({ family, work } = await setUpFamily());
    await app.view('2027-06');
  });

  test('9: a failed write keeps the local copy and is retried at the next launch', async () => {
    phone.setWrites('fail');
    await app.add('Trip', '2027-06-10', family, { personIds: [await app.addPerson('Mia')] });
    await app.sync.run();
    expect(await app.status('Trip')).toEqual({
      kind: 'waiting',
      text: 'Waiting to be saved to Family: the last try failed'
    });

    phone.setWrites('ok');
    await app.launch();
    await app.sync.run();
    expect(theEvent().notes).toMatch(/^\[For Mia, gjp\w{14}\]$/);
    expect(await app.status('Trip')).toEqual({ kind: 'saved', text: 'Saved to Family' });
  });

  test.each([
    'slow',
    'fails after inserting',
    'killed',
    'killed, then moved by family and renumbered'
  ])('10: a create that is %s leaves exactly one event', async (mishap) => {
    await app.add('Trip', '2027-06-10', family);
    if (mishap === 'slow') {
      const resume = await pauseAt('createEvent', 'before');
      void app.sync.run();
      await resume();
    } else if (mishap.startsWith('killed')) {
      await pauseAt('createEvent', 'after');
      await app.launch();
    } else {
      phone.setWrites('fail-after-insert');
      await app.sync.run();
    }
    if (mishap.includes('moved')) {
      phone.editEvent(theEvent().id, { start: '2028-04-01', end: '2028-04-01' });
      phone.renumber();
    }
    await app.view('2027-06');
    await app.sync.run();
    expect((await app.find('Trip')).row).toMatchObject({
      deviceEventId: theEvent().id,
      startDate: theEvent().start,
      sync: { state: 'shared' }
    });
  });

  test('10: a create is not retried while its calendar cannot be searched', async () => {
    await app.add('Trip', '2027-06-10', family);
    phone.setWrites('fail-after-insert');
    await app.sync.run();
    await app.add('Second', '2027-06-11', family);
    simulated.gate = async (name) => {
      if (name === 'listEvents') throw new Error('Unreadable');
    };
    await app.sync.run();
    await app.sync.run();
    expect(onPhone()).toEqual(['Trip', 'Second']);
  });

  test('11: a slow read that ends after a new event was saved removes nothing', async () => {
    const resume = await pauseAt('listEvents', 'after');
    await app.add('Trip', '2027-06-10', family);
    const others = [app.sync.run(), app.sync.run()];
    await resume();
    await Promise.all(others);
    expect([await app.titles(), onPhone()]).toEqual([['Trip'], ['Trip']]);
  });

  describe.each(['before', 'after'])('12: while a create is in flight (%s the insert)', (side) => {
    test.each([
      ['an edit wins', () => app.edit('Trip', { title: 'Zoo' }), ['Zoo']],
      ['a delete leaves no orphan', () => app.remove('Trip'), []]
    ])('%s', async (_name, change, titles) => {
      await app.add('Trip', '2027-06-10', family);
      const resume = await pauseAt('createEvent', side);
      await change();
      await resume();
      expect([await app.titles(), onPhone()]).toEqual([titles, titles]);
    });
  });

  test.each(['retried', 'already gone', 'renumbered'])(
    '13: a failed delete does not bring the event back (%s)',
    async (sequel) => {
      await addShared();
      phone.setWrites('fail');
      await app.remove('Trip');
      await app.sync.run();
      expect([await app.titles(), onPhone()]).toEqual([[], ['Trip']]);

      if (sequel === 'already gone') phone.removeEvent(theEvent().id);
      else phone.setWrites('ok');
      if (sequel === 'renumbered') phone.renumber();
      await app.sync.run();
      expect([onPhone(), disk.rows('select id from events')]).toEqual([[], []]);
    }
  );

  test('14: a queued title and family’s new date both hold', async () => {
    await addShared();
    await app.edit('Trip', { title: 'Zoo' });
    phone.editEvent(theEvent().id, NEXT_DAY);
    await app.sync.run();
    expect(theEvent()).toMatchObject({ title: 'Zoo', ...NEXT_DAY });
    expect((await app.find('Zoo')).from).toBe('2027-06-11');
  });

  test.each([
    ['mine', 'Zoo'],
    ['theirs', 'Farm']
  ])('14: on the same field the user chooses (%s)', async (choice, title) => {
    await addShared();
    await app.edit('Trip', { title: 'Zoo' });
    phone.editEvent(theEvent().id, { title: 'Farm' });
    await app.sync.run();
    expect([(await app.status('Zoo')).kind, onPhone()]).toEqual(['attention', ['Farm']]);
    await app.resolve('Zoo', choice);
    await app.sync.run();
    expect([await app.titles(), onPhone()]).toEqual([[title], [title]]);
  });

  describe('a change from all-day to timed that is killed after its first write', () => {
    beforeEach(async () => {
      await addShared();
      await app.edit('Trip', { allDay: false, startTime: '09:00', endTime: '10:30' });
      await pauseAt('update', 'after');
      await app.launch();
    });

    test('is finished, and not taken for family’s', async () => {
      await app.sync.run();
      expect((await app.status('Trip')).kind).toBe('saved');
      expect(theEvent()).toMatchObject({
        start: '2027-06-10T07:00:00.000Z',
        end: '2027-06-10T08:30:00.000Z'
      });
    });

    test('can still be deleted after a resync', async () => {
      await app.remove('Trip');
      phone.renumber();
      await app.sync.run();
      expect(onPhone()).toEqual([]);
    });
  });

  test('14: a change that arrives while the editor is open is not overwritten unasked', async () => {
    await addShared();
    const opened = await app.open('Trip');
    phone.editEvent(theEvent().id, { title: 'Farm', ...NEXT_DAY });
    await app.sync.run();
    await app.save(opened, { title: 'Zoo' });
    await app.sync.run();
    expect(await app.find('Zoo')).toMatchObject({
      from: '2027-06-11',
      row: { sync: { problem: 'conflict' } }
    });
    expect(onPhone()).toEqual(['Farm']);
  });

  test.each(['own', 'family’s'])(
    '15: an edit of a deleted event (%s) stays, and can be added again',
    async (whose) => {
      if (whose === 'own') await app.add('Trip', '2027-06-10', family);
      else phone.addEvent(family, allDay('Trip', '2027-06-10'));
      await app.sync.run();
      await app.edit('Trip', { title: 'Zoo' });
      phone.removeEvent(theEvent().id);
      await app.sync.run();
      expect([(await app.find('Zoo')).row.sync.problem, onPhone()]).toEqual(['deleted', []]);
      await app.resolve('Zoo', 'addAgain');
      await app.sync.run();
      expect([await app.titles(), onPhone()]).toEqual([['Zoo'], ['Zoo']]);
    }
  );

  test('15: an event that was deleted before its move is added again where it was going', async () => {
    const id = phone.addEvent(family, allDay('Trip', '2027-06-10'));
    await app.sync.run();
    await app.edit('Trip', { calendarId: work });
    phone.removeEvent(id);
    await app.sync.run();
    await app.resolve('Trip', 'addAgain');
    await app.sync.run();
    expect(theEvent().calendarId).toBe(work);
  });

  describe.each(['own', 'family’s'])('16: moving an event (%s) to another calendar', (whose) => {
    test.each(
      [
        [],
        ['createEvent', 'before'],
        ['createEvent', 'after'],
        ['delete', 'before'],
        ['delete', 'after']
      ].map((at) => [at])
    )('resumes after a kill at %j', async ([call, side]) => {
      if (whose === 'own') await addShared();
      else phone.addEvent(family, allDay('Trip', '2027-06-10'));
      Object.assign(theEvent(), EXTRAS, { notes: `Bring boots\n${theEvent().notes ?? ''}` });
      await app.sync.run();
      await app.edit('Trip', { calendarId: work, personIds: [await app.addPerson('Mia')] });
      if (call) await pauseAt(call, side);
      await app.launch();
      await app.view('2027-06');
      expect(theEvent()).toMatchObject({
        calendarId: work,
        title: 'Trip',
        ...EXTRAS,
        notes: expect.stringMatching(/^Bring boots\n+\[[^\n]+\]$/)
      });
      expect(await app.find('Trip')).toMatchObject({
        people: [{ name: 'Mia' }],
        row: { deviceEventId: theEvent().id, sync: { state: 'shared' } }
      });
    });
  });

  test('16: what family adds to the original during a move comes along too', async () => {
    await addShared();
    await app.edit('Trip', { calendarId: work });
    await pauseAt('createEvent', 'after');
    const [original] = simulated.state.events;
    Object.assign(original, EXTRAS, NEXT_DAY, { notes: `${original.notes}\nBring boots` });
    await app.launch();
    await app.sync.run();
    expect(theEvent()).toMatchObject({
      calendarId: work,
      ...EXTRAS,
      ...NEXT_DAY,
      notes: expect.stringContaining('Bring boots')
    });
  });

  test.each(['update', 'createEvent'])(
    '16: a delete during a move’s %s leaves nothing behind',
    async (call) => {
      phone.addEvent(family, allDay('Trip', '2027-06-10'));
      await app.sync.run();
      await app.edit('Trip', { calendarId: work });
      const resume = await pauseAt(call, 'after');
      await app.remove('Trip');
      await resume();
      expect([await app.titles(), onPhone()]).toEqual([[], []]);
    }
  );

  test('16: an event with guests is not moved, since they would be lost', async () => {
    await addShared({ guests: ['Gran'] });
    await app.edit('Trip', { calendarId: work });
    await app.sync.run();
    expect([theEvent().calendarId, (await app.status('Trip')).text]).toEqual([
      family,
      expect.stringContaining('guests')
    ]);
  });

  test('17: a title edit writes only the title, and a new person only the app’s line', async () => {
    await addShared(EXTRAS);
    theEvent().notes = `Bring boots\n${theEvent().notes}\nand a hat`;
    const before = { ...theEvent() };
    await app.edit('Trip', { title: 'Zoo' });
    expect(writesAmong(await recordCalls(app.sync.run))).toEqual(['update']);
    expect(theEvent()).toEqual({ ...before, title: 'Zoo' });

    await app.edit('Zoo', { personIds: [await app.addPerson('Mia')] });
    await app.sync.run();
    expect(theEvent()).toEqual({
      ...before,
      title: 'Zoo',
      notes: before.notes.replace('[', '[For Mia, ')
    });
  });

  test('an event whose title holds a NUL shows whole, and takes an edit', async () => {
    phone.addEvent(family, allDay('School\0trip', '2027-06-10'));
    await app.sync.run();
    await app.edit('School\ufffdtrip', { startDate: '2027-06-11', endDate: '2027-06-11' });
    await app.sync.run();
    expect(theEvent()).toMatchObject({ title: 'School\0trip', ...NEXT_DAY });
  });

  test('21: a target that became read-only parks its item, and the queue goes on', async () => {
    await app.add('Trip', '2027-06-10', family);
    await app.add('Audit', '2027-06-11', work);
    simulated.state.calendars[0].readOnly = true;
    await app.sync.run();
    expect(onPhone()).toEqual(['Audit']);
    expect(await app.status('Trip')).toEqual({
      kind: 'attention',
      text: expect.stringContaining('Family is read-only')
    });
    await app.edit('Trip', { calendarId: work });
    await app.sync.run();
    expect(onPhone()).toEqual(['Audit', 'Trip']);
  });

  test('21: a delete that cannot be made shows the event again, with the reason', async () => {
    await addShared();
    await app.remove('Trip');
    simulated.state.calendars[0].readOnly = true;
    await app.sync.run();
    expect((await app.status('Trip')).text).toContain('read-only');
    await app.resolve('Trip', 'discard');
    await app.sync.run();
    expect([(await app.status('Trip')).kind, onPhone()]).toEqual(['saved', ['Trip']]);
  });

  test('a delete that waits for a lost calendar can be kept on this phone instead', async () => {
    await addShared();
    await app.remove('Trip');
    phone.removeCalendar(family);
    await app.sync.run();
    await app.resolve('Trip', 'keepLocal');
    await app.sync.run();
    expect((await app.status('Trip')).kind).toBe('local');
  });
});
