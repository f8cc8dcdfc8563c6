import { generateId } from '@/device/ids';
import type { CalendarRow, EventRow } from '@/lib/records/calendar';
import type { DateRange } from '@/lib/records/fields';
import { getIdentity, type SearchResult } from '@/rules/calendar/identity';
import {
  generateCachedRow,
  planRefresh,
  type Reading,
  type RefreshPlan
} from '@/rules/calendar/planRefresh';
import { reanchorAssignments } from '@/storage/calendar/assignments';
import { updateCalendar } from '@/storage/calendar/calendars';
import {
  deleteEventRows,
  getRowsForReading,
  insertEventRows,
  updateEventRow
} from '@/storage/calendar/events';
import type { Db } from '@/storage/schema';

import { type ListingCache, listLiveEvents, lookUp, search, type SyncPass } from './locate';

async function read(
  { phone }: SyncPass,
  chosen: CalendarRow[],
  range: DateRange
): Promise<Reading> {
  const reading: Reading = { range, calendarIds: [], events: [] };
  for (const { id } of chosen) {
    const events = await listLiveEvents(phone, id, range.from, range.to);
    if (!events) continue;
    reading.calendarIds.push(id);
    reading.events = reading.events.concat(events);
  }
  return reading;
}

/** Every id is looked up before anything is searched, so that a live id wins over a marked copy. */
async function findMissing(
  pass: SyncPass,
  missing: EventRow[]
): Promise<Map<string, SearchResult>> {
  const results = new Map<string, SearchResult>();
  for (const row of missing) {
    const result = await lookUp(pass, getIdentity(row));
    if (result) results.set(row.id, result);
  }
  const [cache, taken]: [ListingCache, Set<string>] = [new Map(), new Set()];
  for (const row of missing.filter(({ id }) => !results.has(id))) {
    const result = await search(pass, getIdentity(row), cache, taken);
    if (result.kind === 'found') taken.add(result.event.id);
    results.set(row.id, result);
  }
  return results;
}

async function apply(
  db: Db,
  { added, changed, droppedIds }: RefreshPlan,
  reading: Reading,
  chosen: CalendarRow[]
): Promise<void> {
  await deleteEventRows(db, droppedIds);
  for (const { id, changes } of changed) await updateEventRow(db, id, changes);
  await insertEventRows(
    db,
    added.map((event) => generateCachedRow(generateId(), event))
  );
  await reanchorAssignments(db, reading.events);
  for (const calendar of chosen) {
    const staleReason = reading.calendarIds.includes(calendar.id) ? null : 'unreadable';
    if (staleReason !== calendar.staleReason)
      await updateCalendar(db, calendar.id, { staleReason });
  }
}

/** Reads the chosen calendars for a range. Answers whether that put anything in the queue. */
export async function refreshRange(pass: SyncPass, range: DateRange): Promise<boolean> {
  const chosen = pass.calendars.filter(
    ({ shown, present, staleReason }) =>
      shown && present && (staleReason ?? 'unreadable') === 'unreadable'
  );
  if (!chosen.length) return false;
  const reading = await read(pass, chosen, range);

  // The plan is made from the rows as they are when it is applied, never from an earlier look.
  const planAndApply = (results?: Map<string, SearchResult>): Promise<RefreshPlan> =>
    pass.write(async (db) => {
      const plan = planRefresh(await getRowsForReading(db, reading), reading, results ?? new Map());
      if (results || !plan.missing.length) await apply(db, plan, reading, chosen);
      return plan;
    });

  const first = await planAndApply();
  const { changed } = first.missing.length
    ? await planAndApply(await findMissing(pass, first.missing))
    : first;
  return changed.some(({ changes }) => changes.sync?.state === 'updating');
}
