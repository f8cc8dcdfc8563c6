import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import type { DateRange } from '@/lib/records/fields';
import { useSync } from '@/providers/SyncProvider';
import { afterPaint } from '@/utils/afterPaint';

/** Syncs after the paint: in full when the screen comes into view, and then as its range moves. */
export function useSyncedRange(range?: DateRange): void {
  const sync = useSync();
  const hasSynced = useRef(false);
  const { from, to } = range ?? {};

  useFocusEffect(useCallback(() => () => void (hasSynced.current = false), []));
  useFocusEffect(
    useCallback(
      () =>
        afterPaint(() => {
          const shown = from && to ? { from, to } : undefined;
          void (shown && hasSynced.current ? sync.view(shown) : sync.run(shown));
          hasSynced.current = true;
        }),
      [sync, from, to]
    )
  );
}
