import { Refusal } from '@/lib/errors';
import { isoDate } from '@/lib/records/fields';
import type { Task } from '@/lib/records/planner';
import { moveOccurrence } from '@/rules/planner/occurrenceEdits';
import { getMissedRange, listMissed, listUnfinished } from '@/rules/planner/unfinished';
import type { Db } from '@/storage/schema';

import { getOrderEnds, savePlaces } from './taskOrder';
import { getSeriesParts } from './tasks';
import { changeSeries, type Undo } from './taskSeries';
import { getTaskWeek, getUnfinishedOneOffs } from './taskWeek';

export type Move = { date: string; moved: Task[]; skipped: Task[]; undo: Undo };

/** One-off tasks go to the end of the day. An occurrence keeps the place of its series. */
export async function moveTasks(db: Db, tasks: Task[], date: string): Promise<Move> {
  if (!isoDate.safeParse(date).success)
    throw new Refusal('The planner covers the years 1600 to 2999. Choose a day in one of them.');

  const oneOffs = tasks.filter(({ seriesId }) => !seriesId);
  const { last } = await getOrderEnds(db);
  await savePlaces(
    db,
    oneOffs.map((task, index) => ({ ...task, date, order: last + index }))
  );

  const moved = [...oneOffs];
  const skipped: Task[] = [];
  const steps: Undo[] = [(later) => savePlaces(later, oneOffs)];
  for (const shown of tasks.filter(({ seriesId }) => seriesId)) {
    const { stored, undo } = await changeSeries(
      db,
      shown,
      (series, task) => moveOccurrence(series, task, date),
      date
    );
    (stored ? moved : skipped).push(shown);
    steps.unshift(undo);
  }

  async function undo(later: Db): Promise<void> {
    for (const step of steps) await step(later);
  }
  return { date, moved, skipped, undo };
}

export async function moveUnfinishedTasks(db: Db, today: string): Promise<Move> {
  const parts = await getSeriesParts(db, getMissedRange(today));
  const { tasks } = await getTaskWeek(db, { from: today, to: today }, today);
  const missed = listMissed({ parts, tasks }, today);
  return moveTasks(db, listUnfinished(missed, await getUnfinishedOneOffs(db, today), today), today);
}
