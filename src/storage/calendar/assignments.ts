import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';

import { generateId } from '@/device/ids';
import type { DeviceEvent } from '@/lib/deviceTypes';
import type { EventRow } from '@/lib/records/calendar';
import { getContent } from '@/rules/calendar/content';
import { getChosenIds, toChosenPeople } from '@/rules/calendar/eventPeople';
import { getEventKey } from '@/rules/calendar/identity';
import {
  type AssignmentChange,
  getAnchor,
  getTitleKey,
  planAssignments
} from '@/rules/calendar/planAssignments';
import { getBase } from '@/rules/calendar/syncState';
import type { Db, Tables } from '@/storage/schema';
import { anyOf } from '@/storage/sqlParts';

/** Names the event as the phone has it, whatever change is waiting. */
function getRowAnchor(row: EventRow): ReturnType<typeof getAnchor> {
  const { title, when } = getBase(row) ?? getContent(row);
  const { id, deviceEventId, deviceCalendarId, seriesId } = row;
  const event = {
    id: deviceEventId ?? id,
    calendarId: deviceCalendarId ?? '',
    seriesId,
    title,
    when
  };
  return { ...getAnchor(event), linked: !!deviceEventId };
}

function isFor(
  row: EventRow
): (each: ExpressionBuilder<Tables, 'eventPeople'>) => Expression<SqlBool> {
  const { deviceEventId, deviceCalendarId, title, start } = getRowAnchor(row);
  return (each) =>
    each.or([
      each.and({ deviceEventId, deviceCalendarId, linked: true }),
      each.and({ title, deviceCalendarId, start, linked: false })
    ]);
}

/** Gives someone else's event people, on this phone only. Null takes the choice back. */
export async function assignPeople(
  db: Db,
  row: EventRow,
  personIds: string[] | null
): Promise<void> {
  await db.deleteFrom('eventPeople').where(isFor(row)).execute();
  if (!personIds) return;
  await db
    .insertInto('eventPeople')
    .values({ id: generateId(), ...toChosenPeople(personIds), ...getRowAnchor(row) })
    .execute();
}

/** By row id. After a resync a row has no id on the phone, and is known by its title and start. */
export async function getAssignedPeople(
  db: Db,
  rows: EventRow[]
): Promise<Record<string, string[]>> {
  const theirs = rows.filter(({ origin }) => origin === 'phone');
  if (!theirs.length) return {};
  const ids = anyOf([...new Set(theirs.flatMap(({ deviceEventId }) => deviceEventId ?? []))]);
  const titles = anyOf(theirs.flatMap((row) => (row.deviceEventId ? [] : getRowAnchor(row).title)));
  const assignments = await db
    .selectFrom('eventPeople')
    .selectAll()
    .where((each) => each('deviceEventId', 'in', ids).or('title', 'in', titles))
    .execute();
  const byKey = new Map(
    assignments.map((each) => [each.linked ? each.deviceEventId : getTitleKey(each), each])
  );
  return Object.fromEntries(
    theirs.flatMap((row) => {
      const found = byKey.get(row.deviceEventId ?? getTitleKey(getRowAnchor(row)));
      return found ? [[row.id, getChosenIds(found) ?? []]] : [];
    })
  );
}

/** What must change for the people given to listed events to stay attached to them. */
export async function getAssignmentChanges(
  db: Db,
  events: DeviceEvent[]
): Promise<AssignmentChange[]> {
  if (!events.length) return [];
  const ids = anyOf([...new Set(events.map(getEventKey))]);
  const titles = anyOf([...new Set(events.map(({ title }) => title))]);
  const assignments = await db
    .selectFrom('eventPeople')
    .selectAll()
    .where((row) => row('deviceEventId', 'in', ids).or('title', 'in', titles))
    .execute();
  return planAssignments(assignments, events);
}

export async function updateAssignments(db: Db, updates: AssignmentChange[]): Promise<void> {
  for (const { id, changes } of updates)
    await db.updateTable('eventPeople').set(changes).where('id', '=', id).execute();
}

/** An event that gets a new id takes its people along. */
export async function moveAssignment(db: Db, before: EventRow, after: EventRow): Promise<void> {
  await db.updateTable('eventPeople').set(getRowAnchor(after)).where(isFor(before)).execute();
}
