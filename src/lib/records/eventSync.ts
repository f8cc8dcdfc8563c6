import { z } from 'zod';

import { id } from './fields';

/** All-day: first and last date. Timed: ISO instants in UTC. */
const whenSchema = z.object({ allDay: z.boolean(), start: z.string(), end: z.string() });

export const repeatSchema = z.object({
  unit: z.enum(['day', 'week', 'month', 'year']),
  interval: z.int().min(1),
  /** The last date, inclusive. */
  until: z.iso.date().nullable()
});

/** The one list of fields that are synced with the phone. */
export const contentSchema = z.object({
  title: z.string(),
  when: whenSchema,
  repeat: repeatSchema.nullable(),
  /** The names in the app's line in the notes. */
  noteName: z.string().nullable(),
  place: z.string(),
  /** Without the app's line. A calendar service may have stored them as HTML. */
  notes: z.string(),
  /** Minutes before the start, ascending. */
  alerts: z.array(z.number())
});

/** An event that the app began to create on the phone, alone or as the first step of a move. */
const copySchema = z.object({
  calendarId: id,
  /** Null while it is not known whether the create landed. */
  eventId: id.nullable(),
  marker: z.string(),
  content: contentSchema,
  url: z.string().nullable()
});

const problemSchema = z.enum([
  'failed',
  'unanswered',
  'conflict',
  'changed',
  'deleted',
  'handOver',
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
  // The user took back a create that may have landed.
  z.object({ state: z.literal('withdrawing'), ...queued }),
  // The phone has it, and nothing waits.
  z.object({ state: z.literal('shared') }),
  z.object({ state: z.literal('updating'), ...queued, base: contentSchema, moveTo: id.nullable() }),
  // Without a base, only a copy can be on the phone.
  z.object({
    state: z.literal('deleting'),
    ...queued,
    /** For one date of a series: all later dates go too. */
    isOnward: z.boolean(),
    /** It goes even if family has changed it since. */
    isConfirmed: z.boolean()
  }),
  // The original of an event that was moved out of a missing calendar, to delete if that returns.
  z.object({ state: z.literal('leftBehind'), base: contentSchema, sent: queued.sent }),
  // Family deleted it. The hidden row keeps its marker and people, in case a resync brings it back.
  z.object({ state: z.literal('gone') })
]);

export type When = z.infer<typeof whenSchema>;
export type Repeat = z.infer<typeof repeatSchema>;
export type EventContent = z.infer<typeof contentSchema>;
export type EventCopy = z.infer<typeof copySchema>;
export type EventProblem = z.infer<typeof problemSchema>;
export type SyncState = z.infer<typeof syncStateSchema>;
export type QueuedState = Extract<SyncState, { problem: unknown }>;
