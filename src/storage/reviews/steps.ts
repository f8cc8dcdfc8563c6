import { Refusal } from '@/lib/errors';
import { type Review, type StepKey, wheelAreaSchema } from '@/lib/records/reviews';
import { listReviewedHabits } from '@/rules/reviews/habitChoices';
import { isStepDone } from '@/rules/reviews/periods';
import { getAllHabits } from '@/storage/planner/habits';
import type { Db } from '@/storage/schema';

import { getGoalsToReview } from './goals';
import { updateReview } from './reviews';
import { getWheel } from './wheel';

function markStep({ steps }: Review, key: StepKey, done: boolean): Review['steps'] {
  return steps.map((step) => (step.key === key ? { ...step, done } : step));
}

/** What the review must remember, so that the step reads the same when goals and habits change. */
async function recordStep(
  db: Db,
  review: Review,
  step: StepKey,
  today: string
): Promise<Partial<Review>> {
  if (step === 'goals') return { goalsAsLeft: await getGoalsToReview(db, review.id, today) };
  if (step !== 'habits') return {};
  const habits = listReviewedHabits(review, await getAllHabits(db));
  return {
    habitChoices: habits.map(({ id, name, choice = 'keep' }) => ({ habitId: id, choice, name }))
  };
}

export async function finishStep(db: Db, id: string, step: StepKey, today: string): Promise<void> {
  if (step === 'wheel') {
    const wheel = await getWheel(db, id);
    const unscored = wheelAreaSchema.options.filter((area) => !wheel[area]);
    if (unscored.length)
      throw new Refusal(`Give each area a score first. Still open: ${unscored.join(', ')}.`);
  }
  await updateReview(db, id, async (review) =>
    isStepDone(review, step)
      ? {}
      : { ...(await recordStep(db, review, step, today)), steps: markStep(review, step, true) }
  );
}

export function reopenStep(db: Db, id: string, step: StepKey): Promise<void> {
  return updateReview(db, id, (review) => ({
    steps: markStep(review, step, false),
    goalsAsLeft: step === 'goals' ? null : review.goalsAsLeft
  }));
}
