import type { EventContent, EventRow } from '@/lib/records/calendar';

import { toContentColumns } from './when';

/** A row that has nothing queued and has never been on a phone. */
export function generateRow(id: string, content: EventContent): EventRow {
  return {
    id,
    ...toContentColumns(content),
    personId: null,
    deviceEventId: null,
    deviceCalendarId: null,
    marker: null,
    origin: 'app',
    state: 'shown',
    linked: false,
    seriesId: null,
    synced: null,
    sent: null,
    attempt: null,
    targetCalendarId: null,
    held: false,
    pending: false,
    problem: null,
    theirs: null
  };
}

/** Someone else's event with no change queued: only a copy of what the phone holds. */
export function isCached({ origin, pending }: EventRow): boolean {
  return origin === 'phone' && !pending;
}

/** Repeating events are assigned a person as a whole series. */
export function getAssignmentKey({ seriesId, deviceEventId }: EventRow): string | null {
  return seriesId ?? deviceEventId;
}
