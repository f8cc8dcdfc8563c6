import { usePreference } from '@/hooks/usePreference';
import { useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { getSettings } from '@/storage/settings';
import { getDaysBetween, getLocalDate } from '@/utils/dates';

type LastBackup = { date: string | null; isOverdue: boolean };

const NUDGE_AFTER_DAYS = 30;

/** A file cannot hold the date of its own export, so the one that was restored counts too. */
export function useLastBackup(): LastBackup | undefined {
  const today = useToday();
  const restoredAt = usePreference('restoredBackupAt');
  const settings = useRead(getSettings);
  if (!settings) return undefined;

  const toDate = (at: string | null): string[] => (at ? [getLocalDate(new Date(at))] : []);
  const date = [settings.backupLastAt, restoredAt].flatMap(toDate).sort().at(-1) ?? null;
  const since = date ?? toDate(settings.firstUsedAt)[0] ?? today;
  return { date, isOverdue: getDaysBetween(since, today) >= NUDGE_AFTER_DAYS };
}
