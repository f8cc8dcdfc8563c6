import { useAtomValue } from 'jotai';

import { zoneAtom } from '@/atoms/clock';
import { usePreference } from '@/hooks/usePreference';
import { useSteadyRead } from '@/hooks/useRead';
import type { CalendarRow } from '@/lib/records/calendar';
import type { DateRange } from '@/lib/records/fields';
import type { DatedAnniversary } from '@/rules/anniversaries/yearlyDates';
import type { ShownEvent } from '@/rules/calendar/shownEvents';
import { getDatedAnniversaries } from '@/storage/anniversaries/anniversaries';
import { getHousehold } from '@/storage/calendar/people';
import { getShownEvents } from '@/storage/calendar/visibleEvents';
import type { Db } from '@/storage/schema';

export type CalendarItems = {
  range: DateRange;
  events: ShownEvent[];
  anniversaries: DatedAnniversary[];
  calendars: CalendarRow[];
};

export const OTHERS_FILTER = 'others';
export const ANNIVERSARIES_FILTER = 'anniversaries';

async function getItems(
  db: Db,
  range: DateRange,
  hidden: string[],
  _zone: string
): Promise<CalendarItems> {
  const household = await getHousehold(db);
  const events = await getShownEvents(db, range, household);
  return {
    range,
    // With nobody in the family there is no filter on screen, so none applies.
    events: events.filter(
      ({ person }) => !household.people.length || !hidden.includes(person?.id ?? OTHERS_FILTER)
    ),
    anniversaries: hidden.includes(ANNIVERSARIES_FILTER)
      ? []
      : await getDatedAnniversaries(db, range),
    calendars: household.calendars
  };
}

/** What the Calendar tab shows for a range, after the filter. */
export function useCalendarItems(range: DateRange): CalendarItems | undefined {
  return useSteadyRead(
    getItems,
    range,
    usePreference('hiddenCalendarFilters'),
    useAtomValue(zoneAtom)
  );
}
