import { FIRST_DATE, LAST_DATE } from '@/lib/limits';
import type { DateRange } from '@/lib/records/fields';
import type { Task, TaskSeries } from '@/lib/records/planner';
import { addDays } from '@/utils/dates';
import { compareText, groupBy } from '@/utils/lists';

import { getSeriesId, getSlot, listTasks, type TaskRecords } from './occurrences';
import { getLastDueDate, getLater, isDueMoreThanWeekly } from './recurrence';

/** No next occurrence ever replaces a series' last one, so it waits this long. */
const LAST_OCCURRENCE_WAITS_DAYS = 366;

/** Only a series that runs in this range can have a missed occurrence. */
export function getMissedRange(today: string): DateRange {
  return { from: addDays(today, -LAST_OCCURRENCE_WAITS_DAYS), to: LAST_DATE };
}

/** A date that is still ahead came from a wrong clock, and is ignored. */
export function getMissedFrom(
  { missedFrom }: Pick<TaskSeries, 'missedFrom'>,
  today: string
): string {
  return missedFrom && missedFrom <= today ? missedFrom : FIRST_DATE;
}

/** A series' latest occurrence, from the day it is missed until the next is due. */
function findMissed(parts: TaskSeries[], tasks: Task[], today: string): Task | undefined {
  const lastDue = [
    ...parts.map((part) => getLastDueDate(part, today)),
    ...tasks.map(getSlot).filter((slot) => slot <= today)
  ].reduce<string>(getLater, '');
  const latest =
    listTasks({ parts, tasks }, { from: lastDue, to: today }).at(-1) ??
    tasks.find((task) => getSlot(task) === lastDue);
  if (!latest || latest.done || latest.date >= today) return undefined;

  const part = parts.filter(({ startDate }) => startDate <= latest.date).at(-1) ?? parts[0];
  if (!part || isDueMoreThanWeekly(part)) return undefined;
  return latest.date < getMissedFrom(part, today) ? undefined : latest;
}

/** The records must hold each series' last stored rows up to today, by date and by slot. */
export function listMissed({ parts, tasks }: TaskRecords, today: string): Task[] {
  const stored = groupBy(tasks, ({ seriesId }) => seriesId);
  return [...groupBy(parts, getSeriesId)].flatMap(
    ([id, own]) => findMissed(own, stored.get(id) ?? [], today) ?? []
  );
}

/** The missed occurrences and the unticked one-off tasks from before today, newest day first. */
export function listUnfinished(missed: Task[], stored: Task[], today: string): Task[] {
  return stored
    .filter(({ seriesId, done, date }) => !seriesId && !done && date < today)
    .concat(missed)
    .sort((a, b) => compareText(b.date, a.date) || a.order - b.order);
}
