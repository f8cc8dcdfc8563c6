import { shiftItem } from '@/utils/lists';

import type { Db } from './schema';

type OrderedTable = 'habits' | 'prompts';

export async function saveOrder(db: Db, table: OrderedTable, ids: string[]): Promise<void> {
  for (const [order, id] of ids.entries()) {
    await db.updateTable(table).set({ order }).where('id', '=', id).execute();
  }
}

export function shiftRow(
  db: Db,
  table: OrderedTable,
  rows: { id: string }[],
  id: string,
  by: -1 | 1
): Promise<void> {
  const ids = rows.map((row) => row.id);
  return saveOrder(db, table, shiftItem(ids, id, by));
}
