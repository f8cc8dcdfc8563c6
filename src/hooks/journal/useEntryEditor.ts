import { useRef } from 'react';

import { useAutosave } from '@/hooks/useAutosave';
import { useSnapshot } from '@/hooks/useRead';
import type { EntrySlot, EntryText } from '@/lib/records/journal';
import { useDrafts } from '@/providers/DatabaseProvider';
import { generateAnswerFields } from '@/rules/journal/entryText';
import { getEntry, saveEntry } from '@/storage/journal/entries';
import { getPrompts } from '@/storage/journal/prompts';

type EntryEditor = {
  onAnswer: (index: number, answer: string) => void;
  onNotes: (notes: string) => void;
};

export function getEntryDraftKey({ date, session }: EntrySlot): string {
  return `entry:${date}:${session}`;
}

/** Text that is still waiting to be saved is newer than the stored entry, so it comes first. */
export function useOpeningText(slot: EntrySlot): EntryText | undefined {
  const drafts = useDrafts();
  return useSnapshot(async (db) => {
    const text = drafts.get<EntryText>(getEntryDraftKey(slot)) ?? (await getEntry(db, slot));
    const prompts = await getPrompts(db, slot.session);
    return {
      answers: generateAnswerFields(text?.answers ?? [], prompts),
      notes: text?.notes ?? null
    };
  });
}

/** The text lives in a ref, so that a keystroke draws nothing but its own field. */
export function useEntryEditor(slot: EntrySlot, opening: EntryText): EntryEditor {
  const text = useRef(opening);
  const autosave = useAutosave<EntryText>(getEntryDraftKey(slot), (db, value) =>
    saveEntry(db, slot, value, new Date())
  );

  function change(changes: Partial<EntryText>): void {
    text.current = { ...text.current, ...changes };
    autosave(text.current);
  }

  return {
    onAnswer: (index, answer) =>
      change({
        answers: text.current.answers.map((field, at) =>
          at === index ? { ...field, answer } : field
        )
      }),
    onNotes: (notes) => change({ notes: notes || null })
  };
}
