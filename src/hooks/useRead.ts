import { NavigationContext } from '@react-navigation/native';
import { keepPreviousData, useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useContext, useEffect, useEffectEvent, useId, useState } from 'react';

import { region } from '@/device/region';
import type { DateRange } from '@/lib/records/fields';
import { useDatabase, useReadCache } from '@/providers/DatabaseProvider';
import type { Read } from '@/storage/readCache';
import { addDays, getWeekStart } from '@/utils/dates';

/** Undefined stands for "not read yet", so a read answers null for "nothing there". */
type Answer = NonNullable<unknown> | null;

/** A covered screen keeps what it has, and catches up when it is shown again. */
function useIsWanted(): (query: { state: { data: unknown } }) => boolean {
  const screen = useContext(NavigationContext);
  return ({ state }) => state.data === undefined || (screen?.isFocused() ?? true);
}

function getAnswer<Data>(result: UseQueryResult<Data>): Data | undefined {
  if (result.error && !result.isFetching) throw result.error;
  return result.data;
}

function useCachedRead<Args extends unknown[], Data extends Answer>(
  read: Read<Args, Data>,
  args: Args,
  keepsPrevious: boolean
): Data | undefined {
  return getAnswer(
    useQuery({
      ...useReadCache().getQuery(read, args),
      enabled: useIsWanted(),
      placeholderData: keepsPrevious ? keepPreviousData : undefined
    })
  );
}

/** Answers from the cache, and again whenever a table that it read is written. */
export function useRead<Args extends unknown[], Data extends Answer>(
  read: Read<Args, Data>,
  ...args: Args
): Data | undefined {
  return useCachedRead(read, args, false);
}

/** Like `useRead`, but when the arguments change, the last answer stays until the next is in. */
export function useSteadyRead<Args extends unknown[], Data extends Answer>(
  read: Read<Args, Data>,
  ...args: Args
): Data | undefined {
  return useCachedRead(read, args, true);
}

/** One `useRead` for each list of arguments. */
export function useReads<Args extends unknown[], Data extends Answer>(
  read: Read<Args, Data>,
  ...argLists: NoInfer<Args>[]
): (Data | undefined)[] {
  const { getQuery } = useReadCache();
  const enabled = useIsWanted();
  const queries = argLists.map((args) => ({ ...getQuery(read, args), enabled }));
  const answers = (useQueries({ queries }) as UseQueryResult<Data>[]).map(getAnswer);
  // The library's `combine` would keep the list's identity too, but by comparing every row.
  const [kept, setKept] = useState(answers);
  if (kept.length === answers.length && kept.every((each, at) => each === answers[at])) return kept;
  setKept(answers);
  return answers;
}

/** Fills the cache, after the paint, with what the user is likely to turn to next. */
export function useReadAhead<Args extends unknown[], Data extends Answer>(
  read: Read<Args, Data>,
  ...argLists: NoInfer<Args>[]
): void {
  const { client, getQuery, whenDrawn } = useReadCache();
  const key = JSON.stringify(argLists);
  const readAhead = useEffectEvent(() => {
    // A failure shows when the answer is needed.
    for (const args of argLists) client.query(getQuery(read, args)).catch(() => undefined);
  });
  useEffect(() => whenDrawn(() => readAhead()), [key, whenDrawn]);
}

function getWeek(date: string): DateRange {
  const from = getWeekStart(date, region.firstWeekday);
  return { from, to: addDays(from, 6) };
}

/** Reads the week that holds the date, and then the weeks on either side. */
export function useWeekRead<Rest extends unknown[], Data extends Answer>(
  read: Read<[DateRange, ...Rest], Data>,
  date: string,
  ...rest: Rest
): Data | undefined {
  const getArgs = (days: number): [DateRange, ...Rest] => [getWeek(addDays(date, days)), ...rest];
  const week = useRead(read, ...getArgs(0));
  useReadAhead(read, ...(week === undefined ? [] : [7, -7]).map(getArgs));
  return week;
}

/**
 * Reads once, for an editor that must not change under the user's hands. It starts at once from
 * an answer that `useRead` holds, if that is up to date.
 */
export function useSnapshot<Args extends unknown[], Data extends Answer>(
  read: Read<Args, Data>,
  ...args: Args
): Data | undefined {
  const db = useDatabase();
  const { client, getQuery } = useReadCache();
  const { data, error } = useQuery<Data>({
    queryKey: [useId(), ...args],
    queryFn: () => read(db, ...args),
    meta: { tables: new Set() },
    gcTime: 0,
    initialData() {
      const cached = client.getQueryState<Data>(getQuery(read, args).queryKey);
      return cached?.isInvalidated || db.userWrites.size ? undefined : cached?.data;
    }
  });
  if (error) throw error;
  return data;
}
