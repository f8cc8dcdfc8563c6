import { dequal } from 'dequal';

import type { EventForm } from '@/lib/records/calendar';

type FieldName = keyof EventForm;

export const TIME_FIELDS = ['allDay', 'startDate', 'endDate', 'startTime', 'endTime'] as const;
const RHYTHM_FIELDS = ['repeatUnit', 'repeatInterval', 'repeatUntil'] as const;
const DETAIL_FIELDS = ['title', 'personIds', 'place', 'notes', 'alert'] as const;

function differIn(names: readonly FieldName[], a: EventForm, b: EventForm): boolean {
  return names.some((name) => !dequal(a[name], b[name]));
}

/** A new rhythm or calendar can't be meant for one date alone. */
export function concernsWholeSeries(opened: EventForm, edited: EventForm): boolean {
  return differIn([...RHYTHM_FIELDS, 'calendarId'], opened, edited);
}

/**
 * The user's edits, to be laid over a newer version of the event. Times go together, so that a
 * typed start never meets someone else's end. Edits that can no longer be made are left out.
 */
export function getKeptEdits(
  opened: EventForm,
  edited: EventForm,
  may: { editTimes: boolean; changeCalendar: boolean }
): Partial<EventForm> {
  const groups: (readonly FieldName[])[] = DETAIL_FIELDS.map((name) => [name]);
  if (may.editTimes) groups.push(TIME_FIELDS, RHYTHM_FIELDS);
  if (may.changeCalendar) groups.push(['calendarId']);
  const names = groups.filter((group) => differIn(group, opened, edited)).flat();
  return Object.fromEntries(names.map((name) => [name, edited[name]]));
}
