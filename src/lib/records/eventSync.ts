import { z } from 'zod';

import { id } from './fields';

/** All-day: first and last date. Timed: ISO instants in UTC. */
const whenSchema = z.object({ allDay: z.boolean(), start: z.string(), end: z.string() });

/** The one list of fields that are synced with the phone. Each is merged as a whole. */
export const contentSchema = z.object({
  title: z.string(),
  when: whenSchema,
  /** The names in the app's line in the notes. */
  noteName: z.string().nullable()
});

/** An event that the app began to create on the phone, alone or as the first step of a move. */
const copySchema = z.object({
  calendarId: id,
  /** Null while it is not known whether the create landed. */
  eventId: id.nullable(),
  marker: z.string(),
  content: contentSchema,
  extras: z.string()
});

const problemSchema = z.enum([
  'failed',
  'conflict',
  'deleted',
  'repeats',
  'readOnly',
  'noCalendar',
  'guests'
]);

/** The event before the user's changes. Both sides are compared with it to see who changed what. */
const base = contentSchema.nullable();

const queued = {
  base,
  copy: copySchema.nullable(),
  /** The fields of a write that was started and may have landed. */
  sent: contentSchema.partial().nullable(),
  problem: problemSchema.nullable(),
  /** The phone's side of a conflict. */
  theirs: contentSchema.nullable()
};

/** Where an event stands with the phone's calendar. docs/calendar-sharing.md has the diagram. */
export const syncStateSchema = z.discriminatedUnion('state', [
  // The user keeps it on this phone.
  z.object({ state: z.literal('local'), base }),
  // It was made while no calendar could take it. The user is asked before it is published.
  z.object({ state: z.literal('held'), base }),
  // A backup says that it was shared, but it has not been found on this phone.
  z.object({ state: z.literal('restored'), base }),
  z.object({ state: z.literal('creating'), ...queued, calendarId: id }),
  // The phone has it, and nothing waits.
  z.object({ state: z.literal('shared') }),
  z.object({ state: z.literal('updating'), ...queued, base: contentSchema, moveTo: id.nullable() }),
  // Without a base, only a copy can be on the phone.
  z.object({ state: z.literal('deleting'), ...queued }),
  // Family deleted it. The hidden row keeps its marker and people, in case a resync brings it back.
  z.object({ state: z.literal('gone') })
]);

export type When = z.infer<typeof whenSchema>;
export type EventContent = z.infer<typeof contentSchema>;
export type EventCopy = z.infer<typeof copySchema>;
export type EventProblem = z.infer<typeof problemSchema>;
export type SyncState = z.infer<typeof syncStateSchema>;
export type QueuedState = Extract<SyncState, { problem: unknown }>;
