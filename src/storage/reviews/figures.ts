import { sql } from 'kysely';

import type { DateRange } from '@/lib/records/fields';
import type { Habit } from '@/lib/records/planner';
import {
  countDays,
  type Figures,
  type Progress,
  PROGRESS_DAYS,
  type Tally
} from '@/rules/reviews/figures';
import type { Db } from '@/storage/schema';
import { addDays, getLocalDate } from '@/utils/dates';

type Days = Tally & { joinedDates: string | null };

// One joined value crosses from the database far faster than a row for each day.
const DAYS = [
  sql<number>`count(distinct date)`.as('count'),
  sql<string | null>`min(date)`.as('firstDate'),
  sql<string | null>`group_concat(distinct date)`.as('joinedDates')
] as const;

function getJournalDays(db: Db, { from, to }: DateRange): Promise<Days> {
  return db
    .selectFrom('journalEntries')
    .select(DAYS)
    .where((row) => row.between('date', from, to))
    .executeTakeFirstOrThrow();
}

function getHabitDays(db: Db, { from, to }: DateRange): Promise<(Habit & Days)[]> {
  return db
    .selectFrom('habits')
    .leftJoin('habitChecks', (join) =>
      join
        .onRef('habitId', '=', 'id')
        .on((row) => row.between('date', from, to))
        .on('done', '=', true)
    )
    .selectAll('habits')
    .select(DAYS)
    .groupBy('id')
    .orderBy('archived')
    .orderBy('order')
    .execute();
}

export async function getFigures(db: Db, range: DateRange, today: string): Promise<Figures> {
  const { firstUsedAt, tasksDone } = await db
    .selectFrom('settings')
    .select('firstUsedAt')
    .select(
      db
        .selectFrom('tasks')
        .select(db.fn.countAll<number>().as('count'))
        .where((row) => row.between('date', range.from, range.to))
        .where('done', '=', true)
        .as('tasksDone')
    )
    .executeTakeFirstOrThrow();
  const firstUsed = firstUsedAt ? getLocalDate(new Date(firstUsedAt)) : today;
  // A first use that lies ahead was dated by a wrong clock.
  const begun = firstUsed <= today ? firstUsed : today;
  const journal = countDays(range, begun, await getJournalDays(db, range));
  const habits = (await getHabitDays(db, range)).flatMap((habit) => {
    const { id, name, archived, createdAt } = habit;
    const { count, days } = countDays(range, getLocalDate(new Date(createdAt)), habit);
    return days && (count || !archived) ? { id, name, count, days } : [];
  });
  return { journal, tasksDone: tasksDone ?? 0, habits };
}

export async function getProgress(db: Db, today: string): Promise<Progress> {
  const range = { from: addDays(today, 1 - PROGRESS_DAYS), to: today };
  const listDays = ({ joinedDates }: Days): string[] => joinedDates?.split(',') ?? [];
  return {
    journalDates: listDays(await getJournalDays(db, range)),
    habits: (await getHabitDays(db, range)).map((habit) => {
      const { id, name, archived } = habit;
      return { id, name, archived, dates: listDays(habit) };
    })
  };
}
