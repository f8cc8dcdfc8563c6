import { useEffect } from 'react';

import { guardClosing } from '@/device/closeGuard';
import { onForeground, onLeaving } from '@/device/lifecycle';

import { useDatabase, useDrafts } from './DatabaseProvider';

/** Saves pending text as the app leaves, and retries what failed when it comes back. */
export default function DraftKeeper(): null {
  const db = useDatabase();
  const drafts = useDrafts();
  useEffect(() => onLeaving(drafts.saveAll), [drafts]);
  useEffect(() => onForeground(drafts.saveAll), [drafts]);
  useEffect(
    () =>
      guardClosing(() => {
        void drafts.saveAll();
        return drafts.hasAny() || db.userWrites.size > 0;
      }),
    [db, drafts]
  );
  return null;
}
