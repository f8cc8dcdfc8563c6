import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { Refusal } from '@/lib/errors';
import { useDatabase, useDrafts } from '@/providers/DatabaseProvider';
import { beginWork } from '@/storage/database';
import type { Db } from '@/storage/schema';

/**
 * The one autosave behind every long-text screen. Call the result with each new value. Where `save`
 * stores only part of a value, `explainLeftOut` says why, and the value goes on waiting.
 */
export function useAutosave<Value>(
  draftKey: string,
  save: (db: Db, value: Value) => Promise<unknown>,
  explainLeftOut?: (value: Value) => string | null
): (value: Value) => void {
  const db = useDatabase();
  const drafts = useDrafts();
  const screen = useNavigation();

  useEffect(() => {
    const stopWatching = screen.addListener('blur', () => void drafts.saveAll());
    return () => {
      stopWatching();
      void drafts.saveAll();
    };
  }, [screen, drafts]);

  return (value) => {
    const write = beginWork(db);
    drafts.put(draftKey, value, async () => {
      await write((transaction) => save(transaction, value));
      const reason = explainLeftOut?.(value);
      if (reason) throw new Refusal(reason);
    });
  };
}
