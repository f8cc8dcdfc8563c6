// What an event's sync state means, and how it changes.
import type { CalendarRow, EventRow } from '@/lib/records/calendar';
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

type UnfinishedWrites = Omit<QueuedState, 'state' | 'base'>;

const NOTHING_SENT: UnfinishedWrites = { copy: null, sent: null, problem: null, theirs: null };

export const NO_LINK = { deviceEventId: null, deviceCalendarId: null, seriesId: null };

export const QUEUED_STATES: QueuedState['state'][] = [
  'creating',
  'withdrawing',
  'updating',
  'deleting'
];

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

/** A move that can't begin, because the calendar that the event is in has left the phone. */
export function isStranded(row: EventRow, calendars: CalendarRow[]): boolean {
  const isPresent = (id: string | null): boolean =>
    calendars.some((each) => each.present && each.id === id);
  const { sync } = row;
  return (
    sync.state === 'updating' &&
    !sync.copy &&
    isPresent(sync.moveTo) &&
    !isPresent(row.deviceCalendarId)
  );
}

/** A new change starts without a problem, but must not forget a write that may have landed. */
function getUnfinishedWrites(row: EventRow): UnfinishedWrites {
  const sent = isQueued(row) ? row.sync.sent : null;
  return { copy: getCopy(row), sent, problem: null, theirs: null };
}

/** Changes what a queued state carries, but not the state. */
export function amend(
  { sync }: QueuedRow,
  changes: Partial<UnfinishedWrites & { base: EventContent }>
): { sync: QueuedState } {
  return { sync: { ...sync, ...changes } };
}

/** After the user changed the event. Left out, the destination stays as it is. */
export function afterEdit(
  row: EventRow,
  base: EventContent | null,
  destination: string | null = getDestination(row)
): SyncState {
  const { state } = row.sync;
  const writes = getUnfinishedWrites(row);
  if (isLinked(row))
    return { state: 'updating', ...writes, base: base ?? getContent(row), moveTo: destination };
  const calendarId = destination ?? (state === 'deleting' && writes.copy?.calendarId);
  if (calendarId) return { state: 'creating', ...writes, base, calendarId };
  if (writes.copy) return { state: 'withdrawing', ...writes, base };
  return { state: state === 'held' || state === 'restored' ? state : 'local', base };
}

/** The user keeps an event on this phone after all. Whatever of it reached a calendar is deleted. */
export function afterWithdrawal(row: EventRow): Partial<EventRow> {
  const { deviceEventId: eventId, deviceCalendarId: calendarId, marker } = row;
  const content = getBase(row) ?? getContent(row);
  const copy =
    isLinked(row) && calendarId && marker
      ? { calendarId, eventId, marker, content, url: null }
      : getCopy(row);
  const sync: SyncState = copy
    ? { state: 'withdrawing', ...NOTHING_SENT, base: null, copy }
    : { state: 'local', base: null };
  return { ...NO_LINK, sync };
}

export function toDeleting(
  base: EventContent | null,
  writes: Partial<UnfinishedWrites>
): SyncState {
  return {
    state: 'deleting',
    ...NOTHING_SENT,
    ...writes,
    base,
    isOnward: false,
    isConfirmed: false
  };
}

/** The row waits in the queue until the phone's event is known to be gone. */
export function afterDelete(row: EventRow, isOnward: boolean = false): RowChanges {
  const base = isLinked(row) ? (getBase(row) ?? getContent(row)) : null;
  const writes = getUnfinishedWrites(row);
  if (!base && !writes.copy) return null;
  return { sync: { state: 'deleting', ...writes, base, isOnward, isConfirmed: false } };
}

/** From now on the row stands for its copy. Changes made since the copy was written still wait. */
export function afterCopyLands(row: EventRow, copy: EventCopy): Partial<EventRow> {
  const waiting = { ...NOTHING_SENT, base: copy.content };
  return {
    deviceEventId: copy.eventId,
    deviceCalendarId: copy.calendarId,
    seriesId: copy.content.repeat && copy.eventId,
    marker: copy.marker,
    sync:
      row.sync.state === 'deleting'
        ? { ...row.sync, ...waiting }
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
