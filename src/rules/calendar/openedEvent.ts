// What an event's sheet shows, and what may be done there.
import {
  type CalendarRow,
  type EventContent,
  type EventForm,
  type EventRow,
  THIS_PHONE
} from '@/lib/records/calendar';

import { getChangedFields, getContent, type SyncedField } from './content';
import { toEventForm } from './eventForm';
import { mergeEvent } from './merge';
import { isHtml, toPlainText } from './notesText';
import { getWaysOut, type WayOut } from './resolutions';
import { splitDateId } from './series';
import type { Household, ShownEvent } from './shownEvents';
import { getCalendarId, getDestination, getProblem, isLinked, isQueued } from './syncState';

type Conflict = { mine: EventContent; theirs: EventContent; fields: SyncedField[] };

/** What storage finds out about an event. */
type StoredFacts = {
  event: ShownEvent;
  /** The row that a change goes to: the event's own, or that of its whole series. */
  subject: EventRow;
  household: Household;
  /** The events with the same title and time in other calendars. */
  twins: { id: string; calendar: CalendarRow }[];
};

export type OpenedEvent = StoredFacts & {
  form: EventForm;
  /** The alerts besides the one in the form. */
  otherAlerts: number[];
  isOnPhone: boolean;
  isReadOnly: boolean;
  /** Editing them as plain text would lose their links. */
  hasHtmlNotes: boolean;
  /** A choice of people is not written to the calendar. */
  peopleStayHere: boolean;
  /** A local series with skipped or changed dates, which can't be published as it is. */
  hasExceptions: boolean;
  waysOut: WayOut[];
  conflict: Conflict | null;
};

/** Details can be edited, and the whole event deleted, unless it is read-only. */
export type Abilities = {
  editTimes: boolean;
  editOneDate: boolean;
  changeCalendar: boolean;
  keepOnPhone: boolean;
  skipOrEnd: boolean;
};

function getFormCalendarId(row: EventRow): string | null {
  if (row.sync.state === 'held') return null;
  return isLinked(row) ? getCalendarId(row) : (getDestination(row) ?? THIS_PHONE);
}

function getConflict(row: EventRow): Conflict | null {
  if (!isQueued(row) || !row.sync.theirs) return null;
  const [mine, theirs] = [getContent(row), row.sync.theirs];
  const fields =
    row.sync.state === 'deleting'
      ? getChangedFields(mine, theirs)
      : mergeEvent(row, theirs).conflicts;
  const readable = (side: EventContent): EventContent => ({
    ...side,
    notes: toPlainText(side.notes)
  });
  return { mine: readable(mine), theirs: readable(theirs), fields };
}

/** A skip waits on the row of its date, and any other change on that of the whole event. */
export function getChangedRow(row: EventRow, subject: EventRow): EventRow {
  return isQueued(row) && row.sync !== subject.sync ? row : subject;
}

export function isLocalSeries(row: EventRow): boolean {
  return !!row.repeat && !isLinked(row) && row.sync.state !== 'creating';
}

/** The opened date of a local series, as its rule names it. */
export function getOpenedDate({ event, subject }: OpenedEvent): string {
  return splitDateId(event.id).date ?? subject.startDate;
}

export function toOpenedEvent(facts: StoredFacts): OpenedEvent {
  const { event, subject, household } = facts;
  const content = { ...getContent(event.row), when: event.when };
  const changed = getChangedRow(event.row, subject);
  const home = household.calendars.find(({ id }) => id === subject.deviceCalendarId);
  // An event with a change waiting stays editable, so that its problem can be dealt with.
  const isReadOnly = changed.sync.state === 'shared' && !!home?.present && !home.writable;
  const isOnPhone = isLinked(subject) && getProblem(changed) !== 'deleted';
  return {
    ...facts,
    form: toEventForm(
      { ...content, notes: toPlainText(content.notes) },
      event.people.map(({ id }) => id),
      getFormCalendarId(subject)
    ),
    otherAlerts: content.alerts.slice(1),
    isOnPhone,
    isReadOnly,
    hasHtmlNotes: isOnPhone && isHtml(content.notes),
    peopleStayHere: isReadOnly || (subject.origin === 'phone' && !subject.marker),
    hasExceptions: isLocalSeries(subject) && subject.skippedDates.length > 0,
    waysOut: getWaysOut(changed, household.calendars),
    conflict: getConflict(changed)
  };
}

/** What the app can't do safely to a shared series is handed over to the phone's calendar app. */
export function getAbilities(opened: OpenedEvent, canChangeOneDate: boolean): Abilities {
  const { event, subject, isReadOnly } = opened;
  const isFree = !isReadOnly && !subject.seriesId;
  const isLocal = isLocalSeries(subject);
  return {
    editTimes: isFree,
    editOneDate: isLocal,
    changeCalendar: isFree,
    keepOnPhone: !isLinked(subject),
    skipOrEnd: isLocal || (!isReadOnly && event.row.isOccurrence && canChangeOneDate)
  };
}
