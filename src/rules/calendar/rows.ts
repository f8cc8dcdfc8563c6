import type { EventContent, EventRow } from '@/lib/records/calendar';

import { toContentColumns } from './content';
import { isQueued } from './syncState';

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
    seriesId: null,
    sync: { state: 'local', base: null }
  };
}

/** Someone else's event with no change queued: only a copy of what the phone holds. */
export function isCached(row: EventRow): boolean {
  return row.origin === 'phone' && !isQueued(row);
}

/** Repeating events are assigned a person as a whole series. */
export function getAssignmentKey({ seriesId, deviceEventId }: EventRow): string | null {
  return seriesId ?? deviceEventId;
}
