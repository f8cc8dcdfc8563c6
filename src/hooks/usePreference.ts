import { useMemo, useSyncExternalStore } from 'react';

import {
  getPreference,
  type PreferenceName,
  type PreferenceValue,
  subscribeToPreferences
} from '@/device/preferences';

export function usePreference<Name extends PreferenceName>(name: Name): PreferenceValue<Name> {
  const json = useSyncExternalStore(subscribeToPreferences, () =>
    JSON.stringify(getPreference(name))
  );
  return useMemo(() => JSON.parse(json), [json]);
}
