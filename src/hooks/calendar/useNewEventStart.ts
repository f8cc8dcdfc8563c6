import { useAtomValue } from 'jotai';

import { calendarAccessAtom } from '@/atoms/calendar';
import { usePreference } from '@/hooks/usePreference';
import { generateEventForm, getDefaultCalendarId, isUsable } from '@/rules/calendar/eventForm';
import { mayHaveAccess } from '@/rules/calendar/status';

import type { EventStart } from './useEventSubject';
import { useHouseholdSnapshot } from './useOpenedEvent';

export function useNewEventStart(date: string): EventStart | undefined {
  const household = useHouseholdSnapshot();
  const lastUsedId = usePreference('lastCalendarId');
  const hasAccess = mayHaveAccess(useAtomValue(calendarAccessAtom));
  if (!household) return undefined;
  const calendarId =
    hasAccess && household.calendars.some(isUsable)
      ? getDefaultCalendarId(household.calendars, undefined, lastUsedId)
      : null;
  return { opened: null, initial: generateEventForm(date, calendarId), household };
}
