import { dequal } from 'dequal';
import { useState } from 'react';

import { useRead, useWeekRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import type { Task } from '@/lib/records/planner';
import { listTasks } from '@/rules/planner/occurrences';
import { getMissedRange, listMissed, listUnfinished } from '@/rules/planner/unfinished';
import { getSeriesParts } from '@/storage/planner/tasks';
import {
  getTaskWeek,
  getUnfinishedOneOffs,
  UNFINISHED_WITH_WEEK
} from '@/storage/planner/taskWeek';
import type { Db } from '@/storage/schema';

export type UnfinishedSummary = { count: number; titles: string[] };

type Unfinished = { missed: Task[]; stored: Task[]; oneOffCount: number };

const NAMED_COUNT = 3;
const NO_TASKS: Task[] = [];
const NOTHING_UNFINISHED: UnfinishedSummary = { count: 0, titles: [] };

/** Gives an unchanged task the object that it had last time, so that its row is not redrawn. */
function createTaskKeeper(): (tasks: Task[]) => Task[] {
  let known = new Map<string, Task>();
  return (tasks) => {
    const kept = tasks.map((task) => {
      const last = known.get(task.id);
      return last && dequal(last, task) ? last : task;
    });
    known = new Map(kept.map((task) => [task.id, task]));
    return kept;
  };
}

/** Timed tasks by their time, then the rest in the user's order. */
export function useDayTasks(date: string): Task[] | undefined {
  const parts = useWeekRead(getSeriesParts, date);
  const tasks = useWeekRead(getTaskWeek, date, useToday())?.tasks;
  const [keep] = useState(createTaskKeeper);
  return parts && tasks && keep(listTasks({ parts, tasks }, { from: date, to: date }));
}

/** Null on any day but today. It shares its read of the tasks with that day's list. */
function useUnfinished(date: string): Unfinished | null | undefined {
  const today = useToday();
  const parts = useRead(getSeriesParts, getMissedRange(today));
  const week = useWeekRead(getTaskWeek, date, today);
  if (date !== today) return null;
  if (!parts || !week) return undefined;
  const { tasks, unfinishedCount } = week;
  return {
    missed: listMissed({ parts, tasks }, today),
    stored: tasks,
    oneOffCount: unfinishedCount
  };
}

/** What the folded "Unfinished earlier" says on the day that is shown. Only today has any. */
export function useUnfinishedSummary(date: string): UnfinishedSummary | undefined {
  const unfinished = useUnfinished(date);
  if (unfinished === null) return NOTHING_UNFINISHED;
  if (!unfinished) return undefined;
  const { missed, stored, oneOffCount } = unfinished;
  const first = listUnfinished(missed, stored, date).slice(0, NAMED_COUNT);
  return { count: missed.length + oneOffCount, titles: first.map(({ title }) => title) };
}

async function getLongList(db: Db, today: string, isNeeded: boolean): Promise<Task[] | null> {
  return isNeeded ? getUnfinishedOneOffs(db, today) : null;
}

/** The whole of "Unfinished earlier", newest day first. It is empty while the group is folded. */
export function useUnfinishedTasks(isOpen: boolean, shownDate: string): Task[] | undefined {
  const today = useToday();
  const unfinished = useUnfinished(shownDate);
  const isLong = !!unfinished && unfinished.oneOffCount > UNFINISHED_WITH_WEEK;
  const longList = useRead(getLongList, today, isOpen && isLong);
  const [keep] = useState(createTaskKeeper);
  if (!isOpen || unfinished === null) return NO_TASKS;
  // The first rows show at once, and the rest of a long list follows.
  return (
    unfinished && keep(listUnfinished(unfinished.missed, longList ?? unfinished.stored, today))
  );
}
