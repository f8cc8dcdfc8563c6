import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useStore } from 'jotai';
import { useEffect, useEffectEvent, useState } from 'react';

import { quickTaskTextsAtom } from '@/atoms/quickTask';
import { formatDate } from '@/device/formats';
import { setPreference } from '@/device/preferences';
import { useToday } from '@/hooks/useToday';
import { useNotices } from '@/hooks/useWrite';
import { getSaveMessage } from '@/lib/errors';
import { taskSchema } from '@/lib/records/planner';
import { afterPaint } from '@/utils/afterPaint';

import { useTaskActions } from './useTaskActions';

type QuickTask = {
  text: string;
  /** Why the text can't be a title. */
  fault?: string;
  /** Why it wasn't stored. */
  failure?: string;
  onType: (text: string) => void;
  onAdd: () => void;
};

function getFault(text: string): string | undefined {
  return text.trim() ? taskSchema.shape.title.safeParse(text).error?.issues[0]?.message : undefined;
}

/**
 * The quick row's text belongs to the date on which it was typed. It is kept through a restart, and
 * becomes a task of that date on Return, or when the user turns to another day or screen.
 */
export function useQuickTask(date: string): QuickTask {
  const screen = useNavigation();
  const store = useStore();
  const today = useToday();
  const notices = useNotices();
  const actions = useTaskActions();
  const text = useAtomValue(quickTaskTextsAtom)[date] ?? '';
  const [failed, setFailed] = useState<{ date: string; message: string } | null>(null);

  function getText(day: string): string {
    return store.get(quickTaskTextsAtom)[day] ?? '';
  }

  function setText(day: string, typed: string): void {
    const texts = Object.entries({ ...store.get(quickTaskTextsAtom), [day]: typed });
    store.set(quickTaskTextsAtom, Object.fromEntries(texts.filter(([, each]) => each)));
    setFailed(null);
  }

  function keepForRestart(): void {
    setPreference('quickTaskDrafts', store.get(quickTaskTextsAtom));
  }

  // The row empties at once, so that the next task can be typed while this one is stored.
  function add(day: string): void {
    const title = getText(day).trim();
    if (!title || getFault(title)) return;
    const where = `“${title}” to ${formatDate(day, 'long', today)}`;
    setText(day, '');
    void actions
      .add(title, day)
      .then(
        () => day !== date && notices.show(`Added ${where}`),
        (error: unknown) => {
          setText(day, `${title} ${getText(day)}`.trim());
          setFailed({ date: day, message: getSaveMessage(error) });
          if (day !== date)
            notices.show(`Couldn’t add ${where}. It is still typed in on that day.`);
        }
      )
      .finally(keepForRestart);
  }

  const addOwn = useEffectEvent(() => add(date));
  const addOthers = useEffectEvent(() => {
    // A covered screen must not take text that is being typed on the one above it.
    if (!screen.isFocused()) return;
    for (const day of Object.keys(store.get(quickTaskTextsAtom))) if (day !== date) add(day);
  });

  useEffect(() => screen.addListener('blur', () => addOwn()), [screen]);
  useEffect(() => afterPaint(() => addOthers()), [date]);

  return {
    text,
    fault: getFault(text),
    failure: failed?.date === date ? failed.message : undefined,
    onType: (typed) => {
      setText(date, typed);
      keepForRestart();
    },
    onAdd: () => add(date)
  };
}
