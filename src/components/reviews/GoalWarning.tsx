import type { ReactNode } from 'react';

import Banner from '@/components/feedback/Banner';
import { useActiveGoals } from '@/hooks/reviews/useGoals';
import { getCarrierWarning } from '@/rules/reviews/goals';

/** Shown before a habit is replaced, if it carries a goal. */
export default function GoalWarning({ habitId }: { habitId: string }): ReactNode {
  const warning = getCarrierWarning(useActiveGoals() ?? [], habitId);
  return warning && <Banner icon="flag-outline" tone="warning" message={warning} />;
}
