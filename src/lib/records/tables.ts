import type { z } from 'zod';

import { anniversarySchema } from './anniversaries';
import { calendarSchema, eventPersonSchema, eventSchema, personSchema } from './calendar';
import { freeWriteSchema, journalEntrySchema, promptSchema } from './journal';
import {
  dayLabelSchema,
  dayOverrideSchema,
  dayTypeSchema,
  habitCheckSchema,
  habitSchema,
  taskSchema,
  taskSeriesSchema
} from './planner';
import { goalSchema, reviewSchema, wheelScoreSchema } from './reviews';
import { settingsSchema } from './settings';

export type TableRules = {
  schema: z.ZodObject;
  /** Sets of fields that no two rows share. Rows with a null in a set are exempt. */
  unique: string[][];
  /** Field to the table whose id it holds. */
  references?: Record<string, string>;
  singleRow?: true;
};

const byId = ['id'];

/** Every table that a backup holds, parents before children. Export and import follow this list. */
const recordTables = {
  settings: { schema: settingsSchema, unique: [], singleRow: true },
  prompts: { schema: promptSchema, unique: [byId] },
  journalEntries: { schema: journalEntrySchema, unique: [byId, ['date', 'session']] },
  freeWrites: { schema: freeWriteSchema, unique: [byId] },
  habits: { schema: habitSchema, unique: [byId] },
  habitChecks: {
    schema: habitCheckSchema,
    unique: [['habitId', 'date']],
    references: { habitId: 'habits' }
  },
  reviews: { schema: reviewSchema, unique: [byId, ['periodKey']] },
  goals: {
    schema: goalSchema,
    unique: [byId],
    references: { reviewId: 'reviews', linkedHabitId: 'habits' }
  },
  wheelScores: {
    schema: wheelScoreSchema,
    unique: [['reviewId', 'area']],
    references: { reviewId: 'reviews' }
  },
  taskSeries: { schema: taskSeriesSchema, unique: [byId] },
  tasks: {
    schema: taskSchema,
    unique: [byId, ['seriesId', 'occurrenceDate']],
    references: { seriesId: 'taskSeries', reviewId: 'reviews' }
  },
  dayTypes: { schema: dayTypeSchema, unique: [], singleRow: true },
  dayOverrides: { schema: dayOverrideSchema, unique: [['date']] },
  dayLabels: { schema: dayLabelSchema, unique: [['date']] },
  calendars: { schema: calendarSchema, unique: [byId] },
  people: { schema: personSchema, unique: [byId] },
  events: { schema: eventSchema, unique: [byId], references: { personId: 'people' } },
  eventPeople: { schema: eventPersonSchema, unique: [byId], references: { personId: 'people' } },
  anniversaries: { schema: anniversarySchema, unique: [byId] }
} satisfies Record<string, TableRules>;

export type TableName = keyof typeof recordTables;
export type Records = { [Name in TableName]: z.infer<(typeof recordTables)[Name]['schema']> };

export const tableList = Object.entries(recordTables) as [TableName, TableRules][];

export const BACKUP_VERSION = 1;

/** A backup that has passed every check. Its rows are handed over in batches. */
export type Backup = {
  exportedAt: string;
  tables: { [Name in TableName]: { count: number; batches: (() => Records[Name][])[] } };
};
