import type { DeviceEvent } from '@/lib/deviceTypes';
import type { EventPersonRow } from '@/lib/records/calendar';
import { getRealChanges } from '@/utils/changes';
import { groupBy } from '@/utils/lists';

type Anchor = Omit<EventPersonRow, 'id' | 'personId' | 'personIds'>;

export type AssignmentChange = { id: string; changes: Partial<Anchor> };

/** How an assignment names its event: by id while that holds, and else by title and start. */
export function getAnchor({
  id,
  seriesId,
  calendarId,
  title,
  when
}: Pick<DeviceEvent, 'id' | 'calendarId' | 'seriesId' | 'title' | 'when'>): Anchor {
  return {
    deviceEventId: seriesId ?? id,
    deviceCalendarId: calendarId,
    title,
    start: seriesId ? null : when.start,
    linked: true
  };
}

export function getTitleKey({ deviceCalendarId, start, title }: Anchor): string {
  return `${deviceCalendarId} ${start} ${title}`;
}

/** Keeps the people given to other people's events attached as those events change. */
export function planAssignments(
  assignments: EventPersonRow[],
  events: DeviceEvent[]
): AssignmentChange[] {
  if (!assignments.length) return [];
  const anchors = events.filter(({ isChanged }) => !isChanged).map(getAnchor);
  const byId = groupBy(anchors, ({ deviceEventId }) => deviceEventId);
  const taken = new Set(
    assignments.filter(({ linked }) => linked).map(({ deviceEventId }) => deviceEventId)
  );
  const byTitle = groupBy(anchors, getTitleKey);

  return assignments.flatMap((assignment) => {
    const live = assignment.linked ? byId.get(assignment.deviceEventId) : undefined;
    // A series that is merely out of view must not be handed to another of the same name.
    const mayRelink = !live && (!assignment.linked || assignment.start !== null);
    const anchor = mayRelink
      ? byTitle.get(getTitleKey(assignment))?.find(({ deviceEventId }) => !taken.has(deviceEventId))
      : (live?.find(({ title }) => title === assignment.title) ?? live?.[0]);
    if (anchor) taken.add(anchor.deviceEventId);
    const changes = anchor && getRealChanges<Anchor>(assignment, anchor);
    return changes ? { id: assignment.id, changes } : [];
  });
}
