import { useDayAnniversaries } from '@/hooks/anniversaries/useDayAnniversaries';
import { useDayEvents } from '@/hooks/calendar/useDayEvents';
import { type DayJournal, useDayJournal } from '@/hooks/journal/useDayJournal';
import { useDayReviews } from '@/hooks/reviews/useDayReviews';
import { useRead } from '@/hooks/useRead';
import type { DayKind, Task } from '@/lib/records/planner';
import type { DatedAnniversary } from '@/rules/anniversaries/yearlyDates';
import type { ShownEvent } from '@/rules/calendar/shownEvents';
import { getDayKind } from '@/rules/planner/taskFlags';
import { getDayLabel, getDayPattern } from '@/storage/planner/days';
import { getHabitsOnDay, type HabitOnDay } from '@/storage/planner/habits';
import { getTasksOnDay } from '@/storage/planner/tasks';
import type { ReviewOutline } from '@/storage/reviews/reviews';
import type { Db } from '@/storage/schema';

type Plans = { date: string; kind: DayKind; label: string; habits: HabitOnDay[]; tasks: Task[] };

export type Day = Plans &
  DayJournal & {
    reviews: ReviewOutline[];
    anniversaries: DatedAnniversary[];
    events: ShownEvent[];
  };

async function getPlans(db: Db, date: string): Promise<Plans> {
  return {
    date,
    kind: getDayKind(await getDayPattern(db, { from: date, to: date }), date),
    label: await getDayLabel(db, date),
    habits: await getHabitsOnDay(db, date),
    tasks: await getTasksOnDay(db, date)
  };
}

/** Undefined until every subject has answered, so that the whole screen turns at once. */
export function useDay(date: string): Day | undefined {
  const plans = useRead(getPlans, date);
  const journal = useDayJournal(date);
  const reviews = useDayReviews(date);
  const anniversaries = useDayAnniversaries(date);
  const events = useDayEvents(date);
  return (
    plans &&
    journal &&
    reviews &&
    anniversaries &&
    events && { ...plans, ...journal, reviews, anniversaries, events }
  );
}
