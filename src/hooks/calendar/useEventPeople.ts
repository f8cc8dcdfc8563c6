import { useInstantValue } from '@/hooks/useInstantValue';
import type { OpenedEvent } from '@/rules/calendar/openedEvent';
import { editEvent } from '@/storage/calendar/eventEdits';
import { getOpenedEvent } from '@/storage/calendar/visibleEvents';

/** Whose a view-only event is. Each tap is saved. */
export function useEventPeople({ event, form }: OpenedEvent): [string[], (ids: string[]) => void] {
  return useInstantValue(form.personIds, async (db, personIds) => {
    const latest = await getOpenedEvent(db, event.id);
    if (latest) await editEvent(db, latest, { ...latest.form, personIds });
  });
}
