import { useMutation } from '@tanstack/react-query';

import { useReadCache } from '@/providers/DatabaseProvider';
import { isSecondTap } from '@/rules/secondTap';
import type { Db } from '@/storage/schema';

import { useAction } from './useWrite';

/** Shows a tapped value at once, and falls back to the stored one if the write fails. */
export function useInstantValue<Value>(
  stored: Value,
  save: (db: Db, value: Value) => Promise<unknown>
): [Value, (value: Value) => void] {
  const act = useAction();
  const { catchUp } = useReadCache();
  const tap = useMutation({
    mutationFn: (value: Value) => act((db) => save(db, value)).then(catchUp)
  });
  return [tap.isPending ? tap.variables : stored, (value) => !isSecondTap() && tap.mutate(value)];
}
