import { useAtom } from 'jotai';

import { reminderAccessAtom } from '@/atoms/reminders';
import { reminders } from '@/device/reminders';
import { openSystemSettings } from '@/device/systemSettings';
import { useNotices } from '@/hooks/useWrite';
import type { Permission } from '@/lib/deviceTypes';
import { useDatabase } from '@/providers/DatabaseProvider';
import { hasReminders } from '@/services/reminders/sources';

/** Each way of asking shows the system's question only if it is unanswered, and never rejects. */
type ReminderAccess = {
  access: Permission | null;
  /** Answers whether notifications are on. */
  ask: () => Promise<boolean>;
  /** For a timed task or an event's alert, which on Android also need exact alarms. */
  askForTimed: () => Promise<void>;
  /** For imported data. Answers false when it has reminders and notifications stay off. */
  askIfNeeded: () => Promise<boolean>;
  openSettings: () => Promise<void>;
};

export function useReminderAccess(): ReminderAccess {
  const db = useDatabase();
  const notices = useNotices();
  const [access, setAccess] = useAtom(reminderAccessAtom);

  async function ask(): Promise<boolean> {
    if (!reminders || access !== 'undetermined') return access === 'granted';
    const answer = await reminders.requestPermission().catch(() => access);
    setAccess(answer);
    return answer === 'granted';
  }

  async function askOrExplain(): Promise<boolean> {
    const isOn = await ask();
    if (!isOn) notices.show('Notifications are off, so reminders show only on Today.');
    return isOn;
  }

  return {
    access,
    ask,
    async askForTimed() {
      if (reminders) await askOrExplain();
    },
    async askIfNeeded() {
      return !reminders || !(await hasReminders(db).catch(() => true)) || askOrExplain();
    },
    async openSettings() {
      await openSystemSettings('notifications');
      await reminders?.getPermission().then(setAccess);
    }
  };
}
