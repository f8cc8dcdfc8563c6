import type { CalendarRow, EventRow, Person } from '@/lib/records/calendar';
import type { DateRange } from '@/lib/records/fields';
import { nobodyColor } from '@/lib/theme';
import { foldText } from '@/rules/history/searchText';
import { getDaysBetween, getLocalTime } from '@/utils/dates';
import { compareText } from '@/utils/lists';

import { getAssignmentKey } from './rows';
import { getCalendarId } from './syncState';
import { getSpan, getWhen } from './when';

export type Household = { people: Person[]; calendars: CalendarRow[] };

/** An event on the phone's present clock, with whose it is worked out. */
export type ShownEvent = DateRange & {
  row: EventRow;
  title: string;
  /** Null for an all-day event. */
  startTime: string | null;
  person: Person | null;
  /** Null stands for the accent. */
  color: string | null;
};

/** The one assigned here, else the one named in the notes, else the calendar's only person. */
function findPerson(
  row: EventRow,
  assignedId: string | null,
  calendarId: string | null,
  people: Person[]
): Person | null {
  const name = row.noteName && foldText(row.noteName);
  const owners = people.filter(
    ({ deviceCalendarId }) => calendarId && deviceCalendarId === calendarId
  );
  return (
    people.find(({ id }) => id === assignedId) ??
    people.find((person) => name && foldText(person.name) === name) ??
    (owners.length === 1 ? owners[0] : null) ??
    null
  );
}

export function toShownEvent(
  row: EventRow,
  { people, calendars }: Household,
  assigned: Map<string | null, string>
): ShownEvent {
  const when = getWhen(row);
  const calendarId = getCalendarId(row);
  const assignedId =
    row.origin === 'app' ? row.personId : (assigned.get(getAssignmentKey(row)) ?? null);
  const person = findPerson(row, assignedId, calendarId, people);
  // The accent is also the first person's colour.
  const plainColor = people.length ? nobodyColor : null;
  return {
    row,
    ...getSpan(when),
    title: row.title.trim() || 'Untitled',
    startTime: when.allDay ? null : getLocalTime(new Date(when.start)),
    person,
    color: person?.color ?? calendars.find(({ id }) => id === calendarId)?.color ?? plainColor
  };
}

/** By first day; on one day all-day events come first, and the longer before the shorter. */
export function compareEvents(a: ShownEvent, b: ShownEvent): number {
  return (
    compareText(a.from, b.from) ||
    compareText(b.to, a.to) ||
    compareText(a.startTime ?? '', b.startTime ?? '') ||
    compareText(a.title, b.title)
  );
}

/** "day 2 of 3", or null for an event within one day. */
export function getProgressLabel({ from, to }: DateRange, date: string): string | null {
  return from === to
    ? null
    : `day ${getDaysBetween(from, date) + 1} of ${getDaysBetween(from, to) + 1}`;
}
