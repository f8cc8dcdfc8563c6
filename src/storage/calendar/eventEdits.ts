import { dequal } from 'dequal';

import { generateId } from '@/device/ids';
import { Refusal } from '@/lib/errors';
import {
  type EventContent,
  type EventForm,
  eventFormSchema,
  type EventRow
} from '@/lib/records/calendar';
import { getContent, toContentColumns } from '@/rules/calendar/content';
import { getDefaultCalendarId, getFormWhen, isUsable } from '@/rules/calendar/eventForm';
import { generateMarker } from '@/rules/calendar/noteLine';
import { type Resolution, resolve } from '@/rules/calendar/resolutions';
import { generateRow } from '@/rules/calendar/rows';
import { afterDelete, afterEdit, getBase } from '@/rules/calendar/syncState';
import type { Db } from '@/storage/schema';
import { getRealChanges } from '@/utils/changes';

import { assignPerson, getAssignedPeople } from './assignments';
import { getCalendars } from './calendars';
import {
  getEventRow,
  getHeldEvents,
  getQueuedEvent,
  getQueuedEvents,
  insertEventRows,
  updateEventRow
} from './events';
import { getHousehold, getPeople } from './people';
import { changeEventRow } from './rowChanges';

async function getName(db: Db, personId: string | null): Promise<string | null> {
  return (await getPeople(db)).find(({ id }) => id === personId)?.name ?? null;
}

async function requireWritable(db: Db, calendarId: string | null): Promise<void> {
  const calendar = (await getCalendars(db)).find(({ id }) => id === calendarId);
  if (calendarId && !calendar)
    throw new Refusal('The phone’s calendars have just changed. Choose one again.');
  if (calendar?.present && !calendar.writable)
    throw new Refusal(`${calendar.title} is read-only. Choose another calendar.`);
}

/** An event made while no calendar can be written is held, and the user is asked about it later. */
export async function createEvent(db: Db, fields: EventForm, hasAccess: boolean): Promise<string> {
  const { title, personId, calendarId, ...times } = eventFormSchema.parse(fields);
  if (hasAccess) await requireWritable(db, calendarId);
  const held = !hasAccess || !(await getCalendars(db)).some(isUsable);
  const row = generateRow(generateId(), {
    title,
    when: getFormWhen(times),
    noteName: await getName(db, personId)
  });
  await insertEventRows(db, [
    {
      ...row,
      personId,
      marker: generateMarker(generateId()),
      sync: held ? { state: 'held', base: null } : afterEdit(row, null, calendarId)
    }
  ]);
  return row.id;
}

/** Stores only what the user changed, so that whatever family changed meanwhile still holds. */
export async function editEvent(
  db: Db,
  opened: EventRow,
  before: EventForm,
  after: EventForm
): Promise<void> {
  // A refresh may have dropped a cached event while its editor was open.
  const stored = await getEventRow(db, opened.id);
  if (!stored) await insertEventRows(db, [opened]);
  const row = stored ?? opened;

  const edits: Partial<EventContent> = {};
  const changes: Partial<EventRow> = {};
  if (after.title !== before.title.trim()) edits.title = after.title;
  if (!dequal(getFormWhen(after), getFormWhen(before))) edits.when = getFormWhen(after);
  if (after.personId !== before.personId) {
    if (row.origin === 'phone') await assignPerson(db, row, after.personId);
    else [changes.personId, edits.noteName] = [after.personId, await getName(db, after.personId)];
  }
  const destination = after.calendarId === before.calendarId ? undefined : after.calendarId;
  if (destination !== undefined) await requireWritable(db, destination);
  else if (!Object.keys(edits).length) return;

  // A field that a refresh changed under the editor is compared with what the user saw.
  const seen = getContent(opened);
  const changedMeanwhile = Object.keys(getRealChanges(getContent(row), seen) ?? {}).filter(
    (field) => field in edits
  );
  const base = {
    ...(getBase(row) ?? getContent(row)),
    ...Object.fromEntries(
      changedMeanwhile.map((field) => [field, seen[field as keyof EventContent]])
    )
  };
  await updateEventRow(db, row.id, {
    ...toContentColumns({ ...getContent(row), ...edits }),
    ...changes,
    sync: afterEdit(row, base, destination)
  });
}

export async function deleteEvent(db: Db, id: string): Promise<void> {
  const row = await getEventRow(db, id);
  if (row) await changeEventRow(db, row, afterDelete(row));
}

/** Someone else's event that is gone from the phone becomes the app's own. */
async function takeOver(db: Db, row: EventRow): Promise<Partial<EventRow>> {
  const personId =
    row.personId ?? (await getAssignedPeople(db, [row])).get(row.deviceEventId) ?? null;
  return { origin: 'app', personId, marker: row.marker ?? generateMarker(generateId()) };
}

export async function resolveProblem(db: Db, id: string, resolution: Resolution): Promise<void> {
  const row = await getQueuedEvent(db, id);
  if (!row?.sync.problem) return;
  const leavesPhone = resolution === 'addAgain' || resolution === 'keepLocal';
  await updateEventRow(db, id, {
    ...(leavesPhone && (await takeOver(db, row))),
    ...resolve(row, resolution)
  });
}

/** Without access, events that have not reached the phone yet wait for the user's word. */
export async function holdUnsentEvents(db: Db): Promise<void> {
  for (const { id, sync } of await getQueuedEvents(db)) {
    if (sync.state === 'creating' && !sync.copy && !sync.base)
      await updateEventRow(db, id, { sync: { state: 'held', base: null } });
  }
}

export async function releaseHeldEvents(
  db: Db,
  shouldPublish: boolean,
  lastUsedId: string | null
): Promise<void> {
  const { people, calendars } = await getHousehold(db);
  for (const row of await getHeldEvents(db)) {
    const person = people.find(({ id }) => id === row.personId);
    const calendarId = shouldPublish ? getDefaultCalendarId(calendars, person, lastUsedId) : null;
    // A base makes the queue look for the marker before it creates anything.
    const base = getBase(row) ?? getContent(row);
    await updateEventRow(db, row.id, {
      sync: calendarId ? afterEdit(row, base, calendarId) : { state: 'local', base }
    });
  }
}
