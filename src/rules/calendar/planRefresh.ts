import type { DeviceEvent } from '@/lib/deviceTypes';
import type { EventRow } from '@/lib/records/calendar';
import type { DateRange } from '@/lib/records/fields';
import { getRealChanges } from '@/utils/changes';

import { getPhoneContent, toContentColumns } from './content';
import {
  chooseMatch,
  getCopyIdentity,
  getIdentity,
  getLink,
  hasLiveId,
  type Identity,
  indexCandidates,
  type SearchResult
} from './identity';
import { generateRow, isCached } from './rows';
import { afterRelink, getBase, isLinked, isQueued } from './syncState';
import { getSpan, getWhen, isSameWhen, overlaps } from './when';

/** What the phone returned. Only the calendars whose read succeeded are named. */
export type Reading = { range: DateRange; calendarIds: string[]; events: DeviceEvent[] };

export type RefreshPlan = {
  added: DeviceEvent[];
  changed: { id: string; changes: Partial<EventRow> }[];
  droppedIds: string[];
  /** The app's own events that the reading does not account for. They need a closer look. */
  missing: EventRow[];
};

function getOccurrenceKey(id: string | null, seriesId: string | null, start: string): string {
  return seriesId ? `${id} ${start}` : `${id}`;
}

export function generateCachedRow(id: string, event: DeviceEvent): EventRow {
  const row = generateRow(id, getPhoneContent(event));
  return {
    ...row,
    ...getLink(row, event),
    origin: 'phone',
    seriesId: event.seriesId,
    sync: { state: 'shared' }
  };
}

/** With nothing queued the phone's version wins. An edit made while unlinked is queued instead. */
function follow(row: EventRow, event: DeviceEvent): Partial<EventRow> {
  const link = { ...getLink(row, event), sync: afterRelink(row) };
  if (getBase(row)) return link;
  const content = getPhoneContent(event);
  // Travel changes no stored date, so the time columns are left alone while the instants hold.
  const isSameTime = isSameWhen(getWhen(row), event.when);
  const columns = isSameTime
    ? { title: content.title, noteName: content.noteName }
    : toContentColumns(content);
  return { ...link, ...columns, seriesId: event.seriesId };
}

function isCovered(row: EventRow, { range, calendarIds }: Reading): boolean {
  return calendarIds.includes(row.deviceCalendarId ?? '') && overlaps(getSpan(getWhen(row)), range);
}

/** Gives each listed event to at most one row. The app's own rows choose before cached ones. */
function matchByLiveId(rows: EventRow[], free: Set<DeviceEvent>): Map<EventRow, DeviceEvent> {
  const byKey = new Map<string, DeviceEvent[]>();
  for (const event of free) {
    const key = getOccurrenceKey(event.id, event.seriesId, event.when.start);
    byKey.set(key, [...(byKey.get(key) ?? []), event]);
  }
  const matches = new Map<EventRow, DeviceEvent>();
  for (const row of [...rows.filter((each) => !isCached(each)), ...rows.filter(isCached)]) {
    const key = getOccurrenceKey(row.deviceEventId, row.seriesId, getWhen(row).start);
    const event = byKey.get(key)?.find((each) => free.has(each));
    if (!event || !(isCached(row) || hasLiveId(getIdentity(row), event))) continue;
    matches.set(row, event);
    free.delete(event);
  }
  return matches;
}

/** What a refresh changes in the app. It never asks for a write to the phone. */
export function planRefresh(
  rows: EventRow[],
  reading: Reading,
  results: Map<string, SearchResult>
): RefreshPlan {
  const plan: RefreshPlan = { added: [], changed: [], droppedIds: [], missing: [] };
  const free = new Set(reading.events);
  const matches = matchByLiveId(rows, free);
  const getCandidates = indexCandidates([...free]);

  function claim(identity: Identity | null): DeviceEvent | undefined {
    const event =
      identity &&
      chooseMatch(
        identity,
        getCandidates(identity).filter((each) => free.has(each) && !each.seriesId)
      );
    if (event) free.delete(event);
    return event ?? undefined;
  }

  function change(row: EventRow, wanted: Partial<EventRow>): void {
    const changes = getRealChanges(row, wanted);
    if (changes) plan.changed.push({ id: row.id, changes });
  }

  function planUnmatchedOwn(row: EventRow): void {
    const result = results.get(row.id);
    if (result?.kind === 'found' && !result.event.seriesId) {
      claim({
        ...getIdentity(row),
        eventId: result.event.id,
        calendarId: result.event.calendarId,
        marker: null,
        wasShared: false
      });
      change(row, follow(row, result.event));
    } else if (result && result.kind !== 'unknown') {
      // A restored event that has no twin on this phone stays, as a local one.
      change(row, isLinked(row) ? { sync: { state: 'gone' } } : { deviceEventId: null });
    } else {
      const hasTwin = !!claim(getIdentity(row));
      const isExpected =
        row.sync.state !== 'gone' &&
        (isLinked(row) || !!row.deviceEventId) &&
        isCovered(row, reading);
      if (hasTwin || isExpected) plan.missing.push(row);
    }
  }

  // Queued rows are the queue's to change. They only keep their events from showing twice.
  for (const row of rows.filter(isQueued)) {
    claim(getCopyIdentity(row));
    if (!matches.has(row)) claim(getIdentity(row));
  }
  const settled = rows.filter((row) => !isQueued(row));
  for (const row of settled.filter((each) => !isCached(each))) {
    const event = matches.get(row);
    if (event) change(row, follow(row, event));
    else planUnmatchedOwn(row);
  }
  const listedIds = new Set(reading.events.map(({ id }) => id));
  for (const row of settled.filter(isCached)) {
    const isExpected = isCovered(row, reading);
    const event =
      matches.get(row) ?? (isExpected && !row.seriesId ? claim(getIdentity(row)) : undefined);
    if (event) change(row, follow(row, event));
    else if (isExpected || (!row.seriesId && listedIds.has(row.deviceEventId ?? '')))
      plan.droppedIds.push(row.id);
  }
  return { ...plan, added: [...free] };
}
