import { useEffect, useEffectEvent, useRef } from 'react';

import { useInstantValue } from '@/hooks/useInstantValue';
import { useNotices } from '@/hooks/useWrite';
import type { CalendarRow } from '@/lib/records/calendar';
import { useSync } from '@/providers/SyncProvider';
import { updateCalendar } from '@/storage/calendar/calendars';

/** A calendar that is shown again is read at once, since family may have changed it meanwhile. */
export function useCalendarShown({
  id,
  title,
  shown
}: CalendarRow): [boolean, (isShown: boolean) => void] {
  const sync = useSync();
  const notices = useNotices();
  const wasShown = useRef(shown);

  const handleStored = useEffectEvent(() => {
    if (shown) void sync.run();
    else notices.show(`${title} is hidden here. Nothing in it was deleted.`);
  });
  useEffect(() => {
    if (shown !== wasShown.current) handleStored();
    wasShown.current = shown;
  }, [shown]);

  return useInstantValue(shown, (db, isShown) => updateCalendar(db, id, { shown: isShown }));
}
