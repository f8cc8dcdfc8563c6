import { useRead } from '@/hooks/useRead';
import { type FreeWrite, type Session, sessionSchema } from '@/lib/records/journal';
import { getWrittenTexts } from '@/rules/journal/entryText';
import { getEntries } from '@/storage/journal/entries';
import { getFreeWrites } from '@/storage/journal/freeWrites';
import { getPrompts } from '@/storage/journal/prompts';
import type { Db } from '@/storage/schema';

export type EntryPreview = { session: Session; text: string; isWritten: boolean };

export type DayJournal = { previews: EntryPreview[]; freeWrites: FreeWrite[] };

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

async function getJournal(db: Db, date: string): Promise<DayJournal> {
  return { previews: await getPreviews(db, date), freeWrites: await getFreeWrites(db, [date]) };
}

export function useDayJournal(date: string): DayJournal | undefined {
  return useRead(getJournal, date);
}
