import type { DeviceCalendar, DeviceEvent } from '@/lib/deviceTypes';
import type { CalendarRow } from '@/lib/records/calendar';
import {
  chooseMatch,
  getEventKey,
  hasLiveId,
  type Identity,
  indexCandidates,
  type SearchResult
} from '@/rules/calendar/identity';
import { getSpan } from '@/rules/calendar/when';
import { getTakenEventIds } from '@/storage/calendar/events';
import type { Write } from '@/storage/database';
import type { Db } from '@/storage/schema';
import { addDays, getYear } from '@/utils/dates';

/** One pass over the phone's calendars. */
export type SyncPass = {
  db: Db;
  write: Write;
  phone: DeviceCalendar;
  calendars: CalendarRow[];
};

type Finder = (identity: Identity) => DeviceEvent[];

/** Listings by calendar and year; null where the read failed. Share one only among searches that cannot affect each other. */
export type ListingCache = Map<string, Finder | null>;

const YEAR_DAYS = 366;

/** Null when the read fails. It asks for a year at a time, because iOS cuts long ranges silently. */
export async function listLiveEvents(
  phone: DeviceCalendar,
  calendarId: string,
  from: string,
  to: string
): Promise<DeviceEvent[] | null> {
  try {
    let events: DeviceEvent[] = [];
    for (let first = from; first <= to; first = addDays(first, YEAR_DAYS)) {
      const yearEnd = addDays(first, YEAR_DAYS - 1);
      const listed = await phone.listEvents(calendarId, first, yearEnd < to ? yearEnd : to);
      const isNew = ({ when }: DeviceEvent): boolean =>
        first === from || getSpan(when).from >= first;
      events = events.concat(listed.filter((event) => !event.cancelled && isNew(event)));
    }
    return events;
  } catch {
    return null;
  }
}

/** Null when the id leads nowhere, which alone proves nothing. */
export async function lookUp(
  { phone }: SyncPass,
  identity: Identity
): Promise<SearchResult | null> {
  const { eventId: id, calendarId, versions } = identity;
  if (!id || !calendarId) return null;
  const lookup = await phone.findEvent({ id, calendarId, when: versions[0].when });
  if (lookup.kind !== 'found') return lookup.kind === 'unknown' ? { kind: 'unknown' } : null;
  const { event } = lookup;
  if (!hasLiveId(identity, event) || event.cancelled) return null;
  // Android can't say how long a series lasts while its calendar is hidden.
  const { when } = versions[0];
  const lacksLength = !!event.seriesId && event.when.end === when.start;
  return lacksLength && event.when.start === when.start
    ? { ...lookup, event: { ...event, when } }
    : lookup;
}

/** Looks at least a year each way, a year at a time, in the event's own and the chosen calendars. */
export async function search(
  { db, phone, calendars }: SyncPass,
  identity: Identity,
  cache: ListingCache,
  taken: Set<string> = new Set()
): Promise<SearchResult> {
  const years = new Set(
    identity.versions.flatMap(({ when }) => [-1, 0, 1].map((by) => getYear(when.start) + by))
  );
  const places = calendars.filter(
    ({ id, shown, present }) => present && (shown || id === identity.calendarId)
  );
  let isHomeRead = places.some(({ id }) => id === identity.calendarId);
  const candidates: DeviceEvent[] = [];
  for (const { id } of places) {
    for (const year of years) {
      const key = `${year} ${id}`;
      if (!cache.has(key)) {
        const events = await listLiveEvents(phone, id, `${year}-01-01`, `${year}-12-31`);
        cache.set(key, events && indexCandidates(events));
      }
      const find = cache.get(key);
      if (find) candidates.push(...find(identity));
      else if (id === identity.calendarId) isHomeRead = false;
    }
  }
  const stored = await getTakenEventIds(db, [...new Set(candidates.map(getEventKey))]);
  const event = chooseMatch(
    identity,
    candidates.filter((each) => {
      const key = getEventKey(each);
      return key === identity.eventId || !(stored.has(key) || taken.has(key));
    })
  );
  if (event) return { kind: 'found', event };
  return { kind: isHomeRead ? 'gone' : 'unknown' };
}

/** Adds what a listing leaves out: an event's alarms, and the first date of a series. */
export async function completeResult(
  { phone }: SyncPass,
  result: SearchResult
): Promise<SearchResult> {
  if (result.kind !== 'found') return result;
  const lookup = await phone.findEvent({ ...result.event, id: getEventKey(result.event) });
  return lookup.kind === 'found' ? lookup : result;
}

/** Finds one date of a series, or with `orLater` the first that is left from that date on. */
export async function findOccurrence(
  { phone }: SyncPass,
  identity: Identity,
  orLater: boolean
): Promise<SearchResult> {
  const { when } = identity.versions[0];
  const { from } = getSpan(when);
  const to = addDays(from, orLater ? YEAR_DAYS : 0);
  const listed = await listLiveEvents(phone, identity.calendarId ?? '', from, to);
  if (!listed) return { kind: 'unknown' };
  const dates = listed.filter((each) => each.seriesId && getSpan(each.when).from >= from);
  const match = chooseMatch(identity, dates);
  const event = match && dates.find(({ seriesId }) => seriesId === match.seriesId);
  return event ? { kind: 'found', event } : { kind: 'gone' };
}
