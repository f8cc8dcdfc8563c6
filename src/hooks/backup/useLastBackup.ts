import { setPreference } from '@/device/preferences';
import { usePreference } from '@/hooks/usePreference';
import { useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { getLatestDate, isBackupDue } from '@/rules/backup/backupOffer';
import { isSecondTap } from '@/rules/secondTap';
import { getFirstWrittenDates } from '@/storage/backup/contents';
import { getSettings } from '@/storage/settings';
import { getLocalDate } from '@/utils/dates';

/** A backup that exists has no date if it was made under a wrong clock. */
type LastBackup = { exists: boolean; date: string | null };

type BackupOffer = { isDue: boolean; onDismiss: () => void };

function toDate(instant: string | null): string | null {
  return instant && getLocalDate(new Date(instant));
}

/** The later of the last backup that was saved and the one that was imported. */
export function useLastBackup(): LastBackup | undefined {
  const today = useToday();
  const restoredAt = usePreference('restoredBackupAt');
  const settings = useRead(getSettings);
  if (!settings) return undefined;

  const dates = [settings.backupLastAt, restoredAt].map(toDate);
  return { exists: dates.some(Boolean), date: getLatestDate(dates, today) };
}

export function useBackupOffer(): BackupOffer {
  const today = useToday();
  const last = useLastBackup();
  const dismissedOn = usePreference('backupOfferDismissedOn');
  const firstUsedOn = toDate(useRead(getSettings)?.firstUsedAt ?? null);
  const firstWrittenOn = useRead(getFirstWrittenDates);
  return {
    isDue:
      !!last &&
      !!firstWrittenOn &&
      isBackupDue({ settledOn: [last.date, dismissedOn], firstUsedOn, firstWrittenOn }, today),
    onDismiss() {
      if (!isSecondTap()) setPreference('backupOfferDismissedOn', today);
    }
  };
}
