import { dequal } from 'dequal';

import { getDuePeriods, hasReturnedFromPast, isFirstUseFalse } from '@/rules/reviews/dueReviews';
import { getPeriodStartingIn, getStepWeek, spreadSteps } from '@/rules/reviews/periods';
import { beginWork, type Database } from '@/storage/database';
import { getDayPattern } from '@/storage/planner/days';
import {
  createReview,
  getReview,
  getReviewPeriods,
  moveSteps,
  retireReviewsBefore
} from '@/storage/reviews/reviews';
import type { Db } from '@/storage/schema';
import { getSettings, updateSettings } from '@/storage/settings';
import { getClampedDate, getLocalDate, toMonthNumber } from '@/utils/dates';

async function startMonth(db: Db, moment: Date): Promise<void> {
  const { firstUsedAt, reviewsCheckedFor } = await getSettings(db);
  const now = toMonthNumber(getLocalDate(moment));
  const months = {
    now,
    lastOpened: reviewsCheckedFor ? toMonthNumber(reviewsCheckedFor) : now - 1,
    firstUsed: firstUsedAt ? toMonthNumber(getLocalDate(new Date(firstUsedAt))) : now
  };
  if (!firstUsedAt || isFirstUseFalse(months)) {
    await updateSettings(db, { firstUsedAt: moment.toISOString() });
    months.firstUsed = now;
  }
  if (firstUsedAt && reviewsCheckedFor && hasReturnedFromPast(months))
    await retireReviewsBefore(db, getClampedDate(months.firstUsed, 1));
  for (const period of getDuePeriods(months, await getReviewPeriods(db)))
    await createReview(db, period);
  await updateSettings(db, { reviewsCheckedFor: getClampedDate(now, 1) });
}

async function followDayTypes(db: Db, periodKey: string, today: string): Promise<void> {
  const review = await getReview(db, periodKey);
  if (!review) return;
  const steps = spreadSteps(review, await getDayPattern(db, getStepWeek(review)), today);
  if (!dequal(steps, review.steps)) await moveSteps(db, review.id, steps);
}

/** Makes the reviews that are due, and keeps a year's steps off days off. Most days it writes nothing. */
export async function catchUp(db: Database, now: Date): Promise<void> {
  const write = beginWork(db);
  const today = getLocalDate(now);
  const { firstUsedAt, reviewsCheckedFor } = await getSettings(db);
  if (!firstUsedAt || reviewsCheckedFor?.slice(0, 7) !== today.slice(0, 7))
    await write((transaction) => startMonth(transaction, now));
  const running = getPeriodStartingIn(toMonthNumber(today));
  if (running.period === 'year' && today <= getStepWeek(running).to)
    await write((transaction) => followDayTypes(transaction, running.periodKey, today));
}
