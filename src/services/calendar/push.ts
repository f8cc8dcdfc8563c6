import { dequal } from 'dequal';

import { generateId } from '@/device/ids';
import { NeedsHandOver, NoAnswer } from '@/lib/deviceErrors';
import type { DeviceCalendar } from '@/lib/deviceTypes';
import {
  getCopyIdentity,
  getIdentity,
  type Identity,
  type SearchResult
} from '@/rules/calendar/identity';
import { generateMarker } from '@/rules/calendar/noteLine';
import { needsCopy } from '@/rules/calendar/planCopy';
import { planFinish, planWrite } from '@/rules/calendar/planWrite';
import { needsAttention } from '@/rules/calendar/status';
import {
  amend,
  isLinked,
  isQueued,
  isStranded,
  type QueuedRow,
  type RowChanges
} from '@/rules/calendar/syncState';
import type { PhoneAnswers, PhoneWrite, Step } from '@/rules/calendar/writeSteps';
import { getQueuedEvent, getQueuedEvents } from '@/storage/calendar/events';
import { changeEventRow } from '@/storage/calendar/rowChanges';
import { leaveOriginalBehind } from '@/storage/calendar/waitingChanges';

import {
  completeResult,
  findOccurrence,
  type ListingCache,
  lookUp,
  search,
  type SyncPass
} from './locate';

/** What the phone is asked about a row. If the user changes any of it, the answers are stale. */
type Question = { original: Identity | null; copy: Identity | null; isMoving: boolean };

/** The writes that timed out and have still not ended, by row. Each may yet take effect. */
export type UnsettledWrites = {
  has: (id: string) => boolean;
  add: (id: string, end: Promise<void>) => void;
};

// A guard against endless loops. No change needs more than about ten steps.
const MAX_STEPS = 20;

function getQuestion(row: QueuedRow): Question {
  // An event that is published late, or added again, may be on the phone already.
  const mayExist =
    isLinked(row) || (row.sync.state === 'creating' && !!row.sync.base && !row.sync.copy);
  return {
    original: mayExist ? getIdentity(row) : null,
    copy: getCopyIdentity(row),
    isMoving: row.sync.state === 'updating' && needsCopy(row)
  };
}

async function askPhone(
  pass: SyncPass,
  row: QueuedRow,
  cache: ListingCache
): Promise<PhoneAnswers> {
  const question = getQuestion(row);
  // Listings are shared only by events that this sync cannot have written yet.
  const mayBeWritten = isLinked(row) || !!row.sync.copy;
  async function locate(identity: Identity | null): Promise<SearchResult> {
    if (!identity) return { kind: 'gone' };
    if (row.isOccurrence)
      return findOccurrence(pass, identity, 'isOnward' in row.sync && row.sync.isOnward);
    return (
      (await lookUp(pass, identity)) ??
      completeResult(pass, await search(pass, identity, mayBeWritten ? new Map() : cache))
    );
  }

  const copy = await locate(question.copy);
  const original = await locate(question.original);
  const hasGuests =
    question.isMoving && original.kind === 'found' && (await pass.phone.hasGuests(original.event));
  return { original, copy, hasGuests };
}

/** Answers with the id of the event that was written. */
async function carryOut(phone: DeviceCalendar, write: PhoneWrite): Promise<string> {
  if (write.kind === 'create') return phone.createEvent(write.calendarId, write.event);
  const { id, calendarId, seriesId } = write.target;
  if (write.kind === 'update') {
    await phone.updateEvent(write.target, write.changes, seriesId ? 'series' : 'single');
    return id;
  }
  await phone.deleteEvent(write.target, write.scope);
  // After a resync the old id is "already gone" while the event lives on under a new one.
  if (!(await phone.listCalendars()).some((calendar) => calendar.id === calendarId))
    throw new Error('The calendar changed during the delete.');
  return id;
}

/** Changes a row as it is now, which may not be as it was before the phone was called. */
function record(
  { write }: SyncPass,
  id: string,
  getChanges: (row: QueuedRow) => RowChanges
): Promise<void> {
  return write(async (db) => {
    const row = await getQueuedEvent(db, id);
    if (row) await changeEventRow(db, row, getChanges(row));
  });
}

/** While a write is under way there is no problem for the user to resolve. */
function withoutProblem(row: QueuedRow, { before = {}, write }: Step): RowChanges {
  const next = before && { ...row, ...before };
  const isParked = next && isQueued(next) && needsAttention(next);
  return write && isParked
    ? { ...before, ...amend(next, { problem: null, theirs: null }) }
    : before;
}

/** Answers whether the row needs another step. */
async function takeStep(pass: SyncPass, id: string, cache: ListingCache): Promise<boolean> {
  const asked = await getQueuedEvent(pass.db, id);
  if (!asked) return false;
  const answers = planFinish(asked) ? null : await askPhone(pass, asked, cache);

  // Deciding and noting the decision are one transaction, so that no edit slips between them.
  const { write, after, isLast } = await pass.write(async (db): Promise<Step> => {
    const row = await getQueuedEvent(db, id);
    if (!row) return { isLast: true };
    const newMarker = generateMarker(generateId());
    const step =
      answers && dequal(getQuestion(row), getQuestion(asked))
        ? planWrite({ ...answers, row, calendars: pass.calendars, newMarker })
        : (planFinish(row) ?? {});
    await changeEventRow(db, row, withoutProblem(row, step));
    return step;
  });

  if (write) {
    const eventId = await carryOut(pass.phone, write);
    if (after) await record(pass, id, (row) => after(row, eventId));
  }
  return !isLast;
}

function noteFailure(row: QueuedRow, error: unknown): RowChanges {
  if (error instanceof NeedsHandOver) return amend(row, { problem: 'handOver', sent: null });
  if (needsAttention(row)) return {};
  return amend(row, { problem: error instanceof NoAnswer ? 'unanswered' : 'failed' });
}

/** Works through the queue once. An event that fails or is parked does not hold up the rest. */
export async function pushQueue(pass: SyncPass, unsettled: UnsettledWrites): Promise<void> {
  const cache: ListingCache = new Map();
  // Single dates come last, because a change to their series may alter what they are known by.
  const queue = (await getQueuedEvents(pass.db)).sort((a, b) => +a.isOccurrence - +b.isOccurrence);
  for (const queued of queue) {
    const { id } = queued;
    if (unsettled.has(id)) continue;
    if (isStranded(queued, pass.calendars))
      await pass.write((db) => leaveOriginalBehind(db, id, pass.calendars));
    try {
      for (let count = 0; count < MAX_STEPS && (await takeStep(pass, id, cache)); count++);
    } catch (error) {
      if (error instanceof NoAnswer) unsettled.add(id, error.settled);
      await record(pass, id, (row) => noteFailure(row, error));
    }
  }
}
