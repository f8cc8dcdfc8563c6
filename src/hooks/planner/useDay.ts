import { useAtomValue } from 'jotai';

import { zoneAtom } from '@/atoms/clock';
import { useLiveQuery } from '@/hooks/useQuery';
import { type FreeWrite, type Session, sessionSchema } from '@/lib/records/journal';
import type { DayKind, Task } from '@/lib/records/planner';
import { getAnnouncedOn } from '@/storage/anniversaries';
import { getHousehold } from '@/storage/calendar/people';
import { getShownEvents } from '@/storage/calendar/shownEvents';
import { getEntries } from '@/storage/journal/entries';
import { getFreeWrites } from '@/storage/journal/freeWrites';
import { getPrompts } from '@/storage/journal/prompts';
import { getDayLabel, getDayPattern } from '@/storage/planner/days';
import { getHabitsOnDay, type HabitOnDay } from '@/storage/planner/habits';
import { getTasksOnDay } from '@/storage/planner/tasks';
import { getReviewsAround, type ReviewOutline } from '@/storage/reviews/reviews';
import type { Db } from '@/storage/schema';
import type { DatedAnniversary } from '@/utils/anniversaries';
import type { ShownEvent } from '@/utils/calendar/shownEvents';
import { getWrittenTexts } from '@/utils/entries';
import { getDayKind } from '@/utils/taskFlags';

export type EntryPreview = { session: Session; text: string; isWritten: boolean };

export type Day = {
  date: string;
  kind: DayKind;
  label: string;
  previews: EntryPreview[];
  habits: HabitOnDay[];
  tasks: Task[];
  reviews: ReviewOutline[];
  anniversaries: DatedAnniversary[];
  freeWrites: FreeWrite[];
  events: ShownEvent[];
};

const PREVIEW_LENGTH = 120;

async function getPreviews(db: Db, date: string): Promise<EntryPreview[]> {
  const entries = await getEntries(db, [date]);
  const previews: EntryPreview[] = [];
  for (const session of sessionSchema.options) {
    const entry = entries.find((each) => each.session === session);
    const text = entry ? getWrittenTexts(entry)[0] : (await getPrompts(db, session))[0]?.text;
    previews.push({
      session,
      text: text?.trim().slice(0, PREVIEW_LENGTH) ?? '',
      isWritten: !!entry
    });
  }
  return previews;
}

async function getDay(db: Db, date: string, _zone: string): Promise<Day> {
  const range = { from: date, to: date };
  return {
    date,
    kind: getDayKind(await getDayPattern(db, range), date),
    label: await getDayLabel(db, date),
    previews: await getPreviews(db, date),
    habits: await getHabitsOnDay(db, date),
    tasks: await getTasksOnDay(db, date),
    reviews: await getReviewsAround(db, date),
    anniversaries: await getAnnouncedOn(db, date),
    freeWrites: await getFreeWrites(db, [date]),
    events: await getShownEvents(db, range, await getHousehold(db))
  };
}

/** One read, so that the whole screen turns to a new day at once. */
export function useDay(date: string): Day | undefined {
  return useLiveQuery(getDay, date, useAtomValue(zoneAtom));
}
