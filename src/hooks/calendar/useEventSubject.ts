import { useAtomValue } from 'jotai';

import { calendarAccessAtom } from '@/atoms/calendar';
import type { CalendarRow, EventForm } from '@/lib/records/calendar';
import { useSync } from '@/providers/SyncProvider';
import { isUsable, toDuplicateForm } from '@/rules/calendar/eventForm';
import { type Abilities, getAbilities, type OpenedEvent } from '@/rules/calendar/openedEvent';
import type { Household } from '@/rules/calendar/shownEvents';
import { mayHaveAccess } from '@/rules/calendar/status';

/** What the editor starts from. A new event has no `opened`. */
export type EventStart = { opened: OpenedEvent | null; initial: EventForm; household: Household };

/** With what may be done to it, and the calendars that can take it. */
export type EventSubject = EventStart & { may: Abilities; usable: CalendarRow[] };

const WHILE_NEW: Abilities = {
  editTimes: true,
  editOneDate: false,
  changeCalendar: true,
  keepOnPhone: true,
  skipOrEnd: false
};

export function useEventSubject(): (start: EventStart) => EventSubject {
  const { canChangeOneDate } = useSync();
  const hasAccess = mayHaveAccess(useAtomValue(calendarAccessAtom));
  return (start) => ({
    ...start,
    may: start.opened ? getAbilities(start.opened, canChangeOneDate) : WHILE_NEW,
    usable: hasAccess ? start.household.calendars.filter(isUsable) : []
  });
}

export function toEditStart(opened: OpenedEvent): EventStart {
  return { opened, initial: opened.form, household: opened.household };
}

export function toCopyStart(original: OpenedEvent): EventStart {
  const { household } = original;
  return { opened: null, initial: toDuplicateForm(original, household), household };
}
