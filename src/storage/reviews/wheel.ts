import {
  type Wheel,
  type WheelArea,
  wheelAreaSchema,
  wheelScoreSchema
} from '@/lib/records/reviews';
import type { Db } from '@/storage/schema';
import { fromIncoming } from '@/storage/sqlParts';

import { beginStep } from './reviews';

/** With no score, the area goes back to being unscored. */
export async function setWheelScore(
  db: Db,
  reviewId: string,
  area: WheelArea,
  score: number | undefined
): Promise<void> {
  await beginStep(db, reviewId, 'wheel');
  if (score === undefined) {
    await db
      .deleteFrom('wheelScores')
      .where(({ and }) => and({ reviewId, area }))
      .execute();
    return;
  }
  await db
    .insertInto('wheelScores')
    .values(wheelScoreSchema.parse({ reviewId, area, score }))
    .onConflict((clash) => clash.columns(['reviewId', 'area']).doUpdateSet(fromIncoming(['score'])))
    .execute();
}

export async function getWheel(db: Db, reviewId: string): Promise<Wheel> {
  const scores = await db
    .selectFrom('wheelScores')
    .selectAll()
    .where('reviewId', '=', reviewId)
    .execute();
  return Object.fromEntries(scores.map(({ area, score }) => [area, score]));
}

/** The latest wheel before this review's in which every area was scored. */
export async function getEarlierWheel(db: Db, reviewId: string): Promise<Wheel | null> {
  const latest = await db
    .selectFrom('reviews')
    .innerJoin('wheelScores', 'reviewId', 'id')
    .select('id')
    .where('date', '<', db.selectFrom('reviews').select('date').where('id', '=', reviewId))
    .groupBy('id')
    .having(db.fn.countAll(), '=', wheelAreaSchema.options.length)
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest ? getWheel(db, latest.id) : null;
}
