import { dequal } from 'dequal';

import { generateId } from '@/device/ids';
import { Refusal } from '@/lib/errors';
import {
  type EventContent,
  type EventForm,
  eventFormSchema,
  type EventRow
} from '@/lib/records/calendar';
import { getDefaultCalendarId, getFormWhen, isUsable } from '@/rules/calendar/eventForm';
import { mergeEvent } from '@/rules/calendar/merge';
import { generateMarker } from '@/rules/calendar/noteLine';
import { generateRow } from '@/rules/calendar/rows';
import { getContent, toContentColumns } from '@/rules/calendar/when';
import type { Db } from '@/storage/schema';
import { getRealChanges } from '@/utils/changes';

import { assignPerson, getAssignedPeople } from './assignments';
import { getCalendars } from './calendars';
import {
  deleteEventRows,
  getEventRow,
  getHeldEvents,
  getQueuedEvents,
  insertEventRows,
  updateEventRow
} from './events';
import { getHousehold, getPeople } from './people';

export type Resolution = 'mine' | 'theirs' | 'addAgain' | 'keepLocal' | 'discard';

const QUEUED = { pending: true, held: false, problem: null, theirs: null };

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
  const targetCalendarId = held ? null : calendarId;
  await insertEventRows(db, [
    {
      ...row,
      personId,
      marker: generateMarker(generateId()),
      held,
      targetCalendarId,
      pending: !!targetCalendarId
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
  if (after.calendarId !== before.calendarId) {
    await requireWritable(db, after.calendarId);
    changes.targetCalendarId = after.calendarId;
  }
  if (!Object.keys({ ...edits, ...changes }).length) return;

  // A field that a refresh changed under the editor is compared with what the user saw.
  const seen = getContent(opened);
  const changedMeanwhile = Object.keys(getRealChanges(getContent(row), seen) ?? {}).filter(
    (field) => field in edits
  );
  const synced = {
    ...(row.synced ?? getContent(row)),
    ...Object.fromEntries(
      changedMeanwhile.map((field) => [field, seen[field as keyof EventContent]])
    )
  };
  const isForPhone = row.linked || !!row.attempt || !!{ ...row, ...changes }.targetCalendarId;
  await updateEventRow(db, row.id, {
    ...toContentColumns({ ...getContent(row), ...edits }),
    ...changes,
    ...(isForPhone && QUEUED),
    synced,
    state: 'shown'
  });
}

/** The row waits in the queue until the phone's copy is known to be gone. */
export async function deleteEvent(db: Db, id: string): Promise<void> {
  const row = await getEventRow(db, id);
  if (row?.linked || row?.attempt) await updateEventRow(db, id, { ...QUEUED, state: 'deleting' });
  else await deleteEventRows(db, [id]);
}

/** Someone else's event that is gone from the phone becomes the app's own. */
async function detach(db: Db, row: EventRow): Promise<Partial<EventRow>> {
  const personId =
    row.personId ?? (await getAssignedPeople(db, [row])).get(row.deviceEventId) ?? null;
  const marker = row.marker ?? generateMarker(generateId());
  return {
    origin: 'app',
    linked: false,
    deviceEventId: null,
    deviceCalendarId: null,
    sent: null,
    personId,
    marker
  };
}

/** The ways out of a problem. Each goes back through the queue, which checks the phone afresh. */
export async function resolveProblem(db: Db, id: string, resolution: Resolution): Promise<void> {
  const row = await getEventRow(db, id);
  if (!row?.problem) return;
  const changes: Partial<EventRow> = { ...QUEUED, state: 'shown' };
  if (resolution === 'addAgain') {
    Object.assign(changes, await detach(db, row), {
      targetCalendarId: row.targetCalendarId ?? row.deviceCalendarId
    });
  } else if (resolution === 'keepLocal') {
    Object.assign(changes, await detach(db, row), { targetCalendarId: null, attempt: null });
  } else if (resolution === 'discard') {
    Object.assign(changes, toContentColumns(row.synced ?? getContent(row)), {
      targetCalendarId: null,
      sent: null,
      attempt: null
    });
  } else if (row.theirs) {
    const { theirs } = row;
    const { content, conflicts } = mergeEvent(row, theirs);
    const taken = resolution === 'theirs' ? conflicts.map((field) => [field, theirs[field]]) : [];
    Object.assign(changes, toContentColumns({ ...content, ...Object.fromEntries(taken) }), {
      synced: theirs
    });
  }
  await updateEventRow(db, id, changes);
}

/** Without access, events that have not reached the phone yet wait for the user's word. */
export async function holdUnsentEvents(db: Db): Promise<void> {
  for (const { id, linked, attempt, state, targetCalendarId } of await getQueuedEvents(db)) {
    const isUnsent = !linked && !attempt && state === 'shown' && targetCalendarId;
    if (isUnsent) await updateEventRow(db, id, { held: true, pending: false, problem: null });
  }
}

export async function releaseHeldEvents(
  db: Db,
  shouldPublish: boolean,
  lastUsedId: string | null
): Promise<void> {
  const { people, calendars } = await getHousehold(db);
  for (const row of await getHeldEvents(db)) {
    const chosen = calendars.find(
      (calendar) => calendar.id === row.targetCalendarId && isUsable(calendar)
    );
    const calendarId =
      chosen?.id ??
      getDefaultCalendarId(
        calendars,
        people.find(({ id }) => id === row.personId),
        lastUsedId
      );
    const targetCalendarId = shouldPublish ? calendarId : null;
    // A last-agreed copy makes the queue look for the marker before it creates anything.
    await updateEventRow(db, row.id, {
      held: false,
      targetCalendarId,
      pending: !!targetCalendarId,
      synced: row.synced ?? getContent(row)
    });
  }
}
