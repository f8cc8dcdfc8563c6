import type { Db } from './schema';

type OrderedTable = 'habits' | 'prompts';

export async function saveOrder(db: Db, table: OrderedTable, ids: string[]): Promise<void> {
  for (const [order, id] of ids.entries()) {
    await db.updateTable(table).set({ order }).where('id', '=', id).execute();
  }
}
