import type { Choice } from '@/components/form/Choices';
import type { CalendarRow, Person } from '@/lib/records/calendar';

export function getPersonChoices(people: Person[]): Choice<string | null>[] {
  return [
    ...people.map(({ id, name, color }) => ({ value: id, label: name, color })),
    { value: null, label: 'Nobody' }
  ];
}

/** The chosen calendars, and the one already in use even if it is no longer chosen. */
export function getCalendarChoices(
  calendars: CalendarRow[],
  currentId: string | null
): Choice<string | null>[] {
  const offered = calendars.filter(
    ({ id, shown, present }) => id === currentId || (shown && present)
  );
  return offered.map(({ id, title, account, present, writable }) => {
    const hasNamesake = offered.some((other) => other.id !== id && other.title === title);
    const notes = [hasNamesake && account, present && !writable && 'read-only'].filter(Boolean);
    return { value: id, label: notes.length ? `${title} (${notes.join(', ')})` : title };
  });
}
