import { useRead } from '@/hooks/useRead';
import type { Goal } from '@/lib/records/reviews';
import { getActiveGoals } from '@/storage/reviews/goals';

export function useActiveGoals(): Goal[] | undefined {
  return useRead(getActiveGoals);
}
