import type { Kysely } from 'kysely';
import { z } from 'zod';

import { type Records, tableList } from '@/lib/records/tables';

import { calendarLocalSchemas, type CalendarTables } from './calendar/localColumns';

type Searchable = { folded: string };

type WithLocalColumns = CalendarTables & {
  journalEntries: Records['journalEntries'] & Searchable;
  freeWrites: Records['freeWrites'] & Searchable;
  dayLabels: Records['dayLabels'] & Searchable;
  safetyCopy: { part: string; json: string };
};

export type Tables = Omit<Records, keyof WithLocalColumns> & WithLocalColumns;

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

function getColumnKind(field: z.core.$ZodType): 'boolean' | 'json' | null {
  if (field instanceof z.ZodNullable || field instanceof z.ZodDefault) {
    return getColumnKind(field.unwrap());
  }
  if (field instanceof z.ZodBoolean) return 'boolean';
  return ['array', 'object', 'record'].includes(field._zod.def.type) ? 'json' : null;
}

/** SQLite has no booleans or arrays. A column name has the same kind in every table. */
export const columnKinds = new Map(
  [...tableList.map(([, { schema }]) => schema), ...calendarLocalSchemas]
    .flatMap(({ shape }) => Object.entries(shape))
    .map(([name, field]) => [name, getColumnKind(field)])
);
