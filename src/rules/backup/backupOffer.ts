import { getDaysBetween } from '@/utils/dates';

type BackupHistory = {
  /** When a backup was saved, or the offer of one was put off. */
  settledOn: (string | null)[];
  firstUsedOn: string | null;
  /** The earliest days that hold writing, in order. */
  firstWrittenOn: string[];
};

export const FIRST_OFFER_DAYS = 7;
const LATER_OFFER_DAYS = 30;

/** A date after today was noted under a wrong clock, and is left out. */
export function getLatestDate(dates: (string | null)[], today: string): string | null {
  return (
    dates
      .filter((date) => date !== null && date <= today)
      .sort()
      .at(-1) ?? null
  );
}

export function isBackupDue(
  { settledOn, firstUsedOn, firstWrittenOn }: BackupHistory,
  today: string
): boolean {
  const daysSince = (date?: string | null): number => (date ? getDaysBetween(date, today) : 0);
  const lastSettledOn = getLatestDate(settledOn, today);
  if (lastSettledOn) return daysSince(lastSettledOn) >= LATER_OFFER_DAYS;
  return (
    firstWrittenOn.length >= FIRST_OFFER_DAYS ||
    daysSince(firstWrittenOn[0]) >= FIRST_OFFER_DAYS ||
    // Someone who only plans has something to lose too.
    daysSince(firstUsedOn) >= LATER_OFFER_DAYS
  );
}
