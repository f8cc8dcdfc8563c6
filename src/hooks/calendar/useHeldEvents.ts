import { useRead } from '@/hooks/useRead';
import { useAction, useNotices } from '@/hooks/useWrite';
import type { CalendarRow } from '@/lib/records/calendar';
import { useSync } from '@/providers/SyncProvider';
import { isUsable } from '@/rules/calendar/eventForm';
import { getHeldEvents, publishHeldEvents } from '@/storage/calendar/waitingChanges';
import { countOf } from '@/utils/words';

import { useHousehold } from './useHousehold';

export type HeldEvent = Awaited<ReturnType<typeof getHeldEvents>>[number];

type HeldEvents = {
  held: HeldEvent[];
  usable: CalendarRow[];
  /** With no calendar they are kept on this phone. Answers whether that was stored. */
  publish: (events: HeldEvent[], calendar: CalendarRow | null) => Promise<boolean>;
};

/** The events that were made while no calendar could take them. */
export function useHeldEvents(): HeldEvents | undefined {
  const sync = useSync();
  const act = useAction();
  const notices = useNotices();
  const held = useRead(getHeldEvents);
  const household = useHousehold();
  if (!held || !household) return undefined;

  function publish(events: HeldEvent[], calendar: CalendarRow | null): Promise<boolean> {
    const ids = events.map(({ id }) => id);
    const count = countOf(ids.length, 'event');
    return act(
      (db) => publishHeldEvents(db, ids, calendar),
      () => {
        notices.show(
          calendar ? `Adding ${count} to ${calendar.title}.` : `Kept ${count} on this phone.`
        );
        void sync.run();
      }
    );
  }

  return { held, usable: household.calendars.filter(isUsable), publish };
}
