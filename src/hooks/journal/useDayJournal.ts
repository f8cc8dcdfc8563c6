import { useRead, useWeekRead } from '@/hooks/useRead';
import type { DateRange } from '@/lib/records/fields';
import {
  type EntryOutline,
  type EntrySlot,
  type FreeWriteOutline,
  type Session,
  sessionSchema
} from '@/lib/records/journal';
import { getEntryOutlines } from '@/storage/journal/entries';
import { getFreeWriteOutlines } from '@/storage/journal/freeWrites';
import { getEntryPrompts } from '@/storage/journal/prompts';
import type { Db } from '@/storage/schema';

/** `text` is the entry's first words, or its first prompt while it is unwritten. */
export type EntryPreview = { session: Session; text: string; isWritten: boolean };

export type DayJournal = { previews: EntryPreview[]; freeWrites: FreeWriteOutline[] };

type JournalWeek = { entries: EntryOutline[]; freeWrites: FreeWriteOutline[] };

async function getJournalWeek(db: Db, week: DateRange): Promise<JournalWeek> {
  return {
    entries: await getEntryOutlines(db, week),
    freeWrites: await getFreeWriteOutlines(db, week)
  };
}

function findEntry({ entries }: JournalWeek, slot: EntrySlot): EntryOutline | null {
  return (
    entries.find(({ date, session }) => date === slot.date && session === slot.session) ?? null
  );
}

export function useDayJournal(date: string): DayJournal | undefined {
  const week = useWeekRead(getJournalWeek, date);
  const prompts = useRead(getEntryPrompts);
  if (!week || !prompts) return undefined;
  return {
    previews: sessionSchema.options.map((session) => {
      const entry = findEntry(week, { date, session });
      const text = entry?.firstWords ?? prompts[session][0]?.text ?? '';
      return { session, text, isWritten: !!entry };
    }),
    freeWrites: week.freeWrites.filter((session) => session.date === date)
  };
}

/** How many entries each day has, in the week that holds the date. */
export function useEntryCounts(dateInWeek: string): Record<string, number> {
  const week = useWeekRead(getJournalWeek, dateInWeek);
  const counts: Record<string, number> = {};
  for (const { date } of week?.entries ?? []) counts[date] = (counts[date] ?? 0) + 1;
  return counts;
}

/** Null while the entry is unwritten. */
export function useEntryOutline(slot: EntrySlot): EntryOutline | null | undefined {
  const week = useWeekRead(getJournalWeek, slot.date);
  return week && findEntry(week, slot);
}
