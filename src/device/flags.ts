import { createMMKV } from 'react-native-mmkv';

import { storeName } from './store';

/** Small preferences only. Records live in SQLite. */
type Flags = {
  dictationTipDismissed: boolean;
  hiddenCalendarFilters: string[];
  lastCalendarId: string | null;
  restoredBackupAt: string | null;
};

export type FlagName = keyof Flags;
export type FlagValue<Name extends FlagName> = Flags[Name];

const DEFAULTS: Flags = {
  dictationTipDismissed: false,
  hiddenCalendarFilters: [],
  lastCalendarId: null,
  restoredBackupAt: null
};

const store = createMMKV({ id: `${storeName}-flags` });

export function getFlagValue<Name extends FlagName>(name: Name): Flags[Name] {
  const json = store.getString(name);
  return json ? JSON.parse(json) : DEFAULTS[name];
}

export function setFlagValue<Name extends FlagName>(name: Name, value: Flags[Name]): void {
  store.set(name, JSON.stringify(value));
}

export function subscribeToFlags(listener: () => void): () => void {
  const subscription = store.addOnValueChangedListener(listener);
  return () => subscription.remove();
}
