import type { ReactNode } from 'react';

import TextButton from '@/components/buttons/TextButton';
import Banner from '@/components/feedback/Banner';
import DateTimeInput from '@/components/form/DateTimeInput';
import FieldRow from '@/components/form/FieldRow';
import SwitchRow from '@/components/form/SwitchRow';
import Group from '@/components/layout/Group';
import Page from '@/components/layout/Page';
import Section from '@/components/layout/Section';
import ComingReminders from '@/components/reminders/ComingReminders';
import ReminderBanner from '@/components/reminders/ReminderBanner';
import Hint from '@/components/text/Hint';
import { LATE_WARNING, useReminderAccess } from '@/hooks/reminders/useReminderAccess';
import {
  type TimeSetting,
  useJournalReminder,
  useSettings,
  useTimeSetting
} from '@/hooks/reminders/useReminderSettings';
import { sessionLabels } from '@/lib/labels/journal';
import type { Session } from '@/lib/records/journal';
import type { Settings } from '@/lib/records/settings';

type TimeRowProps = { settings: Settings; name: TimeSetting; label: string };

function TimeRow({ settings, name, label }: TimeRowProps): ReactNode {
  const [time, setTime] = useTimeSetting(settings, name);
  return (
    <FieldRow icon="clock-outline" label={label}>
      <DateTimeInput mode="time" label={label} value={time} onChange={setTime} />
    </FieldRow>
  );
}

function JournalReminder({
  settings,
  session
}: {
  settings: Settings;
  session: Session;
}): ReactNode {
  const [isOn, setIsOn] = useJournalReminder(settings, session);
  const { name, icon } = sessionLabels[session];
  return (
    <Group>
      <SwitchRow icon={icon} title={`${name} reminder`} value={isOn} onChange={setIsOn} />
      {isOn && <TimeRow settings={settings} name={`${session}Time`} label={`${name} time`} />}
    </Group>
  );
}

function Status(): ReactNode {
  const { access, mayBeLate, allowExactAlarms } = useReminderAccess();
  if (access !== 'granted') return <ReminderBanner />;
  if (!mayBeLate) return <Banner icon="bell-check-outline" message="Notifications are on." />;
  return (
    <Banner icon="bell-alert-outline" message={`Notifications are on. ${LATE_WARNING}`}>
      <TextButton label="Allow exact alarms" onPress={() => void allowExactAlarms()} />
    </Banner>
  );
}

export default function NotificationsPage(): ReactNode {
  const settings = useSettings();
  return (
    <Page title="Notifications">
      <Status />
      {settings && (
        <>
          <Section title="Journal">
            <JournalReminder settings={settings} session="morning" />
            <JournalReminder settings={settings} session="evening" />
            <Hint>There is no reminder for an entry that you have already written.</Hint>
          </Section>
          <Section title="Anniversaries and reviews">
            <Group>
              <TimeRow settings={settings} name="reminderTime" label="Reminder time" />
            </Group>
            <Hint>
              Tasks with a time and events with an alert are announced at their own times.
            </Hint>
          </Section>
          <ComingReminders />
        </>
      )}
    </Page>
  );
}
