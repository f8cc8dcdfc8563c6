import { useSyncExternalStore } from 'react';

import { useDrafts } from '@/providers/DatabaseProvider';

type SaveStatus = { isWaiting: boolean; failure: string | null; onRetry: () => void };

/** How the saving of one draft is going. Without a key, `failure` is that of any draft. */
export function useSaveStatus(draftKey?: string): SaveStatus {
  const { subscribe, get, getFailure, saveAll } = useDrafts();
  return {
    isWaiting: useSyncExternalStore(subscribe, () => !!draftKey && get(draftKey) !== undefined),
    failure: useSyncExternalStore(subscribe, () => getFailure(draftKey)),
    onRetry: () => void saveAll()
  };
}
