import { useRef, useState } from 'react';

import { useAutosave } from '@/hooks/useAutosave';
import { useSnapshot } from '@/hooks/useRead';
import type { Answer, EntrySlot, EntryText, Session } from '@/lib/records/journal';
import { useDrafts } from '@/providers/DatabaseProvider';
import {
  generateAnswerFields,
  getWrittenAnswers,
  getWrittenTexts,
  hasTooLongText,
  keepWhatFits
} from '@/rules/journal/entryText';
import type { Drafts } from '@/services/drafts';
import { getEntries, getEntry, saveEntry } from '@/storage/journal/entries';
import { getEntryPrompts } from '@/storage/journal/prompts';
import type { Db } from '@/storage/schema';

export type EntryOpening = { text: EntryText; morningAnswers: Answer[] };

export type EntryEditor = {
  draftKey: string;
  isBlank: boolean;
  onAnswer: (index: number, answer: string) => void;
  onNotes: (notes: string) => void;
};

const UNWRITTEN: EntryText = { answers: [], notes: null };
const TOO_LONG =
  'An answer or note is over the limit of 100,000 characters. Shorten it so that it can be kept.';

function getDraftKey({ date, session }: EntrySlot): string {
  return `entry:${date}:${session}`;
}

/** Text that is still waiting to be saved is newer than the stored entry, so it comes first. */
async function getDayTexts(
  db: Db,
  drafts: Drafts,
  date: string
): Promise<Record<Session, EntryText>> {
  const morning = drafts.get<EntryText>(getDraftKey({ date, session: 'morning' }));
  const evening = drafts.get<EntryText>(getDraftKey({ date, session: 'evening' }));
  const entries = await getEntries(db, [date]);
  const getStored = (session: Session): EntryText =>
    entries.find((entry) => entry.session === session) ?? UNWRITTEN;
  return { morning: morning ?? getStored('morning'), evening: evening ?? getStored('evening') };
}

async function saveWhatFits(db: Db, slot: EntrySlot, text: EntryText): Promise<void> {
  const fitting = hasTooLongText(text) ? keepWhatFits(text, await getEntry(db, slot)) : text;
  await saveEntry(db, slot, fitting, new Date());
}

export function useEntryOpening({ date, session }: EntrySlot): EntryOpening | undefined {
  const drafts = useDrafts();
  const texts = useSnapshot((db) => getDayTexts(db, drafts, date));
  const prompts = useSnapshot(getEntryPrompts);
  if (!texts || !prompts) return undefined;
  const { answers, notes } = texts[session];
  return {
    text: { answers: generateAnswerFields(answers, prompts[session]), notes },
    morningAnswers: getWrittenAnswers(texts.morning)
  };
}

/** The text lives in a ref, so that a keystroke draws nothing but its own field. */
export function useEntryEditor(slot: EntrySlot, opening: EntryText): EntryEditor {
  const draftKey = getDraftKey(slot);
  const autosave = useAutosave<EntryText>(
    draftKey,
    (db, value) => saveWhatFits(db, slot, value),
    (value) => (hasTooLongText(value) ? TOO_LONG : null)
  );
  const text = useRef(opening);
  const [isBlank, setIsBlank] = useState(!getWrittenTexts(opening).length);

  function change(changes: Partial<EntryText>): void {
    text.current = { ...text.current, ...changes };
    setIsBlank(!getWrittenTexts(text.current).length);
    autosave(text.current);
  }

  return {
    draftKey,
    isBlank,
    onAnswer: (index, answer) =>
      change({
        answers: text.current.answers.map((field, at) =>
          at === index ? { ...field, answer } : field
        )
      }),
    onNotes: (notes) => change({ notes: notes || null })
  };
}
