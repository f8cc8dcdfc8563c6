import { useRead } from '@/hooks/useRead';
import type { DatedAnniversary } from '@/rules/anniversaries/yearlyDates';
import { getAnnouncedOn } from '@/storage/anniversaries/anniversaries';

export function useDayAnniversaries(date: string): DatedAnniversary[] | undefined {
  return useRead(getAnnouncedOn, date);
}
