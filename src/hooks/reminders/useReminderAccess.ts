import { useAtom } from 'jotai';

import { mayBeLateAtom, reminderAccessAtom } from '@/atoms/reminders';
import { getPreference, setPreference } from '@/device/preferences';
import { reminders } from '@/device/reminders';
import { openSystemSettings } from '@/device/systemSettings';
import { useAsk } from '@/hooks/useAsk';
import { useNotices } from '@/hooks/useWrite';
import type { Permission, Reminders } from '@/lib/deviceTypes';
import { useDatabase } from '@/providers/DatabaseProvider';
import { hasReminders } from '@/services/reminders/sources';

/** Each way of asking shows the system's question only if it is unanswered, and never rejects. */
type ReminderAccess = {
  access: Permission | null;
  mayBeLate: boolean;
  /** Answers whether notifications are on. */
  ask: () => Promise<boolean>;
  /** For a timed task or an event's alert, which on Android also need exact alarms. */
  askForTimed: () => Promise<void>;
  /** For imported data. Answers false when it has reminders and notifications stay off. */
  askIfNeeded: () => Promise<boolean>;
  allowExactAlarms: () => Promise<boolean>;
  openSettings: () => Promise<void>;
};

export const LATE_WARNING = 'Without exact alarms, Android may show reminders up to an hour late.';

const EXACT_QUESTION = {
  title: 'Get reminders on time?',
  message: `${LATE_WARNING} You can allow them in the phone’s settings.`,
  options: [{ label: 'Allow exact alarms', value: true }],
  cancelLabel: 'Not now'
};

async function requestIfUnanswered(phone: Reminders): Promise<Permission> {
  const permission = await phone.getPermission();
  return permission === 'undetermined' ? phone.requestPermission() : permission;
}

export function useReminderAccess(): ReminderAccess {
  const db = useDatabase();
  const askUser = useAsk();
  const notices = useNotices();
  const [access, setAccess] = useAtom(reminderAccessAtom);
  const [mayBeLate, setMayBeLate] = useAtom(mayBeLateAtom);

  async function ask(): Promise<boolean> {
    const answer = reminders
      ? await requestIfUnanswered(reminders).catch(() => access)
      : 'unavailable';
    setAccess(answer);
    return answer === 'granted';
  }

  async function askOrExplain(): Promise<boolean> {
    const isOn = await ask();
    if (!isOn) notices.show('Notifications are off, so reminders show only on Today.');
    return isOn;
  }

  async function allowExactAlarms(): Promise<boolean> {
    const isExact = !!(await reminders?.requestExact().catch(() => false));
    setMayBeLate(!isExact);
    return isExact;
  }

  return {
    access,
    mayBeLate,
    allowExactAlarms,
    ask,
    async askForTimed() {
      // A refusal is explained when it is given, and not again at every later save.
      if (!reminders || access === 'denied' || !(await askOrExplain())) return;
      if (!mayBeLate || getPreference('exactAlarmsAsked')) return;
      setPreference('exactAlarmsAsked', true);
      const isExact = (await askUser(EXACT_QUESTION)) && (await allowExactAlarms());
      if (!isExact)
        notices.show(
          'Reminders may be late. You can change this in Settings, under Notifications.'
        );
    },
    async askIfNeeded() {
      return (
        !reminders || !(await hasReminders(db, new Date()).catch(() => true)) || askOrExplain()
      );
    },
    async openSettings() {
      await openSystemSettings('notifications');
      await reminders?.getPermission().then(setAccess);
    }
  };
}
