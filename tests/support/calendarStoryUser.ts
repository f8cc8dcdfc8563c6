// The user's part in a random story. Each move is one that the app's screens offer at that moment.
import { THIS_PHONE } from '@/lib/records/calendar';
import { getContent } from '@/rules/calendar/content';
import { generateEventForm, getFormContent, isUsable } from '@/rules/calendar/eventForm';
import { getAbilities } from '@/rules/calendar/openedEvent';
import { getCalendars } from '@/storage/calendar/calendars';
import { createEvent, deleteEvent, editEvent } from '@/storage/calendar/eventEdits';
import { getOpenedEvent } from '@/storage/calendar/visibleEvents';
import { cancelChange, getWaitingChanges, resolveProblem } from '@/storage/calendar/waitingChanges';
import { addDays, getDaysBetween } from '@/utils/dates';

import { ALWAYS, app } from './calendarApp';
import { accept, copiesOf, numberOf, overwrite, pickFrom, valuesInApp } from './calendarStoryFacts';

const EDITS = ['retitle', 'retime', 'place', 'notes', 'alert', 'people', 'move', 'move', 'repeat'];

export const USER_MOVES = [
  'add',
  'add',
  'addSeries',
  ...EDITS,
  'delete',
  'skip',
  'end',
  'cancel',
  'resolve'
];

const weekly = ({ startDate }) => ({ repeatUnit: 'week', repeatUntil: addDays(startDate, 21) });
const valuesInForm = (form) => valuesInApp(getFormContent(form, []));
const choosePeople = ({ people }, n) => people.filter((_person, place) => (n >> place) % 2);

async function add(story, db, { kind, n }, calendars, calendar) {
  const times = story.newTimes(n);
  const people = choosePeople(story, n >> 3);
  const form = {
    ...generateEventForm(times.startDate, calendar?.id ?? null),
    ...times,
    ...(kind === 'addSeries' && weekly(times)),
    ...(n % 5 < 3 && {
      place: `Place ${story.next()}`,
      notes: `Note ${story.next()}`,
      alert: story.next()
    }),
    title: story.newTitle(story.facts.length),
    personIds: people.map(({ id }) => id)
  };
  await createEvent(db, form, app.news.access === 'granted', calendars);
  story.begin(valuesInForm(form), {
    isOwn: true,
    names: people.map(({ name }) => name),
    repeats: kind === 'addSeries',
    alerts: new Set(form.alert ? [form.alert] : [])
  });
}

async function edit(story, db, { kind, n }, opened, calendar) {
  const { form, subject } = opened;
  const fact = story.facts[numberOf(subject)];
  const can = getAbilities(opened, app.sync.canChangeOneDate);
  const people = choosePeople(story, n >> 3);
  const changes = {
    retitle: () => ({ title: story.newTitle(numberOf(subject)) }),
    retime() {
      if (!can.editTimes || form.startDate !== subject.startDate) return null;
      const times = story.newTimes(n);
      return { ...times, ...(form.repeatUnit && weekly(times)) };
    },
    place: () => ({ place: `Place ${story.next()}` }),
    notes: () => ({ notes: `Note ${story.next()}` }),
    alert: () => ({ alert: n % 4 ? story.next() : null }),
    people: () => ({ personIds: people.map(({ id }) => id) }),
    move: () =>
      can.changeCalendar && !opened.hasExceptions && calendar && { calendarId: calendar.id },
    repeat: () => can.editTimes && !form.repeatUnit && weekly(form)
  }[kind]();
  if (!changes || (opened.isReadOnly && (kind !== 'people' || fact.isOwn))) return;

  await editEvent(db, opened, { ...form, ...changes });
  overwrite(fact, valuesInForm(form), valuesInForm({ ...form, ...changes }));
  if (kind === 'people') fact.names = people.map(({ name }) => name);
  if (kind === 'repeat') fact.repeats = true;
  if (kind === 'move') fact.calendar = calendar.title;
  if (kind === 'move' && fact.life === 'local') fact.life = 'alive';
  if (kind === 'alert') {
    fact.alerts.delete(form.alert);
    fact.removedAlerts.add(form.alert);
    if (changes.alert) fact.alerts.add(changes.alert);
  }
}

/** A series always keeps its second date, so that skipping is never the same as deleting. */
async function removeDates(fact, db, kind, opened) {
  const { event, subject } = opened;
  const [copy] = copiesOf(numberOf(event));
  const first = copy?.start.slice(0, 10) ?? (!subject.seriesId && subject.startDate);
  if (!first || !getAbilities(opened, app.sync.canChangeOneDate).skipOrEnd) return;
  const week = Math.floor(getDaysBetween(first, event.from) / 7);
  // A repeat that was cancelled too late is on the phone, and no longer in the event's row.
  if ((subject.repeat ?? copy.repeat).until < addDays(first, 7)) return;
  if (week === 1 || (kind === 'end' && week < 1)) return;
  await deleteEvent(db, opened, kind === 'skip' ? 'date' : 'onward');
  fact.mayLeaveView = true;
  if (!subject.seriesId) return;
  if (kind === 'skip') fact.skipped.add(event.when.start);
  else fact.endedAt = event.when.start;
}

/** The user gave up a change, so the event may also end as their sheet now shows it. */
async function acceptSheet(story, db, n) {
  const fact = story.facts[n];
  const shown = (await app.events(ALWAYS, db)).find((event) => numberOf(event) === n);
  const opened = shown && (await getOpenedEvent(db, shown.id));
  if (!opened) return;
  const content = getContent(opened.subject);
  accept(fact, valuesInApp(content));
  Object.assign(fact, {
    alerts: new Set(content.alerts.filter((minutes) => fact.alerts.has(minutes))),
    removedAlerts: new Set(),
    skipped: new Set(),
    endedAt: undefined,
    calendar: undefined,
    repeats: undefined,
    names: undefined
  });
  if (opened.form.calendarId === THIS_PHONE) fact.life = 'local';
}

async function cancel(story, db, n) {
  const change = pickFrom(
    (await getWaitingChanges(db)).filter(({ canCancel }) => canCancel),
    n
  );
  if (!change) return;
  const fact = story.facts[numberOf(change)];
  const { subject } = await getOpenedEvent(db, change.id);
  await cancelChange(db, change.id);
  if (change.kind === 'delete' && subject.id === change.id) revive(fact);
  await acceptSheet(story, db, numberOf(change));
}

function revive(fact) {
  fact.life = fact.wasDeletedByFamily ? 'either' : 'alive';
}

export async function resolve(story, db, id, n) {
  const opened = await getOpenedEvent(db, id);
  if (!opened?.waysOut.length) return;
  const { event, subject, waysOut } = opened;
  const fact = story.facts[numberOf(event)];
  const { state, problem } = event.row.sync;
  const { resolution } =
    problem === 'conflict' || problem === 'changed' ? pickFrom(waysOut, n) : waysOut[0];
  // These clear by themselves when the calendar is back.
  if (problem === 'readOnly' || problem === 'noCalendar') return;
  if (problem === 'deleted' && copiesOf(numberOf(event)).length) {
    expect(event.row.isOccurrence || story.mayLoseTrack(fact)).toBe(true);
    return deleteEvent(db, opened, event.row.isOccurrence ? 'date' : 'series');
  }
  if (problem === 'deleted' && event.row.isOccurrence) return deleteEvent(db, opened, 'date');
  await resolveProblem(db, id, resolution);
  if (resolution === 'addAgain') fact.life = 'alive';
  if (state === 'deleting' && resolution !== 'mine' && subject.id === id) revive(fact);
  if (resolution === 'mine') accept(fact, valuesInApp(getContent(subject)));
  else await acceptSheet(story, db, numberOf(event));
}

export async function playUserMove(story, db, move) {
  const { kind, n } = move;
  const calendars = await getCalendars(db);
  const calendar = pickFrom(calendars.filter(isUsable), n >> 2);
  if (kind === 'add' || kind === 'addSeries') return add(story, db, move, calendars, calendar);
  if (kind === 'cancel') return cancel(story, db, n);
  if (kind === 'resolve') {
    const stuck = (await getWaitingChanges(db)).filter(({ needsAttention }) => needsAttention);
    return stuck.length && resolve(story, db, pickFrom(stuck, n >> 1).id, n);
  }
  const isForDate = kind === 'skip' || kind === 'end';
  const shown = (await app.events(ALWAYS, db)).filter(({ repeats }) => repeats || !isForDate);
  const opened = shown.length && (await getOpenedEvent(db, pickFrom(shown, n).id));
  if (!opened || opened.event.row.sync.state === 'deleting') return;
  const fact = story.facts[numberOf(opened.event)];
  if (isForDate) return removeDates(fact, db, kind, opened);
  if (kind !== 'delete') return edit(story, db, move, opened, calendar);
  fact.life = 'deleted';
  return deleteEvent(db, opened);
}
