import { addDays, getLocalDate, getLocalTime, getYear } from '@/utils/dates';

import { region } from './region';

const STYLES = {
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  month: { month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'long' },
  full: { day: 'numeric', month: 'long', year: 'numeric' },
  monthShort: { month: 'short' },
  dayMonthShort: { day: 'numeric', month: 'short' },
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  long: { weekday: 'long', day: 'numeric', month: 'long' }
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const ANY_SUNDAY = '2023-01-01';
const CACHE_SIZE = 2000;

// Formatting crosses into native code on a phone, and the same few dates are drawn again and again.
const formatted = new Map<string, string>();
const formatters = new Map<string, Intl.DateTimeFormat>();

function getFormatter(style: keyof typeof STYLES, hasYear: boolean): Intl.DateTimeFormat {
  const key = `${style}${hasYear}`;
  // In UTC, not in a named zone: some of those fail on the phone's engine.
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(region.locale, {
      ...STYLES[style],
      ...(hasYear && { year: 'numeric' }),
      timeZone: 'UTC'
    });
  formatters.set(key, formatter);
  return formatter;
}

/** Given `today`, a date in another year also names its year. */
export function formatDate(date: string, style: keyof typeof STYLES, today?: string): string {
  const hasYear = !!today && getYear(today) !== getYear(date);
  const key = `${date}${style}${hasYear}`;
  let text = formatted.get(key);
  if (text === undefined) {
    text = getFormatter(style, hasYear).format(Date.parse(date));
    if (formatted.size >= CACHE_SIZE) formatted.clear();
    formatted.set(key, text);
  }
  return text;
}

/** Sunday is 0. */
export function formatWeekday(weekday: number, style: 'weekday' | 'weekdayShort'): string {
  return formatDate(addDays(ANY_SUNDAY, weekday), style);
}

export function formatTime(time: string): string {
  if (region.uses24HourClock) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)}\u00a0${hour < 12 ? 'AM' : 'PM'}`;
}

/** An instant on the phone's clock, such as "10 March 2027, 09:00". */
export function formatMoment(instant: string): string {
  const moment = new Date(instant);
  return `${formatDate(getLocalDate(moment), 'full')}, ${formatTime(getLocalTime(moment))}`;
}

export const orderedWeekdays = [0, 1, 2, 3, 4, 5, 6].map((day) => (day + region.firstWeekday) % 7);
