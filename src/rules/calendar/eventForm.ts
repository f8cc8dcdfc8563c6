import { z } from 'zod';

import { MAX_INTERVAL } from '@/lib/limits';
import {
  type CalendarRow,
  type EventContent,
  type EventForm,
  type Person,
  type Repeat,
  THIS_PHONE,
  type When
} from '@/lib/records/calendar';
import { repeatSchema } from '@/lib/records/eventSync';
import { clockTime, id, isoDate, shortText, wholeNumber } from '@/lib/records/fields';
import { addDays, getDaysBetween } from '@/utils/dates';

import { joinNames, pickPeople } from './eventPeople';
import { getNextDates } from './series';
import { getWhen, toClockMs, toWhenColumns } from './when';

export type EventTimes = Pick<
  EventForm,
  'allDay' | 'startDate' | 'endDate' | 'startTime' | 'endTime'
>;

const USUAL_TIMES = { startTime: '09:00', endTime: '10:00' };
const COMING_DATES = 3;

const TEXT_RULES = {
  title: shortText('title', 500),
  place: z.string().max(500, 'Keep the place to 500 characters or fewer.'),
  // Calendar services cut long notes, and the app's line at their end would go first.
  notes: z.string().max(8000, 'Keep the notes to 8,000 characters or fewer.')
};

const intervalRule = wholeNumber('“Every”', 1, MAX_INTERVAL);

/** What the user leaves as it was is never refused: family's event may be untitled, or longer. A new event has no initial form. */
export function getEventFormSchema(initial: EventForm | null): z.ZodType<EventForm, EventForm> {
  return z
    .object({
      title: z.string().trim(),
      personIds: z.array(id),
      allDay: z.boolean(),
      startDate: isoDate,
      endDate: isoDate,
      startTime: clockTime,
      endTime: clockTime,
      repeatUnit: repeatSchema.shape.unit.nullable(),
      // An emptied field is not a number, which matters only while the event repeats.
      repeatInterval: z.custom<number>(),
      repeatUntil: isoDate.nullable(),
      place: z.string().trim(),
      notes: z.string().trim(),
      alert: z.number().nullable(),
      calendarId: id.nullable()
    })
    .superRefine((form, context) => {
      function refuse(field: keyof EventForm, message: string | undefined): void {
        if (message) context.addIssue({ code: 'custom', path: [field], message });
      }
      const rules = { ...TEXT_RULES, ...(form.repeatUnit && { repeatInterval: intervalRule }) };
      for (const [field, rule] of Object.entries(rules) as [keyof typeof rules, z.ZodType][]) {
        const isUnchanged = !!initial && `${form[field]}` === `${initial[field]}`.trim();
        if (!isUnchanged) refuse(field, rule.safeParse(form[field]).error?.issues[0]?.message);
      }
      const { allDay, startDate, endDate, startTime, endTime, repeatUnit, repeatUntil } = form;
      if (endDate < startDate || (endDate === startDate && !allDay && endTime < startTime))
        refuse('endDate', 'The end can’t be before the start.');
      if (repeatUnit && repeatUntil && repeatUntil < startDate)
        refuse('repeatUntil', 'The last date can’t be before the start.');
    });
}

export function generateEventForm(date: string, calendarId: string | null): EventForm {
  const when = { allDay: true, start: date, end: date };
  const blank = { title: '', when, repeat: null, noteName: null, place: '', notes: '', alerts: [] };
  return toEventForm(blank, [], calendarId);
}

export function toEventForm(
  { title, when, repeat, place, notes, alerts }: EventContent,
  personIds: string[],
  calendarId: string | null
): EventForm {
  const { allDay, startDate, endDate, startTime, endTime } = toWhenColumns(when);
  return {
    title,
    personIds,
    allDay,
    startDate,
    endDate,
    startTime: startTime ?? USUAL_TIMES.startTime,
    endTime: endTime ?? USUAL_TIMES.endTime,
    repeatUnit: repeat?.unit ?? null,
    repeatInterval: repeat?.interval ?? 1,
    repeatUntil: repeat?.until ?? null,
    place,
    notes,
    alert: alerts[0] ?? null,
    calendarId
  };
}

/** A new event like the opened one. A calendar that can't be written is left to be chosen. */
export function toDuplicateForm(
  { form }: { form: EventForm },
  { calendars }: { calendars: CalendarRow[] }
): EventForm {
  return { ...form, calendarId: getDefaultCalendarId(calendars, undefined, form.calendarId) };
}

export function getFormWhen(times: EventTimes): When {
  return getWhen({ ...times, startAt: null, endAt: null });
}

function getFormRepeat({ repeatUnit, repeatInterval, repeatUntil }: EventForm): Repeat | null {
  return repeatUnit && { unit: repeatUnit, interval: repeatInterval, until: repeatUntil };
}

export function getFormContent(form: EventForm, people: Person[]): EventContent {
  return {
    title: form.title.trim(),
    when: getFormWhen(form),
    repeat: getFormRepeat(form),
    noteName: joinNames(pickPeople(form.personIds, people)),
    place: form.place.trim(),
    notes: form.notes.trim(),
    alerts: form.alert === null ? [] : [form.alert]
  };
}

/** None while the rule is incomplete. */
export function getComingDates(form: EventForm, today: string): string[] {
  const repeat = getFormRepeat(form);
  const { startDate } = form;
  if (!repeat || !repeatSchema.safeParse(repeat).success || !isoDate.safeParse(startDate).success)
    return [];
  return getNextDates(startDate, repeat, startDate > today ? startDate : today, COMING_DATES);
}

/** A new start takes the end along, so that the event keeps its length. */
export function changeTimes(before: EventTimes, changes: Partial<EventTimes>): EventTimes {
  const { allDay, startDate, endDate, startTime, endTime } = { ...before, ...changes };
  const after = { allDay, startDate, endDate, startTime, endTime };
  if (allDay !== before.allDay) {
    // An event that ends at midnight does not touch the next day.
    if (allDay && endTime === '00:00' && endDate > startDate) after.endDate = addDays(endDate, -1);
    const endsNextDay = endTime === '00:00' || (endDate === startDate && endTime < startTime);
    if (!allDay && endsNextDay) after.endDate = addDays(endDate, 1);
  } else if (startTime !== before.startTime) {
    const length = toClockMs(endDate, endTime) - toClockMs(before.startDate, before.startTime);
    const end = new Date(toClockMs(startDate, startTime) + Math.max(0, length)).toISOString();
    [after.endDate, after.endTime] = [end.slice(0, 10), end.slice(11, 16)];
  } else if (startDate !== before.startDate) {
    after.endDate = addDays(startDate, Math.max(0, getDaysBetween(before.startDate, endDate)));
  }
  return after;
}

export function isUsable({ shown, present, writable }: CalendarRow): boolean {
  return shown && present && writable;
}

/** The person's calendar, else the last one used, else the only one. Null means that the user is asked. */
export function getDefaultCalendarId(
  calendars: CalendarRow[],
  person: Person | undefined,
  lastUsedId: string | null
): string | null {
  const usable = calendars.filter(isUsable).map((calendar) => calendar.id);
  const only = usable.length === 1 ? usable[0] : null;
  return (
    [person?.deviceCalendarId, lastUsedId, only].find(
      (each) => each && (each === THIS_PHONE || usable.includes(each))
    ) ?? null
  );
}
