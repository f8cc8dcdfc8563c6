import { useAtomValue } from 'jotai';

import { isSmallHoursAtom } from '@/atoms/clock';
import { useToday } from '@/hooks/useToday';
import { addDays } from '@/utils/dates';

/** The day that the user is still living: until 04:00 that is yesterday. */
export function useJournalDay(): string {
  const today = useToday();
  return useAtomValue(isSmallHoursAtom) ? addDays(today, -1) : today;
}
