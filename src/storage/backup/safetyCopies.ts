import { sql } from 'kysely';

import type { SafetyCopy } from '@/lib/records/backup';
import type { Db } from '@/storage/schema';
import { insertRows, rowid } from '@/storage/sqlParts';

import { getCounts } from './contents';
import { type SnapshotExtras, writeSnapshot } from './snapshot';

export async function createSafetyCopy(db: Db, extras: SnapshotExtras): Promise<void> {
  const { id: copyId } = await db
    .insertInto('safetyCopies')
    .values({ madeAt: extras.now.toISOString(), countsJson: JSON.stringify(await getCounts(db)) })
    .returning('id')
    .executeTakeFirstOrThrow();
  await writeSnapshot(db, extras, (json) => insertRows(db, 'safetyCopyParts', [{ copyId, json }]));
}

/** The last one made comes first, whatever the clock said. */
export async function getSafetyCopies(db: Db): Promise<SafetyCopy[]> {
  const rows = await db.selectFrom('safetyCopies').selectAll().orderBy('id', 'desc').execute();
  return rows.map(({ countsJson, ...copy }) => ({ ...copy, counts: JSON.parse(countsJson) }));
}

/** The copy as a backup file. It is read part by part, so that it is in memory only once. */
export async function getSafetyCopyBytes(db: Db, id: number): Promise<Uint8Array> {
  const parts = await db
    .selectFrom('safetyCopyParts')
    .select([rowid.as('part'), sql<number>`octet_length(json)`.as('size')])
    .where('copyId', '=', id)
    .orderBy(rowid)
    .execute();
  const bytes = new Uint8Array(parts.reduce((sum, { size }) => sum + size, 0));
  let filled = 0;
  for (const { part, size } of parts) {
    const { json } = await db
      .selectFrom('safetyCopyParts')
      .select('json')
      .where(rowid, '=', part)
      .executeTakeFirstOrThrow();
    bytes.set(new TextEncoder().encode(json), filled);
    filled += size;
  }
  return bytes;
}

export async function deleteSafetyCopy(db: Db, id: number): Promise<void> {
  await db.deleteFrom('safetyCopies').where('id', '=', id).execute();
}
