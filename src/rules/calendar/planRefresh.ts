// What a refresh changes in the app. It never asks for a write to the phone.
import type { DeviceEvent } from '@/lib/deviceTypes';
import type { EventRow } from '@/lib/records/calendar';
import type { DateRange } from '@/lib/records/fields';
import { getRealChanges } from '@/utils/changes';
import { groupBy } from '@/utils/lists';

import { getContent, getContentChanges, getPhoneContent } from './content';
import {
  chooseMatch,
  getCopyIdentity,
  getEventKey,
  getIdentity,
  getLink,
  hasLiveId,
  type Identity,
  indexCandidates,
  type SearchResult
} from './identity';
import { generateRow, isCached, isSharedSeries } from './rows';
import { isDateOf, listSeriesDates } from './series';
import { afterRelink, amend, getBase, isLinked, isQueued, type QueuedRow } from './syncState';
import { getSpan, getWhen, overlaps } from './when';

/** What the phone returned. Only the calendars whose read succeeded are named. */
export type Listing = { range: DateRange; calendarIds: string[]; events: DeviceEvent[] };

export type RefreshPlan = {
  added: DeviceEvent[];
  changed: { row: EventRow; changes: Partial<EventRow> }[];
  droppedIds: string[];
  /** The app's own events that the listing does not account for. They need a search. */
  missing: EventRow[];
};

/** The listed events that no row stands for yet. A series is there once, by one of its dates. */
type Pool = {
  free: Map<string, DeviceEvent>;
  claim: (identity: Identity | null) => DeviceEvent | undefined;
};

export function generateCachedRow(id: string, event: DeviceEvent): EventRow {
  const row = generateRow(id, getPhoneContent(event));
  const isOccurrence = !!event.seriesId;
  return {
    ...row,
    ...getLink(row, event),
    origin: 'phone',
    isOccurrence,
    sync: { state: 'shared' }
  };
}

function createPool(events: DeviceEvent[]): Pool {
  const free = new Map<string, DeviceEvent>();
  for (const event of events) {
    const key = getEventKey(event);
    if (free.get(key)?.isChanged ?? true) free.set(key, event);
  }
  let getCandidates: ReturnType<typeof indexCandidates> | undefined;
  return {
    free,
    claim(identity) {
      if (!identity) return undefined;
      getCandidates ??= indexCandidates(events.filter((each) => free.has(getEventKey(each))));
      const candidates = getCandidates(identity).filter((each) => free.has(getEventKey(each)));
      const event = chooseMatch(identity, candidates);
      if (event) free.delete(getEventKey(event));
      return event;
    }
  };
}

function isExpected(row: EventRow, { range, calendarIds }: Listing): boolean {
  const dates = row.isOccurrence ? [{ when: getWhen(row) }] : listSeriesDates(row, range);
  return (
    calendarIds.includes(row.deviceCalendarId ?? '') &&
    dates.some(({ when }) => overlaps(getSpan(when), range))
  );
}

function change(plan: RefreshPlan, row: EventRow, wanted: Partial<EventRow>): void {
  const changes = getRealChanges(row, wanted);
  if (changes) plan.changed.push({ row, changes });
}

/** With nothing queued the phone's version wins. An edit made while unlinked is queued instead. */
function follow(row: EventRow, event: DeviceEvent, isLookedUp: boolean = false): Partial<EventRow> {
  const link = { ...getLink(row, event), sync: afterRelink(row) };
  const isSeries = !!event.seriesId && !row.isOccurrence;
  if (getBase(row) || (isSeries && event.isChanged)) return link;
  const content = getPhoneContent(event, row.alerts);
  // Only a lookup tells when a series begins.
  if (isSeries && !isLookedUp) content.when = getWhen(row);
  return { ...link, ...getContentChanges(row, content) };
}

/** Until a search confirms its new id, a series is at least kept together with its listed dates. */
function joinDates(row: EventRow, event: DeviceEvent | undefined): Partial<EventRow> {
  const isOwnDate = !!event && isDateOf(getBase(row) ?? getContent(row), event.when);
  return row.seriesId && isOwnDate && event.seriesId ? { seriesId: event.seriesId } : {};
}

/** A queued row is the queue's to change. Here it only keeps its events from showing twice. */
function planQueued(plan: RefreshPlan, row: QueuedRow, pool: Pool, live?: DeviceEvent): string[] {
  const copy = pool.claim(getCopyIdentity(row));
  const original = live ?? pool.claim(getIdentity(row));
  const seen = copy && row.sync.copy && { ...row.sync.copy, eventId: getEventKey(copy) };
  change(plan, row, { ...joinDates(row, original), ...(seen && amend(row, { copy: seen })) });
  return [copy, !isSharedSeries(row) && original].flatMap((each) =>
    each ? getEventKey(each) : []
  );
}

function planSearched(plan: RefreshPlan, row: EventRow, pool: Pool, result: SearchResult): void {
  if (result.kind === 'found') {
    pool.free.delete(getEventKey(result.event));
    change(plan, row, follow(row, result.event, !!result.extras));
  } else {
    // A restored event that is not on this phone stays, and is no longer searched for by its date.
    change(plan, row, isLinked(row) ? { sync: { state: 'gone' } } : { deviceEventId: null });
  }
}

function planLive(plan: RefreshPlan, row: EventRow, event: DeviceEvent): void {
  const changes = follow(row, event);
  change(plan, row, changes);
  const isOffRule =
    !!event.seriesId &&
    !event.isChanged &&
    !isDateOf(getContent({ ...row, ...changes }), event.when);
  if (isOffRule) plan.missing.push(row);
}

function planUnmatched(plan: RefreshPlan, row: EventRow, pool: Pool, listing: Listing): void {
  const { state } = row.sync;
  const likely = pool.claim(getIdentity(row));
  const shouldBeThere = state === 'shared' || (state === 'restored' && !!row.deviceEventId);
  if (likely || (shouldBeThere && isExpected(row, listing))) plan.missing.push(row);
  if (state === 'shared') change(plan, row, joinDates(row, likely));
}

/** An occurrence is known by its series and start, and after a resync by its title and start. */
function planOccurrences(
  plan: RefreshPlan,
  rows: EventRow[],
  events: DeviceEvent[],
  listing: Listing
): void {
  const free = new Set(events);
  const byStart = groupBy(events, ({ calendarId, when }) => `${calendarId} ${when.start}`);
  function claim(row: EventRow, isAlike: (event: DeviceEvent) => boolean): boolean {
    const event = byStart
      .get(`${row.deviceCalendarId} ${getWhen(row).start}`)
      ?.find((each) => free.has(each) && isAlike(each));
    if (event && !isQueued(row)) change(plan, row, follow(row, event));
    return !!event && free.delete(event);
  }
  const unmatched = rows
    .filter((row) => !claim(row, ({ seriesId }) => seriesId === row.deviceEventId))
    .filter((row) => !claim(row, ({ title }) => title === row.title));
  for (const row of unmatched)
    if (isCached(row) && isExpected(row, listing)) plan.droppedIds.push(row.id);
  plan.added = plan.added.concat([...free]);
}

/** `results` holds the searches for the rows that an earlier plan named as missing. */
export function planRefresh(
  allRows: EventRow[],
  listing: Listing,
  results: Map<string, SearchResult>
): RefreshPlan {
  const plan: RefreshPlan = { added: [], changed: [], droppedIds: [], missing: [] };
  const pool = createPool(listing.events);
  const listedKeys = new Set(pool.free.keys());
  const rows = allRows.filter(
    ({ isOccurrence, sync }) => !isOccurrence && sync.state !== 'leftBehind'
  );
  const [cached, others] = [rows.filter(isCached), rows.filter((row) => !isCached(row))];

  // Live ids are matched before anything else, and the app's own rows before cached ones.
  const live = new Map<EventRow, DeviceEvent>();
  for (const row of [...others, ...cached]) {
    const event = pool.free.get(row.deviceEventId ?? '');
    if (!event || !(isCached(row) ? !event.seriesId : hasLiveId(getIdentity(row), event))) continue;
    live.set(row, event);
    pool.free.delete(getEventKey(event));
  }

  const hiddenKeys = new Set(
    others.filter(isQueued).flatMap((row) => planQueued(plan, row, pool, live.get(row)))
  );
  for (const row of others.filter((each) => !isQueued(each))) {
    const [result, event] = [results.get(row.id), live.get(row)];
    if (result?.kind === 'found' || (result?.kind === 'gone' && !event)) {
      planSearched(plan, row, pool, result);
    } else if (event) {
      planLive(plan, row, event);
    } else {
      planUnmatched(plan, row, pool, listing);
    }
  }

  for (const [key, { seriesId }] of pool.free) if (seriesId) pool.free.delete(key);
  for (const row of cached) {
    const isInView = live.has(row) || isExpected(row, listing);
    const event = live.get(row) ?? (isInView ? pool.claim(getIdentity(row)) : undefined);
    if (event) change(plan, row, follow(row, event));
    else if (isInView || listedKeys.has(row.deviceEventId ?? '')) plan.droppedIds.push(row.id);
  }
  plan.added = [...pool.free.values()];

  const occurrences = listing.events.filter(
    ({ seriesId }) => seriesId && !hiddenKeys.has(seriesId)
  );
  planOccurrences(
    plan,
    allRows.filter(({ isOccurrence }) => isOccurrence),
    occurrences,
    listing
  );
  return plan;
}
