import { dequal } from 'dequal';

import { generateId } from '@/device/ids';
import type { DeviceCalendar } from '@/lib/deviceTypes';
import type { EventRow } from '@/lib/records/calendar';
import { generateMarker } from '@/rules/calendar/noteLine';
import {
  type Findings,
  type PhoneWrite,
  planFinish,
  planWrite,
  type Step
} from '@/rules/calendar/planWrite';
import { getAttemptTrace, getTrace, type Sighting, type Trace } from '@/rules/calendar/recognise';
import { moveAssignment } from '@/storage/calendar/assignments';
import {
  deleteEventRows,
  getEventRow,
  getQueuedEvents,
  updateEventRow
} from '@/storage/calendar/events';
import type { Db } from '@/storage/schema';
import { getRealChanges } from '@/utils/changes';

import { lookUp, search, type SearchMemory, type SyncPass } from './locate';

// The longest honest path, a move resumed after a resync, takes about half as many.
const MOST_STEPS = 20;

/** What the findings about a row depend on. If the user changes any of it, they are stale. */
function getQuestion(row: EventRow): {
  source: Trace | null;
  copy: Trace | null;
  target: string | null;
} {
  const mayExist = row.linked || (!!row.synced && !row.attempt);
  return {
    source: mayExist ? getTrace(row) : null,
    copy: getAttemptTrace(row),
    target: row.targetCalendarId
  };
}

async function inquire(pass: SyncPass, row: EventRow, shared: SearchMemory): Promise<Findings> {
  const question = getQuestion(row);
  const locate = async (trace: Trace | null): Promise<Sighting> =>
    !trace
      ? { kind: 'gone' }
      : ((await lookUp(pass, trace)) ??
        search(pass, trace, row.linked || row.attempt ? new Map() : shared));

  const copy = await locate(question.copy);
  const source = await locate(question.source);
  const isMoving =
    source.kind === 'found' && !!question.target && question.target !== source.event.calendarId;
  return { source, copy, hasGuests: isMoving && (await pass.phone.hasGuests(source.event.id)) };
}

/** Answers with the id of the event that was written. */
async function carryOut(phone: DeviceCalendar, write: PhoneWrite): Promise<string> {
  if (write.kind === 'create') return phone.createEvent(write.calendarId, write.event);
  if (write.kind === 'update') {
    await phone.updateEvent(write.eventId, write.event);
    return write.eventId;
  }
  const { id, calendarId } = write.event;
  await phone.deleteEvent(id);
  // After a resync the old id is "already gone" while the event lives on under a new one.
  if (!(await phone.listCalendars()).some((calendar) => calendar.id === calendarId))
    throw new Error('The calendar changed during the delete.');
  return id;
}

async function store(db: Db, row: EventRow, wanted: Partial<EventRow> | null): Promise<void> {
  if (!wanted) return deleteEventRows(db, [row.id]);
  const changes = getRealChanges(row, wanted);
  if (!changes) return;
  await updateEventRow(db, row.id, changes);
  const { deviceEventId, deviceCalendarId } = { ...row, ...changes };
  if (
    row.origin === 'phone' &&
    row.deviceEventId &&
    changes.deviceEventId &&
    deviceEventId &&
    deviceCalendarId
  ) {
    await moveAssignment(db, row.deviceEventId, deviceEventId, deviceCalendarId);
  }
}

/** Changes a row as it is now, which may not be as it was before the phone was called. */
function record(
  { write }: SyncPass,
  id: string,
  getChanges: (row: EventRow) => Partial<EventRow> | null
): Promise<void> {
  return write(async (db) => {
    const row = await getEventRow(db, id);
    if (row) await store(db, row, getChanges(row));
  });
}

/** Answers whether the row needs another step. */
async function takeStep(pass: SyncPass, id: string, shared: SearchMemory): Promise<boolean> {
  const asked = await getEventRow(pass.db, id);
  if (!asked?.pending) return false;
  const findings = planFinish(asked) ? null : await inquire(pass, asked, shared);

  // Deciding and noting the decision are one transaction, so that no edit slips between them.
  const step = await pass.write(async (db): Promise<Step> => {
    const row = await getEventRow(db, id);
    if (!row?.pending) return { isLast: true };
    const isFresh = findings && dequal(getQuestion(row), getQuestion(asked));
    const next = isFresh
      ? planWrite({
          ...findings,
          row,
          calendars: pass.calendars,
          spareMarker: generateMarker(generateId())
        })
      : (planFinish(row) ?? {});
    const unparked = next.write && row.problem !== 'failed' ? { problem: null, theirs: null } : {};
    await store(db, row, next.before === null ? null : { ...unparked, ...next.before });
    return next;
  });

  if (step.write) {
    const eventId = await carryOut(pass.phone, step.write);
    const outcome = step.after?.(eventId);
    // An event that was edited while its delete was under way is kept, and offers "Add again".
    await record(pass, id, ({ state }) =>
      outcome === null && state === 'deleting' ? null : (outcome ?? {})
    );
  }
  return !step.isLast;
}

/** Works through the queue once. An event that fails or is parked does not hold up the rest. */
export async function pushQueue(pass: SyncPass): Promise<void> {
  const shared: SearchMemory = new Map();
  for (const { id } of await getQueuedEvents(pass.db)) {
    try {
      for (let count = 0; count < MOST_STEPS && (await takeStep(pass, id, shared)); count++);
    } catch {
      await record(pass, id, ({ pending, problem }) =>
        pending ? { problem: problem ?? 'failed' } : {}
      );
    }
  }
}
