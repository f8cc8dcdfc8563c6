import { useAtomValue } from 'jotai';
import { useState } from 'react';

import { nowAtom } from '@/atoms/clock';
import { armedRemindersAtom } from '@/atoms/reminders';
import { useInstantValue } from '@/hooks/useInstantValue';
import { useRead } from '@/hooks/useRead';
import type { Reminder } from '@/lib/deviceTypes';
import type { Session } from '@/lib/records/journal';
import type { Settings } from '@/lib/records/settings';
import { getSettings, updateSettings } from '@/storage/settings';

import { useReminderAccess } from './useReminderAccess';

export type TimeSetting = 'reminderTime' | `${Session}Time`;

const COMING_COUNT = 6;

export function useSettings(): Settings | undefined {
  return useRead(getSettings);
}

export function useTimeSetting(
  settings: Settings,
  name: TimeSetting
): [string, (time: string) => void] {
  const [time, setTime] = useInstantValue(settings[name], (db, value) =>
    updateSettings(db, { [name]: value })
  );
  // A browser's field is empty while it is half typed. The stored time holds until it is whole.
  const [isHalfTyped, setIsHalfTyped] = useState(false);

  function handleChange(typed: string): void {
    setIsHalfTyped(!typed);
    if (typed) setTime(typed);
  }

  return [isHalfTyped ? '' : time, handleChange];
}

export function useJournalReminder(
  settings: Settings,
  session: Session
): [boolean, (isOn: boolean) => void] {
  const { ask } = useReminderAccess();
  const name = `${session}Reminder` as const;
  return useInstantValue(settings[name], async (db, isOn) => {
    await updateSettings(db, { [name]: isOn, journalRemindersOffered: true });
    if (isOn) void ask();
  });
}

/** The next few that the phone holds. */
export function useComingReminders(): Reminder[] {
  const now = useAtomValue(nowAtom);
  const armed = useAtomValue(armedRemindersAtom);
  return armed.filter(({ fireAt }) => fireAt > now).slice(0, COMING_COUNT);
}
