import { useConfirm } from '@/hooks/useAsk';
import { useDatabase } from '@/providers/DatabaseProvider';
import { getCarrierWarning } from '@/rules/reviews/goals';
import { getActiveGoals } from '@/storage/reviews/goals';

/** Answers whether to go on and archive the habit. It asks only when the habit carries a goal. */
export function useGoalWarning(): (habit: { id: string; name: string }) => Promise<boolean> {
  const db = useDatabase();
  const confirm = useConfirm();
  return async ({ id, name }) => {
    const warning = getCarrierWarning(await getActiveGoals(db), id);
    return !warning || confirm(`Archive “${name}”?`, warning, 'Archive');
  };
}
