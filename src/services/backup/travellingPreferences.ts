import { getPreference, setPreference } from '@/device/preferences';
import type { Backup } from '@/lib/records/backup';
import type { SnapshotExtras } from '@/storage/backup/snapshot';

export function getSnapshotExtras(now: Date): SnapshotExtras {
  return { now, settings: { dictationTipDismissed: getPreference('dictationTipDismissed') } };
}

/** Forgets the preferences that spoke of the data that has been replaced. */
export function resetPreferences(): void {
  setPreference('shownCalendarFilters', []);
  setPreference('lastCalendarId', null);
  setPreference('restoredBackupAt', null);
}

export function adoptPreferences({ source, exportedAt, tables }: Backup): void {
  const [settings] = tables.settings.batches.flatMap((read) => read());
  resetPreferences();
  setPreference('dictationTipDismissed', !!settings?.dictationTipDismissed);
  // A file cannot say that it was itself saved, but having been imported proves it.
  if (source === 'file') setPreference('restoredBackupAt', exportedAt);
}
