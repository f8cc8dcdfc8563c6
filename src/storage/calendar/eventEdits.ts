// The user's changes. Each is stored with its place in the queue, and the sync takes it from there.
import { dequal } from 'dequal';

import { generateId } from '@/device/ids';
import {
  type CalendarRow,
  type EventForm,
  type EventRow,
  THIS_PHONE
} from '@/lib/records/calendar';
import { getEventFormSchema, getFormContent } from '@/rules/calendar/eventForm';
import { joinNames, pickPeople, toChosenPeople } from '@/rules/calendar/eventPeople';
import { findSameCalendar } from '@/rules/calendar/matchCalendars';
import { generateMarker } from '@/rules/calendar/noteLine';
import { getOpenedDate, isLocalSeries, type OpenedEvent } from '@/rules/calendar/openedEvent';
import { planEdit } from '@/rules/calendar/planEdit';
import { generateRow } from '@/rules/calendar/rows';
import { afterDelete, afterEdit, type RowChanges } from '@/rules/calendar/syncState';
import type { Db } from '@/storage/schema';

import { assignPeople } from './assignments';
import { getCalendars, requireWritable } from './calendars';
import { getEventRow, insertEventRows } from './events';
import { deleteChangedDates, endSeries, passOnToChangedDates, skipDate } from './localSeries';
import { getPeople } from './people';
import { changeEventRow } from './rowChanges';
import { findEventRows } from './visibleEvents';

/** What makes an event the app's own: a marker, and people chosen here. */
export async function generateOwnership(db: Db, personIds: string[]): Promise<Partial<EventRow>> {
  const people = pickPeople(personIds, await getPeople(db));
  return {
    ...toChosenPeople(people.map(({ id }) => id)),
    noteName: joinNames(people),
    origin: 'app',
    marker: generateMarker(generateId())
  };
}

async function generateOwnRow(db: Db, form: EventForm): Promise<EventRow> {
  const row = generateRow(generateId(), getFormContent(form, []));
  return { ...row, ...(await generateOwnership(db, form.personIds)) };
}

async function getChosenCalendarId(db: Db, id: string, offered: CalendarRow[]): Promise<string> {
  if (id === THIS_PHONE) return id;
  return requireWritable(
    db,
    offered.find((calendar) => calendar.id === id)
  );
}

/** `offered` holds the calendars as the editor showed them. An event that none can take is held. */
export async function createEvent(
  db: Db,
  values: EventForm,
  hasAccess: boolean,
  offered: CalendarRow[]
): Promise<string> {
  const form = getEventFormSchema(null).parse(values);
  const { calendarId } = form;
  const row = await generateOwnRow(db, form);
  if (calendarId !== THIS_PHONE) {
    row.sync =
      calendarId && hasAccess
        ? afterEdit(row, null, await getChosenCalendarId(db, calendarId, offered))
        : { state: 'held', base: null };
  }
  await insertEventRows(db, [row]);
  return row.id;
}

/** A refresh may have dropped an event while its editor was open, and its ids may have changed. */
async function getPresentRows(
  db: Db,
  { event, subject, household }: OpenedEvent
): Promise<{ row: EventRow; subject: EventRow }> {
  const found = await findEventRows(db, event.id);
  if (found) return found;
  const seen = household.calendars.find(({ id }) => id === subject.deviceCalendarId);
  const calendar = seen && findSameCalendar(seen, await getCalendars(db));
  const link = calendar &&
    calendar.id !== seen.id && { deviceCalendarId: calendar.id, deviceEventId: null };
  return {
    row: { ...event.row, ...link, sync: { state: 'shared' } },
    subject: (await getEventRow(db, subject.id)) ?? { ...subject, ...link }
  };
}

async function storeChange(db: Db, row: EventRow, changes: RowChanges): Promise<void> {
  if (!(await getEventRow(db, row.id))) await insertEventRows(db, [row]);
  await changeEventRow(db, row, changes);
}

/** One changed date of a local series becomes an event of its own, and the series skips that date. */
async function editOneDate(db: Db, series: EventRow, date: string, form: EventForm): Promise<void> {
  await skipDate(db, series, date);
  const row = await generateOwnRow(db, { ...form, repeatUnit: null });
  await insertEventRows(db, [{ ...row, parentId: series.id }]);
}

export async function editEvent(
  db: Db,
  opened: OpenedEvent,
  values: EventForm,
  scope: 'date' | 'series' = 'series'
): Promise<void> {
  const form = getEventFormSchema(opened.form).parse(values);
  const { subject: row } = await getPresentRows(db, opened);
  if (scope === 'date' && opened.event.repeats)
    return editOneDate(db, row, getOpenedDate(opened), form);

  const calendarId =
    form.calendarId && form.calendarId !== opened.form.calendarId
      ? await getChosenCalendarId(db, form.calendarId, opened.household.calendars)
      : undefined;

  let changes = planEdit(row, opened, form, calendarId);
  // A move keeps the people that the form showed, whoever owns the other calendar.
  if (calendarId || !dequal(form.personIds, opened.form.personIds)) {
    const personIds = pickPeople(form.personIds, await getPeople(db)).map(({ id }) => id);
    if (row.origin === 'phone') await assignPeople(db, row, personIds);
    else changes = { ...changes, ...toChosenPeople(personIds) };
  }
  if (!changes) return;
  await storeChange(db, row, changes);
  if (isLocalSeries(row)) await passOnToChangedDates(db, row, { ...row, ...changes });
}

/** Deletes one date, that date and all later ones, or the whole event. */
export async function deleteEvent(
  db: Db,
  opened: OpenedEvent,
  scope: 'date' | 'onward' | 'series' = 'series'
): Promise<void> {
  const { row, subject } = await getPresentRows(db, opened);
  if (scope === 'series' || !(subject.repeat ?? subject.seriesId)) {
    await deleteChangedDates(db, subject);
    return storeChange(db, subject, afterDelete(subject));
  }
  if (row.isOccurrence) return storeChange(db, row, afterDelete(row, scope === 'onward'));
  return (scope === 'date' ? skipDate : endSeries)(db, subject, getOpenedDate(opened));
}
