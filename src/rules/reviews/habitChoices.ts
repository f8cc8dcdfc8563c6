import type { Habit } from '@/lib/records/planner';
import type { HabitChoice, Review } from '@/lib/records/reviews';
import { compareText } from '@/utils/lists';

import { isStepDone } from './periods';

export type ReviewedHabit = { id: string; name: string; choice?: HabitChoice };

/** A finished step lists what was decided in it. An open one also lists every active habit. */
export function listReviewedHabits(review: Review, habits: Habit[]): ReviewedHabit[] {
  const isFinished = isStepDone(review, 'habits');
  // By age, so that a row stays where it is when its habit is archived.
  const byAge = [...habits].sort(
    (a, b) => compareText(a.createdAt, b.createdAt) || a.order - b.order
  );
  return byAge.flatMap(({ id, name, archived }) => {
    const made = review.habitChoices.find(({ habitId }) => habitId === id);
    if (isFinished) return made ? { id, name: made.name ?? name, choice: made.choice } : [];
    // A choice no longer stands once the habit has been archived or brought back elsewhere.
    if (made && archived === (made.choice === 'remove' || made.choice === 'replace'))
      return { id, name, choice: made.choice };
    return archived ? [] : { id, name };
  });
}
