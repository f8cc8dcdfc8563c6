import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';

import { getErrorMessage } from '@/lib/errors';
import type { Backup } from '@/lib/records/backup';
import type { OnProgress } from '@/rules/backup/parseBackup';
import { openCurrentDatabase, openNextDatabase } from '@/services/backup/databaseFiles';
import { createDrafts, type Drafts } from '@/services/drafts';
import { type Database, showsDamage } from '@/storage/database';
import { createReadCache, type ReadCache } from '@/storage/readCache';

type DatabaseProviderProps = {
  children: ReactNode;
  renderFailure: (failure: DatabaseFailure) => ReactNode;
};

type RecoveryStage =
  | { kind: 'unopened'; cause: string }
  | { kind: 'damaged'; chosen: Backup | null }
  | { kind: 'restored' };

export type DatabaseFailure = {
  stage: RecoveryStage;
  /** Whether the file opened, so that what is undamaged can still be used. */
  isOpen: boolean;
  /** Goes on to the app, opening the file again if it did not open. */
  onContinue: () => void;
  onSetAside: (backup: Backup | null, onProgress: OnProgress) => Promise<void>;
};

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

function toOpened(db: Database): Opened {
  return { db, cache: createReadCache(db), drafts: createDrafts() };
}

function toStage(error: unknown): RecoveryStage {
  return showsDamage(error)
    ? { kind: 'damaged', chosen: null }
    : { kind: 'unopened', cause: getErrorMessage(error) };
}

export default function DatabaseProvider({
  children,
  renderFailure
}: DatabaseProviderProps): ReactNode {
  const [opened, setOpened] = useState<Opened | null>(null);
  const [stage, setStage] = useState<RecoveryStage | null>(null);
  const [toleratesDamage, setToleratesDamage] = useState(false);

  const needsOpening = !opened && !stage;

  useEffect(() => {
    if (!needsOpening) return;
    openCurrentDatabase().then(
      (db) => setOpened(toOpened(db)),
      (error) => setStage(toStage(error))
    );
  }, [needsOpening]);

  useEffect(
    () =>
      opened?.db.damaged.subscribe((chosen) => {
        if (chosen) setStage({ kind: 'damaged', chosen });
        else if (!toleratesDamage) setStage((current) => current ?? { kind: 'damaged', chosen });
      }),
    [opened, toleratesDamage]
  );

  function handleContinue(): void {
    setToleratesDamage(!!opened && stage?.kind === 'damaged');
    setStage(null);
  }

  async function handleSetAside(backup: Backup | null, onProgress: OnProgress): Promise<void> {
    setOpened(toOpened(await openNextDatabase(backup, new Date(), onProgress)));
    setToleratesDamage(false);
    setStage(backup && { kind: 'restored' });
    // A damaged file may fail even to close, and nothing depends on it any more.
    await opened?.db.destroy().catch(() => undefined);
  }

  const recovery =
    stage &&
    renderFailure({
      stage,
      isOpen: !!opened,
      onContinue: handleContinue,
      onSetAside: handleSetAside
    });
  if (!opened) return recovery;
  return (
    <DatabaseContext value={opened}>
      <QueryClientProvider client={opened.cache.client}>
        {stage ? recovery : children}
      </QueryClientProvider>
    </DatabaseContext>
  );
}
