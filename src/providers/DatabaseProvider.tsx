import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';

import { prepareStore, storeName } from '@/device/store';
import { getErrorMessage } from '@/lib/errors';
import { openDatabase } from '@/storage/database';
import type { Db } from '@/storage/schema';

type DatabaseProviderProps = {
  children: ReactNode;
  renderFailure: (cause: string, onRetry: () => void) => ReactNode;
};

const DatabaseContext = createContext<Db | null>(null);

export function useDatabase(): Db {
  const db = useContext(DatabaseContext);
  if (!db) throw new Error('useDatabase needs a DatabaseProvider above it.');
  return db;
}

export default function DatabaseProvider({
  children,
  renderFailure
}: DatabaseProviderProps): ReactNode {
  const [db, setDb] = useState<Db | null>(null);
  const [failure, setFailure] = useState<string | null>(null);

  useEffect(() => {
    if (failure) return;
    prepareStore()
      .then(() => openDatabase(`${storeName}.db`))
      .then(setDb, (error) => setFailure(getErrorMessage(error)));
  }, [failure]);

  if (failure) return renderFailure(failure, () => setFailure(null));
  return db && <DatabaseContext value={db}>{children}</DatabaseContext>;
}
