import { useRead } from '@/hooks/useRead';
import { useAction } from '@/hooks/useWrite';
import { MAX_HABITS } from '@/lib/limits';
import type { HabitChoice, Review } from '@/lib/records/reviews';
import { navigation } from '@/lib/routes';
import { listReviewedHabits, type ReviewedHabit } from '@/rules/reviews/habitChoices';
import { isSecondTap } from '@/rules/secondTap';
import { getAllHabits } from '@/storage/planner/habits';
import { keepHabit, removeHabit } from '@/storage/reviews/habitChoices';

import { useGoalWarning } from './useGoalWarning';

type HabitReview = {
  habits: ReviewedHabit[];
  hasFreeSlot: boolean;
  choose: (habit: ReviewedHabit, choice: HabitChoice) => Promise<void>;
};

export function useHabitReview(review: Review): HabitReview | undefined {
  const act = useAction();
  const mayArchive = useGoalWarning();
  const all = useRead(getAllHabits);

  async function choose(habit: ReviewedHabit, choice: HabitChoice): Promise<void> {
    if (isSecondTap() || choice === habit.choice) return;
    if (choice === 'replace') navigation.navigate('Habit', { id: habit.id, replaceIn: review.id });
    else if (choice === 'keep') await act((db) => keepHabit(db, review.id, habit.id));
    else if (await mayArchive(habit)) await act((db) => removeHabit(db, review.id, habit.id));
  }

  return (
    all && {
      habits: listReviewedHabits(review, all),
      hasFreeSlot: all.filter(({ archived }) => !archived).length < MAX_HABITS,
      choose
    }
  );
}
