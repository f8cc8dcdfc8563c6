import type { z } from 'zod';

import type { TableRules } from '@/lib/records/tableRules';

import { BadFile } from './badFile';

export type Row = Record<string, unknown>;

const INVALID = 'The value is not one that the app can use.';

/** The first faulty field of a row, and what is wrong with it. */
function findFault(schema: z.ZodObject, row: unknown): [field: string, fault: string] {
  const issue = schema.safeParse(row, { reportInput: true, error: () => INVALID }).error?.issues[0];
  const field = issue?.path.join('.') ?? '';
  if (issue?.code === 'custom') return [field, issue.message];
  if (issue?.code === 'too_big' && issue.origin === 'string')
    return [field, 'The text is too long.'];
  return [field, issue?.input === undefined ? 'The value is missing.' : INVALID];
}

/** Checks one table's rows in turn. `ids` gathers each table's ids, for the tables that follow. */
export function createRowChecker(
  name: string,
  { schema, unique, references = {} }: TableRules,
  ids: Map<string, Set<unknown>>
): (row: unknown, index: number) => Row {
  const keys = unique.map((fields) => ({ fields, seen: new Set<unknown>() }));
  const parents = Object.entries(references).map(([field, parent]) => ({ field, parent }));
  ids.set(name, keys.find(({ fields }) => fields.join() === 'id')?.seen ?? new Set());

  function refuse(index: number, field: string, fault: string): never {
    throw new BadFile(`In “${name}”, row ${index + 1}${field && `, field “${field}”`}: ${fault}`);
  }

  return (row, index) => {
    const { data, error } = schema.safeParse(row);
    if (error) refuse(index, ...findFault(schema, row));
    for (const { fields, seen } of keys) {
      const values = fields.map((field) => data[field]);
      if (values.includes(null)) continue;
      const key = values.join('\n');
      if (seen.has(key))
        refuse(index, fields.join('” and “'), 'An earlier row has the same value.');
      seen.add(key);
    }
    for (const { field, parent } of parents) {
      if (data[field] !== null && !ids.get(parent)?.has(data[field]))
        refuse(index, field, `A broken reference: “${parent}” has no such row.`);
    }
    return data;
  };
}
