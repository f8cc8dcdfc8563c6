import type { PhoneCalendar } from '@/lib/deviceTypes';
import type { CalendarRow } from '@/lib/records/calendar';

type CalendarMatch = { calendars: CalendarRow[]; newIds: Map<string, string> };
type Likeness = (stored: CalendarRow, listed: PhoneCalendar) => boolean;

const hasSameName: Likeness = (a, b) => a.account === b.account && a.title === b.title;

// Strongest first. An id alone proves nothing: on another phone it names another calendar.
const LIKENESSES: Likeness[] = [
  (a, b) => a.id === b.id && hasSameName(a, b),
  hasSameName,
  (a, b) => a.present && a.id === b.id && a.account === b.account
];

function pairUp(stored: CalendarRow[], listed: PhoneCalendar[]): Map<PhoneCalendar, CalendarRow> {
  const pairs = new Map<PhoneCalendar, CalendarRow>();
  for (const isAlike of LIKENESSES) {
    const taken = [...pairs.values()];
    const rows = stored.filter((row) => !taken.includes(row));
    const free = listed.filter((calendar) => !pairs.has(calendar));
    for (const calendar of free) {
      const [row, rival] = rows.filter((each) => isAlike(each, calendar));
      const isClear = row && !rival && free.filter((each) => isAlike(row, each)).length === 1;
      if (isClear) pairs.set(calendar, row);
    }
  }
  return pairs;
}

/** What to store after the phone has listed its calendars, and which ids changed on the way. */
export function matchCalendars(stored: CalendarRow[], listed: PhoneCalendar[]): CalendarMatch {
  const pairs = pairUp(stored, listed);
  const newIds = new Map<string, string>();

  const present = listed.map((calendar): CalendarRow => {
    const row = pairs.get(calendar);
    if (row && row.id !== calendar.id) newIds.set(row.id, calendar.id);
    const lastFailure = row?.staleReason === 'unreadable' ? row.staleReason : null;
    return {
      ...calendar,
      staleReason: calendar.staleReason ?? lastFailure,
      shown: row?.shown ?? false,
      present: true
    };
  });

  const paired = [...pairs.values()];
  const usedIds = new Set([...stored, ...listed].map(({ id }) => id));
  const absent = stored
    .filter((row) => !paired.includes(row))
    .map((row): CalendarRow => {
      let { id } = row;
      if (listed.some((calendar) => calendar.id === id)) {
        while (usedIds.has(id)) id += '~';
        usedIds.add(id);
        newIds.set(row.id, id);
      }
      return { ...row, id, present: false, staleReason: null };
    });

  return { calendars: [...present, ...absent], newIds };
}

/** The calendar that an editor showed, under the id that it has now. */
export function findSameCalendar(
  seen: CalendarRow,
  stored: CalendarRow[]
): CalendarRow | undefined {
  return LIKENESSES.flatMap((isAlike) => {
    const alike = stored.filter((calendar) => isAlike(seen, { ...calendar, staleReason: null }));
    return alike.length === 1 ? alike : [];
  })[0];
}
