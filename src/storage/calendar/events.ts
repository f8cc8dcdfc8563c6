import { type Expression, type ExpressionBuilder, sql, type SqlBool } from 'kysely';

import type { EventRow } from '@/lib/records/calendar';
import type { SyncState } from '@/lib/records/eventSync';
import type { DateRange } from '@/lib/records/fields';
import { getEventKey } from '@/rules/calendar/identity';
import { getStem, readNoteLine } from '@/rules/calendar/noteLine';
import type { Listing } from '@/rules/calendar/planRefresh';
import { isQueued, QUEUED_STATES, type QueuedRow } from '@/rules/calendar/syncState';
import { ZONE_SLACK_DAYS } from '@/rules/calendar/when';
import type { Db, Tables } from '@/storage/schema';
import { anyOf, insertRows, rowid } from '@/storage/sqlParts';
import { widenRange } from '@/utils/dates';

export type EventCondition = (row: ExpressionBuilder<Tables, 'events'>) => Expression<SqlBool>;

// The same text as the indexes, or SQLite would not use them.
const STATE = sql<SyncState['state']>`json_extract(sync, '$.state')`;
const MARKER_STEM = sql<string>`substr(marker, 1, 10)`;

const IS_WHOLE_EVENT = sql<boolean>`not isOccurrence`;

/**
 * Rows near the range, every series and every waiting change. Stored dates are those of the zone in
 * which a row was written, so the range is widened.
 */
export function bearsOn(range: DateRange): EventCondition {
  const { from, to } = widenRange(range, ZONE_SLACK_DAYS);
  return (row) =>
    row.or([
      row('endDate', '>=', from).and('startDate', '<=', to),
      row('isOccurrence', '=', false).and('repeat', 'is not', null),
      row('isOccurrence', '=', false).and('seriesId', 'is not', null),
      row(STATE, 'in', QUEUED_STATES)
    ]);
}

function withKeptLocal<Columns extends Partial<EventRow>>(columns: Columns): Columns {
  const state = columns.sync?.state;
  return state ? { ...columns, keptLocal: state === 'local' || state === 'withdrawing' } : columns;
}

export function insertEventRows(db: Db, rows: EventRow[]): Promise<void> {
  return insertRows(db, 'events', rows.map(withKeptLocal));
}

export function getEventRows(db: Db, condition: EventCondition): Promise<EventRow[]> {
  return db.selectFrom('events').selectAll().where(condition).execute();
}

export function getEventRow(db: Db, id: string): Promise<EventRow | undefined> {
  return db.selectFrom('events').selectAll().where('id', '=', id).executeTakeFirst();
}

export function getRowsForRange(db: Db, range: DateRange): Promise<EventRow[]> {
  return getEventRows(db, bearsOn(range));
}

/** Also the rows that a listed event could be, by id or by marker, wherever their dates are. */
export function getRowsForListing(db: Db, { range, events }: Listing): Promise<EventRow[]> {
  const keys = new Set(events.map(getEventKey));
  const stems = new Set(
    events.flatMap(({ notes }) => readNoteLine(notes).marker ?? []).map(getStem)
  );
  return getEventRows(db, (row) =>
    row.or([
      bearsOn(range)(row),
      row('deviceEventId', 'in', anyOf([...keys])).and(IS_WHOLE_EVENT),
      row(MARKER_STEM, 'in', anyOf([...stems])).and(IS_WHOLE_EVENT)
    ])
  );
}

export function getRowsInState(db: Db, states: SyncState['state'][]): Promise<EventRow[]> {
  return db.selectFrom('events').selectAll().where(STATE, 'in', states).orderBy(rowid).execute();
}

/** The queue is the rows with a change waiting. */
export async function getQueuedEvents(db: Db): Promise<QueuedRow[]> {
  return (await getRowsInState(db, QUEUED_STATES)).filter(isQueued);
}

export async function getQueuedEvent(db: Db, id: string): Promise<QueuedRow | null> {
  const row = await getEventRow(db, id);
  return row && isQueued(row) ? row : null;
}

/** Those of the phone's event ids that some row already stands for. */
export async function getTakenEventIds(db: Db, ids: string[]): Promise<Set<string | null>> {
  if (!ids.length) return new Set();
  const rows = await getEventRows(db, (row) =>
    row('deviceEventId', 'in', anyOf(ids)).and(IS_WHOLE_EVENT)
  );
  // The row for someone else's series only carries a waiting change.
  const holders = rows.filter(
    (row) =>
      !['restored', 'gone'].includes(row.sync.state) && (row.origin === 'app' || !row.seriesId)
  );
  return new Set(holders.map(({ deviceEventId }) => deviceEventId));
}

export async function updateEventRow(
  db: Db,
  id: string,
  changes: Partial<EventRow>
): Promise<void> {
  await db.updateTable('events').set(withKeptLocal(changes)).where('id', '=', id).execute();
}

/** For the event, or for every date of its series. Rows with a change waiting are the queue's. */
export async function storePhoneAlerts(db: Db, row: EventRow, alerts: number[]): Promise<void> {
  await db
    .updateTable('events')
    .set({ alerts })
    .where('deviceEventId', '=', row.deviceEventId)
    .where(sql<boolean>`sync ->> 'state' = 'shared'`)
    .execute();
}

export async function deleteEventRows(db: Db, ids: string[]): Promise<void> {
  if (ids.length) await db.deleteFrom('events').where('id', 'in', anyOf(ids)).execute();
}
