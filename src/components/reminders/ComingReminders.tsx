import type { ReactNode } from 'react';

import type { IconName } from '@/components/Icon';
import Group from '@/components/layout/Group';
import Row from '@/components/layout/Row';
import Section from '@/components/layout/Section';
import { formatDate, formatTime } from '@/device/formats';
import { useComingReminders } from '@/hooks/reminders/useReminderSettings';
import { useToday } from '@/hooks/useToday';
import { parseReminderId, type ReminderKind } from '@/rules/reminders/plan';
import { addDays, getLocalDate, getLocalTime } from '@/utils/dates';
import { getRelativeLabel } from '@/utils/words';

const ICONS: Record<ReminderKind, IconName> = {
  journal: 'notebook-outline',
  task: 'check-circle-outline',
  event: 'calendar-outline',
  anniversary: 'cake-variant-outline',
  review: 'compass-outline'
};

function describeMoment(moment: Date, today: string): string {
  const date = getLocalDate(moment);
  const day =
    date <= addDays(today, 1) ? getRelativeLabel(date, today) : formatDate(date, 'short', today);
  return `${day} at ${formatTime(getLocalTime(moment))}`;
}

export default function ComingReminders(): ReactNode {
  const today = useToday();
  const coming = useComingReminders();
  if (!coming.length) return null;
  return (
    <Section title="Coming next">
      <Group>
        {coming.map(({ id, title, fireAt }) => (
          <Row
            key={id}
            icon={ICONS[parseReminderId(id).kind]}
            title={title}
            detail={describeMoment(fireAt, today)}
          />
        ))}
      </Group>
    </Section>
  );
}
