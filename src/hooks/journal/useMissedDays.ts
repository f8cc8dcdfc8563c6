import { setPreference } from '@/device/preferences';
import { usePreference } from '@/hooks/usePreference';
import { useRead } from '@/hooks/useRead';
import { getCatchUpRange, getMissedDays } from '@/rules/journal/missedDays';
import { getFirstEntryDate, getWrittenSlots } from '@/storage/journal/entries';

import { useJournalDay } from './useJournalDay';

type MissedDays = { dates: string[]; onDismiss: () => void };

export function useMissedDays(): MissedDays {
  const day = useJournalDay();
  const range = getCatchUpRange(day);
  const slots = useRead(getWrittenSlots, range);
  const firstEntryDate = useRead(getFirstEntryDate) ?? null;
  const dismissedUpTo = usePreference('catchUpDismissedUpTo');

  const writtenDates = slots?.map(({ date }) => date);
  return {
    dates: writtenDates ? getMissedDays(day, { firstEntryDate, writtenDates, dismissedUpTo }) : [],
    onDismiss: () => setPreference('catchUpDismissedUpTo', range.to)
  };
}
