import { getDaysBetween } from '@/utils/dates';
import { compareText } from '@/utils/lists';
import { joinParts } from '@/utils/words';

import type { ShownEvent } from './shownEvents';
import { needsAttention } from './status';

const MIDNIGHT = '00:00';

/** When an event that began on an earlier day ends on this one. Null if it fills the day. */
export function getEndTimeOn({ from, to, endTime }: ShownEvent, date: string): string | null {
  return from < date && date === to && endTime !== MIDNIGHT ? endTime : null;
}

/** An event that fills the day is a chip. One that starts or ends during it is a row. */
export function isChipOn(event: ShownEvent, date: string): boolean {
  return !event.startTime || (date !== event.from && !getEndTimeOn(event, date));
}

export function chipHasIcon(event: ShownEvent): boolean {
  return needsAttention(event.row);
}

/** "2 of 3", or null for an event within one day. */
export function getProgress({ from, to }: ShownEvent, date: string): string | null {
  return from === to
    ? null
    : `${getDaysBetween(from, date) + 1} of ${getDaysBetween(from, to) + 1}`;
}

export function getChipLabel(event: ShownEvent, date: string): string {
  return joinParts(event.title, getProgress(event, date));
}

/** The time that a row is sorted by. What is left of last night's event comes first. */
export function getRowTime({ from, startTime }: ShownEvent, date: string): string {
  return (date === from && startTime) || MIDNIGHT;
}

/** What fills the day comes first, the longer before the shorter, and then the rest by time. */
export function getEventsOn(events: ShownEvent[], date: string): ShownEvent[] {
  const getPlace = (event: ShownEvent): string =>
    isChipOn(event, date) ? '' : getRowTime(event, date);
  return events
    .filter(({ from, to }) => from <= date && date <= to)
    .sort(
      (a, b) =>
        compareText(getPlace(a), getPlace(b)) ||
        compareText(a.from, b.from) ||
        compareText(b.to, a.to) ||
        compareText(a.title, b.title)
    );
}
