import { formatDate, formatTime } from '@/device/formats';
import type { When } from '@/lib/records/calendar';
import { getProgressLabel, type ShownEvent } from '@/rules/calendar/shownEvents';
import { toWhenColumns } from '@/rules/calendar/when';
import { joinParts } from '@/utils/words';

/** "Mia · 15:30 · day 1 of 2", as far as each part applies on that date. */
export function describeEventOn(event: ShownEvent, date: string): string {
  const { person, startTime, from } = event;
  return joinParts(
    person?.name,
    startTime && date === from && formatTime(startTime),
    getProgressLabel(event, date)
  );
}

export function describeWhen(when: When, today: string): string {
  const { startDate, endDate, startTime, endTime } = toWhenColumns(when);
  const describe = (date: string | false, time: string | null): string =>
    [date && formatDate(date, 'short', today), time && formatTime(time)].filter(Boolean).join(', ');
  const end = describe(endDate !== startDate && endDate, endTime);
  return end
    ? `${describe(startDate, startTime)} to ${end}`
    : `${describe(startDate, null)}, all day`;
}
