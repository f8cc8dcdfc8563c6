// Creating an event on the phone. A move is a create, a record of its id, and only then a delete.
import { dequal } from 'dequal';

import type { DeviceEvent, EventExtras } from '@/lib/deviceTypes';
import type { EventCopy } from '@/lib/records/eventSync';

import { getContent } from './content';
import { generateNextMarker, readNoteLine, writeNoteLine } from './noteLine';
import { afterCopyLands, amend, getDestination } from './syncState';
import {
  park,
  parkAsUnknown,
  parkUnlessWritable,
  planDelete,
  type Situation,
  type Step
} from './writeSteps';

export function planCreate(
  situation: Situation,
  calendarId: string,
  original?: EventExtras & { notes: string }
): Step {
  const { row, newMarker } = situation;
  const content = getContent(row);
  const marker = !row.marker ? newMarker : original ? generateNextMarker(row.marker) : row.marker;
  const extras = JSON.stringify(original ?? null);
  const copy = { calendarId, eventId: null, marker, content, extras };
  const notes = writeNoteLine(original?.notes ?? '', marker, content.noteName);
  const event = { ...original, title: content.title, when: content.when, notes };
  return (
    parkUnlessWritable(situation, calendarId) ?? {
      before: amend(row, { copy }),
      write: { kind: 'create', calendarId, event },
      after: (now, eventId) =>
        original
          ? amend(now, { copy: { ...copy, eventId } })
          : afterCopyLands(now, { ...copy, eventId })
    }
  );
}

/** Null when the copy is in place and its original is the next thing to deal with. */
export function planForCopy(situation: Situation, copy: EventCopy): Step | null {
  const { row, original, copy: result } = situation;
  if (result.kind === 'gone') return { before: amend(row, { copy: null }) };
  if (result.kind !== 'found') return parkAsUnknown(situation, copy.calendarId);
  const { id: eventId, calendarId } = result.event;
  if (original.kind === 'gone')
    return { before: afterCopyLands(row, { ...copy, eventId, calendarId }) };
  if (eventId !== copy.eventId) return { before: amend(row, { copy: { ...copy, eventId } }) };
  return row.sync.state === 'deleting'
    ? planDelete(situation, result.event, (now) => amend(now, { copy: null }))
    : null;
}

/** Null when the event is where it should be. */
export function planMove(
  situation: Situation,
  event: DeviceEvent,
  extras: EventExtras
): Step | null {
  const { row, copy: result, hasGuests, newMarker } = situation;
  const { copy } = row.sync;
  const original = { ...extras, notes: event.notes };
  if (copy && result.kind === 'found') {
    const carried = JSON.stringify(original);
    // Compared as values, because iOS hands over an alarm's fields in no fixed order.
    if (dequal(JSON.parse(carried), JSON.parse(copy.extras)))
      return planDelete(situation, event, (now) => afterCopyLands(now, copy));
    // Family added something to the original since it was copied.
    const notes = writeNoteLine(event.notes, copy.marker, copy.content.noteName);
    return (
      parkUnlessWritable(situation, copy.calendarId) ?? {
        write: { kind: 'update', target: result.event, changes: { ...original, notes } },
        after: (now) => amend(now, { copy: { ...copy, extras: carried } })
      }
    );
  }
  const destination = getDestination(row);
  if (!destination || destination === event.calendarId) return null;
  if (hasGuests) return park(situation, 'guests');
  const obstacle =
    parkUnlessWritable(situation, event.calendarId) ?? parkUnlessWritable(situation, destination);
  if (obstacle) return obstacle;
  if (readNoteLine(event.notes).marker) return planCreate(situation, destination, original);
  // The original is marked first, so that it can be found and deleted whatever happens to its id.
  const marker = row.marker ?? newMarker;
  const notes = writeNoteLine(event.notes, marker, row.noteName);
  return { before: { marker }, write: { kind: 'update', target: event, changes: { notes } } };
}
