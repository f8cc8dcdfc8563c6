import type { z } from 'zod';

import { anniversarySchema } from './anniversaries';
import { calendarTables } from './calendar';
import { journalTables } from './journal';
import { habitTables, plannerTables } from './planner';
import { reviewTables } from './reviews';
import { settingsSchema } from './settings';
import { byId, type TableRules } from './tableRules';

/** Every table that a backup holds, parents before children. Export and import follow this list. */
const recordTables = {
  settings: { schema: settingsSchema, unique: [], singleRow: true },
  ...journalTables,
  ...habitTables,
  ...reviewTables,
  ...plannerTables,
  ...calendarTables,
  anniversaries: { schema: anniversarySchema, unique: [byId] }
} satisfies Record<string, TableRules>;

export type TableName = keyof typeof recordTables;
export type Records = { [Name in TableName]: z.infer<(typeof recordTables)[Name]['schema']> };

export const tableList = Object.entries(recordTables) as [TableName, TableRules][];

export const BACKUP_VERSION = 2;
