import { useAsk } from '@/hooks/useAsk';
import type { SeriesScope, Task } from '@/lib/records/planner';

type AskScope = (
  task: Task,
  verb: 'Change' | 'Delete',
  scopes?: SeriesScope[]
) => Promise<SeriesScope | undefined>;

const SCOPE_LABELS = { this: 'This occurrence', future: 'This and future occurrences' };
const WHY_ONLY = {
  this: 'That date is after the series ends, so only this occurrence can move there.',
  future: 'A change to how it repeats applies from this occurrence on.'
};
const BOTH: SeriesScope[] = ['this', 'future'];

/** Asks how much of a series is meant. Undefined means that the user backed out. */
export function useTaskScope(): AskScope {
  const ask = useAsk();
  return async (task, verb, scopes = BOTH) => {
    if (!task.seriesId) return 'this';
    const [first, second] = scopes;
    const isDestructive = verb === 'Delete';
    return ask<SeriesScope>({
      title: `${verb} a repeating task`,
      message: first && !second ? WHY_ONLY[first] : undefined,
      options: scopes.map((value) => ({ value, label: SCOPE_LABELS[value], isDestructive }))
    });
  };
}
