// Whose an event is.
import type { Event, EventRow, Person } from '@/lib/records/calendar';
import { foldText } from '@/rules/history/searchText';

import { getCalendarId } from './syncState';

type ChosenPeople = Pick<Event, 'personId' | 'personIds'>;

const SEPARATOR = /(, | & )/;

export function toChosenPeople(personIds: string[] | null): ChosenPeople {
  return { personId: personIds?.[0] ?? null, personIds };
}

/** Null when no choice was made on this phone. Older backups name one person only. */
export function getChosenIds({ personId, personIds }: ChosenPeople): string[] | null {
  return personIds ?? (personId ? [personId] : null);
}

export function pickPeople(ids: string[], people: Person[]): Person[] {
  return ids.flatMap((id) => people.find((person) => person.id === id) ?? []);
}

/** "Jo, Mia & Leo", as the line in the notes has it. */
export function joinNames(people: Person[]): string | null {
  const names = people.map(({ name }) => name);
  const last = names.pop() ?? null;
  return names.length ? `${names.join(', ')} & ${last}` : last;
}

function findByName(text: string, people: Person[]): Person | undefined {
  const folded = foldText(text);
  const isSame = (name: string): boolean => foldText(name) === folded;
  return (
    people.find(({ name }) => isSame(name)) ??
    people.find(({ formerNames }) => formerNames.some(isSame))
  );
}

/** A name can itself hold a comma or "&", so the longest that fits is taken first. */
function readNames(text: string, people: Person[]): Person[] {
  // Every second part is a separator.
  const parts = text.split(SEPARATOR);
  const named = new Set<Person>();
  for (let first = 0; first < parts.length; first += 2) {
    for (let last = parts.length - 1; last >= first; last -= 2) {
      const person = findByName(parts.slice(first, last + 1).join(''), people);
      if (!person) continue;
      named.add(person);
      first = last;
    }
  }
  return [...named];
}

/** Those chosen here, else those in the line in the notes, else the calendar's owner, else nobody. */
export function createPeopleFinder(
  people: Person[]
): (row: EventRow, chosenIds: string[] | null) => Person[] {
  const byLine = new Map<string, Person[]>();
  return (row, chosenIds) => {
    if (chosenIds) return pickPeople(chosenIds, people);
    if (row.noteName) {
      const named = byLine.get(row.noteName) ?? readNames(row.noteName, people);
      byLine.set(row.noteName, named);
      return named;
    }
    const calendarId = getCalendarId(row);
    if (row.marker || !calendarId) return [];
    return people.filter((each) => each.ownsCalendar && each.deviceCalendarId === calendarId);
  };
}
