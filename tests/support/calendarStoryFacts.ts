// What a random story knows about each of its events, and the checks that it ends with.
// Every title starts with its event's number and every written value is new, so each can be traced.
import { listOccurrences } from '@/device/simulated/series';
import { addDays } from '@/utils/dates';

import { ALWAYS, app } from './calendarApp';
import { simulated } from './phone';

export const numberOf = ({ title }) => parseInt(title);
export const pickFrom = (list, n) => list[n % list.length];
export const copiesOf = (n) => simulated.state.events.filter((event) => numberOf(event) === n);
const timeOf = ({ start, end }) => `${start}/${end}`;

export const listDates = (rows) =>
  listOccurrences(rows, new Date(ALWAYS.from), new Date(ALWAYS.to));

export const valuesOnPhone = (event) => ({
  title: event.title,
  time: timeOf(event),
  place: event.location ?? '',
  notes: (event.notes ?? '').match(/Note \d+/g)?.join() ?? ''
});

export const valuesInApp = ({ title, when, place, notes }) =>
  valuesOnPhone({ title, ...when, location: place, notes });

export function createStory(people) {
  const story = {
    people,
    facts: [],
    turn: 0,
    hasRenumbered: false,
    next: () => ++story.turn,
    newTitle: (n) => `${n} v${story.next()}`,
    newTimes(n) {
      const startDate = addDays('2027-03-01', (story.next() * 37) % 89);
      const endDate = addDays(startDate, n % 2);
      return { allDay: n % 3 > 0, startDate, endDate, startTime: '09:00', endTime: '10:30' };
    },
    begin(values, rest) {
      const fact = {
        life: 'alive',
        /** For each field, the values that may rightly be its last. */
        values: { title: new Set(), time: new Set(), place: new Set(), notes: new Set() },
        alerts: new Set(),
        removedAlerts: new Set(),
        skipped: new Set(),
        ...rest
      };
      accept(fact, values);
      story.facts.push(fact);
    },
    /** An unmarked event whose id and whose title or time both change cannot be recognised by anything. */
    mayLoseTrack: (fact) => story.hasRenumbered && !!fact.wasUnmarked && !!fact.familyEdited
  };
  return story;
}

export function accept(fact, values) {
  for (const [field, value] of Object.entries(values)) fact.values[field].add(value);
}

/** Whoever writes over a value that they saw retires it. */
export function overwrite(fact, seen, written) {
  for (const [field, value] of Object.entries(written)) {
    if (value === seen[field]) continue;
    fact.values[field].delete(seen[field]);
    fact.values[field].add(value);
  }
}

function checkEvent(fact, event, shown) {
  for (const [field, value] of Object.entries(valuesOnPhone(event)))
    expect([...fact.values[field]]).toContain(value);
  const alarms = event.alarms ?? [];
  expect(alarms).toEqual(expect.arrayContaining([...fact.alerts]));
  expect(alarms.filter((minutes) => fact.removedAlerts.has(minutes))).toEqual([]);
  if (fact.repeats !== undefined) expect(!!event.repeat).toBe(fact.repeats);
  const starts = listDates([event]).map((date) => date.event.start);
  expect(starts.filter((start) => fact.skipped.has(start) || start >= fact.endedAt)).toEqual([]);
  const calendar = simulated.state.calendars.find(({ id }) => id === event.calendarId);
  if (fact.calendar) expect(calendar.title).toBe(fact.calendar);
  if (!fact.names) return;
  expect(shown.people.map(({ name }) => name)).toEqual(fact.names);
  if (fact.isOwn) expect(event.notes.match(/Mia|Leo|Sam/g) ?? []).toEqual(fact.names);
}

export async function checkEnding(story) {
  expect(await app.waiting()).toEqual([]);
  const shown = await app.events();
  const shared = simulated.state.events.filter(({ title }) => title !== 'Bystander');
  expect(
    shown
      .flatMap(({ row, when, calendars }) =>
        calendars.map(({ id }) => [id, ...Object.values(valuesInApp({ ...row, when }))].join(' '))
      )
      .sort()
  ).toEqual(
    listDates(shared)
      .map(({ event }) => [event.calendarId, ...Object.values(valuesOnPhone(event))].join(' '))
      .sort()
  );

  story.facts.forEach((fact, n) => {
    const copies = copiesOf(n);
    const inApp = shown.find((each) => numberOf(each) === n);
    const isOpen = fact.life === 'either' || (fact.life === 'deleted' && story.mayLoseTrack(fact));
    expect(isOpen ? [0, 1] : [Number(fact.life === 'alive')]).toContain(copies.length);
    if (!isOpen) expect(!!inApp).toBe(fact.life === 'alive' || fact.life === 'local');
    if (fact.life === 'alive' && !fact.wasInTransit && !story.mayLoseTrack(fact))
      checkEvent(fact, copies[0], inApp);
  });
}
