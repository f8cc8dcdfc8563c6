import { useMemo, useSyncExternalStore } from 'react';

import { type FlagName, type FlagValue, getFlagValue, subscribeToFlags } from '@/device/flags';

export function useFlag<Name extends FlagName>(name: Name): FlagValue<Name> {
  const json = useSyncExternalStore(subscribeToFlags, () => JSON.stringify(getFlagValue(name)));
  return useMemo(() => JSON.parse(json), [json]);
}
