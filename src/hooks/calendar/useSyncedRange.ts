import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import type { DateRange } from '@/lib/records/fields';
import { useReadCache } from '@/providers/DatabaseProvider';
import { useSync } from '@/providers/SyncProvider';

/** Syncs after the paint: in full when the screen comes into view, and then as its range moves. */
export function useSyncedRange(range?: DateRange): void {
  const sync = useSync();
  const { whenDrawn } = useReadCache();
  const hasSynced = useRef(false);
  const { from, to } = range ?? {};

  useFocusEffect(useCallback(() => () => void (hasSynced.current = false), []));
  useFocusEffect(
    useCallback(
      () =>
        whenDrawn(() => {
          const shown = from && to ? { from, to } : undefined;
          void (shown && hasSynced.current ? sync.view(shown) : sync.run(shown));
          hasSynced.current = true;
        }),
      [sync, whenDrawn, from, to]
    )
  );
}
