import type { Event, When } from '@/lib/records/calendar';
import type { DateRange } from '@/lib/records/fields';
import { addDays, getLocalDate, getLocalTime, toLocalMoment } from '@/utils/dates';

export type WhenColumns = Pick<
  Event,
  'allDay' | 'startDate' | 'endDate' | 'startTime' | 'endTime' | 'startAt' | 'endAt'
>;

/** Zones are up to 26 hours apart, so a stored local date can be off by this many days. */
export const ZONE_SLACK_DAYS = 2;

const SECOND_MS = 1000;

/** A timed event without instants is read on the phone's present clock. */
export function getWhen(event: WhenColumns): When {
  const { allDay, startDate, endDate, startAt, endAt } = event;
  if (allDay) return { allDay, start: startDate, end: endDate };
  if (startAt && endAt)
    return {
      allDay,
      start: startAt,
      end: Date.parse(endAt) < Date.parse(startAt) ? startAt : endAt
    };

  const [startTime, endTime] = [event.startTime ?? '00:00', event.endTime ?? '00:00'];
  const start = toLocalMoment(startDate, startTime);
  const end = toLocalMoment(endDate, endTime);
  // A start in the hour that spring skips falls an hour later. If that passes the end, so does the end.
  const length = Math.max(0, toClockMs(endDate, endTime) - toClockMs(startDate, startTime));
  const last = end > start ? end : new Date(+start + length);
  return { allDay, start: start.toISOString(), end: last.toISOString() };
}

/** A date and time on a clock that never changes, for measuring lengths as the user sees them. */
export function toClockMs(date: string, time: string): number {
  return Date.parse(`${date}T${time}:00Z`);
}

export function toWhenColumns({ allDay, start, end }: When): WhenColumns {
  if (allDay) {
    return {
      allDay,
      startDate: start,
      endDate: end,
      startTime: null,
      endTime: null,
      startAt: null,
      endAt: null
    };
  }
  const [first, last] = [new Date(start), new Date(end)];
  return {
    allDay,
    startDate: getLocalDate(first),
    endDate: getLocalDate(last),
    startTime: getLocalTime(first),
    endTime: getLocalTime(last),
    startAt: start,
    endAt: end
  };
}

/** The local dates that an event touches. One that ends at midnight does not touch the next. */
export function getSpan({ allDay, start, end }: When): DateRange {
  if (allDay) return { from: start, to: end };
  const lastMoment = Math.max(Date.parse(start), Date.parse(end) - 1);
  return { from: getLocalDate(new Date(start)), to: getLocalDate(new Date(lastMoment)) };
}

/** From the first day's local midnight to the last day's last second, as iOS holds all-day events. */
export function toWholeDays(first: string, last: string): When {
  const end = new Date(+toLocalMoment(addDays(last, 1), '00:00') - SECOND_MS);
  return {
    allDay: false,
    start: toLocalMoment(first, '00:00').toISOString(),
    end: end.toISOString()
  };
}

export function overlaps(a: DateRange, b: DateRange): boolean {
  return a.from <= b.to && a.to >= b.from;
}

export function isSameWhen(a: When, b: When): boolean {
  return a.start === b.start && a.end === b.end;
}
