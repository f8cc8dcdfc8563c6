import { Refusal } from '@/lib/errors';
import type { TableRules } from '@/lib/records/tableRules';

export type Row = Record<string, unknown>;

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
    throw new Refusal(`In “${name}”, row ${index + 1}${field && `, field “${field}”`}: ${fault}`);
  }

  return (row, index) => {
    const { data, error } = schema.safeParse(row);
    if (error) refuse(index, error.issues[0]?.path.join('.') ?? '', error.issues[0]?.message ?? '');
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
