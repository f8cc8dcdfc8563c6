// Single dates of a series that is on this phone only.
import { Refusal } from '@/lib/errors';
import { FIRST_DATE } from '@/lib/limits';
import type { EventRow } from '@/lib/records/calendar';
import { getContent } from '@/rules/calendar/content';
import { isLocalSeries, type OpenedEvent } from '@/rules/calendar/openedEvent';
import { getChangedDetails } from '@/rules/calendar/rows';
import type { Db } from '@/storage/schema';
import { addDays } from '@/utils/dates';

import { deleteEventRows, type EventCondition, updateEventRow } from './events';
import { passOnDetails } from './rowChanges';

function isChangedDateOf({ id }: EventRow): EventCondition {
  return (row) => row('parentId', '=', id);
}

function requireLocal(series: EventRow): void {
  if (!isLocalSeries(series))
    throw new Refusal('This series has just gone to a calendar. Open it again to change one date.');
}

async function releaseChangedDates(db: Db, series: EventRow): Promise<void> {
  await db.updateTable('events').set({ parentId: null }).where(isChangedDateOf(series)).execute();
}

export async function skipDate(db: Db, series: EventRow, date: string): Promise<void> {
  requireLocal(series);
  const skippedDates = [...new Set([...series.skippedDates, date])].sort();
  await updateEventRow(db, series.id, { skippedDates });
}

/** The date is the first that goes. */
export async function endSeries(db: Db, series: EventRow, date: string): Promise<void> {
  requireLocal(series);
  await deleteChangedDates(db, series, date);
  if (!series.repeat || date <= series.startDate) return deleteEventRows(db, [series.id]);
  await updateEventRow(db, series.id, {
    repeat: { ...series.repeat, until: addDays(date, -1) },
    skippedDates: series.skippedDates.filter((skipped) => skipped < date)
  });
}

export async function passOnToChangedDates(
  db: Db,
  before: EventRow,
  after: EventRow
): Promise<void> {
  if (!isLocalSeries(after)) return releaseChangedDates(db, after);
  const had = getContent(before);
  await passOnDetails(db, isChangedDateOf(after), had, getChangedDetails(had, getContent(after)));
}

/** Lets a series be published: skipped dates come back, and changed ones stay as separate events. */
export async function clearExceptions(db: Db, { subject }: OpenedEvent): Promise<void> {
  await updateEventRow(db, subject.id, { skippedDates: [] });
  await releaseChangedDates(db, subject);
}

export async function deleteChangedDates(
  db: Db,
  series: EventRow,
  from: string = FIRST_DATE
): Promise<void> {
  if (!series.repeat) return;
  await db
    .deleteFrom('events')
    .where(isChangedDateOf(series))
    .where('startDate', '>=', from)
    .execute();
}
