import type { Permission } from '@/lib/deviceTypes';
import type { CalendarRow, EventRow } from '@/lib/records/calendar';
import type { EventProblem } from '@/lib/records/eventSync';

import { getChangedFields, getContent } from './content';
import {
  getCalendarId,
  getCopy,
  getDestination,
  getProblem,
  isLinked,
  isQueued,
  type QueuedRow
} from './syncState';
import { getSpan, getWhen } from './when';

export type EventStatus = {
  kind: 'local' | 'waiting' | 'saved' | 'stale' | 'attention';
  text: string;
};

export type WaitingChange = {
  id: string;
  title: string;
  date: string;
  /** To withdraw is to take back a change that may have reached the calendar. */
  kind: 'add' | 'edit' | 'move' | 'delete' | 'withdraw';
  calendarId: string | null;
  needsAttention: boolean;
  canCancel: boolean;
};

/** These pass by themselves, or with a later try. */
type PassingProblem = 'failed' | 'unanswered';

const STALE_REASONS = {
  hidden: 'it is hidden in the phone’s calendar app',
  unsynced: 'its sync is switched off on this phone',
  unreadable: 'the phone couldn’t read it'
};

const DELAYS: Record<PassingProblem, string> = {
  failed: 'the last try failed',
  unanswered: 'the phone hasn’t said whether it worked'
};

const PROBLEMS: Record<Exclude<EventProblem, PassingProblem>, (calendar: string) => string> = {
  conflict: () => 'Someone else changed the same thing. Choose which version to keep.',
  changed: () => 'Someone else changed it after you deleted it. Choose whether it should still go.',
  deleted: (calendar) => `It was deleted from ${calendar} before your change was saved.`,
  handOver: () =>
    'It repeats, and this change can be made safely only in the phone’s calendar app.',
  readOnly: (calendar) => `${calendar} is read-only, so your change can’t be saved there.`,
  noCalendar: (calendar) => `${calendar} is no longer on this phone. Sign in to its account again.`,
  guests: () => 'It has guests, who would be lost. Make this change in the phone’s calendar app.'
};

/** What a list says under an event. The usual state needs no words. */
export const STATUS_NOTES: Record<EventStatus['kind'], string | undefined> = {
  local: 'On this phone only',
  waiting: 'Waiting to be saved',
  saved: undefined,
  stale: 'May be out of date',
  attention: 'Needs attention'
};

function isPassing(problem: EventProblem): problem is PassingProblem {
  return problem in DELAYS;
}

export function getShownTitle({ title }: EventRow): string {
  return title.trim() || 'Untitled';
}

/** Until the phone has answered, access is assumed; the first sync corrects that if need be. */
export function mayHaveAccess(access: Permission | null): boolean {
  return access === 'granted' || access === null;
}

/** Why a calendar's events may be out of date, if they may. */
export function getStaleReason({ present, staleReason }: CalendarRow): string | null {
  return present ? staleReason && STALE_REASONS[staleReason] : 'it is no longer on this phone';
}

export function needsAttention(row: EventRow): boolean {
  const problem = getProblem(row);
  return !!problem && !isPassing(problem);
}

/** Says what this phone did. Whether family's phones have caught up cannot be known. */
export function getEventStatus(
  row: EventRow,
  calendars: CalendarRow[],
  access: Permission | null
): EventStatus {
  const involved = [getDestination(row), row.deviceCalendarId, getCopy(row)?.calendarId].flatMap(
    (id) => calendars.find((each) => each.id === id) ?? []
  );
  const [calendar] = involved;
  const name = calendar?.title ?? 'Its calendar';
  const problem = getProblem(row);
  const noAccess = !mayHaveAccess(access) && 'calendar access is off';

  if (problem && !isPassing(problem)) {
    const culprit = involved.find(({ present, writable }) => !present || !writable);
    return { kind: 'attention', text: PROBLEMS[problem](culprit?.title ?? name) };
  }
  if (isQueued(row)) {
    const isLeaving = row.sync.state === 'deleting' || row.sync.state === 'withdrawing';
    const cause = noAccess || (problem && DELAYS[problem]);
    const text = `Waiting to be ${isLeaving ? 'deleted from' : 'saved to'} ${name}`;
    return { kind: 'waiting', text: cause ? `${text}: ${cause}` : text };
  }
  if (!isLinked(row) || !calendar) return { kind: 'local', text: 'On this phone only' };
  const reason = noAccess || getStaleReason(calendar);
  if (reason) return { kind: 'stale', text: `In ${name}, which may be out of date: ${reason}` };
  return {
    kind: 'saved',
    text: `Saved to ${name}${calendar.phoneOnly ? ', which stays on this phone' : ''}`
  };
}

function getChangeKind(row: QueuedRow): WaitingChange['kind'] {
  const { sync } = row;
  if (sync.state !== 'updating')
    return ({ creating: 'add', withdrawing: 'withdraw', deleting: 'delete' } as const)[sync.state];
  if (getCalendarId(row) !== row.deviceCalendarId) return 'move';
  return getChangedFields(sync.base, getContent(row)).length ? 'edit' : 'withdraw';
}

export function toWaitingChange(row: QueuedRow): WaitingChange {
  const kind = getChangeKind(row);
  return {
    id: row.id,
    title: getShownTitle(row),
    date: getSpan(getWhen(row)).from,
    kind,
    calendarId: getCalendarId(row) ?? row.sync.copy?.calendarId ?? null,
    needsAttention: needsAttention(row),
    canCancel: kind !== 'withdraw'
  };
}
