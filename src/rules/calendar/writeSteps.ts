// The steps that the queue is worked off in.
import type { DeviceEvent, EventScope, EventWrite } from '@/lib/deviceTypes';
import type { CalendarRow } from '@/lib/records/calendar';
import type { EventProblem, Repeat } from '@/lib/records/eventSync';

import type { SearchResult } from './identity';
import { amend, type QueuedRow, type RowChanges } from './syncState';

export type PhoneWrite =
  | { kind: 'create'; calendarId: string; event: EventWrite & { repeat: Repeat | null } }
  | { kind: 'update'; target: DeviceEvent; changes: Partial<EventWrite> }
  | { kind: 'delete'; target: DeviceEvent; scope: EventScope };

/** One resumable step: store `before`, make the write, then store `after`. */
export type Step = {
  before?: RowChanges;
  write?: PhoneWrite;
  /** Gets the row as it is by then, since the user may have changed it during the write. */
  after?: (row: QueuedRow, eventId: string) => RowChanges;
  isLast?: boolean;
};

/** What the phone said about a queued event, and about the copy that a create may have made. */
export type PhoneAnswers = { original: SearchResult; copy: SearchResult; hasGuests: boolean };

/** All that the next step is decided from. */
export type Situation = PhoneAnswers & {
  row: QueuedRow;
  calendars: CalendarRow[];
  /** For an event that needs a marker and has none. */
  newMarker: string;
};

/** Stops work on the row until the next sync. */
export function park({ row }: Situation, problem: EventProblem): Step {
  return { before: amend(row, { problem, theirs: null }), isLast: true };
}

function getCalendar({ calendars }: Situation, id: string | null): CalendarRow | undefined {
  return calendars.find((calendar) => calendar.id === id && calendar.present);
}

/** For when the phone could not say whether an event is there. */
export function parkAsUnknown(situation: Situation, calendarId: string | null): Step {
  return park(situation, getCalendar(situation, calendarId) ? 'failed' : 'noCalendar');
}

export function parkUnlessWritable(situation: Situation, calendarId: string): Step | null {
  const calendar = getCalendar(situation, calendarId);
  return calendar?.writable ? null : park(situation, calendar ? 'readOnly' : 'noCalendar');
}

function getDeleteScope({ isOccurrence, sync }: QueuedRow, { seriesId }: DeviceEvent): EventScope {
  if (!isOccurrence) return seriesId ? 'series' : 'single';
  return sync.state === 'deleting' && sync.isOnward ? 'onward' : 'date';
}

/** The attempt is noted, so that the phone is asked again even if the user cancels meanwhile. */
export function planDelete(situation: Situation, target: DeviceEvent, after: Step['after']): Step {
  const { row } = situation;
  return (
    parkUnlessWritable(situation, target.calendarId) ?? {
      before: amend(row, { sent: row.sync.sent ?? {} }),
      write: { kind: 'delete', target, scope: getDeleteScope(row, target) },
      after
    }
  );
}
