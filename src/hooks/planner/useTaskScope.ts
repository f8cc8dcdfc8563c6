import { useAsk } from '@/hooks/useAsk';
import type { SeriesScope, Task } from '@/lib/records/planner';

type AskScope = (
  task: Task,
  verb: 'Change' | 'Delete',
  scopes?: SeriesScope[]
) => Promise<SeriesScope | undefined>;

const SCOPE_LABELS = { this: 'This occurrence', future: 'This and future occurrences' };
const BOTH: SeriesScope[] = ['this', 'future'];

/** Asks how much of a series is meant. Undefined means that the user backed out. */
export function useTaskScope(): AskScope {
  const ask = useAsk();
  return async (task, verb, scopes = BOTH) => {
    if (!task.seriesId) return 'this';
    const isDestructive = verb === 'Delete';
    return ask<SeriesScope>({
      title: `${verb} a repeating task`,
      options: scopes.map((value) => ({ value, label: SCOPE_LABELS[value], isDestructive }))
    });
  };
}
