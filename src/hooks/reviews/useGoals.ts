import { useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import type { Goal, Review } from '@/lib/records/reviews';
import { isStepDone } from '@/rules/reviews/periods';
import { getActiveGoals, getGoalsToReview, getPastGoals } from '@/storage/reviews/goals';

export function useActiveGoals(): Goal[] | undefined {
  return useRead(getActiveGoals);
}

export function usePastGoals(): Goal[] | undefined {
  return useRead(getPastGoals);
}

/** The goals that a review set, and those that it carried over from earlier ones. */
export function useReviewGoals(review: Review): { own: Goal[]; carried: Goal[] } {
  const current = useRead(getGoalsToReview, review.id, useToday()) ?? [];
  const isOwn = ({ reviewId }: Goal): boolean => reviewId === review.id;
  // The first release kept no record of a finished step, so only its own goals are known.
  const goals = isStepDone(review, 'goals')
    ? (review.goalsAsLeft ?? current.filter(isOwn))
    : current;
  return { own: goals.filter(isOwn), carried: goals.filter((goal) => !isOwn(goal)) };
}
