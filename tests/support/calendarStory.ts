// Plays one random story of app edits, family edits and mishaps, and checks how it ends.
// Every title starts with its event's number and every written value is new, so each can be traced.
import { generateEventForm, getFormWhen, toEventForm } from '@/rules/calendar/eventForm';
import { getCalendarId } from '@/rules/calendar/syncState';
import { getWhen } from '@/rules/calendar/when';
import {
  createEvent,
  deleteEvent,
  editEvent,
  releaseHeldEvents,
  resolveProblem
} from '@/storage/calendar/eventEdits';
import { getQueuedEvents } from '@/storage/calendar/events';
import { addDays } from '@/utils/dates';

import { allDay, ALWAYS, app, setUpFamily } from './calendarApp';
import { phone, resetPhone, simulated } from './phone';
import { disk } from './sqlite';

export const USER_MOVES = [
  'add',
  'add',
  'retitle',
  'retime',
  'reassign',
  'move',
  'move',
  'delete',
  'resolve'
];
export const WORLD_MOVES = [
  'familyAdd',
  'familyRetitle',
  'familyRetime',
  'familyNote',
  'familyDelete',
  'writes',
  'writes',
  'permission',
  'renumber',
  'hide',
  'readOnly',
  'signOut',
  'unreadable'
];

const MONTHS = ['2027-03', '2027-04', '2027-05'];
const numberOf = ({ title }) => parseInt(title);
const timeOf = ({ start, end }) => `${start}/${end}`;
const pickFrom = (list, n) => list[n % list.length];

export async function playStory(moves) {
  disk.wipe();
  resetPhone();
  await setUpFamily();
  const people = [null, await app.addPerson('Mia'), await app.addPerson('Sam')];
  phone.addEvent(phone.addCalendar({ title: 'Not chosen' }), allDay('Bystander', '2027-04-01'));

  // For each event, the values that may rightly be its last. Writing over a value retires it.
  const facts = [];
  const world = { turn: 0, renumbered: false, unreadable: false, signedOut: null, underHand: null };
  const { state } = simulated;
  const titleOfCalendar = (id) => state.calendars.find((calendar) => calendar.id === id)?.title;
  const copiesOf = (n) => state.events.filter((event) => numberOf(event) === n);

  const newTitle = (n) => `${n} v${++world.turn}`;
  function newTimes(n) {
    const startDate = addDays('2027-03-01', (++world.turn * 37) % 89);
    return {
      allDay: n % 3 > 0,
      startDate,
      endDate: addDays(startDate, n % 2),
      startTime: '09:00',
      endTime: '10:30'
    };
  }
  function begin(title, when, rest) {
    facts.push({
      titles: new Set([title]),
      times: new Set([timeOf(when)]),
      notes: [],
      life: 'alive',
      ...rest
    });
  }
  const overwrite = (values, seen, value) => (values.delete(seen), values.add(value));
  const acceptAsIs = (fact, title, when) => (fact.titles.add(title), fact.times.add(timeOf(when)));
  // An unmarked event whose id and looks both change cannot be recognised by anything.
  const mayLoseTrack = (fact) => world.renumbered && fact.familyEdited;

  async function userMove(db, { kind, n }) {
    const calendars = (await db.selectFrom('calendars').selectAll().execute()).filter(
      (each) => each.shown && each.writable
    );
    const calendar = pickFrom(calendars, n >> 2);
    if (kind === 'add') {
      if (!calendar) return;
      const form = {
        ...generateEventForm('', calendar.id),
        ...newTimes(n),
        title: newTitle(facts.length),
        personId: pickFrom(people, n)
      };
      await createEvent(db, form, app.news.access === 'granted');
      return begin(form.title, getFormWhen(form), { isOwn: true, personId: form.personId });
    }
    const shown = await app.events(ALWAYS, db);
    const { row } =
      pickFrom(
        kind === 'resolve' ? shown.filter((each) => each.row.sync.problem === 'conflict') : shown,
        n
      ) ?? {};
    if (!row || row.sync.state === 'deleting') return;
    const fact = facts[numberOf(row)];
    if (kind === 'resolve') return resolve(db, row, n);
    if (kind === 'delete') {
      fact.life = 'deleted';
      return deleteEvent(db, row.id);
    }
    const form = toEventForm(row, row.personId);
    const changes = {
      retitle: () => ({ title: newTitle(numberOf(row)) }),
      retime: () => newTimes(n),
      reassign: () => ({ personId: pickFrom(people, n >> 2) }),
      move: () => ({ calendarId: calendar?.id ?? form.calendarId })
    }[kind]();
    const edited = { ...form, ...changes };
    await editEvent(db, row, form, edited);
    if (kind === 'retitle') overwrite(fact.titles, row.title, edited.title);
    if (kind === 'retime') overwrite(fact.times, timeOf(getWhen(row)), timeOf(getFormWhen(edited)));
    if (kind === 'reassign' && fact.isOwn) fact.personId = edited.personId;
    if (kind === 'move' && calendar) fact.calendar = calendar.title;
  }

  async function resolve(db, row, n) {
    const fact = facts[numberOf(row)];
    if (row.sync.problem === 'conflict') {
      if (n % 2) acceptAsIs(fact, row.title, getWhen(row));
      return resolveProblem(db, row.id, n % 2 ? 'mine' : 'theirs');
    }
    expect(row.sync.problem).toBe('deleted');
    const [survivor] = copiesOf(numberOf(row));
    if (survivor) {
      expect(!fact.isOwn && mayLoseTrack(fact)).toBe(true);
      acceptAsIs(fact, survivor.title, survivor);
      fact.calendar = undefined;
      return db.deleteFrom('events').where('id', '=', row.id).execute();
    }
    expect(fact.life).not.toBe('alive');
    if (fact.isOwn && row.origin === 'phone') {
      // A delete that lost track of its event left it in place, as if it were someone else's.
      expect([fact.life, mayLoseTrack(fact)]).toEqual(['deleted', true]);
      fact.isOwn = false;
    }
    Object.assign(fact, { life: 'alive', notes: [], extras: undefined });
    acceptAsIs(fact, row.title, getWhen(row));
    // An event that was lost track of has two rows, and comes back where this one says.
    if (mayLoseTrack(fact)) fact.calendar = titleOfCalendar(getCalendarId(row));
    return resolveProblem(db, row.id, 'addAgain');
  }

  function worldMove({ kind, n }, isMidSync) {
    const calendar = pickFrom(
      state.calendars.filter(({ title }) => title !== 'Not chosen'),
      n >> 2
    );
    const isOn = n % 2 === 0;
    if (kind === 'writes')
      return phone.setWrites(pickFrom(['ok', 'fail', 'slow', 'fail-after-insert'], n));
    if (kind === 'permission')
      return void (state.permissions.calendar = pickFrom(
        ['granted', 'denied', 'granted', 'writeOnly'],
        n
      ));
    if (kind === 'unreadable') return void (world.unreadable = isOn);
    if (kind === 'readOnly') return void (calendar && (calendar.readOnly = isOn));
    if (kind === 'hide') return void (calendar && (isOn || !isMidSync) && (calendar.hidden = isOn));
    if (kind === 'renumber' || kind === 'signOut') world.renumbered = true;
    if (kind === 'renumber') return phone.renumber();
    if (kind === 'signOut') return world.signedOut ? signIn() : signOut();
    if (kind === 'familyAdd') {
      if (!calendar) return;
      const [title, when] = [newTitle(facts.length), getFormWhen(newTimes(n))];
      const extras = { location: `Place ${n}`, alarms: [n] };
      phone.addEvent(calendar.id, { title, ...when, ...extras });
      return begin(title, when, { extras, calendar: calendar.title });
    }
    // No platform can make a read and a write one step, so family stays out of that instant.
    const [event] = copiesOf(n % (facts.length || 1));
    if (!event || copiesOf(numberOf(event)).some(({ id }) => id === world.underHand)) return;
    const fact = facts[numberOf(event)];
    if (kind === 'familyDelete') {
      const isInTransit = disk
        .rows("select title from events where sync ->> 'copy' is not null")
        .some((row) => numberOf(row) === numberOf(event));
      state.events = state.events.filter((each) => numberOf(each) !== numberOf(event));
      if (fact.life === 'alive') fact.life = isInTransit ? 'either' : 'deletedByFamily';
      if (isInTransit) Object.assign(fact, { notes: [], looksAreOpen: true });
    } else if (kind === 'familyNote') {
      fact.notes.push(`Note ${++world.turn}.`);
      event.notes = isOn
        ? `${event.notes ?? ''}\n${fact.notes.at(-1)}`
        : `${fact.notes.at(-1)}\n${event.notes ?? ''}`;
    } else {
      const changes =
        kind === 'familyRetitle' ? { title: newTitle(numberOf(event)) } : getFormWhen(newTimes(n));
      if (changes.title) overwrite(fact.titles, event.title, changes.title);
      else overwrite(fact.times, timeOf(event), timeOf(changes));
      Object.assign(event, changes);
      fact.familyEdited = true;
    }
  }

  function signOut() {
    world.signedOut = { calendars: state.calendars, events: state.events };
    Object.assign(state, { calendars: [], events: [] });
  }
  function signIn() {
    Object.assign(state, world.signedOut);
    world.signedOut = null;
    phone.renumber();
  }

  /** Runs a sync with other moves landing at its awaits, perhaps killing it at one. */
  async function sync({ n, interruptions = [] }) {
    const before = await app.events();
    const userWork = new Set();
    let [awaits, isDead, kill] = [0, false, null];
    const killed = new Promise((resolveKill) => (kill = resolveKill));
    async function interrupt(isInsideSql) {
      awaits += 1;
      for (const move of interruptions.filter(({ at }) => at === awaits)) {
        if (move.kind === 'kill') isDead = !userWork.size;
        else if (WORLD_MOVES.includes(move.kind)) worldMove(move, true);
        else if (!isDead) {
          const work = app.write((db) => userMove(db, move)).then(() => userWork.delete(work));
          userWork.add(work);
        }
        if (isDead) await new Promise(kill);
      }
      if (!isInsideSql) await Promise.all(userWork);
    }
    disk.gate = () => (userWork.size ? undefined : interrupt(true));
    simulated.gate = async (call, side, subject) => {
      if (side === 'before' && call === 'get') world.underHand = subject;
      if (side === 'after' && ['listEvents', 'createEvent', 'update', 'delete'].includes(call))
        world.underHand = null;
      await interrupt(false);
      if (call === 'listEvents' && world.unreadable) throw new Error('Unreadable');
    };
    await Promise.race([app.view(pickFrom(MONTHS, n)), killed]);
    await Promise.all(userWork);
    [disk.gate, simulated.gate, world.underHand] = [null, undefined, null];
    if (isDead) await app.launch();

    // Nothing leaves the app unless somebody deleted it, or moved another's event out of view.
    const after = new Set((await app.events()).map(numberOf));
    const lost = before.filter((event) => {
      const fact = facts[numberOf(event)];
      return (
        !after.has(numberOf(event)) && fact.life === 'alive' && (fact.isOwn || !fact.familyEdited)
      );
    });
    expect(lost.map(({ title }) => title)).toEqual([]);
  }

  for (const move of moves) {
    if (move.kind === 'sync') await sync(move);
    else if (WORLD_MOVES.includes(move.kind)) worldMove(move, false);
    else await app.write((db) => userMove(db, move));
  }

  if (world.signedOut) signIn();
  state.calendars.forEach((calendar) =>
    Object.assign(calendar, { hidden: false, readOnly: false })
  );
  phone.setPermission('granted');
  phone.setWrites('ok');
  for (let round = 0; round < 4; round++) {
    await app.sync.run(ALWAYS);
    await app.write((db) => releaseHeldEvents(db, true, null));
    const queued = await getQueuedEvents(app.db);
    if (round && !queued.length) break;
    for (const row of queued.filter(({ sync }) => sync.problem))
      await app.write((db) => resolve(db, row, round + moves.length));
  }

  expect(await getQueuedEvents(app.db)).toEqual([]);
  const shown = await app.events();
  const shared = state.events.filter(({ title }) => title !== 'Bystander');
  expect(
    shown
      .map(({ row }) => [row.deviceEventId, row.deviceCalendarId, row.title, timeOf(getWhen(row))])
      .sort()
  ).toEqual(shared.map((event) => [event.id, event.calendarId, event.title, timeOf(event)]).sort());
  expect(state.events.filter(({ title }) => title === 'Bystander')).toMatchObject([
    allDay('Bystander', '2027-04-01')
  ]);

  facts.forEach((fact, n) => {
    const copies = copiesOf(n);
    const isOpen = fact.life === 'either' || (fact.life === 'deleted' && mayLoseTrack(fact));
    expect(isOpen ? [0, 1] : [Number(fact.life === 'alive')]).toContain(copies.length);
    const [event] = copies;
    if (!event || fact.life === 'deleted' || fact.looksAreOpen) return;
    expect([...fact.titles]).toContain(event.title);
    expect([...fact.times]).toContain(timeOf(event));
    expect(event).toMatchObject(fact.extras ?? {});
    for (const note of fact.notes) expect(event.notes).toContain(note);
    if (fact.calendar) expect(titleOfCalendar(event.calendarId)).toBe(fact.calendar);
    if (!fact.isOwn) return;
    expect(shown.find((each) => numberOf(each) === n).row.personId).toBe(fact.personId);
    expect(/For (\w+)/.exec(event.notes)?.[1]).toBe(
      [undefined, 'Mia', 'Sam'][people.indexOf(fact.personId)]
    );
  });
}
