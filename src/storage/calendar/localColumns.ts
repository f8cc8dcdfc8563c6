import {
  type CalendarRow,
  calendarStateSchema,
  eventLinkSchema,
  eventPersonLinkSchema,
  type EventPersonRow,
  type EventRow
} from '@/lib/records/calendar';

/** The calendar's rows as they are stored, with what a backup leaves out. */
export type CalendarTables = {
  calendars: CalendarRow;
  events: EventRow;
  eventPeople: EventPersonRow;
};

export const calendarLocalSchemas = [calendarStateSchema, eventLinkSchema, eventPersonLinkSchema];
