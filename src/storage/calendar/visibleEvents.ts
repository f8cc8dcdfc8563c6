import type { EventRow } from '@/lib/records/calendar';
import type { DateRange } from '@/lib/records/fields';
import { type OpenedEvent, toOpenedEvent } from '@/rules/calendar/openedEvent';
import { generateSeriesRow } from '@/rules/calendar/rows';
import { getWhenOn, splitDateId } from '@/rules/calendar/series';
import {
  applySeries,
  createPresenter,
  type Household,
  listEventDates,
  type ShownEvent,
  toShownEvents
} from '@/rules/calendar/shownEvents';
import { getSpan, getWhen, isSameWhen } from '@/rules/calendar/when';
import type { Db } from '@/storage/schema';

import { getAssignedPeople } from './assignments';
import { getEventRow, getEventRows, getRowsForRange } from './events';
import { getHousehold } from './people';
import { isOccurrenceOf } from './rowChanges';

/** The row behind a shown event, and the row that stands for the whole of it. */
type EventRows = { row: EventRow; subject: EventRow };

export async function getShownEvents(
  db: Db,
  range: DateRange,
  household: Household
): Promise<ShownEvent[]> {
  const rows = await getRowsForRange(db, range);
  return toShownEvents({ rows, assigned: await getAssignedPeople(db, rows) }, household, range);
}

export async function findEventRows(db: Db, shownId: string): Promise<EventRows | null> {
  const { rowId, date } = splitDateId(shownId);
  const row = (await getEventRow(db, shownId)) ?? (date && (await getEventRow(db, rowId)));
  if (!row) return null;
  if (!row.isOccurrence) return { row, subject: row };
  const [series] = await getEventRows(db, (each) =>
    each.and({
      isOccurrence: false,
      seriesId: row.seriesId,
      deviceCalendarId: row.deviceCalendarId
    })
  );
  if (series) return { row, subject: series };
  // A date that was changed by itself has no rule, and does not speak for its series.
  const dates = row.repeat ? [] : await getEventRows(db, isOccurrenceOf(row));
  return { row, subject: generateSeriesRow(dates.find(({ repeat }) => repeat) ?? row) };
}

export async function getOpenedEvent(db: Db, id: string): Promise<OpenedEvent | null> {
  const found = await findEventRows(db, id);
  if (!found || found.row.sync.state === 'gone') return null;
  const { subject } = found;
  const row = found.row.isOccurrence ? applySeries(found.row, subject) : subject;
  const { date } = splitDateId(id);
  const when = date && row.repeat && row.id !== id ? getWhenOn(row, date) : getWhen(row);

  const household = await getHousehold(db);
  const rows = await getRowsForRange(db, getSpan(when));
  const assigned = await getAssignedPeople(db, [row]);
  const event = createPresenter(assigned, household)(row, id, when);
  const [own] = event.calendars;
  const twins = listEventDates({ rows, assigned }, household, event).flatMap((other) => {
    const [calendar] = other.calendars;
    const isTwin = other.title === event.title && isSameWhen(other.when, when);
    return isTwin && own && calendar && calendar !== own ? { id: other.id, calendar } : [];
  });
  return toOpenedEvent({ event, subject, household, twins });
}
