import { useRead } from '@/hooks/useRead';
import { type DayAnniversary, getAnnouncedOn } from '@/rules/anniversaries/yearlyDates';
import { getAnniversaries } from '@/storage/anniversaries/anniversaries';

export function useDayAnniversaries(date: string): DayAnniversary[] | undefined {
  const anniversaries = useRead(getAnniversaries);
  return anniversaries && getAnnouncedOn(anniversaries, date);
}
