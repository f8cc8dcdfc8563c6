import type { ReactNode } from 'react';

import TextButton from '@/components/buttons/TextButton';
import Banner from '@/components/feedback/Banner';
import { useReminderAccess } from '@/hooks/reminders/useReminderAccess';

/** Says why reminders show only in the app. Nothing once notifications are on. */
export default function ReminderBanner(): ReactNode {
  const { access, ask, openSettings } = useReminderAccess();
  if (access === 'unavailable')
    return (
      <Banner
        icon="bell-off-outline"
        message="Notifications need the phone app. Here, reminders show on Today."
      />
    );
  if (access === 'undetermined') {
    return (
      <Banner
        icon="bell-outline"
        message="Notifications are not on yet, so reminders show only on Today."
      >
        <TextButton label="Allow notifications" onPress={() => void ask()} />
      </Banner>
    );
  }
  return (
    access === 'denied' && (
      <Banner
        icon="bell-off-outline"
        tone="warning"
        message="Notification permission is denied, so reminders show only on Today."
      >
        <TextButton label="Open Settings" onPress={() => void openSettings()} />
      </Banner>
    )
  );
}
