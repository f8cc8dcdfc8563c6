import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import type { DateRange } from '@/lib/records/fields';
import { useSync } from '@/providers/SyncProvider';

/** Syncs whenever the screen comes into view, and whenever the range that it shows changes. */
export function useSyncedRange(range?: DateRange): void {
  const sync = useSync();
  const { from, to } = range ?? {};
  useFocusEffect(
    useCallback(() => void sync.run(from && to ? { from, to } : undefined), [sync, from, to])
  );
}
