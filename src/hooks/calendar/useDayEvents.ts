import { useAtomValue } from 'jotai';

import { zoneAtom } from '@/atoms/clock';
import { useRead } from '@/hooks/useRead';
import type { ShownEvent } from '@/rules/calendar/shownEvents';
import { getHousehold } from '@/storage/calendar/people';
import { getShownEvents } from '@/storage/calendar/visibleEvents';
import type { Db } from '@/storage/schema';

async function getEvents(db: Db, date: string, _zone: string): Promise<ShownEvent[]> {
  return getShownEvents(db, { from: date, to: date }, await getHousehold(db));
}

export function useDayEvents(date: string): ShownEvent[] | undefined {
  return useRead(getEvents, date, useAtomValue(zoneAtom));
}
