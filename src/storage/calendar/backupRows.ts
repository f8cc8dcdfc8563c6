import { sql } from 'kysely';

import type { Event } from '@/lib/records/calendar';
import type { Db } from '@/storage/schema';

import { getQueuedEvents } from './events';

const OWN_EVENTS = sql<boolean>`origin = 'app' and state = 'shown'`;

/** Which rows a backup holds. What is only cached from the phone stays out. */
export const keptCalendarRows = {
  events: OWN_EVENTS,
  calendars: sql<boolean>`(shown or id in (select deviceCalendarId from events where ${OWN_EVENTS}
    union select deviceCalendarId from people union select deviceCalendarId from eventPeople))`
};

export function toRestoredEvent(event: Event): Event {
  return event;
}

/** A backup carries none of these, and an import drops them. */
export async function countWaitingChanges(db: Db): Promise<number> {
  return (await getQueuedEvents(db)).length;
}
