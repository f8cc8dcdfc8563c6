import { generateId } from '@/device/ids';
import type { DeviceEvent } from '@/lib/deviceTypes';
import type { EventRow } from '@/lib/records/calendar';
import { getAnchor, planAssignments } from '@/rules/calendar/planAssignments';
import { getAssignmentKey } from '@/rules/calendar/rows';
import { getWhen } from '@/rules/calendar/when';
import type { Db } from '@/storage/schema';
import { anyOf } from '@/storage/sqlParts';

/** Gives someone else's event a person, on this phone only. */
export async function assignPerson(db: Db, row: EventRow, personId: string | null): Promise<void> {
  const { deviceEventId, deviceCalendarId, seriesId, title } = row;
  if (!deviceCalendarId) return;
  const anchor = getAnchor({
    id: deviceEventId ?? row.id,
    calendarId: deviceCalendarId,
    seriesId,
    title,
    when: getWhen(row)
  });
  await db
    .deleteFrom('eventPeople')
    .where('deviceEventId', '=', anchor.deviceEventId)
    .where('linked', '=', true)
    .execute();
  if (personId)
    await db
      .insertInto('eventPeople')
      .values({ id: generateId(), personId, ...anchor, linked: !!deviceEventId })
      .execute();
}

/** Assignment key to person id. */
export async function getAssignedPeople(
  db: Db,
  rows: EventRow[]
): Promise<Map<string | null, string>> {
  const keys = rows.flatMap((row) => (row.origin === 'phone' && getAssignmentKey(row)) || []);
  if (!keys.length) return new Map();
  const assignments = await db
    .selectFrom('eventPeople')
    .select(['deviceEventId', 'personId'])
    .where('deviceEventId', 'in', anyOf(keys))
    .where('linked', '=', true)
    .execute();
  return new Map(assignments.map(({ deviceEventId, personId }) => [deviceEventId, personId]));
}

export async function reanchorAssignments(db: Db, events: DeviceEvent[]): Promise<void> {
  if (!events.length) return;
  const assignments = await db
    .selectFrom('eventPeople')
    .selectAll()
    .where((row) =>
      row('deviceEventId', 'in', anyOf(events.map(({ id, seriesId }) => seriesId ?? id))).or(
        'title',
        'in',
        anyOf(events.map(({ title }) => title))
      )
    )
    .execute();
  for (const { id, changes } of planAssignments(assignments, events)) {
    await db.updateTable('eventPeople').set(changes).where('id', '=', id).execute();
  }
}

/** An event that changes calendar gets a new id, and takes its person along. */
export async function moveAssignment(
  db: Db,
  fromEventId: string,
  deviceEventId: string,
  deviceCalendarId: string
): Promise<void> {
  await db
    .updateTable('eventPeople')
    .set({ deviceEventId, deviceCalendarId })
    .where('deviceEventId', '=', fromEventId)
    .where('linked', '=', true)
    .execute();
}
