import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';

import { prepareStore, storeName } from '@/device/store';
import { getErrorMessage } from '@/lib/errors';
import { createDrafts, type Drafts } from '@/services/drafts';
import { type Database, openDatabase } from '@/storage/database';
import { createReadCache, type ReadCache } from '@/storage/readCache';

type DatabaseProviderProps = {
  children: ReactNode;
  renderFailure: (failure: OpeningFailure) => ReactNode;
};

export type OpeningFailure = { cause: string; onRetry: () => void };

/** A database, and what lives exactly as long as it does. */
type Opened = { db: Database; cache: ReadCache; drafts: Drafts };

const DatabaseContext = createContext<Opened | null>(null);

function useOpened(): Opened {
  const opened = useContext(DatabaseContext);
  if (!opened) throw new Error('This needs a DatabaseProvider above it.');
  return opened;
}

export function useDatabase(): Database {
  return useOpened().db;
}

export function useReadCache(): ReadCache {
  return useOpened().cache;
}

export function useDrafts(): Drafts {
  return useOpened().drafts;
}

async function open(): Promise<Opened> {
  await prepareStore();
  const db = await openDatabase(`${storeName}.db`);
  return { db, cache: createReadCache(db), drafts: createDrafts() };
}

export default function DatabaseProvider({
  children,
  renderFailure
}: DatabaseProviderProps): ReactNode {
  const [opened, setOpened] = useState<Opened | null>(null);
  const [cause, setCause] = useState<string | null>(null);

  useEffect(() => {
    if (!cause) open().then(setOpened, (error) => setCause(getErrorMessage(error)));
  }, [cause]);

  if (cause) return renderFailure({ cause, onRetry: () => setCause(null) });
  return (
    opened && (
      <DatabaseContext value={opened}>
        <QueryClientProvider client={opened.cache.client}>{children}</QueryClientProvider>
      </DatabaseContext>
    )
  );
}
