import { useEffect, useEffectEvent } from 'react';

import { useRead, useSnapshot } from '@/hooks/useRead';
import { useNotices } from '@/hooks/useWrite';
import { getErrorMessage } from '@/lib/errors';
import { useSync } from '@/providers/SyncProvider';
import type { OpenedEvent } from '@/rules/calendar/openedEvent';
import type { Household, ShownEvent } from '@/rules/calendar/shownEvents';
import { getHousehold } from '@/storage/calendar/people';
import { getOpenedEvent } from '@/storage/calendar/visibleEvents';

/** The event as it was when its sheet opened. */
export function useEventSnapshot(id: string): OpenedEvent | null | undefined {
  return useSnapshot(getOpenedEvent, id);
}

export function useHouseholdSnapshot(): Household | undefined {
  return useSnapshot(getHousehold);
}

/** The event as it is now, or null once it has gone. */
export function useLiveEvent(opened: OpenedEvent): OpenedEvent | null {
  const sync = useSync();
  const { id } = opened.event;
  const live = useRead(getOpenedEvent, id);
  // Android lists events without their alerts.
  const readAlerts = useEffectEvent(() => opened.isOnPhone && sync.readAlerts(opened.event));
  useEffect(() => void readAlerts(), [id]);
  return live === undefined ? opened : live;
}

/** Opens an event in the phone's own calendar. The app refreshes on return. */
export function useHandOver(): (event: ShownEvent) => void {
  const sync = useSync();
  const notices = useNotices();
  return (event) =>
    void sync.openInCalendar(event).catch((error) => notices.show(getErrorMessage(error)));
}
