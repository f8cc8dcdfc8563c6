import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { calendarAccessAtom } from '@/atoms/calendar';
import TextButton from '@/components/buttons/TextButton';
import Banner from '@/components/feedback/Banner';
import { openSystemSettings } from '@/device/systemSettings';
import { useSync } from '@/providers/SyncProvider';

/** Says why events stay on this phone. Nothing once access is granted. */
export default function AccessBanner({ onAsk }: { onAsk?: () => void }): ReactNode {
  const access = useAtomValue(calendarAccessAtom);
  const sync = useSync();

  function handleAllow(): void {
    onAsk?.();
    void sync.requestAccess();
  }

  if (access === 'unavailable') {
    return (
      <Banner
        icon="cellphone"
        message="Sharing with family needs the phone app. Events added here stay in this browser."
      />
    );
  }
  if (access === 'undetermined') {
    return (
      <Banner
        icon="account-multiple-outline"
        message="Share events with family through your phone’s own calendar. Your journal stays private."
      >
        <TextButton label="Allow calendar access" onPress={handleAllow} />
      </Banner>
    );
  }
  return (
    access === 'denied' && (
      <Banner
        icon="calendar-lock-outline"
        tone="warning"
        message="Calendar permission is off, so events stay on this phone. Allow full access to share them."
      >
        <TextButton
          label="Open Settings"
          onPress={() => void openSystemSettings('calendar').then(() => sync.run())}
        />
      </Banner>
    )
  );
}
