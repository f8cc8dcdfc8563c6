import type { DeviceCalendar, DeviceEvent } from '@/lib/deviceTypes';
import type { CalendarRow } from '@/lib/records/calendar';
import {
  chooseMatch,
  indexCandidates,
  isLiveId,
  type Sighting,
  type Trace
} from '@/rules/calendar/recognise';
import { getTakenEventIds } from '@/storage/calendar/events';
import type { Write } from '@/storage/database';
import type { Db } from '@/storage/schema';
import { getYear } from '@/utils/dates';

/** One pass over the phone's calendars. */
export type SyncPass = { db: Db; write: Write; phone: DeviceCalendar; calendars: CalendarRow[] };

type Finder = (trace: Trace) => DeviceEvent[];

/** Listings by calendar and year; null where the read failed. Share one only among searches that cannot affect each other. */
export type SearchMemory = Map<string, Finder | null>;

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
export async function lookUp({ phone }: SyncPass, trace: Trace): Promise<Sighting | null> {
  if (!trace.eventId) return null;
  const lookup = await phone.findEvent(trace.eventId);
  if (lookup.kind !== 'found') return lookup.kind === 'unknown' ? { kind: 'unknown' } : null;
  return isLiveId(trace, lookup.event) && !lookup.event.cancelled ? lookup : null;
}

/** Looks at least a year each way, a year at a time, in the event's own and the chosen calendars. */
export async function search(
  { db, phone, calendars }: SyncPass,
  trace: Trace,
  memory: SearchMemory,
  taken: Set<string> = new Set()
): Promise<Sighting> {
  const years = new Set(
    trace.looks.flatMap(({ when }) => [-1, 0, 1].map((by) => getYear(when.start) + by))
  );
  const places = calendars.filter(
    ({ id, shown, present }) => present && (shown || id === trace.calendarId)
  );
  let isHomeRead = places.some(({ id }) => id === trace.calendarId);
  const candidates: DeviceEvent[] = [];
  for (const { id } of places) {
    for (const year of years) {
      const key = `${year} ${id}`;
      if (!memory.has(key)) {
        const events = await listLiveEvents(phone, id, `${year}-01-01`, `${year}-12-31`);
        memory.set(key, events && indexCandidates(events));
      }
      const find = memory.get(key);
      if (find) candidates.push(...find(trace));
      else if (id === trace.calendarId) isHomeRead = false;
    }
  }
  const stored = await getTakenEventIds(
    db,
    candidates.map(({ id }) => id)
  );
  const event = chooseMatch(
    trace,
    candidates.filter(({ id }) => id === trace.eventId || !(stored.has(id) || taken.has(id)))
  );
  if (event) return { kind: 'found', event };
  return { kind: isHomeRead ? 'gone' : 'unknown' };
}
