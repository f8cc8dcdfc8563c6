import { generateId } from '@/device/ids';
import { Refusal } from '@/lib/errors';
import type { DateRange } from '@/lib/records/fields';
import {
  type Review,
  type ReviewOutline,
  reviewSchema,
  type StepKey,
  wheelAreaSchema
} from '@/lib/records/reviews';
import {
  comparePeriods,
  generateSteps,
  getNewPeriods,
  getPeriodRange,
  getPeriodStartingIn,
  YEAR_STEP_DAYS
} from '@/rules/reviews/periods';
import { getDayPattern } from '@/storage/planner/days';
import type { Db } from '@/storage/schema';
import { getSettings, updateSettings } from '@/storage/settings';
import { getRealChanges } from '@/utils/changes';
import { addDays, toMonthNumber } from '@/utils/dates';

import { deriveReviewColumns } from './inBackup';
import { getWheel } from './wheel';

export type { ReviewOutline };

const OUTLINE = ['id', 'period', 'periodKey', 'status', 'setAside', 'steps'] as const;

export async function createDueReviews(db: Db, today: string): Promise<void> {
  for (const period of getNewPeriods(today, (await getSettings(db)).reviewsCheckedFor)) {
    const { from } = getPeriodRange(period);
    const steps = generateSteps(
      period,
      await getDayPattern(db, { from, to: addDays(from, YEAR_STEP_DAYS) })
    );
    const review = reviewSchema.parse({
      id: generateId(),
      ...period,
      status: 'scheduled',
      steps,
      wentWell: '',
      improve: ''
    });
    await db
      .insertInto('reviews')
      .orIgnore()
      .values({ ...review, ...deriveReviewColumns(review) })
      .execute();
  }
  await updateSettings(db, { reviewsCheckedFor: `${today.slice(0, 7)}-01` });
}

export async function getReview(db: Db, periodKey: string): Promise<Review | null> {
  return (
    (await db
      .selectFrom('reviews')
      .selectAll()
      .where('periodKey', '=', periodKey)
      .executeTakeFirst()) ?? null
  );
}

export async function getAllReviews(db: Db): Promise<ReviewOutline[]> {
  return (await db.selectFrom('reviews').select(OUTLINE).execute()).sort(comparePeriods);
}

/** Every open review, and those whose steps fall in the range's first or last month. */
export async function getReviewsAround(db: Db, { from, to }: DateRange): Promise<ReviewOutline[]> {
  const keys = [from, to].map((date) => getPeriodStartingIn(toMonthNumber(date)).periodKey);
  const reviews = await db
    .selectFrom('reviews')
    .select(OUTLINE)
    .where((row) =>
      row.or([
        row('status', 'in', ['scheduled', 'in_progress']).and('setAside', '=', false),
        row('periodKey', 'in', keys)
      ])
    )
    .execute();
  return reviews.sort(comparePeriods);
}

/** Any change means that the review has begun. It is done when its steps are. */
export async function updateReview(
  db: Db,
  id: string,
  getChanges: (review: Review) => Partial<Review>
): Promise<void> {
  const stored = await db
    .selectFrom('reviews')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const review = reviewSchema.parse({ ...stored, ...getChanges(stored) });
  const status = review.steps.every(({ done }) => done) ? 'done' : 'in_progress';
  const changes = getRealChanges(stored, { ...review, ...deriveReviewColumns(review), status });
  if (changes) await db.updateTable('reviews').set(changes).where('id', '=', id).execute();
}

export async function setStepDone(db: Db, id: string, key: StepKey, done: boolean): Promise<void> {
  if (key === 'wheel' && done) {
    const wheel = await getWheel(db, id);
    const unscored = wheelAreaSchema.options.filter((area) => !wheel[area]);
    if (unscored.length)
      throw new Refusal(`Give each area a score first. Still open: ${unscored.join(', ')}.`);
  }
  await updateReview(db, id, ({ steps }) => ({
    steps: steps.map((step) => (step.key === key ? { ...step, done } : step))
  }));
}
