import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { nowAtom } from '@/atoms/clock';
import { generateId } from '@/device/ids';
import { useReminderAccess } from '@/hooks/reminders/useReminderAccess';
import { useSettings } from '@/hooks/reminders/useReminderSettings';
import { useConfirm } from '@/hooks/useAsk';
import { type Editor, useEditor } from '@/hooks/useEditor';
import { useToday } from '@/hooks/useToday';
import { useWrite } from '@/hooks/useWrite';
import { type Anniversary, anniversarySchema } from '@/lib/records/anniversaries';
import { generateAnniversary } from '@/rules/anniversaries/yearlyDates';
import { getNextAnnouncement } from '@/rules/reminders/times';
import { deleteAnniversary, saveAnniversary } from '@/storage/anniversaries/anniversaries';
import { getYear } from '@/utils/dates';

export function useAnniversaryEditor(
  opened: Anniversary | null
): Editor<Anniversary> & { onDelete?: () => void } {
  const today = useToday();
  const write = useWrite();
  const confirm = useConfirm();
  const { ask } = useReminderAccess();
  const [initial] = useState(() => opened ?? generateAnniversary(generateId(), today));

  const thisYear = getYear(today);
  const schema = anniversarySchema.refine(({ year }) => !year || year <= thisYear, {
    path: ['year'],
    message: `The year can’t be in the future. Enter ${thisYear} or earlier.`
  });
  const editor = useEditor(schema, initial, async (anniversary) => {
    await write((db) => saveAnniversary(db, anniversary));
    if (!opened) void ask();
  });

  async function remove({ id, name }: Anniversary): Promise<unknown> {
    return (
      (await confirm(`Delete “${name}”?`, 'Its reminders go too.', 'Delete')) &&
      write((db) => deleteAnniversary(db, id))
    );
  }

  return {
    ...editor,
    onDelete: opened ? () => void editor.finishWith(() => remove(opened)) : undefined
  };
}

/** When the anniversary in the form would next be announced. Null while its date is not valid. */
export function useNextAnnouncement(
  control: Control<Anniversary>
): { date: string; time: string } | null {
  const now = useAtomValue(nowAtom);
  const time = useSettings()?.reminderTime;
  const values = useWatch({ control });
  // The name has no bearing on the date, and may not be typed yet.
  const { data } = anniversarySchema.safeParse({ ...values, name: 'Anyone' });
  const date = data && time && getNextAnnouncement(data, time, now);
  return date ? { date, time } : null;
}
