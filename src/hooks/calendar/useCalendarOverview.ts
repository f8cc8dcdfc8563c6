import { useAtomValue } from 'jotai';

import { calendarAccessAtom, syncFailureAtom } from '@/atoms/calendar';
import { useRead } from '@/hooks/useRead';
import type { Household } from '@/rules/calendar/shownEvents';
import { getStaleReason, needsAttention } from '@/rules/calendar/status';
import { hasAnniversaries } from '@/storage/anniversaries/anniversaries';
import { getHeldEvents, getQueuedEvents } from '@/storage/calendar/events';
import { getHousehold } from '@/storage/calendar/people';
import type { Db } from '@/storage/schema';
import { countOf } from '@/utils/words';

type Stored = Household & {
  hasAnniversaries: boolean;
  heldCount: number;
  waitingCount: number;
  stuck: { id: string; title: string }[];
};

export type CalendarOverview = Stored & { summary: string; failure: string | null };

async function getStored(db: Db): Promise<Stored> {
  const queued = await getQueuedEvents(db);
  const stuck = queued.filter(needsAttention).map(({ id, title }) => ({ id, title }));
  return {
    ...(await getHousehold(db)),
    hasAnniversaries: await hasAnniversaries(db),
    heldCount: (await getHeldEvents(db)).length,
    waitingCount: queued.length - stuck.length,
    stuck
  };
}

export function useCalendarOverview(): CalendarOverview | undefined {
  const stored = useRead(getStored);
  const access = useAtomValue(calendarAccessAtom);
  const failure = useAtomValue(syncFailureAtom);
  if (!stored) return undefined;

  function getSummary({ calendars, stuck, waitingCount }: Stored): string {
    const chosen = calendars.filter(({ shown }) => shown);
    if (stuck.length) return 'Needs attention';
    if (waitingCount) return `${countOf(waitingCount, 'change')} waiting`;
    if (!chosen.length) return 'On this phone only';
    if (!access) return '';
    return access !== 'granted' || failure || chosen.some(getStaleReason)
      ? 'May be out of date'
      : 'Up to date';
  }

  return { ...stored, failure, summary: getSummary(stored) };
}
