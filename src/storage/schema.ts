import type { Generated, Kysely } from 'kysely';
import { z } from 'zod';

import { type Records, tableList } from '@/lib/records/tables';

import { tablesInBackup } from './backup/tablesInBackup';
import { calendarLocalSchemas, type CalendarTables } from './calendar/localColumns';

type DerivedColumns<Name> = Name extends keyof typeof tablesInBackup
  ? (typeof tablesInBackup)[Name] extends { derive: (row: never) => infer Columns }
    ? Columns
    : unknown
  : unknown;

type RecordTables = { [Name in keyof Records]: Records[Name] & DerivedColumns<Name> };
type LocalTables = CalendarTables & {
  safetyCopies: { id: Generated<number>; madeAt: string; countsJson: string };
  safetyCopyParts: { copyId: number; json: string };
};

export type Tables = Omit<RecordTables, keyof LocalTables> & LocalTables;

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

function getColumnKind(field: z.core.$ZodType): 'boolean' | 'json' | null {
  if (field instanceof z.ZodNullable || field instanceof z.ZodDefault) {
    return getColumnKind(field.unwrap());
  }
  if (field instanceof z.ZodBoolean) return 'boolean';
  return ['array', 'object', 'record', 'union'].includes(field._zod.def.type) ? 'json' : null;
}

/** SQLite has no booleans or arrays. A column name has the same kind in every table. */
export const columnKinds = new Map(
  [...tableList.map(([, { schema }]) => schema), ...calendarLocalSchemas]
    .flatMap(({ shape }) => Object.entries(shape))
    .map(([name, field]) => [name, getColumnKind(field)])
);
