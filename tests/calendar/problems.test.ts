// Changes that wait or get stuck, and the ways out. All events are made up.
import { THIS_PHONE } from '@/lib/records/calendar';
import { generateEventForm } from '@/rules/calendar/eventForm';
import { getAbilities } from '@/rules/calendar/openedEvent';
import { getCalendars } from '@/storage/calendar/calendars';
import { createEvent } from '@/storage/calendar/eventEdits';

import {
  allDay,
  app,
  describeOnEachPhone,
  idOf,
  onPhone,
  pauseAt,
  recordCalls,
  setUpFamily,
  theEvent,
  writesAmong
} from '../support/calendarApp';
import { phone, simulated } from '../support/phone';

const DAY = '2027-06-10';

let family, work;

const placesOnPhone = () =>
  phone
    .events()
    .map(
      ({ title, calendarId }) =>
        `${title} in ${simulated.state.calendars.find(({ id }) => id === calendarId).title}`
    )
    .sort();

describeOnEachPhone(() => {
  beforeEach(async () => {
    ({ family, work } = await setUpFamily());
    await app.add('Trip', DAY, family);
    await app.view('2027-06');
  });

  test('waiting changes of every kind are listed, and can be cancelled', async () => {
    for (const title of ['Fair', 'Play']) phone.addEvent(family, allDay(title, DAY));
    await app.sync.run();
    await app.edit('Trip', { title: 'Zoo', personIds: [await app.addPerson('Mia')] });
    await app.edit('Fair', { calendarId: work });
    await app.remove('Play');
    await app.add('New', DAY, family);
    const waiting = await app.waiting();
    expect(waiting.map(({ kind }) => kind)).toEqual(['edit', 'move', 'delete', 'add']);

    for (const { title } of waiting) await app.cancel(title);
    expect(await app.waiting()).toEqual([]);
    expect(writesAmong(await recordCalls(app.sync.run))).toEqual([]);
    expect(await app.titles()).toEqual(['Fair', 'New', 'Play', 'Trip']);
    expect([await app.whose('Trip'), (await app.status('New')).kind]).toEqual([[], 'local']);
  });

  test.each(['fail', 'fail-after-insert'])(
    'after a create that ends in %s, it can be kept on this phone',
    async (mode) => {
      phone.setWrites(mode);
      await app.add('Private', DAY, family);
      await app.sync.run();
      expect(getAbilities(await app.open('Private'), false).keepOnPhone).toBe(true);
      await app.edit('Private', { calendarId: THIS_PHONE });
      phone.setWrites('ok');
      await app.sync.run();
      expect([onPhone(), (await app.status('Private')).kind]).toEqual([['Trip'], 'local']);
    }
  );

  test.each([
    ['mine', []],
    ['theirs', ['Trip']]
  ])(
    '34: family changes an event whose delete waits, and the user chooses (%s)',
    async (choice, titles) => {
      await app.remove('Trip');
      phone.editEvent(theEvent().id, allDay('Trip', '2027-06-11'));
      phone.renumber();
      await app.sync.run();
      expect([(await app.open('Trip')).conflict.fields, onPhone()]).toEqual([['when'], ['Trip']]);
      await app.resolve('Trip', choice);
      await app.sync.run();
      expect([await app.titles(), onPhone()]).toEqual([titles, titles]);
    }
  );

  describe('35: a move’s copy lands and its original can’t be deleted', () => {
    const unlock = () => void (simulated.state.calendars[0].readOnly = false);

    test.each([
      ['undoing', () => app.resolve('Trip', 'discard'), 'Family'],
      ['cancelling', () => app.cancel('Trip'), 'Family'],
      ['waiting', unlock, 'Work']
    ])('%s ends with one event', async (_name, wayOut, calendar) => {
      await app.edit('Trip', { calendarId: work });
      await pauseAt('createEvent', 'after');
      simulated.state.calendars[0].readOnly = true;
      await app.launch();
      await app.view('2027-06');
      expect([await app.titles(), onPhone()]).toEqual([['Trip'], ['Trip', 'Trip']]);
      await wayOut();
      await app.sync.run();
      expect([placesOnPhone(), (await app.status('Trip')).text]).toEqual([
        [`Trip in ${calendar}`],
        `Saved to ${calendar}`
      ]);
    });
  });

  test('36: after a conflict is resolved the form shows the outcome, and other edits still save', async () => {
    await app.edit('Trip', { title: 'Zoo' });
    phone.editEvent(theEvent().id, { title: 'Farm' });
    await app.sync.run();
    const opened = await app.open('Zoo');
    await app.resolve('Zoo', 'theirs');
    expect(await app.open('Farm')).toMatchObject({ form: { title: 'Farm' }, waysOut: [] });
    await app.save(opened, { place: 'Hill Lane' });
    await app.sync.run();
    expect(theEvent()).toMatchObject({ title: 'Farm', location: 'Hill Lane' });
  });

  test('37: a calendar that was offered still takes a save after every id has changed', async () => {
    const [opened, offered] = [await app.open('Trip'), await getCalendars(app.db)];
    phone.renumber();
    await app.sync.run();
    await app.save(opened, { calendarId: work });
    await app.write((db) =>
      createEvent(db, { ...generateEventForm(DAY, family), title: 'New' }, true, offered)
    );
    await app.sync.run();
    expect(placesOnPhone()).toEqual(['New in Family', 'Trip in Work']);
  });

  test('37: an event whose calendar is gone can be saved to another, and is there once if that returns', async () => {
    const opened = await app.open('Trip');
    const [[calendar], [event]] = [simulated.state.calendars, simulated.state.events];
    phone.removeCalendar(family);
    await app.sync.run();
    await app.save(opened, { calendarId: work });
    await app.sync.run();
    expect([placesOnPhone(), await app.waiting()]).toEqual([['Trip in Work'], []]);

    simulated.state.calendars.push(calendar);
    simulated.state.events.push(event);
    phone.renumber();
    await app.sync.run();
    expect([placesOnPhone(), await app.titles()]).toEqual([['Trip in Work'], ['Trip']]);
  });

  test('37: that also works when the app learns only after the save that the calendar is gone', async () => {
    phone.removeCalendar(family);
    await app.edit('Trip', { calendarId: work });
    await app.sync.run();
    expect([placesOnPhone(), await app.waiting()]).toEqual([['Trip in Work'], []]);
  });

  test('38: a create that does not answer waits as unknown and is not repeated, while the rest carry on', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    await app.launch(10_000);
    await app.add('Stuck', DAY, family);
    await app.add('Next', DAY, family);
    const resume = await pauseAt('createEvent', 'before');
    await jest.advanceTimersByTimeAsync(10_000);
    await app.sync.run();
    jest.useRealTimers();
    expect(onPhone()).toEqual(['Trip', 'Next']);
    expect(await app.status('Stuck')).toEqual({
      kind: 'waiting',
      text: expect.stringContaining('hasn’t said')
    });

    await resume();
    await app.sync.run();
    expect(onPhone()).toEqual(['Trip', 'Next', 'Stuck']);
    expect((await app.find('Stuck')).row.deviceEventId).toBe(idOf('Stuck'));
  });
});
