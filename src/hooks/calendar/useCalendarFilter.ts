import { setPreference } from '@/device/preferences';
import { usePreference } from '@/hooks/usePreference';
import { useRead } from '@/hooks/useRead';
import { type Filter, listFilters } from '@/rules/calendar/eventFilter';
import { getAnniversaries } from '@/storage/anniversaries/anniversaries';

import { useHousehold } from './useHousehold';

type CalendarFilter = { filters: Filter[]; chosen: string[]; choose: (ids: string[]) => void };

function choose(ids: string[]): void {
  setPreference('shownCalendarFilters', ids);
}

export function useCalendarFilter(): CalendarFilter {
  const household = useHousehold();
  const hasAnniversaries = !!useRead(getAnniversaries)?.length;
  const stored = usePreference('shownCalendarFilters');
  const filters = household ? listFilters(household, hasAnniversaries) : [];
  // A deleted person has no chip left with which to switch their filter off.
  const chosen = stored.filter((id) => filters.some((filter) => filter.id === id));
  return { filters, chosen, choose };
}
