import { formatDate, formatTime } from '@/device/formats';
import type { Permission } from '@/lib/deviceTypes';
import { getChipLabel, getEndTimeOn, getProgress, isChipOn } from '@/rules/calendar/eventDay';
import type { ShownEvent } from '@/rules/calendar/shownEvents';
import { getEventStatus, needsAttention, STATUS_NOTES } from '@/rules/calendar/status';
import { getDaysBetween } from '@/utils/dates';
import { countOf, joinParts } from '@/utils/words';

type EventWords = { detail: string; time?: string; /** What a screen reader says. */ name: string };

function getTimeOn(event: ShownEvent, date: string): string | undefined {
  if (event.startTime && date === event.from) return formatTime(event.startTime);
  const end = getEndTimeOn(event, date);
  return end ? `until ${formatTime(end)}` : undefined;
}

/** "day 2 of 3" on a day that it fills, and "until Sunday 10:30" on the day that it starts. */
function getReachOn(event: ShownEvent, date: string): string | null {
  const { from, to } = event;
  if (from === to) return null;
  if (isChipOn(event, date)) return `day ${getProgress(event, date)}`;
  if (date !== from) return null;
  const day = formatDate(to, getDaysBetween(from, to) < 7 ? 'weekday' : 'dayMonth');
  const end = getEndTimeOn(event, to);
  return end ? `until ${day} ${formatTime(end)}` : `until ${day}`;
}

/** An event with no person names its calendar, so that it can't be taken for someone's. */
function getDetail(event: ShownEvent, reach?: string | null, note?: string): string {
  const { people, calendars, place, row } = event;
  return joinParts(
    people.map(({ name }) => name).join(', '),
    (!people.length || calendars.length > 1) && calendars.map((each) => each.title).join(', '),
    place,
    reach,
    needsAttention(row) ? STATUS_NOTES.attention : note
  );
}

export function getEventWords(event: ShownEvent, date: string, note?: string): EventWords {
  const time = getTimeOn(event, date);
  const detail = getDetail(event, getReachOn(event, date), note);
  return { detail, time, name: joinParts(event.title, detail, time) };
}

export function getChipName(event: ShownEvent, date: string): string {
  return joinParts(getChipLabel(event, date), getDetail(event));
}

/** What the agenda says under an event. In a plain browser every event is local, so it says nothing. */
export function getStatusNote(event: ShownEvent, access: Permission | null): string | undefined {
  if (access === 'unavailable') return undefined;
  return STATUS_NOTES[getEventStatus(event.row, event.calendars, access).kind];
}

/** What a screen reader says for a day of the grid. */
export function describeDay(date: string, count: number, today: string): string {
  return [
    formatDate(date, 'long', today),
    date === today && 'today',
    count && countOf(count, 'event')
  ]
    .filter(Boolean)
    .join(', ');
}
