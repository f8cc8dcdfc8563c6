import { generateId } from '@/device/ids';
import type { CalendarRow, EventRow } from '@/lib/records/calendar';
import type { DateRange } from '@/lib/records/fields';
import {
  generateCachedRow,
  planRefresh,
  type Reading,
  type RefreshPlan
} from '@/rules/calendar/planRefresh';
import { getTrace, type Sighting } from '@/rules/calendar/recognise';
import { reanchorAssignments } from '@/storage/calendar/assignments';
import { updateCalendar } from '@/storage/calendar/calendars';
import {
  deleteEventRows,
  getRowsForReading,
  insertEventRows,
  updateEventRow
} from '@/storage/calendar/events';
import type { Db } from '@/storage/schema';

import { listLiveEvents, lookUp, search, type SearchMemory, type SyncPass } from './locate';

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
async function findStrays(pass: SyncPass, strays: EventRow[]): Promise<Map<string, Sighting>> {
  const sightings = new Map<string, Sighting>();
  for (const row of strays) {
    const sighting = await lookUp(pass, getTrace(row));
    if (sighting) sightings.set(row.id, sighting);
  }
  const [memory, taken]: [SearchMemory, Set<string>] = [new Map(), new Set()];
  for (const row of strays.filter(({ id }) => !sightings.has(id))) {
    const sighting = await search(pass, getTrace(row), memory, taken);
    if (sighting.kind === 'found') taken.add(sighting.event.id);
    sightings.set(row.id, sighting);
  }
  return sightings;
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
  const planAndApply = (sightings?: Map<string, Sighting>): Promise<RefreshPlan> =>
    pass.write(async (db) => {
      const plan = planRefresh(
        await getRowsForReading(db, reading),
        reading,
        sightings ?? new Map()
      );
      if (sightings || !plan.strays.length) await apply(db, plan, reading, chosen);
      return plan;
    });

  const first = await planAndApply();
  const { changed } = first.strays.length
    ? await planAndApply(await findStrays(pass, first.strays))
    : first;
  return changed.some(({ changes }) => changes.pending);
}
