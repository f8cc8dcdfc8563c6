import { DateTime } from 'luxon';

import type { DateRange } from '@/lib/records/fields';

import { DAY_MS, fromWallTime, toWallTime } from './timeZone';

// Plain dates are counted as whole days in UTC, where no clock ever changes. luxon stays out of
// this arithmetic because it runs once per row, and the phone's engine has no JIT.
const monthLengths = new Map<number, number>();

function pad(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

export function toDayNumber(date: string): number {
  return Date.parse(date) / DAY_MS;
}

export function fromDayNumber(day: number): string {
  const utc = new Date(day * DAY_MS);
  return `${utc.getUTCFullYear()}-${pad(utc.getUTCMonth() + 1)}-${pad(utc.getUTCDate())}`;
}

export function addDays(date: string, days: number): string {
  return fromDayNumber(toDayNumber(date) + days);
}

export function getDaysBetween(from: string, to: string): number {
  return toDayNumber(to) - toDayNumber(from);
}

export function listDates(from: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) => addDays(from, index));
}

export function widenRange({ from, to }: DateRange, days: number): DateRange {
  return { from: addDays(from, -days), to: addDays(to, days) };
}

/** Sunday is 0. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

export function getWeekStart(date: string, firstWeekday: number): string {
  return addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
}

export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

export function getDayOfMonth(date: string): number {
  return Number(date.slice(8));
}

/** Months since year 0, for a date or a `YYYY-MM` month. */
export function toMonthNumber(date: string): number {
  return getYear(date) * 12 + Number(date.slice(5, 7)) - 1;
}

/** That day of the month, or the month's last day when it is too short. */
export function getClampedDate(monthNumber: number, day: number): string {
  const year = Math.floor(monthNumber / 12);
  const month = (monthNumber % 12) + 1;
  const length = monthLengths.get(monthNumber) ?? DateTime.utc(year, month).daysInMonth ?? 31;
  monthLengths.set(monthNumber, length);
  return `${year}-${pad(month)}-${pad(Math.min(day, length))}`;
}

export function addMonths(month: string, count: number): string {
  return getClampedDate(toMonthNumber(month) + count, 1).slice(0, 7);
}

export function getMonthRange(month: string): DateRange {
  return { from: `${month}-01`, to: getClampedDate(toMonthNumber(month), 31) };
}

export function getLocalDate(moment: Date): string {
  return fromDayNumber(Math.floor(toWallTime(+moment) / DAY_MS));
}

export function getLocalTime(moment: Date): string {
  const wall = new Date(toWallTime(+moment));
  return `${pad(wall.getUTCHours())}:${pad(wall.getUTCMinutes())}`;
}

/** The moment at which the phone's clock shows that date and `HH:mm` time. */
export function toLocalMoment(date: string, time: string): Date {
  return new Date(fromWallTime(Date.parse(`${date}T${time}:00Z`)));
}
