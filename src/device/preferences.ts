import { createMMKV } from 'react-native-mmkv';

import { storeName } from './store';

/** Small preferences only. Records live in SQLite. */
type Preferences = {
  dictationTipDismissed: boolean;
  shownCalendarFilters: string[];
  calendarFolded: boolean;
  /** Half-typed quick tasks by date, kept here because this store writes at once. */
  quickTaskDrafts: Record<string, string>;
  /** A damaged database stays where it is, and the app moves on to the next number. */
  databaseNumber: number;
  backupOfferDismissedOn: string | null;
  catchUpDismissedUpTo: string | null;
  exactAlarmsAsked: boolean;
  lastCalendarId: string | null;
  restoredBackupAt: string | null;
};

export type PreferenceName = keyof Preferences;
export type PreferenceValue<Name extends PreferenceName> = Preferences[Name];

const DEFAULTS: Preferences = {
  dictationTipDismissed: false,
  shownCalendarFilters: [],
  calendarFolded: false,
  quickTaskDrafts: {},
  databaseNumber: 1,
  backupOfferDismissedOn: null,
  catchUpDismissedUpTo: null,
  exactAlarmsAsked: false,
  lastCalendarId: null,
  restoredBackupAt: null
};

const store = createMMKV({ id: `${storeName}-flags` });

export function getPreference<Name extends PreferenceName>(name: Name): Preferences[Name] {
  const json = store.getString(name);
  return json ? JSON.parse(json) : DEFAULTS[name];
}

export function setPreference<Name extends PreferenceName>(
  name: Name,
  value: Preferences[Name]
): void {
  store.set(name, JSON.stringify(value));
}

export function subscribeToPreferences(listener: () => void): () => void {
  const subscription = store.addOnValueChangedListener(listener);
  return () => subscription.remove();
}
