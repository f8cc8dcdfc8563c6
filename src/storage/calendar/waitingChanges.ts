// Changes that have not reached the phone's calendar, and what the user can do about them.
import { generateId } from '@/device/ids';
import type { CalendarRow, EventRow } from '@/lib/records/calendar';
import { getContent } from '@/rules/calendar/content';
import { toChosenPeople } from '@/rules/calendar/eventPeople';
import { getChangedRow } from '@/rules/calendar/openedEvent';
import { planFinish } from '@/rules/calendar/planWrite';
import { type Resolution, resolve, undoChange } from '@/rules/calendar/resolutions';
import { getShownTitle, toWaitingChange, type WaitingChange } from '@/rules/calendar/status';
import {
  afterEdit,
  afterWithdrawal,
  getBase,
  isQueued,
  isStranded,
  NO_LINK
} from '@/rules/calendar/syncState';
import type { Db } from '@/storage/schema';

import { assignPeople } from './assignments';
import { requireWritable } from './calendars';
import { generateOwnership } from './eventEdits';
import {
  getQueuedEvent,
  getQueuedEvents,
  getRowsInState,
  insertEventRows,
  updateEventRow
} from './events';
import { changeEventRow } from './rowChanges';
import { getOpenedEvent } from './visibleEvents';

type HeldEvent = { id: string; title: string; date: string; hasExceptions: boolean };

export async function getWaitingChanges(db: Db): Promise<WaitingChange[]> {
  return (await getQueuedEvents(db)).map(toWaitingChange);
}

/** A backup carries none of these, and an import drops them. */
export async function countWaitingChanges(db: Db): Promise<number> {
  return (await getQueuedEvents(db)).length;
}

export async function getHeldEvents(db: Db): Promise<HeldEvent[]> {
  return (await getRowsInState(db, ['held'])).map((row) => ({
    id: row.id,
    title: getShownTitle(row),
    date: row.startDate,
    hasExceptions: row.skippedDates.length > 0
  }));
}

/** A row with nothing left to send leaves the queue at once, even without calendar access. */
async function storeOutcome(db: Db, row: EventRow, changes: Partial<EventRow>): Promise<void> {
  const after = { ...row, ...changes };
  // When the names in the line are put back, the people chosen with them go too.
  if (after.noteName !== row.noteName) {
    if (row.origin === 'phone') await assignPeople(db, row, null);
    Object.assign(after, toChosenPeople(null));
  }
  await changeEventRow(db, row, after);
  const finish = isQueued(after) && planFinish(after);
  if (finish) await changeEventRow(db, after, finish.before ?? null);
}

/** A new event stays on this phone, an edit or a move is undone, and a deleted event comes back. */
export async function cancelChange(db: Db, id: string): Promise<void> {
  const row = await getQueuedEvent(db, id);
  if (row?.sync.state === 'creating') await changeEventRow(db, row, afterWithdrawal(row));
  if (row?.sync.state === 'updating') await storeOutcome(db, row, undoChange(row));
  if (row?.sync.state === 'deleting')
    await storeOutcome(db, row, { sync: afterEdit(row, row.sync.base) });
}

/** Does nothing unless that way out is still on offer. */
export async function resolveProblem(
  db: Db,
  shownId: string,
  resolution: Resolution
): Promise<void> {
  const opened = await getOpenedEvent(db, shownId);
  if (!opened?.waysOut.some((way) => way.resolution === resolution)) return;
  const row = getChangedRow(opened.event.row, opened.subject);
  const changes = resolve(row, resolution, opened.household.calendars);
  const leavesPhone = isQueued(row) && (resolution === 'addAgain' || resolution === 'keepLocal');
  if (!leavesPhone) return storeOutcome(db, row, changes);
  await changeEventRow(db, row, {
    ...changes,
    ...(await generateOwnership(db, opened.form.personIds)),
    ...(row.marker && { marker: row.marker }),
    ...(row.isOccurrence && { isOccurrence: false, repeat: null })
  });
}

/** Finishes a move out of a missing calendar. A hidden row remembers to delete the original. */
export async function leaveOriginalBehind(
  db: Db,
  id: string,
  calendars: CalendarRow[]
): Promise<void> {
  const opened = await getOpenedEvent(db, id);
  const row = opened?.subject;
  if (!opened || row?.sync.state !== 'updating' || !isStranded(row, calendars)) return;
  const { base, sent, moveTo } = row.sync;
  await insertEventRows(db, [
    { ...row, id: generateId(), sync: { state: 'leftBehind', base, sent } }
  ]);
  const unlinked = { ...row, sync: { state: 'local', base: null } } as const;
  await updateEventRow(db, id, {
    ...NO_LINK,
    ...(await generateOwnership(db, opened.form.personIds)),
    sync: afterEdit(unlinked, null, moveTo)
  });
}

/** Without access, new events that have not reached the phone wait for the user's word. */
export async function holdUnsentEvents(db: Db): Promise<void> {
  for (const { id, sync } of await getQueuedEvents(db)) {
    if (sync.state === 'creating' && !sync.copy && !sync.base)
      await updateEventRow(db, id, { sync: { state: 'held', base: null } });
  }
}

/** Publishes the events that the user saw listed, to the calendar that they saw named. Null keeps them here. */
export async function publishHeldEvents(
  db: Db,
  ids: string[],
  calendar: CalendarRow | null
): Promise<void> {
  const calendarId = calendar && (await requireWritable(db, calendar));
  for (const row of await getRowsInState(db, ['held'])) {
    if (!ids.includes(row.id) || (calendarId && row.skippedDates.length)) continue;
    // A base makes the queue look for the marker before it creates anything.
    const base = getBase(row) ?? getContent(row);
    await updateEventRow(db, row.id, {
      sync: calendarId ? afterEdit(row, base, calendarId) : { state: 'local', base }
    });
  }
}
