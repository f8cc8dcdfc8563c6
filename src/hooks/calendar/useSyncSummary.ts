import { useAtomValue } from 'jotai';

import { calendarAccessAtom, syncFailureAtom } from '@/atoms/calendar';
import { getStaleReason } from '@/rules/calendar/status';
import { countOf } from '@/utils/words';

import { useHousehold } from './useHousehold';
import { useWaitingChanges } from './useWaitingChanges';

/** A few words on how the app stands with the phone's calendars. Null while that is not known. */
export function useSyncSummary(): string | null {
  const household = useHousehold();
  const changes = useWaitingChanges();
  const access = useAtomValue(calendarAccessAtom);
  const failure = useAtomValue(syncFailureAtom);
  if (!household || !changes) return null;

  const chosen = household.calendars.filter(({ shown }) => shown);
  if (changes.some(({ needsAttention }) => needsAttention)) return 'Needs attention';
  if (changes.length) return `${countOf(changes.length, 'change')} waiting`;
  if (!chosen.length) return 'On this phone only';
  if (!access) return null;
  const isStale = access !== 'granted' || failure || chosen.some(getStaleReason);
  return isStale ? 'May be out of date' : 'Up to date';
}
