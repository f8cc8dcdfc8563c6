import type { PhonePlatform, PhoneRepeat } from '@/lib/deviceTypes';
import { LAST_DATE } from '@/lib/limits';
import type { When } from '@/lib/records/calendar';
import { toWholeDays } from '@/rules/calendar/when';
import { addDays, getLocalDate, getLocalTime } from '@/utils/dates';
import { getPhoneZone } from '@/utils/timeZone';

import type { NativeEvent } from './library';

const FREQUENCIES = { day: 'daily', week: 'weekly', month: 'monthly', year: 'yearly' };
const UNITS = Object.keys(FREQUENCIES) as PhoneRepeat['unit'][];

/** Stands for "no end" on Android, where an all-day series without one can't be saved. */
const FAR_END = '2099-12-31';

/** Android writes dates in the phone's own digits: Arabic, Persian, Bengali, Burmese and others. */
function readMoment(value: string | Date): Date {
  if (typeof value !== 'string') return value;
  return new Date(
    value.replace(/[^ -~]/g, (digit) => {
      const code = digit.charCodeAt(0);
      // Unicode puts zero at a code that ends in 6 in India's scripts, and in 0 in the others.
      const isIndic = code >= 0x0900 && code < 0x0e00;
      return `${(code % 16) - (isIndic ? 6 : 0)}`;
    })
  );
}

/** Android anchors all-day events at UTC midnight. iOS floats them in the phone's zone. */
function readDate(platform: PhonePlatform, moment: Date): string {
  return platform === 'ios' ? getLocalDate(moment) : moment.toISOString().slice(0, 10);
}

export function readWhen(
  platform: PhonePlatform,
  { allDay, startDate, endDate }: NativeEvent
): When {
  const first = readMoment(startDate);
  // An all-day event ends at the next midnight on Android, and just before it on iOS.
  const last = new Date(Math.max(+first, +readMoment(endDate) - (allDay ? 1 : 0)));
  return allDay
    ? { allDay: true, start: readDate(platform, first), end: readDate(platform, last) }
    : { allDay: false, start: first.toISOString(), end: last.toISOString() };
}

export function writeWhen(platform: PhonePlatform, when: When): object {
  const { start, end } = !when.allDay
    ? when
    : platform === 'ios'
      ? toWholeDays(when.start, when.end)
      : { start: when.start, end: addDays(when.end, 1) };
  return { allDay: when.allDay, startDate: new Date(start), endDate: new Date(end) };
}

/** A series repeats in its zone, which is what keeps its time of day across clock changes. */
export function writeZone(platform: PhonePlatform, allDay: boolean): object {
  const timeZone = allDay ? 'UTC' : getPhoneZone();
  return platform === 'android'
    ? { timeZone, endTimeZone: timeZone }
    : { timeZone: allDay ? null : timeZone };
}

function readUntil(platform: PhonePlatform, end: Date, { allDay, start }: When): string | null {
  if (allDay) {
    const date = readDate(platform, end);
    return date < FAR_END ? date : null;
  }
  // A rule that ends earlier in the day than the event starts leaves that day out.
  return addDays(getLocalDate(end), getLocalTime(end) < getLocalTime(new Date(start)) ? -1 : 0);
}

export function readRepeat(
  platform: PhonePlatform,
  rule: NativeEvent['recurrenceRule'],
  when: When
): PhoneRepeat | null {
  const unit = rule && UNITS.find((each) => FREQUENCIES[each] === rule.frequency);
  if (!unit) return null;
  return {
    unit,
    interval: rule.interval || 1,
    until: rule.endDate ? readUntil(platform, readMoment(rule.endDate), when) : null
  };
}

function writeUntil(platform: PhonePlatform, until: string | null, when: When): string | null {
  if (platform === 'android' && when.allDay)
    return until ?? (when.start < FAR_END ? FAR_END : LAST_DATE);
  return until && toWholeDays(until, until).end;
}

export function writeRepeat(
  platform: PhonePlatform,
  { unit, interval, until }: PhoneRepeat,
  when: When
): object {
  const end = writeUntil(platform, until, when);
  return {
    recurrenceRule: {
      frequency: FREQUENCIES[unit],
      interval,
      ...(end && { endDate: new Date(end) })
    }
  };
}
