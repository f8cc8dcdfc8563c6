// The calendar without its screens: real SQLite, the real sync and adapter, the simulated phone.
import { createCalendarAdapter } from '@/device/calendarAdapter';
import { imitateCalendarLibrary } from '@/device/simulated/calendarLibrary';
import { generateEventForm } from '@/rules/calendar/eventForm';
import { getEventStatus } from '@/rules/calendar/status';
import { createCalendarSync } from '@/services/calendar/sync';
import { getCalendars, updateCalendar } from '@/storage/calendar/calendars';
import { createEvent, deleteEvent, editEvent } from '@/storage/calendar/eventEdits';
import { getHousehold, getPeople, savePerson } from '@/storage/calendar/people';
import { getOpenedEvent, getShownEvents } from '@/storage/calendar/visibleEvents';
import { cancelChange, getWaitingChanges, resolveProblem } from '@/storage/calendar/waitingChanges';
import { beginWork, openDatabase } from '@/storage/database';
import { getMonthRange } from '@/utils/dates';

import { phone, simulated } from './phone';
import { disk } from './sqlite';

export const ALWAYS = { from: '2026-06-01', to: '2028-06-01' };

export const allDay = (title, start, end = start) => ({ title, allDay: true, start, end });

export const app = {
  db: null,
  sync: null,
  news: {},
  /** A cold start. Whatever the last one was awaiting never resumes. */
  async launch(timeoutMs = null) {
    disk.crash();
    app.db = await openDatabase('journal.db');
    const adapter = createCalendarAdapter(
      imitateCalendarLibrary(simulated),
      simulated.platform,
      timeoutMs
    );
    app.sync = createCalendarSync(app.db, adapter, (news) => Object.assign(app.news, news));
  },
  write: (work) => beginWork(app.db)(work),
  view: (month) => app.sync.run(getMonthRange(month)),
  async choose(...ids) {
    await app.sync.run();
    for (const id of ids) await updateCalendar(app.db, id, { shown: true });
  },
  async addPerson(name, deviceCalendarId = null) {
    await savePerson(app.db, { name, color: '#8133B8', deviceCalendarId, ownsCalendar: true });
    return (await getPeople(app.db)).at(-1).id;
  },
  add: (title, date, calendarId, fields = {}) =>
    app.write(async (db) =>
      createEvent(
        db,
        { ...generateEventForm(date, calendarId), title, ...fields },
        app.news.access === 'granted',
        await getCalendars(db)
      )
    ),
  events: async (range = ALWAYS, db = app.db) => getShownEvents(db, range, await getHousehold(db)),
  titles: async (range = ALWAYS) => (await app.events(range)).map(({ title }) => title),
  async find(title) {
    const found = (await app.events()).filter((event) => event.title === title);
    expect(found).toHaveLength(1);
    return found[0];
  },
  /** The dates of a series, or of several events with one title. */
  dates: async (title, range = ALWAYS) =>
    (await app.events(range)).flatMap((event) => (event.title === title ? event.from : [])),
  whose: async (title) => (await app.open(title)).event.people.map(({ name }) => name),
  /** Opens the sheet of the event's first date, or of the given one. */
  async open(title, date = undefined) {
    const events = await app.events();
    const { id } = events.find((each) => each.title === title && each.from === (date ?? each.from));
    return getOpenedEvent(app.db, id);
  },
  save: (opened, changes, scope = undefined) =>
    app.write((db) => editEvent(db, opened, { ...opened.form, ...changes }, scope)),
  edit: async (title, changes, { date, scope } = {}) =>
    app.save(await app.open(title, date), changes, scope),
  async remove(title, { date, scope } = {}) {
    const opened = await app.open(title, date);
    await app.write((db) => deleteEvent(db, opened, scope));
  },
  async resolve(title, resolution) {
    const { event, waysOut } = await app.open(title);
    expect(waysOut.map((way) => way.resolution)).toContain(resolution);
    await app.write((db) => resolveProblem(db, event.id, resolution));
  },
  waiting: () => getWaitingChanges(app.db),
  async cancel(title) {
    const { id } = (await app.waiting()).find((each) => each.title === title && each.canCancel);
    await app.write((db) => cancelChange(db, id));
  },
  status: async (title) =>
    getEventStatus((await app.open(title)).event.row, await getCalendars(app.db), app.news.access)
};

export const isIos = simulated.platform === 'ios';

/** Runs the tests on this preset's phone, and on iOS also on one whose lookup by id always misses. */
export function describeOnEachPhone(tests) {
  describe.each(isIos ? ['works', 'misses'] : ['works'])('where lookup by id %s', (lookup) => {
    beforeEach(() => void (simulated.state.quirks.lookupMisses = lookup === 'misses'));
    tests();
  });
}

/** Access granted, and two calendars chosen. */
export async function setUpFamily() {
  phone.setPermission('granted');
  const ids = {
    family: phone.addCalendar({ title: 'Family' }),
    work: phone.addCalendar({ title: 'Work' })
  };
  await app.launch();
  await app.choose(ids.family, ids.work);
  return ids;
}

/** Starts a sync and stops it at a native call. Not calling `resume` is as good as a kill. */
export async function pauseAt(call, side, start = () => app.sync.run()) {
  let done;
  const release = await new Promise<() => void>((paused) => {
    simulated.gate = async (name, when) => {
      if (name !== call || when !== side) return;
      simulated.gate = undefined;
      await new Promise<void>(paused);
    };
    done = start();
  });
  return async function resume() {
    release();
    await done;
  };
}

/** The native calls that some work makes. */
export async function recordCalls(work) {
  const calls = [];
  simulated.gate = async (name, side) => void (side === 'before' && calls.push(name));
  await work();
  simulated.gate = undefined;
  return calls;
}

export const writesAmong = (calls) =>
  calls.filter((name) => ['createEvent', 'update', 'delete'].includes(name));

export const onPhone = () => phone.events().map(({ title }) => title);

export const idOf = (title) => phone.events().find((event) => event.title === title).id;

/** The phone's only event, as it is stored. */
export function theEvent() {
  expect(simulated.state.events).toHaveLength(1);
  return simulated.state.events[0];
}
