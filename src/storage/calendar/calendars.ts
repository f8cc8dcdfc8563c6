import { sql } from 'kysely';

import type { PhoneCalendar } from '@/lib/deviceTypes';
import { Refusal } from '@/lib/errors';
import type { CalendarRow } from '@/lib/records/calendar';
import { findSameCalendar, matchCalendars } from '@/rules/calendar/matchCalendars';
import { toDeleting } from '@/rules/calendar/syncState';
import type { Db } from '@/storage/schema';
import { rowid } from '@/storage/sqlParts';
import { getRealChanges } from '@/utils/changes';

import { getQueuedEvents, getRowsInState, updateEventRow } from './events';

export function getCalendars(db: Db): Promise<CalendarRow[]> {
  return db.selectFrom('calendars').selectAll().orderBy(rowid).execute();
}

/** The present id of a calendar that the user chose, perhaps before a resync. */
export async function requireWritable(db: Db, seen: CalendarRow | undefined): Promise<string> {
  const calendar = seen && findSameCalendar(seen, await getCalendars(db));
  if (!calendar?.present)
    throw new Refusal(
      `${seen?.title ?? 'That calendar'} is no longer on this phone. Choose another calendar.`
    );
  if (!calendar.writable)
    throw new Refusal(`${calendar.title} is read-only. Choose another calendar.`);
  return calendar.id;
}

export async function updateCalendar(
  db: Db,
  id: string,
  changes: Partial<CalendarRow>
): Promise<void> {
  await db.updateTable('calendars').set(changes).where('id', '=', id).execute();
}

/** When a calendar's id changes, its events' ids have too, and are no longer trusted. */
async function renameCalendarId(db: Db, from: string, to: string): Promise<void> {
  await updateCalendar(db, from, { id: to });
  await db
    .updateTable('people')
    .set({ deviceCalendarId: to })
    .where('deviceCalendarId', '=', from)
    .execute();
  await db
    .updateTable('eventPeople')
    .set({ deviceCalendarId: to, linked: false })
    .where('deviceCalendarId', '=', from)
    .execute();
  await db
    .updateTable('events')
    .set({
      deviceCalendarId: to,
      deviceEventId: sql`iif(json_extract(sync, '$.state') = 'restored', deviceEventId, null)`
    })
    .where('deviceCalendarId', '=', from)
    .execute();
  for (const { id, sync } of await getQueuedEvents(db)) {
    const renamed = { ...sync };
    if (sync.copy?.calendarId === from)
      renamed.copy = { ...sync.copy, calendarId: to, eventId: null };
    if (renamed.state === 'creating' && renamed.calendarId === from) renamed.calendarId = to;
    if (renamed.state === 'updating' && renamed.moveTo === from) renamed.moveTo = to;
    if (getRealChanges(sync, renamed)) await updateEventRow(db, id, { sync: renamed });
  }
}

async function deleteWhatWasLeftBehind(db: Db, calendarId: string): Promise<void> {
  for (const { id, deviceCalendarId, sync } of await getRowsInState(db, ['leftBehind'])) {
    if (deviceCalendarId === calendarId && sync.state === 'leftBehind')
      await updateEventRow(db, id, { sync: toDeleting(sync.base, { sent: sync.sent }) });
  }
}

/** Brings the stored calendars in line with the phone's list, writing only what changed. */
export async function storePhoneCalendars(db: Db, listed: PhoneCalendar[]): Promise<CalendarRow[]> {
  const stored = await getCalendars(db);
  const { calendars, newIds } = matchCalendars(stored, listed);
  // By way of a spare id, because two calendars may have swapped theirs.
  for (const [from, to] of newIds) await renameCalendarId(db, from, `moving:${to}`);
  for (const to of newIds.values()) await renameCalendarId(db, `moving:${to}`, to);

  for (const calendar of calendars) {
    const row = stored.find(({ id }) => (newIds.get(id) ?? id) === calendar.id);
    const changes = row && getRealChanges(row, calendar);
    if (!row) await db.insertInto('calendars').values(calendar).execute();
    else if (changes) await updateCalendar(db, calendar.id, changes);
    if (changes?.present) await deleteWhatWasLeftBehind(db, calendar.id);
  }
  return calendars;
}
