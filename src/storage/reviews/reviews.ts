import { sql } from 'kysely';

import { generateId } from '@/device/ids';
import { Refusal } from '@/lib/errors';
import type { DateRange } from '@/lib/records/fields';
import { type Review, type ReviewOutline, reviewSchema, type StepKey } from '@/lib/records/reviews';
import { foldReview } from '@/rules/reviews/answers';
import { comparePeriods, type ReviewPeriod } from '@/rules/reviews/periods';
import { generateSteps, getStepWeek, isStepDone } from '@/rules/reviews/periods';
import { getDayPattern } from '@/storage/planner/days';
import type { Db } from '@/storage/schema';
import { getRealChanges } from '@/utils/changes';

const COLUMNS = reviewSchema.keyof().options;
const OUTLINE = ['id', 'period', 'periodKey', 'status', 'setAside', 'steps'] as const;
const IS_OPEN = sql<boolean>`(status in ('scheduled', 'in_progress') and setAside = 0)`;

/** Does nothing when the period has its review already. */
export async function createReview(db: Db, period: ReviewPeriod): Promise<void> {
  const review = reviewSchema.parse({
    id: generateId(),
    ...period,
    status: 'scheduled',
    steps: generateSteps(period, await getDayPattern(db, getStepWeek(period))),
    wentWell: '',
    improve: ''
  });
  const date = getStepWeek(period).from;
  await db
    .insertInto('reviews')
    .orIgnore()
    .values({ ...review, date, folded: '' })
    .execute();
}

export async function getReview(db: Db, periodKey: string): Promise<Review | null> {
  const found = db.selectFrom('reviews').select(COLUMNS).where('periodKey', '=', periodKey);
  return (await found.executeTakeFirst()) ?? null;
}

export function getReviewPeriods(db: Db): Promise<ReviewPeriod[]> {
  return db.selectFrom('reviews').select(['period', 'periodKey']).orderBy('date').execute();
}

/** Every open review, and those whose steps fall in a month of the range. Oldest first. */
export async function getReviewsAround(db: Db, { from, to }: DateRange): Promise<ReviewOutline[]> {
  const reviews = await db
    .selectFrom('reviews')
    .select(OUTLINE)
    .where((row) => row.or([IS_OPEN, row.between('date', `${from.slice(0, 7)}-01`, to)]))
    .execute();
  return reviews.sort(comparePeriods);
}

/** Every open review that has started, and the latest of the others. Newest first. */
export function getLatestReviews(
  db: Db,
  today: string,
  pastCount: number
): Promise<ReviewOutline[]> {
  const started = db.selectFrom('reviews').where('date', '<=', today).orderBy('date', 'desc');
  const past = started
    .select('id')
    .where(({ not }) => not(IS_OPEN))
    .limit(pastCount);
  return started
    .select(OUTLINE)
    .where((row) => row.or([IS_OPEN, row('id', 'in', past)]))
    .execute();
}

/** Any change by the user means that the review has begun. It is done when its steps are. */
export async function updateReview(
  db: Db,
  id: string,
  getChanges: (review: Review) => Partial<Review> | Promise<Partial<Review>>
): Promise<void> {
  const stored = await db
    .selectFrom('reviews')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const review = reviewSchema.parse({ ...stored, ...(await getChanges(stored)) });
  const status = review.steps.every(({ done }) => done) ? 'done' : 'in_progress';
  const changes = getRealChanges(stored, { ...review, status, folded: foldReview(review) });
  if (changes) await db.updateTable('reviews').set(changes).where('id', '=', id).execute();
}

/** Marks the review as begun, and refuses if the step is finished. */
export function beginStep(db: Db, id: string, step: StepKey): Promise<void> {
  return updateReview(db, id, (review) => {
    if (isStepDone(review, step)) throw new Refusal('This step is done. Reopen it to change it.');
    return {};
  });
}

/** Unlike a change by the user, this leaves the review's status alone. */
export async function moveSteps(db: Db, id: string, steps: Review['steps']): Promise<void> {
  await db.updateTable('reviews').set({ steps }).where('id', '=', id).execute();
}

/** Reviews that were never begun are deleted. The others are set aside, with all that they hold. */
export async function retireReviewsBefore(db: Db, date: string): Promise<void> {
  const referred = sql<string>`(select reviewId from goals union select reviewId from wheelScores
    union select reviewId from tasks where reviewId is not null)`;
  await db
    .deleteFrom('reviews')
    .where('date', '<', date)
    .where(({ and }) => and({ status: 'scheduled', folded: '' }))
    .where('id', 'not in', referred)
    .execute();
  await db
    .updateTable('reviews')
    .set({ setAside: true })
    .where('date', '<', date)
    .where(IS_OPEN)
    .execute();
}
