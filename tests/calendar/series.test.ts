// Repeating events, on this phone alone and as real series in its calendar. All events are made up.
import { listOccurrences } from '@/device/simulated/series';
import { THIS_PHONE } from '@/lib/records/calendar';
import { getAbilities } from '@/rules/calendar/openedEvent';
import { getLocalAlerts } from '@/storage/calendar/localAlerts';
import { clearExceptions } from '@/storage/calendar/localSeries';
import { getMonthRange } from '@/utils/dates';

import {
  allDay,
  app,
  describeOnEachPhone,
  isIos,
  onPhone,
  pauseAt,
  recordCalls,
  setUpFamily,
  theEvent,
  writesAmong
} from '../support/calendarApp';
import { phone, simulated } from '../support/phone';
import { disk } from '../support/sqlite';

// The clocks change in Berlin on 28 March.
const SATURDAYS = ['2027-03-13', '2027-03-20', '2027-03-27', '2027-04-03'];
const [FIRST, SECOND, THIRD, FOURTH] = SATURDAYS;
const SPRING = { from: '2027-03-01', to: '2027-04-30' };
const LESSON = {
  allDay: false,
  startTime: '10:00',
  endTime: '10:45',
  repeatUnit: 'week',
  repeatUntil: FOURTH
};
const WEEKLY = { unit: 'week', interval: 1, until: FOURTH };

let family, work;

const abilitiesOf = async (title) => getAbilities(await app.open(title), app.sync.canChangeOneDate);
const datesOnPhone = () =>
  listOccurrences(simulated.state.events, new Date(SPRING.from), new Date(SPRING.to)).map(
    ({ event }) => event.start.slice(0, 10)
  );
const alertTimes = async () =>
  (await getLocalAlerts(app.db, SPRING)).map(({ fireAt }) => fireAt.toISOString());

beforeEach(async () => {
  ({ family, work } = await setUpFamily());
  await app.sync.run(SPRING);
});

describe('a series on this phone only', () => {
  beforeEach(() => app.add('Swim', FIRST, THIS_PHONE, LESSON));

  test('keeps its time of day across a clock change', async () => {
    expect((await app.events()).map(({ from, startTime }) => [from, startTime])).toEqual(
      SATURDAYS.map((date) => [date, '10:00'])
    );
  });

  test('leaves out a month without its day, also after a move from a later date', async () => {
    await app.add('Rent', '2027-01-31', THIS_PHONE, {
      repeatUnit: 'month',
      repeatUntil: '2027-05-31'
    });
    expect(await app.dates('Rent')).toEqual(['2027-01-31', '2027-03-31', '2027-05-31']);
    await app.edit(
      'Rent',
      { startDate: '2027-03-30', endDate: '2027-03-30' },
      { date: '2027-03-31' }
    );
    expect(await app.dates('Rent')).toEqual([
      '2027-01-30',
      '2027-03-30',
      '2027-04-30',
      '2027-05-30'
    ]);
  });

  test('keeps a skipped and a changed date through a change to the whole', async () => {
    await app.remove('Swim', { date: SECOND, scope: 'date' });
    await app.edit('Swim', { title: 'Gala' }, { date: THIRD, scope: 'date' });
    const sunday = { startDate: '2027-04-04', endDate: '2027-04-04', repeatUntil: '2027-04-04' };
    await app.edit('Swim', { title: 'Diving', place: 'Lido', ...sunday }, { date: FOURTH });
    expect((await app.events()).map(({ title, from, place }) => [title, from, place])).toEqual([
      ['Diving', '2027-03-14', 'Lido'],
      ['Gala', THIRD, 'Lido'],
      ['Diving', '2027-04-04', 'Lido']
    ]);
  });

  test.each([
    ['onward', SECOND, ['Swim']],
    ['onward', FIRST, []],
    ['series', SECOND, []]
  ])('deleting %s from %s takes its changed dates too', async (scope, date, titles) => {
    await app.edit('Swim', { title: 'Gala' }, { date: THIRD, scope: 'date' });
    await app.remove('Swim', { date, scope });
    expect(await app.titles()).toEqual(titles);
    expect(disk.rows('select id from events')).toHaveLength(titles.length);
  });

  test('with a skipped date is published only once the user lets that go', async () => {
    await app.remove('Swim', { date: SECOND, scope: 'date' });
    const opened = await app.open('Swim');
    expect(opened.hasExceptions).toBe(true);
    await expect(app.save(opened, { calendarId: family })).rejects.toThrow(
      'skipped or changed dates'
    );
    await clearExceptions(app.db, opened);
    await app.save(opened, { calendarId: family });
    await app.sync.run();
    expect([await app.dates('Swim'), datesOnPhone()]).toEqual([SATURDAYS, SATURDAYS]);
  });

  test('is alerted by the app, and once it is shared only by the calendar', async () => {
    await app.edit('Swim', { alert: 30 });
    expect((await alertTimes()).slice(2)).toEqual([
      `${THIRD}T08:30:00.000Z`,
      `${FOURTH}T07:30:00.000Z`
    ]);
    await app.edit('Swim', { calendarId: family });
    phone.setWrites('fail');
    await app.sync.run();
    expect(await alertTimes()).toHaveLength(4);
    phone.setWrites('fail-after-insert');
    await app.sync.run();
    expect([await alertTimes(), theEvent().alarms]).toEqual([[], [30]]);
  });
});

describeOnEachPhone(() => {
  test('19: a weekly lesson for two children reaches the phone as one series', async () => {
    const personIds = [await app.addPerson('Mia'), await app.addPerson('Leo')];
    await app.add('Swim', FIRST, family, {
      ...LESSON,
      personIds,
      place: 'Lido',
      notes: 'Goggles',
      alert: 30
    });
    await app.view('2027-03');
    expect(theEvent()).toMatchObject({
      repeat: WEEKLY,
      location: 'Lido',
      alarms: [30],
      notes: expect.stringMatching(/^Goggles\n\[For Mia & Leo, gjp\w{14}\]$/)
    });
    expect(
      (await app.events()).map(({ from, startTime, people }) => [from, startTime, people.length])
    ).toEqual(SATURDAYS.map((date) => [date, '10:00', 2]));
    expect(await abilitiesOf('Swim')).toEqual({
      editTimes: false,
      editOneDate: false,
      changeCalendar: false,
      keepOnPhone: false,
      skipOrEnd: isIos
    });
  });

  test.each(['slow', 'fails after inserting', 'killed', 'killed and renumbered'])(
    '25: a create that is %s leaves exactly one series',
    async (mishap) => {
      await app.add('Swim', FIRST, family, LESSON);
      if (mishap === 'slow') await (await pauseAt('createEvent', 'before'))();
      else if (mishap.startsWith('killed')) await pauseAt('createEvent', 'after');
      else {
        phone.setWrites('fail-after-insert');
        await app.sync.run();
      }
      expect(await app.dates('Swim')).toEqual(SATURDAYS);
      if (mishap.endsWith('renumbered')) phone.renumber();
      await app.launch();
      await app.sync.run(SPRING);
      expect([await app.dates('Swim'), onPhone(), await app.waiting()]).toEqual([
        SATURDAYS,
        ['Swim'],
        []
      ]);
    }
  );

  test('an edit made during the create, and then cancelled, leaves no trace on the dates', async () => {
    phone.addEvent(family, { ...allDay('Swim', FIRST), location: 'Lido' });
    await app.sync.run(SPRING);
    await app.edit('Swim', { repeatUnit: 'week', repeatUntil: FOURTH });
    await pauseAt('delete', 'after');
    await app.launch();
    await app.edit('Swim', { place: 'Leisure centre' });
    phone.setWrites('fail');
    await app.sync.run();
    await app.cancel('Swim');
    expect((await app.events()).map(({ place }) => place)).toEqual(Array(4).fill('Lido'));
  });

  test('an edit finds family’s series after a resync, though the date that was opened has gone', async () => {
    const id = phone.addEvent(family, { ...allDay('Swim', FIRST), repeat: WEEKLY });
    await app.sync.run(SPRING);
    await app.edit('Swim', { place: 'Lido' }, { date: FOURTH, scope: 'series' });
    phone.removeEvent(id, FOURTH);
    phone.renumber();
    await app.sync.run(SPRING);
    expect([theEvent().location, await app.waiting()]).toEqual(['Lido', []]);
  });

  test.each([{}, { repeat: WEEKLY }])(
    'people given to family’s event %j show between a resync and the next refresh',
    async (rest) => {
      const mia = await app.addPerson('Mia');
      phone.addEvent(family, { ...allDay('Swim', FIRST), ...rest });
      await app.sync.run(SPRING);
      await app.edit('Swim', { personIds: [mia] }, { scope: 'series' });
      phone.renumber();
      await pauseAt('listEvents', 'before');
      await app.launch();
      expect(await app.whose('Swim')).toEqual(['Mia']);
    }
  );

  test('12: new times given while its create is in flight win', async () => {
    await app.add('Swim', FIRST, family, LESSON);
    const resume = await pauseAt('createEvent', 'after');
    await app.edit('Swim', { startTime: '09:00', calendarId: work });
    await resume();
    expect(theEvent()).toMatchObject({ start: `${FIRST}T08:00:00.000Z`, calendarId: work });
  });

  describe.each(['own', 'family’s'])('a shared series (%s)', (whose) => {
    beforeEach(async () => {
      if (whose === 'own') await app.add('Swim', FIRST, family, { ...LESSON, allDay: true });
      else phone.addEvent(family, { ...allDay('Swim', FIRST), repeat: WEEKLY });
      await app.sync.run();
    });

    test('takes new details on every date, which show while they wait', async () => {
      phone.setWrites('fail');
      await app.edit('Swim', { title: 'Diving', place: 'Lido', alert: 60 }, { date: THIRD });
      await app.sync.run();
      expect([await app.dates('Diving'), (await app.status('Diving')).kind]).toEqual([
        SATURDAYS,
        'waiting'
      ]);
      phone.setWrites('ok');
      phone.renumber();
      await app.view('2027-03');
      expect(theEvent()).toMatchObject({
        title: 'Diving',
        location: 'Lido',
        alarms: [60],
        start: FIRST,
        repeat: WEEKLY
      });
      expect([await app.dates('Diving'), await app.waiting()]).toEqual([SATURDAYS, []]);
    });

    test('keeps its people when its account gives it alone a new id', async () => {
      await app.edit('Swim', { personIds: [await app.addPerson('Mia')] });
      await app.sync.run();
      theEvent().id += '0';
      await app.sync.run();
      expect([await app.dates('Swim'), await app.whose('Swim')]).toEqual([SATURDAYS, ['Mia']]);
    });

    test('refuses new times', async () => {
      await expect(app.edit('Swim', { repeatInterval: 2 })).rejects.toThrow('phone’s calendar');
    });

    test('is deleted whole, and does not come back while that waits', async () => {
      phone.setWrites('fail');
      await app.remove('Swim', { date: THIRD });
      await app.sync.run();
      expect(await app.titles()).toEqual([]);
      phone.setWrites('ok');
      await app.view('2027-03');
      expect([onPhone(), disk.rows('select id from events')]).toEqual([[], []]);
    });

    test('follows the dates that family skips and changes', async () => {
      phone.removeEvent(theEvent().id, FIRST);
      phone.editEvent(theEvent().id, allDay('Gala', '2027-03-28'), THIRD);
      expect(writesAmong(await recordCalls(app.sync.run))).toEqual([]);
      expect([await app.dates('Swim'), await app.dates('Gala')]).toEqual([
        [SECOND, FOURTH],
        ['2027-03-28']
      ]);
    });

    test('is renamed as a whole from a changed date, without a question', async () => {
      phone.editEvent(theEvent().id, { title: 'Gala' }, THIRD);
      await app.sync.run();
      await app.edit('Gala', { title: 'Diving' });
      await app.sync.run();
      expect([theEvent().title, await app.waiting()]).toEqual(['Diving', []]);
    });

    if (isIos) {
      test.each([
        ['date', [FIRST, THIRD, FOURTH]],
        ['onward', [FIRST]]
      ])('loses only the dates that are meant (%s)', async (scope, dates) => {
        await app.remove('Swim', { date: SECOND, scope });
        expect(await app.dates('Swim')).toEqual(dates);
        phone.renumber();
        await pauseAt('delete', 'after');
        await app.launch();
        await app.sync.run(SPRING);
        expect([await app.dates('Swim'), datesOnPhone(), await app.waiting()]).toEqual([
          dates,
          dates,
          []
        ]);
      });

      test('loses a date that was skipped while a new title waited, without a question', async () => {
        await app.edit('Swim', { title: 'Diving' });
        const resume = await pauseAt('update', 'before');
        await app.remove('Diving', { date: SECOND, scope: 'date' });
        await resume();
        phone.renumber();
        await app.sync.run();
        expect([datesOnPhone(), await app.waiting()]).toEqual([[FIRST, THIRD, FOURTH], []]);
      });

      test('is handed over when its first date was changed', async () => {
        phone.editEvent(theEvent().id, { title: 'Trial lesson' }, FIRST);
        await app.edit('Swim', { title: 'Diving' }, { date: SECOND });
        expect(writesAmong(await recordCalls(app.sync.run))).toEqual([]);
        expect((await app.status('Diving')).text).toContain('calendar app');
        await app.resolve('Diving', 'discard');
        await app.sync.run();
        expect(await app.titles()).toEqual(['Trial lesson', 'Swim', 'Swim', 'Swim']);
      });
    }
  });

  test('20: family’s copy of a series on another day is not deleted in its place', async () => {
    await app.add('Swim', FIRST, family, { ...LESSON, allDay: true });
    await app.sync.run();
    phone.addEvent(family, { ...theEvent(), ...allDay('Swim', '2027-03-14') });
    await app.sync.run();
    await app.remove('Swim');
    await pauseAt('delete', 'after');
    await app.launch();
    await app.sync.run(SPRING);
    expect(theEvent().start).toBe('2027-03-14');
  });

  test('a shared event can be made to repeat, with its alarms', async () => {
    phone.addEvent(family, { ...allDay('Swim', FIRST), alarms: [10, 60] });
    await app.sync.run();
    await app.edit('Swim', { repeatUnit: 'week', repeatUntil: FOURTH });
    await app.sync.run();
    expect(theEvent()).toMatchObject({ repeat: WEEKLY, alarms: [10, 60] });
    expect(await app.dates('Swim')).toEqual(SATURDAYS);
  });

  test('an event that family moves past the last date it was about to get is not lost', async () => {
    const id = phone.addEvent(family, allDay('Swim', FIRST));
    await app.sync.run();
    await app.edit('Swim', { repeatUnit: 'week', repeatUntil: SECOND });
    phone.editEvent(id, allDay('Swim', THIRD));
    await app.sync.run();
    expect([await app.dates('Swim'), onPhone()]).toEqual([[THIRD], ['Swim']]);
  });

  test('a series is gone only when the lookup misses too', async () => {
    await app.add('Swim', FIRST, family, { ...LESSON, repeatUntil: '2027-12-31' });
    simulated.state.quirks.losesEndedSeries = true;
    await app.view('2027-10');
    expect(await app.dates('Swim', getMonthRange('2027-03'))).toHaveLength(3);
    phone.removeEvent(theEvent().id);
    await app.sync.run();
    expect(await app.titles()).toEqual([]);
  });
});
