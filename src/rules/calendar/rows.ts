// A row of `events` is a one-off event, a whole series, or one occurrence that the phone listed.
import type { EventContent, EventRow } from '@/lib/records/calendar';
import { addDays } from '@/utils/dates';

import { getChangedFields, getContent, pickFields, toContentColumns } from './content';
import { generateDateId, listSeriesDates } from './series';
import { getBase, getProblem } from './syncState';
import { toWhenColumns } from './when';

/** The fields that a change to a whole series passes on to each of its dates. */
export type Details = Partial<Omit<EventContent, 'when' | 'repeat'>>;

/** How far a series that has just reached the phone is shown before those months are read. */
const EXPECTED_DAYS = 366;

/** A row that has nothing queued and has never been on a phone. */
export function generateRow(id: string, content: EventContent): EventRow {
  return {
    id,
    ...toContentColumns(content),
    personId: null,
    personIds: null,
    deviceEventId: null,
    deviceCalendarId: null,
    marker: null,
    skippedDates: [],
    parentId: null,
    keptLocal: true,
    origin: 'app',
    seriesId: null,
    isOccurrence: false,
    sync: { state: 'local', base: null }
  };
}

/** Stands in for the phone's listing of a new series, so it leaves out changes that still wait. */
export function generateOccurrences(row: EventRow): EventRow[] {
  const series = { ...row, ...toContentColumns(getBase(row) ?? getContent(row)) };
  const range = { from: series.startDate, to: addDays(series.startDate, EXPECTED_DAYS) };
  return listSeriesDates(series, range).map(({ date, when }) => ({
    ...series,
    ...toWhenColumns(when),
    id: generateDateId(series.id, date),
    personId: null,
    personIds: null,
    origin: 'phone',
    isOccurrence: true,
    sync: { state: 'shared' }
  }));
}

/** Someone else's series has a row of its own only while a change to it waits. */
export function generateSeriesRow(occurrence: EventRow): EventRow {
  const id = `${occurrence.id}:series`;
  return { ...occurrence, id, isOccurrence: false, sync: { state: 'shared' } };
}

/** Only a copy of what the phone holds, with no change waiting. */
export function isCached({ origin, sync }: EventRow): boolean {
  return origin === 'phone' && sync.state === 'shared';
}

/** The row for a whole series in the phone's calendar. */
export function isSharedSeries({ seriesId, isOccurrence }: EventRow): boolean {
  return !!seriesId && !isOccurrence;
}

/** A shared series is shown by its occurrences, unless the phone has lost them. */
export function isShownByOccurrences(row: EventRow): boolean {
  return isSharedSeries(row) && getProblem(row) !== 'deleted';
}

export function getSeriesKey({ deviceCalendarId, seriesId }: EventRow): string {
  return `${deviceCalendarId} ${seriesId}`;
}

export function getChangedDetails(before: EventContent, after: EventContent): Details {
  const { when, repeat, ...details } = pickFields(after, getChangedFields(before, after));
  return details;
}
