import type { DeviceEvent, EventExtras } from '@/lib/deviceTypes';
import type { EventContent, EventRow } from '@/lib/records/calendar';

import { getSentOutcomes } from './merge';
import { getStem, readNoteLine } from './noteLine';
import { getContent, isSameWhen } from './when';

/** All that is known about an event that should be on the phone. */
export type Trace = {
  /** Only an id that was confirmed on this phone. */
  eventId: string | null;
  calendarId: string | null;
  marker: string | null;
  /** A move's two copies differ only in their marker's counter. */
  otherMarker?: string;
  needsExactMarker?: boolean;
  /** What it may look like: as last agreed, and after an update that may have landed. */
  looks: EventContent[];
  /** It was here, so an unmarked event that looks the same is taken for it. */
  wasLinked: boolean;
  /** A marked event at another time may be family's copy, which must never be deleted. */
  isForDeletion: boolean;
};

/** Extras come only with a lookup by id. */
export type Sighting =
  { kind: 'found'; event: DeviceEvent; extras?: EventExtras } | { kind: 'gone' | 'unknown' };

export function getPhoneContent({ title, when, notes }: DeviceEvent): EventContent {
  return { title, when, noteName: readNoteLine(notes).noteName };
}

export function getTrace(row: EventRow): Trace {
  const agreed = row.synced ?? getContent(row);
  return {
    eventId: row.linked ? row.deviceEventId : null,
    calendarId: row.linked ? row.deviceCalendarId : (row.targetCalendarId ?? row.deviceCalendarId),
    marker: row.marker,
    otherMarker: row.attempt?.marker,
    looks: [agreed, ...getSentOutcomes(row).map((sent) => ({ ...agreed, ...sent }))],
    wasLinked: row.linked,
    isForDeletion: row.state === 'deleting'
  };
}

/** The event that an unconfirmed create may have made. */
export function getAttemptTrace({ attempt, state }: EventRow): Trace | null {
  if (!attempt) return null;
  return {
    eventId: attempt.eventId,
    calendarId: attempt.calendarId,
    marker: attempt.marker,
    needsExactMarker: true,
    looks: [attempt.content],
    wasLinked: false,
    isForDeletion: state === 'deleting' && !!attempt.eventId
  };
}

/** A live id wins, even with the marker erased, unless it plainly names some other event now. */
export function isLiveId(trace: Trace, event: DeviceEvent): boolean {
  if (event.id !== trace.eventId) return false;
  const { marker } = readNoteLine(event.notes);
  if (marker && trace.marker) return getStem(marker) === getStem(trace.marker);
  if (event.calendarId !== trace.calendarId) return false;
  return (
    !trace.marker ||
    trace.looks.some(({ title, when }) => title === event.title || isSameWhen(when, event.when))
  );
}

/** Zero for an event that cannot be the one. */
function getLikeness(trace: Trace, event: DeviceEvent): number {
  if (isLiveId(trace, event)) return Infinity;
  if (event.seriesId) return 0;
  const hasTime = trace.looks.some(({ when }) => isSameWhen(when, event.when));
  const hasTitle = trace.looks.some(({ title }) => title === event.title);
  const isHome = event.calendarId === trace.calendarId;
  const { marker } = readNoteLine(event.notes);
  if (!marker) return Number(trace.wasLinked && isHome && hasTime && hasTitle);

  if (!trace.marker || marker === trace.otherMarker) return 0;
  const isExact = marker === trace.marker;
  if (!isExact && (trace.needsExactMarker || getStem(marker) !== getStem(trace.marker))) return 0;
  if (trace.isForDeletion && !hasTime) return 0;
  return 2 + Number(isHome) + 2 * Number(isExact) + 4 * Number(hasTitle) + 8 * Number(hasTime);
}

export function chooseMatch(
  trace: Trace,
  candidates: Iterable<DeviceEvent>
): DeviceEvent | undefined {
  let [best, bestLikeness]: [DeviceEvent | undefined, number] = [undefined, 0];
  for (const event of candidates) {
    const likeness = getLikeness(trace, event);
    if (likeness > bestLikeness) [best, bestLikeness] = [event, likeness];
  }
  return best;
}

function getLookKey({ title, when }: Pick<EventContent, 'title' | 'when'>): string {
  return `${when.start} ${title}`;
}

/** Narrows many events to the few that a trace could match, so that matching stays linear. */
export function indexCandidates(events: DeviceEvent[]): (trace: Trace) => DeviceEvent[] {
  const index = new Map<string | null, DeviceEvent[]>();
  for (const event of events) {
    const { marker } = readNoteLine(event.notes);
    for (const key of [event.id, marker ? getStem(marker) : getLookKey(event)]) {
      const alike = index.get(key);
      if (alike) alike.push(event);
      else index.set(key, [event]);
    }
  }
  return ({ eventId, marker, looks }) =>
    [eventId, marker && getStem(marker), ...looks.map(getLookKey)].flatMap(
      (key) => index.get(key) ?? []
    );
}

export function getLink(
  row: EventRow,
  event: DeviceEvent
): Pick<EventRow, 'deviceEventId' | 'deviceCalendarId' | 'marker' | 'linked'> {
  const marker = readNoteLine(event.notes).marker ?? row.marker;
  return { deviceEventId: event.id, deviceCalendarId: event.calendarId, marker, linked: true };
}
