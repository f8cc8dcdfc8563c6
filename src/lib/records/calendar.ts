import { z } from 'zod';

import { syncStateSchema } from './eventSync';
import { added, clockTime, id, instant, isoDate, shortText } from './fields';
import { byId, type TableRules } from './tableRules';

const color = z.string().regex(/^#[0-9a-f]{6}$/i, 'Expected a colour such as #005FD1.');

export const personSchema = z.object({
  id,
  name: shortText('name', 40),
  color,
  deviceCalendarId: id.nullable()
});

/** A phone calendar. Title and account recognise it again when its id changes. */
export const calendarSchema = z.object({
  id,
  title: z.string(),
  account: z.string(),
  accountType: z.string(),
  color,
  shown: z.boolean()
});

/** What this phone last said about a calendar. A backup carries none of it. */
export const calendarStateSchema = z.object({
  present: z.boolean(),
  writable: z.boolean(),
  phoneOnly: z.boolean(),
  staleReason: z.enum(['hidden', 'unsynced', 'unreadable']).nullable()
});

export const eventSchema = z
  .object({
    id,
    title: z.string(),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    allDay: z.boolean(),
    startTime: clockTime.nullable(),
    endTime: clockTime.nullable(),
    personId: id.nullable(),
    deviceEventId: id.nullable(),
    deviceCalendarId: id.nullable(),
    startAt: added(instant),
    endAt: added(instant),
    marker: added(z.string().regex(/^[a-z0-9]{14}$/)),
    noteName: added(z.string())
  })
  .refine(({ startDate, endDate }) => endDate >= startDate, {
    path: ['endDate'],
    message: 'The end can’t be before the start.'
  });

/** An event's tie to this phone. A backup carries none of it. */
export const eventLinkSchema = z.object({
  origin: z.enum(['app', 'phone']),
  /** Set on each occurrence of a repeating event. */
  seriesId: z.string().nullable(),
  sync: syncStateSchema
});

/** The person given to an event that someone else made. A null start means a whole series. */
export const eventPersonSchema = z.object({
  id,
  personId: id,
  deviceCalendarId: id,
  deviceEventId: id,
  title: z.string(),
  start: z.string().nullable()
});

export const eventFormSchema = z
  .object({
    title: shortText('title', 500),
    personId: id.nullable(),
    allDay: z.boolean(),
    startDate: isoDate,
    endDate: isoDate,
    startTime: clockTime,
    endTime: clockTime,
    calendarId: id.nullable()
  })
  .refine(
    ({ allDay, startDate, endDate, startTime, endTime }) =>
      endDate > startDate || (endDate === startDate && (allDay || endTime >= startTime)),
    { path: ['endDate'], message: 'The end can’t be before the start.' }
  );

/** Whether the ids were confirmed on this phone. */
export const eventPersonLinkSchema = z.object({ linked: z.boolean() });

export const calendarTables = {
  calendars: { schema: calendarSchema, unique: [byId] },
  people: { schema: personSchema, unique: [byId] },
  events: { schema: eventSchema, unique: [byId], references: { personId: 'people' } },
  eventPeople: { schema: eventPersonSchema, unique: [byId], references: { personId: 'people' } }
} satisfies Record<string, TableRules>;

export type Person = z.infer<typeof personSchema>;
export type CalendarRow = z.infer<typeof calendarSchema> & z.infer<typeof calendarStateSchema>;
export type Event = z.infer<typeof eventSchema>;
export type EventRow = Event & z.infer<typeof eventLinkSchema>;
export type { EventContent, When } from './eventSync';
export type EventPersonRow = z.infer<typeof eventPersonSchema> & z.infer<typeof eventPersonLinkSchema>;
export type EventForm = z.infer<typeof eventFormSchema>;
