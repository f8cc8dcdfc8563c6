import { useEffect } from 'react';

import { guardClosing } from '@/device/closeGuard';
import { onForeground, onLeaving } from '@/device/lifecycle';
import { hasDrafts, saveDrafts } from '@/services/drafts';
import { hasWritesUnderWay } from '@/services/writesUnderWay';

/** Saves pending text as the app leaves, and retries what failed when it comes back. */
export default function DraftKeeper(): null {
  useEffect(() => onLeaving(saveDrafts), []);
  useEffect(() => onForeground(saveDrafts), []);
  useEffect(
    () =>
      guardClosing(() => {
        void saveDrafts();
        return hasDrafts() || hasWritesUnderWay();
      }),
    []
  );
  return null;
}
