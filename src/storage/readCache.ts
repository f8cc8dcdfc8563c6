import { notifyManager, type Query, QueryClient, type QueryKey } from '@tanstack/react-query';

import { afterPaint } from '@/utils/afterPaint';
import { createGathering } from '@/utils/gathering';

import type { Database } from './database';
import type { Db } from './schema';
import { recordTablesInto } from './tablesRead';

/** Declared at a module's top level, because the function itself names its answers in the cache. */
export type Read<Args extends unknown[], Data> = (db: Db, ...args: Args) => Promise<Data>;

type ReadQuery<Data> = {
  queryKey: QueryKey;
  queryFn: () => Promise<Data>;
  meta: { tables: Set<string> };
};

export type ReadCache = {
  client: QueryClient;
  getQuery: <Args extends unknown[], Data>(read: Read<Args, Data>, args: Args) => ReadQuery<Data>;
  /** Reads again whatever is in view and out of date. */
  catchUp: () => Promise<void>;
  /** Runs the work once no read is under way and the answers are drawn. Answers with the way to call it off. */
  whenDrawn: (work: () => void) => () => void;
};

/** How many answers that no screen uses are kept. Reads without arguments are always kept. */
export const MAX_UNUSED_ANSWERS = 120;

// The library's own choice, a timer, would hold an answer back until after the next frame.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

function createClient(): QueryClient {
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: Infinity,
        retry: false,
        refetchOnWindowFocus: false
      },
      mutations: { networkMode: 'always', gcTime: 0 }
    }
  });
  const queries = client.getQueryCache();
  const unused = new Set<Query>();
  queries.subscribe(({ type, query }) => {
    unused.delete(query);
    if (type !== 'removed' && query.queryKey.length > 1 && !query.getObserversCount())
      unused.add(query);
    const [oldest] = unused;
    if (oldest && unused.size > MAX_UNUSED_ANSWERS) queries.remove(oldest);
  });
  return client;
}

/** The one cache in front of a database. A write outdates every answer that read its tables. */
export function createReadCache(db: Database): ReadCache {
  const client = createClient();
  const readers = new WeakMap<object, { id: number; tables: Set<string>; db: Db }>();
  // A screen's many reads then draw it once, and not once each.
  const together = createGathering();
  const waiting = new Set<() => void>();
  let readerCount = 0;

  db.written.subscribe((written) => {
    const names = [...written];
    const predicate = ({ meta }: Query): boolean =>
      names.some((name) => (meta?.tables as Set<string>).has(name));
    // A read under way may have seen some of its rows before this write.
    void client.cancelQueries({ predicate });
    void client.invalidateQueries({ predicate });
  });

  db.replaced.subscribe(() => {
    client.removeQueries({ predicate: (query) => !query.getObserversCount() });
    void client.resetQueries();
  });

  async function runWaiting(): Promise<void> {
    do {
      const reading = client.getQueryCache().findAll({ fetchStatus: 'fetching' });
      await Promise.allSettled(reading.map(({ promise }) => promise));
      await new Promise<void>((resolve) => afterPaint(resolve));
    } while (waiting.size && client.isFetching());
    const due = [...waiting];
    waiting.clear();
    due.forEach((work) => work());
  }

  return {
    client,
    getQuery(read, args) {
      let reader = readers.get(read);
      if (!reader) {
        const tables = new Set<string>();
        reader = { id: ++readerCount, tables, db: db.withPlugin(recordTablesInto(tables)) };
        readers.set(read, reader);
      }
      const { id, tables, db: watched } = reader;
      return {
        queryKey: [id, ...args],
        queryFn: () => together(read(watched, ...args)),
        meta: { tables }
      };
    },
    catchUp: () =>
      client.refetchQueries(
        { predicate: (query) => query.state.isInvalidated && query.isActive() },
        { cancelRefetch: false }
      ),
    whenDrawn(work) {
      waiting.add(work);
      if (waiting.size === 1) void runWaiting();
      return () => void waiting.delete(work);
    }
  };
}
