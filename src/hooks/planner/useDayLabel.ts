import { z } from 'zod';

import { type Editor, useEditor } from '@/hooks/useEditor';
import { useWeekRead } from '@/hooks/useRead';
import { useNotices, useWrite } from '@/hooks/useWrite';
import { getDayLabelsIn, setDayLabel } from '@/storage/planner/days';

type LabelEditor = Editor<{ text: string }> & { onDelete: () => void };

// A blank label removes it; storage refuses one that is too long.
const FORM = z.object({ text: z.string() });

/** Empty for a day with no label. */
export function useDayLabel(date: string): string | undefined {
  const labels = useWeekRead(getDayLabelsIn, date);
  return labels && (labels.find((label) => label.date === date)?.text ?? '');
}

export function useLabelEditor(date: string, label: string): LabelEditor {
  const write = useWrite();
  const { offerUndo } = useNotices();

  async function save(text: string): Promise<void> {
    await write((db) => setDayLabel(db, date, text));
    if (label && !text.trim())
      offerUndo(`Removed the label “${label}”`, (db) => setDayLabel(db, date, label));
  }

  const editor = useEditor(FORM, { text: label }, ({ text }) => save(text));
  return { ...editor, onDelete: () => void editor.finishWith(() => save('')) };
}
