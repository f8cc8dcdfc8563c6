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
  if (event.allDay) return { allDay: true, start: event.startDate, end: event.endDate };
  const start =
    event.startAt ?? toLocalMoment(event.startDate, event.startTime ?? '00:00').toISOString();
  const end = event.endAt ?? toLocalMoment(event.endDate, event.endTime ?? '00:00').toISOString();
  return { allDay: false, start, end: Date.parse(end) < Date.parse(start) ? start : end };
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
