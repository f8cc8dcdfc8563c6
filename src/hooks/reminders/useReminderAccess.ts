import { useAtom } from 'jotai';

import { reminderAccessAtom } from '@/atoms/reminders';
import { reminders } from '@/device/reminders';
import { openSystemSettings } from '@/device/systemSettings';
import type { Permission } from '@/lib/deviceTypes';

type ReminderAccess = {
  access: Permission | null;
  /** Shows the system's question, if it has not been answered yet. Never rejects. */
  ask: () => Promise<void>;
  openSettings: () => Promise<void>;
};

export function useReminderAccess(): ReminderAccess {
  const [access, setAccess] = useAtom(reminderAccessAtom);
  return {
    access,
    async ask() {
      if (access === 'undetermined')
        await reminders?.requestPermission().then(setAccess, () => undefined);
    },
    async openSettings() {
      await openSystemSettings('notifications');
      await reminders?.getPermission().then(setAccess);
    }
  };
}
