import type { Permission } from '@/lib/deviceTypes';
import type { CalendarRow, EventRow } from '@/lib/records/calendar';
import type { EventProblem } from '@/lib/records/eventSync';

import { getDestination, getProblem, isLinked, isQueued } from './syncState';

export type EventStatus = {
  kind: 'local' | 'waiting' | 'saved' | 'stale' | 'attention';
  text: string;
};

const STALE_REASONS = {
  hidden: 'it is hidden in the phone’s calendar app',
  unsynced: 'its sync is switched off on this phone',
  unreadable: 'the phone couldn’t read it'
};

const PROBLEMS: Record<Exclude<EventProblem, 'failed'>, (calendar: string) => string> = {
  conflict: () => 'Someone else changed the same thing. Choose which version to keep.',
  deleted: (calendar) => `It was deleted from ${calendar} before your change was saved.`,
  repeats: () => 'It repeats now, so it can be changed only in the phone’s calendar app.',
  readOnly: (calendar) => `${calendar} is read-only, so your change can’t be saved there.`,
  noCalendar: (calendar) => `${calendar} is no longer on this phone. Sign in to its account again.`,
  guests: () => 'It has guests, who would be lost if it changed calendar.'
};

/** What a list says under an event. The usual state needs no words. */
export const STATUS_NOTES: Record<EventStatus['kind'], string | undefined> = {
  local: 'On this phone only',
  waiting: 'Waiting to be saved',
  saved: undefined,
  stale: 'May be out of date',
  attention: 'Needs attention'
};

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
  return !!problem && problem !== 'failed';
}

/** Says what this phone did. Whether family's phones have caught up cannot be known. */
export function getEventStatus(
  row: EventRow,
  calendars: CalendarRow[],
  access: Permission | null
): EventStatus {
  const involved = [getDestination(row), row.deviceCalendarId].flatMap(
    (id) => calendars.find((each) => each.id === id) ?? []
  );
  const [calendar] = involved;
  const name = calendar?.title ?? 'Its calendar';
  const problem = getProblem(row);
  const hasAccess = mayHaveAccess(access);

  if (problem && problem !== 'failed') {
    const culprit = involved.find(({ present, writable }) => !present || !writable);
    return { kind: 'attention', text: PROBLEMS[problem](culprit?.title ?? name) };
  }
  if (isQueued(row)) {
    const cause = !hasAccess ? ': calendar access is off' : problem ? ': the last try failed' : '';
    return { kind: 'waiting', text: `Waiting to be saved to ${name}${cause}` };
  }
  if (!isLinked(row) || !calendar) return { kind: 'local', text: 'On this phone only' };
  const reason = hasAccess ? getStaleReason(calendar) : 'calendar access is off';
  if (reason) return { kind: 'stale', text: `In ${name}, which may be out of date: ${reason}` };
  return {
    kind: 'saved',
    text: `Saved to ${name}${calendar.phoneOnly ? ', which stays on this phone' : ''}`
  };
}

/** An event with a change queued stays editable, so that its problem can be dealt with. */
export function isViewOnly(row: EventRow, calendars: CalendarRow[]): boolean {
  const calendar = calendars.find(({ id }) => id === row.deviceCalendarId);
  return (
    !!row.seriesId || (row.sync.state === 'shared' && !!calendar?.present && !calendar.writable)
  );
}
