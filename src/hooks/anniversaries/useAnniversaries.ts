import { useRead, useSnapshot } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import type { Anniversary } from '@/lib/records/anniversaries';
import { type DatedAnniversary, getNextDate } from '@/rules/anniversaries/yearlyDates';
import { getAnniversaries } from '@/storage/anniversaries/anniversaries';
import { compareText } from '@/utils/lists';

/** Each with its next date, soonest first. */
export function useAnniversaries(): DatedAnniversary[] | undefined {
  const today = useToday();
  const anniversaries = useRead(getAnniversaries);
  return anniversaries
    ?.map((anniversary) => ({ anniversary, date: getNextDate(anniversary, today) }))
    .sort((a, b) => compareText(a.date, b.date));
}

/** Null for a new one. */
export function useOpenedAnniversary(id?: string): Anniversary | null | undefined {
  const anniversaries = useSnapshot(getAnniversaries);
  return anniversaries && (anniversaries.find((each) => each.id === id) ?? null);
}
