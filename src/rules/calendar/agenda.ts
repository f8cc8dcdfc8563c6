import type { Anniversary } from '@/lib/records/anniversaries';
import type { DateRange } from '@/lib/records/fields';
import { anniversaryColor } from '@/lib/theme';
import { type DatedAnniversary, getAnniversariesIn } from '@/rules/anniversaries/yearlyDates';
import { getDaysBetween, listDates } from '@/utils/dates';

import { getEventsOn } from './eventDay';
import { showsAnniversaries, showsEvent } from './eventFilter';
import type { GridItem } from './monthLayout';
import type { ShownEvent } from './shownEvents';

export type CalendarItems = { events: ShownEvent[]; anniversaries: DatedAnniversary[] };

type Entry =
  | { kind: 'event'; event: ShownEvent }
  | { kind: 'anniversary'; anniversary: Anniversary }
  | { kind: 'free' };

export type AgendaItem = Entry & { key: string; date: string; startsDay: boolean };

/** What the filter lets through. */
export function getCalendarItems(
  range: DateRange,
  events: ShownEvent[],
  anniversaries: Anniversary[],
  chosen: string[]
): CalendarItems {
  return {
    events: events.filter((event) => showsEvent(chosen, event)),
    anniversaries: showsAnniversaries(chosen) ? getAnniversariesIn(anniversaries, range) : []
  };
}

/** One item for each thing on each day. */
export function listAgenda(
  { from, to }: DateRange,
  { events, anniversaries }: CalendarItems
): AgendaItem[] {
  const items: AgendaItem[] = [];
  for (const date of listDates(from, getDaysBetween(from, to) + 1)) {
    const first = items.length;
    for (const { anniversary } of anniversaries.filter((dated) => dated.date === date)) {
      const key = date + anniversary.id;
      items.push({
        kind: 'anniversary',
        anniversary,
        key,
        date,
        startsDay: items.length === first
      });
    }
    for (const event of getEventsOn(events, date)) {
      const key = date + event.id;
      items.push({ kind: 'event', event, key, date, startsDay: items.length === first });
    }
  }
  return items;
}

/** The items from a day on. If that day is free, an item says so. */
export function startAgendaOn(items: AgendaItem[], date: string): AgendaItem[] {
  const rest = items.filter((item) => item.date >= date);
  return !rest[0] || rest[0].date === date
    ? rest
    : [{ kind: 'free', key: date, date, startsDay: true }, ...rest];
}

export function listGridItems({ events, anniversaries }: CalendarItems): GridItem[] {
  return [
    ...anniversaries.map(({ anniversary, date }) => ({
      title: anniversary.name,
      from: date,
      to: date,
      colors: [anniversaryColor],
      repeats: false
    })),
    ...events.map(({ title, from, to, people, repeats }) => ({
      title,
      from,
      to,
      colors: people.map(({ color }) => color),
      repeats
    }))
  ];
}
