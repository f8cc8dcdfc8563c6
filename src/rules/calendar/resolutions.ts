// The ways out of a problem, and what each changes. The queue then checks the phone afresh.
import type { CalendarRow, EventRow } from '@/lib/records/calendar';

import { getContent, getContentChanges, pickFields } from './content';
import { isUsable } from './eventForm';
import { mergeEvent } from './merge';
import { needsAttention } from './status';
import {
  afterEdit,
  getBase,
  getCalendarId,
  getProblem,
  isLinked,
  isQueued,
  NO_LINK,
  type QueuedRow
} from './syncState';

export type Resolution = 'mine' | 'theirs' | 'addAgain' | 'keepLocal' | 'discard';

export type WayOut = { resolution: Resolution; label: string; warning?: string };

const KEEP_LOCAL: WayOut = { resolution: 'keepLocal', label: 'Keep on this phone' };
const ADD_AGAIN: WayOut = { resolution: 'addAgain', label: 'Add again' };
const DISCARD: WayOut = { resolution: 'discard', label: 'Undo my change' };

export function getWaysOut(row: EventRow, calendars: CalendarRow[]): WayOut[] {
  const home = calendars.find(({ id }) => id === row.deviceCalendarId);
  if (row.sync.state === 'restored' && home && isUsable(home)) {
    const warning = `It was once in ${home.title}. If it is still there, family will see it twice.`;
    return [{ ...ADD_AGAIN, warning }];
  }
  if (!needsAttention(row)) return [];
  const problem = getProblem(row);
  if (problem === 'conflict' || problem === 'changed') {
    const isDelete = problem === 'changed';
    return [
      { resolution: 'mine', label: isDelete ? 'Delete anyway' : 'Keep mine' },
      { resolution: 'theirs', label: isDelete ? 'Keep it' : 'Use theirs' }
    ];
  }
  if (problem === 'deleted') return [ADD_AGAIN, KEEP_LOCAL];
  if (!isLinked(row)) return [KEEP_LOCAL];
  return home?.present ? [DISCARD] : [DISCARD, KEEP_LOCAL];
}

/** Puts the event back as it was. Whatever of the change has landed is undone on the phone too. */
export function undoChange(row: QueuedRow): Partial<EventRow> {
  const base = row.sync.base ?? getContent(row);
  const home = row.sync.copy && row.deviceCalendarId;
  return { ...getContentChanges(row, base), sync: afterEdit(row, base, home) };
}

/** Stops waiting for calendars that are missing or can't be written. */
function withoutHopelessWrites(row: QueuedRow, calendars: CalendarRow[]): QueuedRow {
  const { copy, sent } = row.sync;
  const isReachable = calendars.some(
    ({ id, present, writable }) => id === copy?.calendarId && present && writable
  );
  return {
    ...row,
    sync: { ...row.sync, ...(isReachable ? { copy, sent } : { copy: null, sent: null }) }
  };
}

function chooseSide(row: QueuedRow, side: 'mine' | 'theirs'): Partial<EventRow> {
  const { sync } = row;
  const { theirs } = sync;
  if (!theirs) return {};
  if (sync.state === 'deleting') {
    return side === 'mine'
      ? { sync: { ...sync, isConfirmed: true, problem: null, theirs: null } }
      : { ...getContentChanges(row, theirs), sync: afterEdit(row, theirs) };
  }
  const { content, conflicts } = mergeEvent(row, theirs);
  const taken = side === 'theirs' ? pickFields(theirs, conflicts) : {};
  return { ...getContentChanges(row, { ...content, ...taken }), sync: afterEdit(row, theirs) };
}

export function resolve(
  stored: EventRow,
  resolution: Resolution,
  calendars: CalendarRow[]
): Partial<EventRow> {
  const base = getBase(stored) ?? getContent(stored);
  const local = { ...NO_LINK, sync: { state: 'local', base } } as const;
  if (!isQueued(stored)) return { sync: afterEdit(stored, base, stored.deviceCalendarId) };
  if (resolution === 'addAgain')
    return { ...local, sync: afterEdit({ ...stored, ...local }, base, getCalendarId(stored)) };
  if (resolution === 'mine' || resolution === 'theirs') return chooseSide(stored, resolution);

  const row = withoutHopelessWrites(stored, calendars);
  if (resolution === 'discard') return undoChange(row);
  const { copy } = row.sync;
  if (!copy) return local;
  return {
    ...NO_LINK,
    sync: { state: 'withdrawing', base, copy, sent: null, problem: null, theirs: null }
  };
}
