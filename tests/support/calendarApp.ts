// The calendar without its screens: real SQLite, the real sync and adapter, the simulated phone.
import { createCalendarAdapter } from '@/device/calendarAdapter';
import { imitateCalendarLibrary } from '@/device/simulated/calendarLibrary';
import { generateEventForm, toEventForm } from '@/rules/calendar/eventForm';
import { getEventStatus } from '@/rules/calendar/status';
import { createCalendarSync } from '@/services/calendar/sync';
import { getCalendars, updateCalendar } from '@/storage/calendar/calendars';
import { createEvent, deleteEvent, editEvent, resolveProblem } from '@/storage/calendar/eventEdits';
import { getHousehold, getPeople, savePerson } from '@/storage/calendar/people';
import { getShownEvents } from '@/storage/calendar/visibleEvents';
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
  async launch() {
    disk.crash();
    app.db = await openDatabase('journal.db');
    const adapter = createCalendarAdapter(imitateCalendarLibrary(simulated), simulated.platform, null);
    app.sync = createCalendarSync(app.db, adapter, (news) => Object.assign(app.news, news));
  },
  write: (work) => beginWork(app.db)(work),
  view: (month) => app.sync.run(getMonthRange(month)),
  async choose(...ids) {
    await app.sync.run();
    for (const id of ids) await updateCalendar(app.db, id, { shown: true });
  },
  async addPerson(name, deviceCalendarId = null) {
    await savePerson(app.db, { name, color: '#8133B8', deviceCalendarId });
    return (await getPeople(app.db)).at(-1).id;
  },
  add: (title, date, calendarId, fields = {}) =>
    app.write((db) =>
      createEvent(
        db,
        { ...generateEventForm(date, calendarId), title, ...fields },
        app.news.access === 'granted'
      )
    ),
  events: async (range = ALWAYS, db = app.db) => getShownEvents(db, range, await getHousehold(db)),
  titles: async (range = ALWAYS) => (await app.events(range)).map(({ title }) => title),
  async find(title) {
    const found = (await app.events()).filter((event) => event.title === title);
    expect(found).toHaveLength(1);
    return found[0];
  },
  async edit(title, changes) {
    const { row, person } = await app.find(title);
    const form = toEventForm(row, person?.id ?? null);
    await app.write((db) => editEvent(db, row, form, { ...form, ...changes }));
  },
  async remove(title) {
    const { row } = await app.find(title);
    await app.write((db) => deleteEvent(db, row.id));
  },
  async resolve(title, resolution) {
    const { row } = await app.find(title);
    await app.write((db) => resolveProblem(db, row.id, resolution));
  },
  status: async (title) =>
    getEventStatus((await app.find(title)).row, await getCalendars(app.db), app.news.access)
};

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
