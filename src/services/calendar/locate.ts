import type { DeviceCalendar, DeviceEvent } from '@/lib/deviceTypes';
import type { CalendarRow } from '@/lib/records/calendar';
import {
  chooseMatch,
  hasLiveId,
  type Identity,
  indexCandidates,
  type SearchResult
} from '@/rules/calendar/identity';
import { getTakenEventIds } from '@/storage/calendar/events';
import type { Write } from '@/storage/database';
import type { Db } from '@/storage/schema';
import { getYear } from '@/utils/dates';

/** One pass over the phone's calendars. */
export type SyncPass = { db: Db; write: Write; phone: DeviceCalendar; calendars: CalendarRow[] };

type Finder = (identity: Identity) => DeviceEvent[];

/** Listings by calendar and year; null where the read failed. Share one only among searches that cannot affect each other. */
export type ListingCache = Map<string, Finder | null>;

export async function listLiveEvents(
  phone: DeviceCalendar,
  calendarId: string,
  from: string,
  to: string
): Promise<DeviceEvent[] | null> {
  try {
    return (await phone.listEvents(calendarId, from, to)).filter(({ cancelled }) => !cancelled);
  } catch {
    return null;
  }
}

/** Null when the id leads nowhere, which alone proves nothing. */
export async function lookUp(
  { phone }: SyncPass,
  identity: Identity
): Promise<SearchResult | null> {
  if (!identity.eventId) return null;
  const lookup = await phone.findEvent(identity.eventId);
  if (lookup.kind !== 'found') return lookup.kind === 'unknown' ? { kind: 'unknown' } : null;
  return hasLiveId(identity, lookup.event) && !lookup.event.cancelled ? lookup : null;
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
  const stored = await getTakenEventIds(
    db,
    candidates.map(({ id }) => id)
  );
  const event = chooseMatch(
    identity,
    candidates.filter(({ id }) => id === identity.eventId || !(stored.has(id) || taken.has(id)))
  );
  if (event) return { kind: 'found', event };
  return { kind: isHomeRead ? 'gone' : 'unknown' };
}
