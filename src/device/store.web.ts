import { Refusal } from '@/lib/errors';

import { simulation } from './simulated/tabChoice';

// After a reload, the page before it may take a moment to let go.
const LOCK_PATIENCE_MS = 1500;

let holdsLock = false;

export const storeName: string = simulation ? `simulated-${simulation.name}` : 'journal';

/** The browser's SQLite serves one tab. The first takes a lock for as long as it lives. */
export function prepareStore(): Promise<void> {
  if (holdsLock) return Promise.resolve();
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('database', { signal: AbortSignal.timeout(LOCK_PATIENCE_MS) }, () => {
        holdsLock = true;
        resolve();
        return new Promise(() => undefined);
      })
      .catch(() =>
        reject(new Refusal('The app is already open in another tab. Use that one, or close it.'))
      );
  });
}
