import type { DateRange } from '@/lib/records/fields';
import { addDays, listDates } from '@/utils/dates';

type JournalSoFar = {
  firstEntryDate: string | null;
  writtenDates: string[];
  dismissedUpTo: string | null;
};

/** Further back than a week, a day is hard to recall and the offer would become a chore. */
const DAYS_OFFERED = 7;

export function getCatchUpRange(today: string): DateRange {
  return { from: addDays(today, -DAYS_OFFERED), to: addDays(today, -1) };
}

/** The last week's days with no entry, oldest first. Days before the first entry were not missed. */
export function getMissedDays(
  today: string,
  { firstEntryDate, writtenDates, dismissedUpTo }: JournalSoFar
): string[] {
  if (!firstEntryDate) return [];
  // A dismissal that lies ahead was made under a wrong clock.
  const dismissed = dismissedUpTo && dismissedUpTo <= today ? dismissedUpTo : '';
  return listDates(getCatchUpRange(today).from, DAYS_OFFERED).filter(
    (date) => date > firstEntryDate && date > dismissed && !writtenDates.includes(date)
  );
}
