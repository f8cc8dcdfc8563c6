import { useRead } from '@/hooks/useRead';
import { useAction } from '@/hooks/useWrite';
import type { Settings } from '@/lib/records/settings';
import { getSettings, updateSettings } from '@/storage/settings';

import { useReminderAccess } from './useReminderAccess';

type Offer = Pick<Settings, 'morningTime' | 'eveningTime'> & {
  answer: (isAccepted: boolean) => Promise<void>;
};

/** Null once it has been answered, and where there are no notifications. */
export function useJournalReminderOffer(): Offer | null {
  const act = useAction();
  const settings = useRead(getSettings);
  const { access, ask } = useReminderAccess();
  if (!settings || settings.journalRemindersOffered || !access || access === 'unavailable')
    return null;

  async function answer(isAccepted: boolean): Promise<void> {
    const choice = { morningReminder: isAccepted, eveningReminder: isAccepted };
    const isSaved = await act((db) =>
      updateSettings(db, { ...choice, journalRemindersOffered: true })
    );
    if (isSaved && isAccepted) await ask();
  }

  return { morningTime: settings.morningTime, eveningTime: settings.eveningTime, answer };
}
