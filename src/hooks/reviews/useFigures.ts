import { useSteadyRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import type { Figures, Progress } from '@/rules/reviews/figures';
import { getReviewedRange, type ReviewPeriod } from '@/rules/reviews/periods';
import { getFigures, getProgress } from '@/storage/reviews/figures';

/** The figures of the period that the review looks back on. */
export function useFigures(review: ReviewPeriod): Figures | undefined {
  return useSteadyRead(getFigures, getReviewedRange(review), useToday());
}

export function useProgress(): Progress | undefined {
  return useSteadyRead(getProgress, useToday());
}
