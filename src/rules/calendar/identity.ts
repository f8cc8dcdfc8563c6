// Tells which of the phone's events a row stands for. Ids change, and family can copy or erase a marker.
import type { DeviceEvent, EventExtras } from '@/lib/deviceTypes';
import type { EventContent, EventRow } from '@/lib/records/calendar';

import { getContent } from './content';
import { getSentOutcomes } from './merge';
import { getStem, readNoteLine } from './noteLine';
import { isCached } from './rows';
import { isDateOf } from './series';
import { getBase, getCalendarId, getCopy, isLinked } from './syncState';

/** All that an event can be recognised by. */
export type Identity = {
  /** Only an id that was confirmed on this phone. */
  eventId: string | null;
  calendarId: string | null;
  marker: string | null;
  /** The marker of a move's copy, which must not be taken for the original. */
  copyMarker?: string;
  /** A copy is told from its original by the marker's counter alone. */
  needsExactMarker?: boolean;
  /** What the phone may hold: the base, and the outcomes of an update that may have landed. */
  versions: [EventContent, ...EventContent[]];
  /** It was in that calendar, so an unmarked event there with its title and time is taken for it. */
  wasShared: boolean;
};

/** Extras come only with a lookup by id. */
export type SearchResult =
  { kind: 'found'; event: DeviceEvent; extras?: EventExtras } | { kind: 'gone' | 'unknown' };

type Test = (identity: Identity, event: DeviceEvent) => boolean;

// The app may know a series by a later date than any that is left of it.
const hasTime: Test = ({ versions }, event) =>
  versions.some(
    (version) =>
      isDateOf(version, event.when) || (!!version.repeat && isDateOf(event, version.when))
  );
const hasTitle: Test = ({ versions }, { title }) =>
  versions.some((version) => version.title === title);
const hasCalendar: Test = ({ calendarId }, event) => event.calendarId === calendarId;
const hasExactMarker: Test = ({ marker }, { notes }) => readNoteLine(notes).marker === marker;
const isUnchanged: Test = (_identity, { isChanged }) => !isChanged;
const isMarked: Test = (_identity, { notes }) => !!readNoteLine(notes).marker;

/** All the occurrences of a series count as one event. */
export function getEventKey({ id, seriesId }: DeviceEvent): string {
  return seriesId ?? id;
}

/** A live id wins, even with the marker erased, unless it plainly names some other event now. */
export const hasLiveId: Test = (identity, event) => {
  if (getEventKey(event) !== identity.eventId) return false;
  const { marker } = readNoteLine(event.notes);
  if (marker && identity.marker) return getStem(marker) === getStem(identity.marker);
  if (!hasCalendar(identity, event)) return false;
  return !identity.marker || hasTitle(identity, event) || hasTime(identity, event);
};

const couldMatch: Test = (identity, event) => {
  if (hasLiveId(identity, event)) return true;
  const { marker } = readNoteLine(event.notes);
  if (!marker)
    return (
      identity.wasShared && [hasCalendar, hasTime, hasTitle].every((has) => has(identity, event))
    );
  if (!identity.marker || marker === identity.copyMarker) return false;
  return identity.needsExactMarker
    ? marker === identity.marker
    : getStem(marker) === getStem(identity.marker);
};

// Family's copy of an event has its marker too, but usually another time or title.
const TIE_BREAKERS = [
  hasLiveId,
  isMarked,
  hasTime,
  hasTitle,
  hasExactMarker,
  hasCalendar,
  isUnchanged
];

export function getIdentity(row: EventRow): Identity {
  const base = getBase(row) ?? getContent(row);
  // An occurrence's row takes on each change that reaches its whole series.
  const outcomes = row.isOccurrence ? [getContent(row)] : getSentOutcomes(row);
  return {
    eventId: isLinked(row) ? row.deviceEventId : null,
    calendarId: isLinked(row) ? row.deviceCalendarId : getCalendarId(row),
    marker: row.marker,
    copyMarker: getCopy(row)?.marker,
    versions: [base, ...outcomes.map((sent) => ({ ...base, ...sent }))],
    wasShared: !!row.deviceCalendarId
  };
}

/** The event that an unconfirmed create may have made. */
export function getCopyIdentity(row: EventRow): Identity | null {
  const copy = getCopy(row);
  if (!copy) return null;
  return {
    eventId: copy.eventId,
    calendarId: copy.calendarId,
    marker: copy.marker,
    needsExactMarker: true,
    versions: [copy.content],
    wasShared: false
  };
}

/** Where several events could be the one, each tie-breaker in turn narrows them down. */
export function chooseMatch(identity: Identity, events: DeviceEvent[]): DeviceEvent | undefined {
  let matches = events.filter((event) => couldMatch(identity, event));
  for (const test of TIE_BREAKERS) {
    if (matches.length < 2) break;
    const better = matches.filter((event) => test(identity, event));
    if (better.length) matches = better;
  }
  return matches[0];
}

function getTitleKey({ title, when }: Pick<EventContent, 'title' | 'when'>): string {
  return `${when.start} ${title}`;
}

/** Narrows many events to the few that could match, so that matching stays linear. */
export function indexCandidates(events: DeviceEvent[]): (identity: Identity) => DeviceEvent[] {
  const index = new Map<string | null, DeviceEvent[]>();
  for (const event of events) {
    const { marker } = readNoteLine(event.notes);
    const titleKey = event.seriesId ? event.title : getTitleKey(event);
    for (const key of [getEventKey(event), marker ? getStem(marker) : titleKey]) {
      const alike = index.get(key);
      if (alike) alike.push(event);
      else index.set(key, [event]);
    }
  }
  return ({ eventId, marker, versions }) =>
    [
      eventId,
      marker && getStem(marker),
      ...versions.flatMap((each) => [each.title, getTitleKey(each)])
    ].flatMap((key) => index.get(key) ?? []);
}

/** The app's own event keeps its marker when family erases it, in case it is written again. */
export function getLink(
  row: EventRow,
  event: DeviceEvent
): Pick<EventRow, 'deviceEventId' | 'deviceCalendarId' | 'seriesId' | 'marker'> {
  return {
    deviceEventId: getEventKey(event),
    deviceCalendarId: event.calendarId,
    seriesId: event.seriesId,
    marker: readNoteLine(event.notes).marker ?? (isCached(row) ? null : row.marker)
  };
}
