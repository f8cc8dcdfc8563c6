import { useState } from 'react';

import { useSync } from '@/providers/SyncProvider';

export function useRefresh(): { isRefreshing: boolean; refresh: () => void } {
  const sync = useSync();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refresh(): void {
    setIsRefreshing(true);
    void sync.run().then(() => setIsRefreshing(false));
  }

  return { isRefreshing, refresh };
}
