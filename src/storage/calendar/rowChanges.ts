// Changes one event's row, and keeps the rows that depend on it in step.
import type { EventRow } from '@/lib/records/calendar';
import { getContent } from '@/rules/calendar/content';
import {
  type Details,
  generateOccurrences,
  getChangedDetails,
  isSharedSeries
} from '@/rules/calendar/rows';
import { getBase, isQueued, type RowChanges } from '@/rules/calendar/syncState';
import type { Db } from '@/storage/schema';
import { getRealChanges } from '@/utils/changes';

import { moveAssignment } from './assignments';
import {
  deleteEventRows,
  type EventCondition,
  getEventRows,
  insertEventRows,
  updateEventRow
} from './events';

export function isOccurrenceOf({ seriesId, deviceCalendarId }: EventRow): EventCondition {
  return (row) =>
    row.and([
      row('isOccurrence', '=', true),
      row('seriesId', '=', seriesId),
      row('deviceCalendarId', '=', deviceCalendarId)
    ]);
}

/** A date that was changed by itself keeps its own value. */
export async function passOnDetails(
  db: Db,
  dates: EventCondition,
  before: Details,
  changes: Details
): Promise<void> {
  for (const field of Object.keys(changes) as (keyof Details)[]) {
    await db
      .updateTable('events')
      .set({ [field]: changes[field] })
      .where(dates)
      .where((row) => row(field, 'is', row.val(before[field] ?? null)))
      .execute();
  }
}

async function removeRow(db: Db, row: EventRow): Promise<void> {
  await deleteEventRows(db, [row.id]);
  if (!row.seriesId || row.sync.state !== 'deleting') return;
  const occurrences = db.deleteFrom('events').where(isOccurrenceOf(row));
  if (!row.isOccurrence) await occurrences.execute();
  else if (row.sync.isOnward) await occurrences.where('startDate', '>=', row.startDate).execute();
}

async function addExpectedOccurrences(db: Db, series: EventRow): Promise<void> {
  if ((await getEventRows(db, isOccurrenceOf(series))).length) return;
  const rows = generateOccurrences(series);
  await deleteEventRows(
    db,
    rows.map(({ id }) => id)
  );
  await insertEventRows(db, rows);
}

async function updateOccurrences(db: Db, before: EventRow, after: EventRow): Promise<void> {
  const { seriesId, deviceEventId, deviceCalendarId, sync } = after;
  if (!seriesId || sync.state === 'gone') {
    await db.deleteFrom('events').where(isOccurrenceOf(before)).execute();
    return;
  }
  const link = getRealChanges(before, { seriesId, deviceEventId, deviceCalendarId });
  if (link) await db.updateTable('events').set(link).where(isOccurrenceOf(before)).execute();
  const [had, has] = [getBase(before) ?? getContent(before), getBase(after) ?? getContent(after)];
  await passOnDetails(db, isOccurrenceOf(after), had, getChangedDetails(had, has));
}

export async function changeEventRow(db: Db, row: EventRow, wanted: RowChanges): Promise<void> {
  if (!wanted) return removeRow(db, row);
  const changes = getRealChanges(row, wanted);
  if (!changes) return;
  await updateEventRow(db, row.id, changes);
  const after = { ...row, ...changes };
  if (row.origin === 'phone' && changes.deviceEventId) await moveAssignment(db, row, after);
  if (isSharedSeries(row)) await updateOccurrences(db, row, after);
  else if (isSharedSeries(after) && isQueued(row)) await addExpectedOccurrences(db, after);
}
