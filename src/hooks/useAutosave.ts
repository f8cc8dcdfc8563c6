import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDatabase, useDrafts } from '@/providers/DatabaseProvider';
import { beginWork } from '@/storage/database';
import type { Db } from '@/storage/schema';

/** The one autosave behind every long-text screen. Call the result with each new value. */
export function useAutosave<Value>(
  draftKey: string,
  save: (db: Db, value: Value) => Promise<unknown>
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
    drafts.put(draftKey, value, () => write((transaction) => save(transaction, value)));
  };
}
