import { generateId } from '@/device/ids';
import type { CalendarRow, EventRow } from '@/lib/records/calendar';
import type { DateRange } from '@/lib/records/fields';
import { getIdentity, type SearchResult } from '@/rules/calendar/identity';
import type { AssignmentChange } from '@/rules/calendar/planAssignments';
import {
  generateCachedRow,
  type Listing,
  planRefresh,
  type RefreshPlan
} from '@/rules/calendar/planRefresh';
import { isCached } from '@/rules/calendar/rows';
import { isQueued } from '@/rules/calendar/syncState';
import {
  getAssignmentChanges,
  moveAssignment,
  updateAssignments
} from '@/storage/calendar/assignments';
import { updateCalendar } from '@/storage/calendar/calendars';
import { deleteEventRows, getRowsForListing, insertEventRows } from '@/storage/calendar/events';
import { changeEventRow } from '@/storage/calendar/rowChanges';
import type { Db } from '@/storage/schema';

import {
  completeResult,
  type ListingCache,
  listLiveEvents,
  lookUp,
  search,
  type SyncPass
} from './locate';

type Plan = RefreshPlan & { assignments: AssignmentChange[] };
type Results = Map<string, SearchResult>;

async function list(
  { phone }: SyncPass,
  chosen: CalendarRow[],
  range: DateRange
): Promise<Listing> {
  const listing: Listing = { range, calendarIds: [], events: [] };
  for (const { id } of chosen) {
    const events = await listLiveEvents(phone, id, range.from, range.to);
    if (!events) continue;
    listing.calendarIds.push(id);
    listing.events = listing.events.concat(events);
  }
  return listing;
}

/** Every id is looked up before anything is searched, so that a live id wins over a marked copy. */
async function findMissing(pass: SyncPass, missing: EventRow[]): Promise<Results> {
  const results: Results = new Map();
  for (const row of missing) {
    const result = await lookUp(pass, getIdentity(row));
    if (result) results.set(row.id, result);
  }
  const [cache, taken]: [ListingCache, Set<string>] = [new Map(), new Set()];
  for (const row of missing.filter(({ id }) => !results.has(id))) {
    const result = await search(pass, getIdentity(row), cache, taken);
    const event = result.kind === 'found' ? result.event : null;
    if (event) taken.add(event.seriesId ?? event.id);
    results.set(row.id, event?.seriesId ? await completeResult(pass, result) : result);
  }
  return results;
}

async function getPlan(db: Db, listing: Listing, results: Results): Promise<Plan> {
  const plan = planRefresh(await getRowsForListing(db, listing), listing, results);
  return { ...plan, assignments: await getAssignmentChanges(db, listing.events) };
}

async function apply(db: Db, { added, changed, droppedIds, assignments }: Plan): Promise<void> {
  for (const { row, changes } of changed)
    if (!isCached(row)) await changeEventRow(db, row, changes);
  // After a resync every cached row changes, so they are replaced in bulk.
  const renewed = changed.flatMap(({ row, changes }) =>
    isCached(row) ? { ...row, ...changes } : []
  );
  await deleteEventRows(db, [...droppedIds, ...renewed.map(({ id }) => id)]);
  await insertEventRows(db, [
    ...renewed,
    ...added.map((event) => generateCachedRow(generateId(), event))
  ]);
  // One date with the same title and start is enough to know a series under its new id.
  const renamed = new Map(
    changed.flatMap((each) =>
      each.row.isOccurrence && each.changes.seriesId ? [[each.row.seriesId, each]] : []
    )
  );
  for (const { row, changes } of renamed.values())
    await moveAssignment(db, row, { ...row, ...changes });
  await updateAssignments(db, assignments);
}

/** Reads the chosen calendars for a range. Answers whether that put anything in the queue. */
export async function refreshRange(pass: SyncPass, range: DateRange): Promise<boolean> {
  const chosen = pass.calendars.filter(
    ({ shown, present, staleReason }) =>
      shown && present && (staleReason ?? 'unreadable') === 'unreadable'
  );
  if (!chosen.length) return false;
  const listing = await list(pass, chosen, range);
  for (const calendar of chosen) {
    const staleReason = listing.calendarIds.includes(calendar.id) ? null : 'unreadable';
    if (staleReason !== calendar.staleReason)
      await pass.write((db) => updateCalendar(db, calendar.id, { staleReason }));
  }

  const draft = await getPlan(pass.db, listing, new Map());
  if (Object.values(draft).every(({ length }) => !length)) return false;
  const results = await findMissing(pass, draft.missing);
  return pass.write(async (db) => {
    // Planned afresh, since the user may have changed a row meanwhile.
    const plan = await getPlan(db, listing, results);
    await apply(db, plan);
    return plan.changed.some(
      ({ row, changes }) => !isQueued(row) && isQueued({ ...row, ...changes })
    );
  });
}
