import { NavigationContext } from '@react-navigation/native';
import { dequal } from 'dequal';
import { useContext, useEffect, useEffectEvent, useState } from 'react';

import { useDatabase } from '@/providers/DatabaseProvider';
import { recordTablesInto, subscribeToWrites } from '@/storage/changes';
import type { Db } from '@/storage/schema';

type Read<Args extends unknown[], Data> = (db: Db, ...args: Args) => Promise<Data>;

function useRead<Args extends unknown[], Data>(
  read: Read<Args, Data>,
  args: Args,
  followsWrites: boolean
): Data | undefined {
  const db = useDatabase();
  const screen = useContext(NavigationContext);
  const [result, setResult] = useState<{ data?: Data; error?: unknown }>({});
  const argsKey = JSON.stringify(args);
  const runRead = useEffectEvent((tracked: Db) => read(tracked, ...args));

  useEffect(() => {
    const tables = new Set<string>();
    const tracked = db.withPlugin(recordTablesInto(tables));
    let [isStale, isReading, isCancelled] = [true, false, false];

    async function refresh(): Promise<void> {
      if (isReading) return;
      isReading = true;
      while (isStale && !isCancelled) {
        isStale = false;
        const next = await runRead(tracked).then(
          (data) => ({ data }),
          (error: unknown) => ({ error })
        );
        if (!isCancelled) setResult((last) => (dequal(last, next) ? last : next));
      }
      isReading = false;
    }

    // A covered screen only notes that it is stale, and catches up when it is shown again.
    const stopFollowing = subscribeToWrites((written) => {
      if (!followsWrites || ![...written].some((table) => tables.has(table))) return;
      isStale = true;
      if (screen?.isFocused() ?? true) void refresh();
    });
    const stopWatchingFocus = screen?.addListener('focus', () => void refresh());
    void refresh();
    return () => {
      isCancelled = true;
      stopFollowing();
      stopWatchingFocus?.();
    };
  }, [db, screen, argsKey, followsWrites]);

  if ('error' in result) throw result.error;
  return result.data;
}

/** Reads again whenever a table that it read is written. Undefined until the first answer. */
export function useLiveQuery<Args extends unknown[], Data>(
  read: Read<Args, Data>,
  ...args: Args
): Data | undefined {
  return useRead(read, args, true);
}

/** Reads once, for an editor that must not change under the user's hands. */
export function useSnapshot<Args extends unknown[], Data>(
  read: Read<Args, Data>,
  ...args: Args
): Data | undefined {
  return useRead(read, args, false);
}
