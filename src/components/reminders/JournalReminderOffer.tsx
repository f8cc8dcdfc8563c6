import type { ReactNode } from 'react';

import TextButton from '@/components/buttons/TextButton';
import Banner from '@/components/feedback/Banner';
import { formatTime } from '@/device/formats';
import { useJournalReminderOffer } from '@/hooks/reminders/useJournalReminderOffer';

/** Goes under an entry that has been stored, and stays until it is answered. */
export default function JournalReminderOffer(): ReactNode {
  const offer = useJournalReminderOffer();
  if (!offer) return null;
  const times = `${formatTime(offer.morningTime)} and ${formatTime(offer.eveningTime)}`;
  return (
    <Banner
      icon="bell-outline"
      message={`Would you like a reminder to write, at ${times}? You can change the times in Settings, under Notifications.`}
    >
      <TextButton label="Remind me" onPress={() => void offer.answer(true)} />
      <TextButton label="No thanks" tone="quiet" onPress={() => void offer.answer(false)} />
    </Banner>
  );
}
