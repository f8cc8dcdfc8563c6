import { useState } from 'react';

import { useRead, useSteadyRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import type { Goal, ReviewOutline } from '@/lib/records/reviews';
import type { Progress } from '@/rules/reviews/figures';
import { isOpen } from '@/rules/reviews/periods';
import { countGoals } from '@/storage/reviews/goals';
import { getLatestReviews } from '@/storage/reviews/reviews';

import { useProgress } from './useFigures';
import { useActiveGoals } from './useGoals';

export type ReviewsOverview = {
  /** Takes the goals that are added between reviews. */
  latest: ReviewOutline | undefined;
  open: ReviewOutline[];
  past: ReviewOutline[];
  progress: Progress;
  goals: Goal[];
  goalCounts: Partial<Record<Goal['status'], number>>;
  readOlder: () => void;
};

const PAGE_SIZE = 12;

export function useReviewsOverview(): ReviewsOverview | undefined {
  const [pastCount, setPastCount] = useState(PAGE_SIZE);
  const reviews = useSteadyRead(getLatestReviews, useToday(), pastCount);
  const progress = useProgress();
  const goals = useActiveGoals();
  const goalCounts = useRead(countGoals);
  if (!reviews || !progress || !goals || !goalCounts) return undefined;

  const past = reviews.filter((review) => !isOpen(review));
  return {
    latest: reviews[0],
    open: reviews.filter(isOpen),
    past,
    progress,
    goals,
    goalCounts,
    readOlder: () => setPastCount(Math.max(pastCount, past.length * 2))
  };
}
