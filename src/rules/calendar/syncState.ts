// What an event's sync state means, and how it changes.
import type { EventRow } from '@/lib/records/calendar';
import type {
  EventContent,
  EventCopy,
  EventProblem,
  QueuedState,
  SyncState
} from '@/lib/records/eventSync';

import { getContent } from './content';

export type QueuedRow = EventRow & { sync: QueuedState };

/** Null removes the row. */
export type RowChanges = Partial<EventRow> | null;

export const QUEUED_STATES: QueuedState['state'][] = ['creating', 'updating', 'deleting'];

export function isQueued(row: EventRow): row is QueuedRow {
  return 'problem' in row.sync;
}

/** Whether the row's device ids were confirmed on this phone. */
export function isLinked({ sync }: EventRow): boolean {
  if (sync.state === 'deleting') return !!sync.base;
  return sync.state === 'shared' || sync.state === 'updating' || sync.state === 'gone';
}

export function getBase({ sync }: EventRow): EventContent | null {
  return 'base' in sync ? sync.base : null;
}

export function getCopy(row: EventRow): EventCopy | null {
  return isQueued(row) ? row.sync.copy : null;
}

export function getProblem(row: EventRow): EventProblem | null {
  return isQueued(row) ? row.sync.problem : null;
}

/** The calendar that a waiting create or move is bound for. */
export function getDestination({ sync }: EventRow): string | null {
  if (sync.state === 'creating') return sync.calendarId;
  return sync.state === 'updating' ? sync.moveTo : null;
}

/** The calendar that the event is in, or will be in once its waiting change is made. */
export function getCalendarId(row: EventRow): string | null {
  return getDestination(row) ?? row.deviceCalendarId;
}

/** A new change starts without a problem, but must not forget a write that may have landed. */
function getUnfinishedWrites(row: EventRow): Omit<QueuedState, 'state' | 'base'> {
  const sent = isQueued(row) ? row.sync.sent : null;
  return { copy: getCopy(row), sent, problem: null, theirs: null };
}

/** Changes what a queued state carries, but not the state. */
export function amend(
  { sync }: QueuedRow,
  changes: Partial<Omit<QueuedState, 'state' | 'base'> & { base: EventContent }>
): { sync: QueuedState } {
  return { sync: { ...sync, ...changes } };
}

/** After the user changed the event. Left out, the destination stays as it is. */
export function afterEdit(
  row: EventRow,
  base: EventContent | null,
  destination: string | null = getDestination(row)
): SyncState {
  const writes = getUnfinishedWrites(row);
  if (isLinked(row))
    return { state: 'updating', ...writes, base: base ?? getContent(row), moveTo: destination };
  const calendarId = destination ?? writes.copy?.calendarId;
  if (calendarId) return { state: 'creating', ...writes, base, calendarId };
  const { state } = row.sync;
  return { state: state === 'held' || state === 'restored' ? state : 'local', base };
}

/** The row waits in the queue until the phone's event is known to be gone. */
export function afterDelete(row: EventRow): RowChanges {
  const base = isLinked(row) ? (getBase(row) ?? getContent(row)) : null;
  const writes = getUnfinishedWrites(row);
  return base || writes.copy ? { sync: { state: 'deleting', ...writes, base } } : null;
}

/** From now on the row stands for its copy. Changes made since the copy was written still wait. */
export function afterCopyLands(row: EventRow, copy: EventCopy): Partial<EventRow> {
  const waiting = { base: copy.content, copy: null, sent: null, problem: null, theirs: null };
  return {
    deviceEventId: copy.eventId,
    deviceCalendarId: copy.calendarId,
    marker: copy.marker,
    sync:
      row.sync.state === 'deleting'
        ? { state: 'deleting', ...waiting }
        : { state: 'updating', ...waiting, moveTo: getDestination(row) }
  };
}

/** A refresh found the event. Edits made while it was not linked are sent to it. */
export function afterRelink(row: EventRow): SyncState {
  const base = getBase(row);
  return base
    ? { state: 'updating', ...getUnfinishedWrites(row), base, moveTo: null }
    : { state: 'shared' };
}
