// Plays one random story of app edits, family edits and mishaps, and checks how it ends.
import { getFormWhen, isUsable } from '@/rules/calendar/eventForm';
import { getCalendars } from '@/storage/calendar/calendars';
import { getHeldEvents, publishHeldEvents } from '@/storage/calendar/waitingChanges';
import { addDays } from '@/utils/dates';

import { allDay, ALWAYS, app, setUpFamily } from './calendarApp';
import {
  checkEnding,
  copiesOf,
  createStory,
  listDates,
  numberOf,
  overwrite,
  pickFrom,
  valuesOnPhone
} from './calendarStoryFacts';
import { playUserMove, resolve } from './calendarStoryUser';
import { phone, resetPhone, simulated } from './phone';
import { disk } from './sqlite';

const FAMILY_MOVES = [
  'Add',
  'Add',
  'Retitle',
  'Retime',
  'Place',
  'Note',
  'Alarm',
  'Skip',
  'Delete'
];
const PHONE_MOVES = [
  'writes',
  'writes',
  'permission',
  'renumber',
  'hide',
  'readOnly',
  'signOut',
  'unreadable'
];

export const WORLD_MOVES = [...FAMILY_MOVES.map((move) => `family${move}`), ...PHONE_MOVES];

const MONTHS = ['2027-03', '2027-04', '2027-05'];
const BYSTANDER = allDay('Bystander', '2027-04-01');

function signOut(story) {
  const { calendars, events } = simulated.state;
  story.signedOut = { calendars, events };
  Object.assign(simulated.state, { calendars: [], events: [] });
}

function signIn(story) {
  Object.assign(simulated.state, story.signedOut);
  story.signedOut = null;
  phone.renumber();
}

function playPhoneMove(story, { kind, n }, calendar, isMidSync) {
  const isOn = n % 2 === 0;
  if (kind === 'writes') phone.setWrites(pickFrom(['ok', 'fail', 'slow', 'fail-after-insert'], n));
  if (kind === 'permission')
    simulated.state.permissions.calendar = pickFrom(
      ['granted', 'denied', 'granted', 'writeOnly'],
      n
    );
  if (kind === 'unreadable') story.isUnreadable = isOn;
  if (kind === 'readOnly' && calendar) calendar.readOnly = isOn;
  if (kind === 'hide' && calendar && (isOn || !isMidSync))
    phone.setCalendarHidden(calendar.id, isOn);
  if (kind === 'renumber' || kind === 'signOut') story.hasRenumbered = true;
  if (kind === 'renumber') phone.renumber();
  if (kind === 'signOut') (story.signedOut ? signIn : signOut)(story);
}

function addForFamily(story, n, calendar) {
  const times = story.newTimes(n);
  const event = {
    title: story.newTitle(story.facts.length),
    ...getFormWhen(times),
    location: `Place ${story.next()}`,
    alarms: [story.next()],
    ...(n % 5 < 2 && { repeat: { unit: 'week', interval: 1, until: addDays(times.startDate, 21) } })
  };
  phone.addEvent(calendar.id, event);
  story.begin(valuesOnPhone(event), {
    wasUnmarked: true,
    calendar: calendar.title,
    repeats: !!event.repeat,
    alerts: new Set(event.alarms)
  });
}

function playFamilyMove(story, { kind, n }) {
  const copies = copiesOf(n % (story.facts.length || 1));
  const [event] = copies;
  // No platform can make a read and a write one step, so family stays out of that instant.
  if (!event || story.beingWritten === numberOf(event)) return;
  const fact = story.facts[numberOf(event)];
  if (kind === 'familyDelete') {
    // A copy that is deleted before the app has confirmed it looks like a create that failed.
    const isInTransit = disk
      .rows("select title from events where sync ->> 'copy' is not null")
      .some((row) => numberOf(row) === numberOf(event));
    copies.forEach(({ id }) => phone.removeEvent(id));
    if (fact.life === 'alive') fact.life = isInTransit ? 'either' : 'deletedByFamily';
    fact.wasInTransit ||= isInTransit;
    fact.wasDeletedByFamily = true;
    return;
  }
  if (kind === 'familySkip') {
    const last = listDates([event]).slice(2).at(-1);
    if (last) phone.removeEvent(event.id, last.event.start);
    fact.mayLeaveView ||= !!last;
    return;
  }
  const note = `Note ${story.next()}`;
  const changes = {
    familyRetitle: () => ({ title: story.newTitle(numberOf(event)) }),
    familyRetime: () => (event.repeat ? {} : getFormWhen(story.newTimes(n))),
    familyPlace: () => ({ location: `Place ${story.next()}` }),
    familyNote: () => ({
      notes: n % 2 ? `${event.notes ?? ''}\n${note}` : `${note}\n${event.notes ?? ''}`
    }),
    familyAlarm: () => ({ alarms: [...(event.alarms ?? []), story.next()] })
  }[kind]();
  overwrite(fact, valuesOnPhone(event), valuesOnPhone({ ...event, ...changes }));
  if (changes.alarms) fact.alerts.add(changes.alarms.at(-1));
  fact.familyEdited ||= !!(changes.title ?? changes.start);
  phone.editEvent(event.id, changes);
}

function playWorldMove(story, move, isMidSync) {
  const calendars = simulated.state.calendars.filter(({ title }) => title !== 'Not chosen');
  const calendar = pickFrom(calendars, move.n >> 2);
  if (PHONE_MOVES.includes(move.kind)) playPhoneMove(story, move, calendar, isMidSync);
  else if (move.kind !== 'familyAdd') playFamilyMove(story, move);
  else if (calendar) addForFamily(story, move.n, calendar);
}

/** Runs a sync with other moves landing at its awaits, perhaps killing it at one. */
async function playSync(story, { n, interruptions }) {
  const before = await app.events();
  const userWork = new Set();
  let [awaits, isDead, kill] = [0, false, null];
  const killed = new Promise((resolveKill) => (kill = resolveKill));
  async function interrupt(isInsideSql) {
    awaits += 1;
    for (const move of interruptions.filter(({ at }) => at === awaits)) {
      if (move.kind === 'kill') isDead = !userWork.size;
      else if (WORLD_MOVES.includes(move.kind)) playWorldMove(story, move, true);
      else if (!isDead) {
        const work = app
          .write((db) => playUserMove(story, db, move))
          .then(() => userWork.delete(work));
        userWork.add(work);
      }
      if (isDead) await new Promise(kill);
    }
    if (!isInsideSql) await Promise.all(userWork);
  }
  disk.gate = () => (userWork.size ? undefined : interrupt(true));
  simulated.gate = async (call, side, subject) => {
    const asked = call === 'get' && simulated.state.events.find(({ id }) => id === subject);
    if (asked) story.beingWritten = numberOf(asked);
    if (side === 'after' && ['createEvent', 'update', 'delete'].includes(call))
      story.beingWritten = null;
    await interrupt(false);
    if (call === 'listEvents' && story.isUnreadable) throw new Error('Unreadable');
  };
  await Promise.race([app.view(pickFrom(MONTHS, n)), killed]);
  await Promise.all(userWork);
  [disk.gate, simulated.gate, story.beingWritten] = [null, undefined, null];
  if (isDead) await app.launch();

  // Nothing leaves the app unless somebody deleted it, or moved another's event out of view.
  const after = new Set((await app.events()).map(numberOf));
  const lost = before.filter((event) => {
    const { life, isOwn, familyEdited, mayLeaveView } = story.facts[numberOf(event)];
    return (
      !after.has(numberOf(event)) && life === 'alive' && (isOwn || !(familyEdited || mayLeaveView))
    );
  });
  expect(lost.map(({ title }) => title)).toEqual([]);
}

/** The phone is put right, and the user answers whatever the app asks. */
async function settle(story, n) {
  if (story.signedOut) signIn(story);
  for (const calendar of simulated.state.calendars)
    Object.assign(calendar, { hidden: false, readOnly: false });
  phone.setPermission('granted');
  phone.setWrites('ok');
  for (let round = 0; round < 5; round++) {
    await app.sync.run(ALWAYS);
    const [held, waiting] = [await getHeldEvents(app.db), await app.waiting()];
    if (!held.length && !waiting.length) return;
    const calendar = (await getCalendars(app.db)).find(isUsable);
    for (const { id, title, hasExceptions } of held) {
      await app.write((db) => publishHeldEvents(db, [id], hasExceptions ? null : calendar));
      const outcome = hasExceptions ? { life: 'local' } : { calendar: calendar.title };
      Object.assign(story.facts[numberOf({ title })], outcome);
    }
    for (const { id } of waiting) await app.write((db) => resolve(story, db, id, n + round));
  }
}

export async function playStory(moves, lookupMisses) {
  disk.wipe();
  resetPhone();
  simulated.state.quirks.lookupMisses = lookupMisses;
  await setUpFamily();
  const people = [];
  for (const name of ['Mia', 'Leo', 'Sam']) people.push({ name, id: await app.addPerson(name) });
  phone.addEvent(phone.addCalendar({ title: 'Not chosen' }), BYSTANDER);

  const story = createStory(people);
  for (const move of moves) {
    if (move.kind === 'sync') await playSync(story, move);
    else if (WORLD_MOVES.includes(move.kind)) playWorldMove(story, move, false);
    else await app.write((db) => playUserMove(story, db, move));
  }
  await settle(story, moves.length);
  expect(phone.events().filter(({ title }) => title === 'Bystander')).toMatchObject([BYSTANDER]);
  await checkEnding(story);
}
