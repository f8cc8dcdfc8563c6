import { type Expression, type ExpressionBuilder, sql, type SqlBool } from 'kysely';

import type { EventRow } from '@/lib/records/calendar';
import type { SyncState } from '@/lib/records/eventSync';
import type { DateRange } from '@/lib/records/fields';
import { getStem, readNoteLine } from '@/rules/calendar/noteLine';
import type { Reading } from '@/rules/calendar/planRefresh';
import { isQueued, QUEUED_STATES, type QueuedRow } from '@/rules/calendar/syncState';
import { ZONE_SLACK_DAYS } from '@/rules/calendar/when';
import type { Db, Tables } from '@/storage/schema';
import { anyOf, insertRows, rowid } from '@/storage/sqlParts';
import { widenRange } from '@/utils/dates';

// The same text as the indexes, or SQLite would not use them.
const STATE = sql<SyncState['state']>`json_extract(sync, '$.state')`;
const MARKER_STEM = sql<string>`substr(marker, 1, 10)`;

/** Stored dates are those of the zone in which a row was written, so this finds a few too many. */
function isNear(row: ExpressionBuilder<Tables, 'events'>, range: DateRange): Expression<SqlBool> {
  const { from, to } = widenRange(range, ZONE_SLACK_DAYS);
  return row('endDate', '>=', from).and('startDate', '<=', to);
}

export function insertEventRows(db: Db, rows: EventRow[]): Promise<void> {
  return insertRows(db, 'events', rows);
}

export function getEventRow(db: Db, id: string): Promise<EventRow | undefined> {
  return db.selectFrom('events').selectAll().where('id', '=', id).executeTakeFirst();
}

export function getEventRowsNear(db: Db, range: DateRange): Promise<EventRow[]> {
  return db
    .selectFrom('events')
    .selectAll()
    .where((row) => isNear(row, range))
    .execute();
}

/** Every row that a reading could bear on: by date, by id, by marker, or because it is queued. */
export function getRowsForReading(db: Db, { range, events }: Reading): Promise<EventRow[]> {
  const ids = events.filter(({ seriesId }) => !seriesId).map(({ id }) => id);
  const stems = events.flatMap(({ notes }) => readNoteLine(notes).marker ?? []).map(getStem);
  return db
    .selectFrom('events')
    .selectAll()
    .where((row) =>
      row.or([
        isNear(row, range),
        row('deviceEventId', 'in', anyOf(ids)),
        row(MARKER_STEM, 'in', anyOf(stems)),
        row(STATE, 'in', QUEUED_STATES)
      ])
    )
    .execute();
}

/** The queue is the rows with a change waiting. */
export async function getQueuedEvents(db: Db): Promise<QueuedRow[]> {
  const rows = await db
    .selectFrom('events')
    .selectAll()
    .where(STATE, 'in', QUEUED_STATES)
    .orderBy(rowid)
    .execute();
  return rows.filter(isQueued);
}

export async function getQueuedEvent(db: Db, id: string): Promise<QueuedRow | null> {
  const row = await getEventRow(db, id);
  return row && isQueued(row) ? row : null;
}

export function getHeldEvents(db: Db): Promise<EventRow[]> {
  return db.selectFrom('events').selectAll().where(STATE, '=', 'held').orderBy(rowid).execute();
}

/** Those of the phone's event ids that some row already stands for. */
export async function getTakenEventIds(db: Db, ids: string[]): Promise<Set<string | null>> {
  const rows = await db
    .selectFrom('events')
    .select('deviceEventId')
    .where('deviceEventId', 'in', anyOf(ids))
    .where(STATE, 'in', ['shared', 'updating', 'deleting'])
    .execute();
  return new Set(rows.map(({ deviceEventId }) => deviceEventId));
}

export async function updateEventRow(
  db: Db,
  id: string,
  changes: Partial<EventRow>
): Promise<void> {
  await db.updateTable('events').set(changes).where('id', '=', id).execute();
}

export async function deleteEventRows(db: Db, ids: string[]): Promise<void> {
  if (ids.length) await db.deleteFrom('events').where('id', 'in', anyOf(ids)).execute();
}
