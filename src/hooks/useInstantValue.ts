import { useState } from 'react';

import type { Db } from '@/storage/schema';

import { useAction } from './useWrite';

/** Shows a tapped value at once, and falls back to the stored one if the write fails. */
export function useInstantValue<Value>(
  stored: Value,
  save: (db: Db, value: Value) => Promise<unknown>
): [Value, (value: Value) => void] {
  const act = useAction();
  const [tapped, setTapped] = useState<{ value: Value; isSaved: boolean } | null>(null);
  const [lastStored, setLastStored] = useState(stored);

  if (lastStored !== stored) setLastStored(stored);
  if (tapped?.isSaved && (tapped.value === stored || lastStored !== stored)) setTapped(null);

  async function handleChange(value: Value): Promise<void> {
    const tap = { value, isSaved: false };
    setTapped(tap);
    const isSaved = await act((db) => save(db, value));
    setTapped((latest) => (latest !== tap ? latest : isSaved ? { value, isSaved } : null));
  }

  return [tapped ? tapped.value : stored, (value) => void handleChange(value)];
}
