import type { EventRow } from '@/lib/records/calendar';
import type { DateRange } from '@/lib/records/fields';
import { isCached } from '@/rules/calendar/rows';
import {
  compareEvents,
  type Household,
  type ShownEvent,
  toShownEvent
} from '@/rules/calendar/shownEvents';
import { needsAttention } from '@/rules/calendar/status';
import { overlaps } from '@/rules/calendar/when';
import type { Db } from '@/storage/schema';

import { getAssignedPeople } from './assignments';
import { getEventRow, getEventRowsNear } from './events';

/** The app's own events always show. A deletion that is stuck shows again, to be dealt with. */
function isVisible(row: EventRow, { calendars }: Household): boolean {
  if (isCached(row)) return calendars.some(({ id, shown }) => shown && id === row.deviceCalendarId);
  return !['deleting', 'gone'].includes(row.sync.state) || needsAttention(row);
}

async function present(db: Db, rows: EventRow[], household: Household): Promise<ShownEvent[]> {
  const visible = rows.filter((row) => isVisible(row, household));
  const assigned = await getAssignedPeople(db, visible);
  return visible.map((row) => toShownEvent(row, household, assigned));
}

export async function getShownEvents(
  db: Db,
  range: DateRange,
  household: Household
): Promise<ShownEvent[]> {
  const events = await present(db, await getEventRowsNear(db, range), household);
  return events.filter((event) => overlaps(event, range)).sort(compareEvents);
}

export async function getShownEvent(
  db: Db,
  id: string,
  household: Household
): Promise<ShownEvent | null> {
  const row = await getEventRow(db, id);
  return (row && (await present(db, [row], household))[0]) ?? null;
}
