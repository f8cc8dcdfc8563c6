import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDatabase } from '@/providers/DatabaseProvider';
import { putDraft, saveDrafts } from '@/services/drafts';
import { beginWork } from '@/storage/database';
import type { Db } from '@/storage/schema';

/** The one autosave behind every long-text screen. Call the result with each new value. */
export function useAutosave<Value>(
  draftKey: string,
  save: (db: Db, value: Value) => Promise<unknown>
): (value: Value) => void {
  const db = useDatabase();
  const screen = useNavigation();

  useEffect(() => {
    const stopWatching = screen.addListener('blur', () => void saveDrafts());
    return () => {
      stopWatching();
      void saveDrafts();
    };
  }, [screen]);

  return (value) => {
    const write = beginWork(db);
    putDraft(draftKey, value, () => write((transaction) => save(transaction, value)));
  };
}
