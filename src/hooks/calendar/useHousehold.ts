import { useRead } from '@/hooks/useRead';
import type { Household } from '@/rules/calendar/shownEvents';
import { getHousehold } from '@/storage/calendar/people';

export function useHousehold(): Household | undefined {
  return useRead(getHousehold);
}
