import type { ReactNode } from 'react';

import Banner from '@/components/feedback/Banner';
import DateTimeInput from '@/components/form/DateTimeInput';
import FieldRow from '@/components/form/FieldRow';
import Group from '@/components/layout/Group';
import Page from '@/components/layout/Page';
import ReminderBanner from '@/components/reminders/ReminderBanner';
import Hint from '@/components/text/Hint';
import { useReminderAccess } from '@/hooks/reminders/useReminderAccess';
import { useInstantValue } from '@/hooks/useInstantValue';
import { useRead } from '@/hooks/useRead';
import { getSettings, updateSettings } from '@/storage/settings';

function ReminderTime({ stored }: { stored: string }): ReactNode {
  // A browser's field is empty while it is half typed, and the stored time holds until it is whole.
  const [time, setTime] = useInstantValue(
    stored,
    async (db, reminderTime) => reminderTime && updateSettings(db, { reminderTime })
  );
  return (
    <Group>
      <FieldRow label="Reminder time">
        <DateTimeInput mode="time" label="Reminder time" value={time} onChange={setTime} />
      </FieldRow>
    </Group>
  );
}

export default function NotificationsPage(): ReactNode {
  const settings = useRead(getSettings);
  const { access } = useReminderAccess();
  return (
    <Page title="Notifications">
      {access === 'granted' ? (
        <Banner icon="bell-check-outline" message="Notifications are on." />
      ) : (
        <ReminderBanner />
      )}
      {settings && <ReminderTime stored={settings.reminderTime} />}
      <Hint>
        Anniversaries and review steps are announced at this time. Reminders are set on this phone,
        with no server.
      </Hint>
    </Page>
  );
}
