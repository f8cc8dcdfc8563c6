import type { CalendarRow, EventRow, Person, When } from '@/lib/records/calendar';
import type { DateRange } from '@/lib/records/fields';
import { getLocalTime } from '@/utils/dates';
import { compareText } from '@/utils/lists';

import { getContent } from './content';
import { createPeopleFinder, getChosenIds } from './eventPeople';
import { getChangedDetails, getSeriesKey, isSharedSeries, isShownByOccurrences } from './rows';
import { generateDateId, listSeriesDates } from './series';
import { getShownTitle, needsAttention } from './status';
import { getCalendarId, isQueued } from './syncState';
import { getSpan, getWhen, overlaps } from './when';

export type Household = { people: Person[]; calendars: CalendarRow[] };

/** The rows that bear on a range, and the people given to others' events, by row id. */
export type StoredEvents = { rows: EventRow[]; assigned: Record<string, string[]> };

/** One date of an event on the phone's present clock, with whose it is worked out. */
export type ShownEvent = DateRange & {
  /** Names this date of the event, and opens its sheet. */
  id: string;
  title: string;
  when: When;
  /** Both are null for an all-day event. */
  startTime: string | null;
  endTime: string | null;
  people: Person[];
  place: string;
  repeats: boolean;
  /** None for an event on this phone only. Several when each has one with this title and time. */
  calendars: CalendarRow[];
  row: EventRow;
};

/** An occurrence shows its series' people, and any change to the series that still waits. */
export function applySeries(occurrence: EventRow, series: EventRow | undefined): EventRow {
  if (!series) return occurrence;
  const row = { ...occurrence, personId: series.personId, personIds: series.personIds };
  if (!isQueued(series) || !series.sync.base || isQueued(occurrence)) return row;
  return { ...row, ...getChangedDetails(series.sync.base, getContent(series)), sync: series.sync };
}

export function createPresenter(
  assigned: StoredEvents['assigned'],
  { people, calendars }: Household
): (row: EventRow, id: string, when: When) => ShownEvent {
  const findPeople = createPeopleFinder(people);
  return (row, id, when) => {
    const calendarId = row.sync.state !== 'restored' && getCalendarId(row);
    return {
      id,
      ...getSpan(when),
      title: getShownTitle(row),
      when,
      startTime: when.allDay ? null : getLocalTime(new Date(when.start)),
      endTime: when.allDay ? null : getLocalTime(new Date(when.end)),
      people: findPeople(row, getChosenIds(row) ?? assigned[row.id] ?? null),
      place: row.place,
      repeats: !!(row.repeat ?? row.seriesId),
      calendars: calendars.filter((calendar) => calendar.id === calendarId),
      row
    };
  };
}

/** A deletion that is stuck shows again, to be dealt with. */
function isRemoved(row: EventRow): boolean {
  return ['deleting', 'leftBehind', 'gone'].includes(row.sync.state) && !needsAttention(row);
}

function listVisibleRows(rows: EventRow[], { calendars }: Household): EventRow[] {
  const hiddenIds = new Set(calendars.flatMap(({ id, shown }) => (shown ? [] : id)));
  const series = new Map(rows.filter(isSharedSeries).map((row) => [getSeriesKey(row), row]));
  const endings = rows.filter(
    (row) => 'isOnward' in row.sync && row.sync.isOnward && isRemoved(row)
  );
  const isPastEnding = (row: EventRow): boolean =>
    endings.some(
      (end) => getSeriesKey(end) === getSeriesKey(row) && row.startDate >= end.startDate
    );

  return rows
    .flatMap((row) => {
      if (!row.isOccurrence) return isShownByOccurrences(row) ? [] : row;
      const whole = series.get(getSeriesKey(row));
      return isPastEnding(row) || (whole && !isShownByOccurrences(whole))
        ? []
        : applySeries(row, whole);
    })
    .filter((row) => !isRemoved(row) && !hiddenIds.has(getCalendarId(row) ?? ''));
}

/** Events with one title and time in several calendars become one. The app's own leads. */
function mergeTwins(events: ShownEvent[]): ShownEvent[] {
  const firsts = new Map<string, ShownEvent>();
  return events.filter((event) => {
    const [calendar] = event.calendars;
    if (!calendar) return true;
    const key = `${event.when.start} ${event.when.end} ${event.title}`;
    const first = firsts.get(key);
    if (!first) firsts.set(key, event);
    if (!first || first.calendars.includes(calendar) || needsAttention(event.row)) return true;
    first.calendars = [...first.calendars, calendar];
    first.people = [...new Set([...first.people, ...event.people])];
    first.place ||= event.place;
    return false;
  });
}

/** By first day. On one day all-day events come first, longest first, and then the others by time. */
function compareEvents(a: ShownEvent, b: ShownEvent): number {
  return (
    compareText(a.from, b.from) ||
    compareText(a.startTime ?? '', b.startTime ?? '') ||
    compareText(b.to, a.to) ||
    compareText(a.title, b.title) ||
    compareText(a.row.origin, b.row.origin) ||
    compareText(a.calendars[0]?.title ?? '', b.calendars[0]?.title ?? '')
  );
}

/** Each date of each visible event that touches the range, twins apart. */
export function listEventDates(
  { rows, assigned }: StoredEvents,
  household: Household,
  range: DateRange
): ShownEvent[] {
  const present = createPresenter(assigned, household);
  return listVisibleRows(rows, household)
    .flatMap((row) =>
      row.repeat && !row.isOccurrence
        ? listSeriesDates(row, range).map(({ date, when }) =>
            present(row, generateDateId(row.id, date), when)
          )
        : present(row, row.id, getWhen(row))
    )
    .filter((event) => overlaps(event, range))
    .sort(compareEvents);
}

export function toShownEvents(
  stored: StoredEvents,
  household: Household,
  range: DateRange
): ShownEvent[] {
  return mergeTwins(listEventDates(stored, household, range));
}
