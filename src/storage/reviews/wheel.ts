import { type WheelArea, wheelScoreSchema } from '@/lib/records/reviews';
import { comparePeriods, type ReviewPeriod } from '@/rules/reviews/periods';
import type { Db } from '@/storage/schema';
import { fromIncoming } from '@/storage/sqlParts';

export type Wheel = Partial<Record<WheelArea, number>>;

export async function setWheelScore(
  db: Db,
  reviewId: string,
  area: WheelArea,
  score: number
): Promise<void> {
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

/** The latest wheel that was scored before this period. */
export async function getEarlierWheel(db: Db, period: ReviewPeriod): Promise<Wheel | null> {
  const scored = await db
    .selectFrom('reviews')
    .select(['id', 'period', 'periodKey'])
    .where('id', 'in', db.selectFrom('wheelScores').select('reviewId'))
    .execute();
  const latest = scored
    .filter((review) => comparePeriods(review, period) < 0)
    .sort(comparePeriods)
    .at(-1);
  return latest ? getWheel(db, latest.id) : null;
}
