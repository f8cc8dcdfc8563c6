import { region } from '@/device/region';
import { useDayAnniversaries } from '@/hooks/anniversaries/useDayAnniversaries';
import { useDayEvents } from '@/hooks/calendar/useDayEvents';
import { useSyncedRange } from '@/hooks/calendar/useSyncedRange';
import { type DayJournal, useDayJournal } from '@/hooks/journal/useDayJournal';
import { useDayReviews } from '@/hooks/reviews/useDayReviews';
import type { DateRange } from '@/lib/records/fields';
import type { DayKind, Task } from '@/lib/records/planner';
import type { DayAnniversary } from '@/rules/anniversaries/yearlyDates';
import type { ShownEvent } from '@/rules/calendar/shownEvents';
import type { UnfinishedSummary } from '@/rules/planner/dayList';
import type { HabitOnDay } from '@/rules/planner/habits';
import type { DayReview } from '@/rules/reviews/daySteps';
import { addDays, getWeekStart } from '@/utils/dates';

import { useDayKind } from './useDayKind';
import { useDayLabel } from './useDayLabel';
import { useDayHabits } from './useHabits';
import { useDayTasks, useUnfinishedSummary } from './useTasks';

export type Day = DayJournal & {
  date: string;
  kind: DayKind;
  label: string;
  habits: HabitOnDay[];
  tasks: Task[];
  unfinished: UnfinishedSummary;
  events: ShownEvent[];
  reviews: DayReview[];
  anniversaries: DayAnniversary[];
};

type PartlyRead = { [Part in keyof Day]: Day[Part] | undefined };

function isWhole(day: PartlyRead): day is Day {
  return Object.values(day).every((part) => part !== undefined);
}

function getWeeksAround(date: string): DateRange {
  const weekStart = getWeekStart(date, region.firstWeekday);
  return { from: addDays(weekStart, -7), to: addDays(weekStart, 13) };
}

/** Undefined until every subject has answered, so that the whole screen turns at once. */
export function useDay(date: string): Day | undefined {
  const journal = useDayJournal(date);
  const parts: PartlyRead = {
    date,
    previews: journal?.previews,
    freeWrites: journal?.freeWrites,
    kind: useDayKind(date),
    label: useDayLabel(date),
    habits: useDayHabits(date),
    tasks: useDayTasks(date),
    unfinished: useUnfinishedSummary(date),
    events: useDayEvents(date),
    reviews: useDayReviews(date),
    anniversaries: useDayAnniversaries(date)
  };
  const day = isWhole(parts) ? parts : undefined;
  // Only once the day is read, so that the sync's queries don't hold it up.
  useSyncedRange(day && getWeeksAround(date));
  return day;
}
