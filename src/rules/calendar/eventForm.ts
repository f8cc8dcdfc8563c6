import type { CalendarRow, EventForm, EventRow, Person, When } from '@/lib/records/calendar';
import { addDays, getDaysBetween, getLocalDate, getLocalTime, toLocalMoment } from '@/utils/dates';

import { getCalendarId, getDestination, isLinked } from './syncState';
import { getWhen, toWhenColumns } from './when';

export type EventTimes = Pick<
  EventForm,
  'allDay' | 'startDate' | 'endDate' | 'startTime' | 'endTime'
>;

const USUAL_TIMES = { startTime: '09:00', endTime: '10:00' };

export function generateEventForm(date: string, calendarId: string | null): EventForm {
  return {
    title: '',
    personId: null,
    allDay: true,
    startDate: date,
    endDate: date,
    ...USUAL_TIMES,
    calendarId
  };
}

export function toEventForm(row: EventRow, personId: string | null): EventForm {
  const { allDay, startDate, endDate, startTime, endTime } = toWhenColumns(getWhen(row));
  return {
    title: row.title,
    personId,
    allDay,
    startDate,
    endDate,
    startTime: startTime ?? USUAL_TIMES.startTime,
    endTime: endTime ?? USUAL_TIMES.endTime,
    calendarId: isLinked(row) ? getCalendarId(row) : getDestination(row)
  };
}

export function getFormWhen(times: EventTimes): When {
  return getWhen({ ...times, startAt: null, endAt: null });
}

/** Where the end goes when the start moves, so that the event keeps its length. */
export function getPushedEnd(
  before: EventTimes,
  after: EventTimes
): Pick<EventTimes, 'endDate' | 'endTime'> {
  if (after.startTime === before.startTime) {
    const days = Math.max(0, getDaysBetween(before.startDate, before.endDate));
    return { endDate: addDays(after.startDate, days), endTime: before.endTime };
  }
  const { start, end } = getFormWhen(before);
  const pushed = new Date(
    +toLocalMoment(after.startDate, after.startTime) + Date.parse(end) - Date.parse(start)
  );
  return { endDate: getLocalDate(pushed), endTime: getLocalTime(pushed) };
}

export function isUsable({ shown, present, writable }: CalendarRow): boolean {
  return shown && present && writable;
}

/** The person's calendar, else the last one used, else the first chosen one that can be written. */
export function getDefaultCalendarId(
  calendars: CalendarRow[],
  person: Person | undefined,
  lastUsedId: string | null
): string | null {
  const usable = calendars.filter(isUsable).map(({ id }) => id);
  return (
    [person?.deviceCalendarId, lastUsedId, usable[0]].find((id) => id && usable.includes(id)) ??
    null
  );
}
