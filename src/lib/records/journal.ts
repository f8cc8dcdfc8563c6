import { z } from 'zod';

import { FREE_WRITE_SECONDS } from '@/lib/limits';

import { id, instant, isoDate, longText, shortText, wholeNumber } from './fields';
import { byId, type TableRules } from './tableRules';

export const sessionSchema = z.enum(['morning', 'evening']);

export const promptSchema = z.object({
  id,
  session: z.enum([...sessionSchema.options, 'free']),
  text: shortText('prompt', 200),
  order: z.int(),
  active: z.boolean(),
  used: z.boolean().default(false)
});

export const journalEntrySchema = z.object({
  id,
  date: isoDate,
  session: sessionSchema,
  answers: z.array(z.object({ promptId: id, promptText: z.string(), answer: longText })),
  notes: longText.nullable(),
  createdAt: instant,
  updatedAt: instant,
  backfilled: z.boolean()
});

export const freeWriteSchema = z.object({
  id,
  date: isoDate,
  promptText: z.string(),
  body: longText,
  startedAt: instant,
  durationSec: wholeNumber('The duration', 0, FREE_WRITE_SECONDS),
  completed: z.boolean(),
  draft: z.boolean().default(false)
});

export const journalTables = {
  prompts: { schema: promptSchema, unique: [byId] },
  journalEntries: { schema: journalEntrySchema, unique: [byId, ['date', 'session']] },
  freeWrites: { schema: freeWriteSchema, unique: [byId] }
} satisfies Record<string, TableRules>;

export type Session = z.infer<typeof sessionSchema>;
export type Prompt = z.infer<typeof promptSchema>;
export type JournalEntry = z.infer<typeof journalEntrySchema>;
export type Answer = JournalEntry['answers'][number];
export type EntryText = Pick<JournalEntry, 'answers' | 'notes'>;
export type FreeWrite = z.infer<typeof freeWriteSchema>;
export type EntrySlot = Pick<JournalEntry, 'date' | 'session'>;
/** An entry with only its first few words. */
export type EntryOutline = EntrySlot & { backfilled: boolean; firstWords: string };
export type FreeWriteOutline = Omit<FreeWrite, 'body'>;
