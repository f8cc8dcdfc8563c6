import { dequal } from 'dequal';

import type { DeviceEvent, EventExtras, EventWrite } from '@/lib/deviceTypes';
import type { CalendarRow, EventProblem, EventRow } from '@/lib/records/calendar';
import { getRealChanges } from '@/utils/changes';

import { mergeEvent } from './merge';
import { generateNextMarker, readNoteLine, writeNoteLine } from './noteLine';
import { getLink, getPhoneContent, getTrace, type Sighting } from './recognise';
import { getContent, toContentColumns } from './when';

type Changes = Partial<EventRow>;
type Attempt = NonNullable<EventRow['attempt']>;

export type PhoneWrite =
  | { kind: 'create'; calendarId: string; event: EventWrite }
  | { kind: 'update'; eventId: string; event: Partial<EventWrite> }
  | { kind: 'delete'; event: DeviceEvent };

/** One resumable step: store `before`, make the write, then store `after`. Null removes the row. */
export type Step = {
  before?: Changes | null;
  write?: PhoneWrite;
  after?: (eventId: string) => Changes | null;
  isLast?: boolean;
};

/** What the phone said about a queued event, and about the copy that a create may have made. */
export type Findings = { source: Sighting; copy: Sighting; hasGuests: boolean };

type Situation = Findings & { row: EventRow; calendars: CalendarRow[]; spareMarker: string };

const SETTLED = {
  pending: false,
  problem: null,
  theirs: null,
  synced: null,
  targetCalendarId: null
};

function park(problem: EventProblem, changes?: Changes): Step {
  return { before: { theirs: null, ...changes, problem }, isLast: true };
}

function getCalendar({ calendars }: Situation, id: string | null): CalendarRow | undefined {
  return calendars.find((calendar) => calendar.id === id && calendar.present);
}

function wait(situation: Situation, calendarId: string | null): Step {
  return park(getCalendar(situation, calendarId) ? 'failed' : 'noCalendar');
}

function parkUnlessWritable(situation: Situation, calendarId: string): Step | null {
  const calendar = getCalendar(situation, calendarId);
  return calendar?.writable ? null : park(calendar ? 'readOnly' : 'noCalendar');
}

function adopt({ calendarId, marker, content }: Attempt, eventId: string): Changes {
  return {
    deviceEventId: eventId,
    deviceCalendarId: calendarId,
    marker,
    linked: true,
    synced: content,
    sent: null,
    attempt: null
  };
}

function planCreate(
  situation: Situation,
  calendarId: string,
  original?: EventExtras & { notes: string }
): Step {
  const { row, spareMarker } = situation;
  const content = getContent(row);
  const marker = !row.marker ? spareMarker : original ? generateNextMarker(row.marker) : row.marker;
  const attempt = {
    calendarId,
    eventId: null,
    marker,
    content,
    extras: JSON.stringify(original ?? null)
  };
  const notes = writeNoteLine(original?.notes ?? '', marker, content.noteName);
  return (
    parkUnlessWritable(situation, calendarId) ?? {
      before: { attempt },
      write: {
        kind: 'create',
        calendarId,
        event: { ...original, title: content.title, when: content.when, notes }
      },
      after: (eventId) =>
        original ? { attempt: { ...attempt, eventId } } : adopt(attempt, eventId)
    }
  );
}

function planDelete(situation: Situation, event: DeviceEvent, outcome: Changes | null): Step {
  return (
    parkUnlessWritable(situation, event.calendarId) ?? {
      write: { kind: 'delete', event },
      after: () => outcome
    }
  );
}

/** Null when the copy is in place and its original is the next thing to deal with. */
function planForCopy(situation: Situation, attempt: Attempt): Step | null {
  const { row, source, copy } = situation;
  if (copy.kind !== 'found') {
    return copy.kind === 'gone'
      ? { before: { attempt: null } }
      : wait(situation, attempt.calendarId);
  }
  if (source.kind === 'gone') {
    return {
      before: { ...adopt(attempt, copy.event.id), deviceCalendarId: copy.event.calendarId }
    };
  }
  if (copy.event.id !== attempt.eventId)
    return { before: { attempt: { ...attempt, eventId: copy.event.id } } };
  return row.state === 'deleting' ? planDelete(situation, copy.event, { attempt: null }) : null;
}

/** A move is a create, a record of its id, and only then a delete. */
function planMove(situation: Situation, event: DeviceEvent, extras: EventExtras): Step | null {
  const { attempt, targetCalendarId } = situation.row;
  const original = { ...extras, notes: event.notes };
  if (attempt?.eventId) {
    const { eventId, marker, content } = attempt;
    const carried = JSON.stringify(original);
    // Compared as values, because iOS hands over an alarm's fields in no fixed order.
    if (dequal(JSON.parse(carried), JSON.parse(attempt.extras)))
      return planDelete(situation, event, adopt(attempt, eventId));
    // Family added something to the original since it was copied.
    const notes = writeNoteLine(event.notes, marker, content.noteName);
    return (
      parkUnlessWritable(situation, attempt.calendarId) ?? {
        write: { kind: 'update', eventId, event: { ...original, notes } },
        after: () => ({ attempt: { ...attempt, extras: carried } })
      }
    );
  }
  if (!targetCalendarId || targetCalendarId === event.calendarId) return null;
  if (situation.hasGuests) return park('guests');
  const obstacle =
    parkUnlessWritable(situation, event.calendarId) ??
    parkUnlessWritable(situation, targetCalendarId);
  if (obstacle) return obstacle;
  if (readNoteLine(event.notes).marker) return planCreate(situation, targetCalendarId, original);
  // The original is marked first, so that it can be found and deleted whatever happens to its id.
  const marker = situation.row.marker ?? situation.spareMarker;
  const notes = writeNoteLine(event.notes, marker, situation.row.noteName);
  return { before: { marker }, write: { kind: 'update', eventId: event.id, event: { notes } } };
}

function planForFound(situation: Situation, event: DeviceEvent, extras?: EventExtras): Step {
  const { row, spareMarker } = situation;
  if (event.seriesId) return park('repeats');
  const newLink = getRealChanges(row, getLink(row, event));
  if (newLink) return { before: newLink };
  if (!extras) return park('failed');
  if (row.state === 'deleting') return planDelete(situation, event, null);

  const theirs = getPhoneContent(event);
  const { content, synced, outgoing, conflicts } = mergeEvent(row, theirs);
  const merged = { ...toContentColumns(content), synced, sent: null };
  if (conflicts.length) return park('conflict', { ...merged, theirs });
  if (getRealChanges(row, merged)) return { before: merged };

  const move = planMove(situation, event, extras);
  if (move) return move;
  const { noteName, ...fields } = outgoing;
  const marker = row.marker ?? spareMarker;
  const line =
    noteName === undefined ? {} : { notes: writeNoteLine(event.notes, marker, noteName) };
  return (
    parkUnlessWritable(situation, event.calendarId) ?? {
      before: { sent: outgoing },
      write: { kind: 'update', eventId: event.id, event: { ...fields, ...line } },
      after: () => ({ synced: { ...synced, ...outgoing }, sent: null })
    }
  );
}

/** The last step of a row that needs nothing more from the phone. */
export function planFinish(row: EventRow): Step | null {
  if (row.attempt) return null;
  if (row.state === 'deleting') return row.linked ? null : { before: null, isLast: true };
  if (!row.linked) {
    return row.targetCalendarId
      ? null
      : { before: { ...SETTLED, synced: row.synced }, isLast: true };
  }
  const isInPlace = (row.targetCalendarId ?? row.deviceCalendarId) === row.deviceCalendarId;
  const isAgreed = !row.sent && (!row.synced || dequal(getContent(row), row.synced));
  return isInPlace && isAgreed ? { before: SETTLED, isLast: true } : null;
}

/** The next step for a queued event. It is asked again after each step, until one is the last. */
export function planWrite(situation: Situation): Step {
  const { row, source } = situation;
  const step = planFinish(row) ?? (row.attempt && planForCopy(situation, row.attempt));
  if (step) return step;
  if (source.kind === 'found') return planForFound(situation, source.event, source.extras);
  if (source.kind === 'unknown') return wait(situation, getTrace(row).calendarId);
  if (row.state === 'deleting') return { before: null, isLast: true };
  return !row.linked && row.targetCalendarId
    ? planCreate(situation, row.targetCalendarId)
    : park('deleted');
}
