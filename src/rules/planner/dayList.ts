import type { FreeWriteOutline } from '@/lib/records/journal';
import type { Task } from '@/lib/records/planner';
import { getRowTime, isChipOn } from '@/rules/calendar/eventDay';
import type { ShownEvent } from '@/rules/calendar/shownEvents';
import type { DayReview } from '@/rules/reviews/daySteps';
import { compareText } from '@/utils/lists';

export type PlanRow =
  { kind: 'event'; key: string; event: ShownEvent } | { kind: 'task'; key: string; task: Task };

export type DayRow =
  | PlanRow
  | { kind: 'unfinished'; key: string; count: number; titles: string[]; isOpen: boolean }
  | { kind: 'earlier'; key: string; task: Task }
  | { kind: 'moveAll'; key: string }
  | { kind: 'review'; key: string; review: DayReview }
  | { kind: 'freeWrite'; key: string; session: FreeWriteOutline };

export type UnfinishedSummary = { count: number; titles: string[] };

/** Events and timed tasks by time, then the other tasks in the order given. */
export function mergeDay(events: ShownEvent[], tasks: Task[], date: string): PlanRow[] {
  const getTime = (row: PlanRow): string =>
    row.kind === 'event' ? getRowTime(row.event, date) : (row.task.time ?? '');
  const rows: PlanRow[] = [
    ...events
      .filter((event) => !isChipOn(event, date))
      .map((event): PlanRow => ({ kind: 'event', key: `event:${event.id}`, event })),
    ...tasks.map((task): PlanRow => ({ kind: 'task', key: `task:${task.id}`, task }))
  ];
  return [
    ...rows.filter(getTime).sort((a, b) => compareText(getTime(a), getTime(b))),
    ...rows.filter((row) => !getTime(row))
  ];
}

/** The "Unfinished earlier" group. Its tasks are null while it is folded. */
export function listUnfinishedGroup(
  { count, titles }: UnfinishedSummary,
  tasks: Task[] | null
): DayRow[] {
  if (!count) return [];
  const heading: DayRow = { kind: 'unfinished', key: 'unfinished', count, titles, isOpen: !!tasks };
  if (!tasks?.length) return [heading];
  const moveAll: DayRow = { kind: 'moveAll', key: 'moveAll' };
  const rows = tasks.map((task): DayRow => ({ kind: 'earlier', key: `earlier:${task.id}`, task }));
  return [heading, moveAll, ...rows];
}

export function listWriting(reviews: DayReview[], freeWrites: FreeWriteOutline[]): DayRow[] {
  return [
    ...reviews.map((review): DayRow => ({ kind: 'review', key: `review:${review.id}`, review })),
    ...freeWrites.map((session): DayRow => ({
      kind: 'freeWrite',
      key: `freeWrite:${session.id}`,
      session
    }))
  ];
}

export function isUnderUnfinished({ kind }: DayRow): boolean {
  return kind === 'earlier' || kind === 'moveAll';
}

/** A task with a time takes its place from that. */
export function isDraggable(row: DayRow): boolean {
  return row.kind === 'task' && !row.task.time;
}
