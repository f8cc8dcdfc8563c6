// Creating an event on the phone. To move an event, or to make it repeat, the app creates a copy,
// records its id, and only then deletes the original.
import { dequal } from 'dequal';

import type { DeviceEvent, EventExtras } from '@/lib/deviceTypes';
import type { EventCopy } from '@/lib/records/eventSync';
import { getRealChanges } from '@/utils/changes';

import {
  getContent,
  getContentChanges,
  getNextAlertChange,
  getPhoneContent,
  toPhoneNotes
} from './content';
import { getEventKey } from './identity';
import { mergeEvent } from './merge';
import { generateNextMarker, readNoteLine, writeNoteLine } from './noteLine';
import { afterCopyLands, amend, getCalendarId, type QueuedRow } from './syncState';
import { getWhen, isSameWhen } from './when';
import {
  park,
  parkAsUnknown,
  parkUnlessWritable,
  planDelete,
  type Situation,
  type Step
} from './writeSteps';

type Original = { event: DeviceEvent; extras: EventExtras };

/** Whether the change is one that no update can make. */
export function needsCopy(row: QueuedRow): boolean {
  return getCalendarId(row) !== row.deviceCalendarId || (!!row.repeat && !row.seriesId);
}

/** The user may have changed their mind since. A series can't be put right later, so it must fit. */
function isWanted(row: QueuedRow, { calendarId, content }: EventCopy): boolean {
  const isInPlace = calendarId === getCalendarId(row);
  const fits =
    !content.repeat ||
    (isInPlace && dequal(content.repeat, row.repeat) && isSameWhen(content.when, getWhen(row)));
  if (row.sync.state === 'creating') return fits;
  return row.sync.state === 'updating' && fits && isInPlace && needsCopy(row);
}

export function planCreate(situation: Situation, calendarId: string, original?: Original): Step {
  const { row, newMarker } = situation;
  const marker = !row.marker ? newMarker : original ? generateNextMarker(row.marker) : row.marker;
  const { alert, alerts } = getNextAlertChange(original?.event.alerts ?? [], row.alerts);
  const content = { ...getContent(row), alerts };
  const { title, when, repeat, place } = content;
  const notes = toPhoneNotes(content, original?.event.notes ?? '', marker);
  const event = { ...original?.extras, title, when, repeat, place, notes, alert };
  const copy = { calendarId, eventId: null, marker, content, url: event.url ?? null };
  return (
    parkUnlessWritable(situation, calendarId) ?? {
      before: amend(row, { copy }),
      write: { kind: 'create', calendarId, event },
      after: (now, eventId) =>
        !original && isWanted(now, copy)
          ? afterCopyLands(now, { ...copy, eventId })
          : amend(now, { copy: { ...copy, eventId } })
    }
  );
}

/** Whatever family wrote into the copy is taken over first. */
export function planCopyRemoval(situation: Situation, copy: EventCopy, event: DeviceEvent): Step {
  const { row } = situation;
  const theirs = getPhoneContent(event);
  const { content } = mergeEvent(
    { ...row, ...amend(row, { base: copy.content, sent: null }) },
    theirs
  );
  const taken = getRealChanges(row, {
    ...getContentChanges(row, content),
    ...amend(row, { copy: { ...copy, content: theirs } })
  });
  return taken
    ? { before: taken }
    : planDelete(situation, event, (now) => amend(now, { copy: null }));
}

/** Null when the copy is in place and its original is the next thing to deal with. */
export function planForCopy(situation: Situation, copy: EventCopy): Step | null {
  const { row, original, copy: result } = situation;
  const { state, sent } = row.sync;
  // A copy that landed and then vanished is not made again at once, in case it is only unlisted.
  if (result.kind === 'gone') return { before: amend(row, { copy: null }), isLast: !!copy.eventId };
  if (result.kind !== 'found') return parkAsUnknown(situation, copy.calendarId);

  const eventId = getEventKey(result.event);
  const isOnlyEvent = original.kind === 'gone' && (state === 'updating' || state === 'deleting');
  if (isOnlyEvent || (state === 'creating' && isWanted(row, copy)))
    return {
      before: afterCopyLands(row, { ...copy, eventId, calendarId: result.event.calendarId })
    };
  if (eventId !== copy.eventId) return { before: amend(row, { copy: { ...copy, eventId } }) };
  // If the original's delete may have landed, the copy could be all that is left.
  const mayBeOnlyEvent = original.kind === 'unknown' && !!sent;
  if (state === 'deleting' || mayBeOnlyEvent || isWanted(row, copy)) return null;
  return planCopyRemoval(situation, copy, result.event);
}

export function planMove(situation: Situation, original: Original): Step {
  const { row, copy: result, hasGuests, newMarker } = situation;
  const { event, extras } = original;
  const { copy } = row.sync;
  if (copy && result.kind === 'found') {
    const { url } = extras;
    if (url === copy.url) return planDelete(situation, event, (now) => afterCopyLands(now, copy));
    // Family gave the original a link after it was copied.
    return (
      parkUnlessWritable(situation, copy.calendarId) ?? {
        write: { kind: 'update', target: result.event, changes: { url } },
        after: (now) => amend(now, { copy: { ...copy, url } })
      }
    );
  }
  if (hasGuests) return park(situation, 'guests');
  const destination = getCalendarId(row) ?? event.calendarId;
  const obstacle =
    parkUnlessWritable(situation, event.calendarId) ?? parkUnlessWritable(situation, destination);
  if (obstacle) return obstacle;
  if (readNoteLine(event.notes).marker) return planCreate(situation, destination, original);
  // The original is marked first, so that it can be found and deleted whatever happens to its id.
  const marker = row.marker ?? newMarker;
  const notes = writeNoteLine(event.notes, marker, row.noteName);
  return { before: { marker }, write: { kind: 'update', target: event, changes: { notes } } };
}
