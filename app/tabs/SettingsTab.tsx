import type { ReactNode } from 'react';

import Group from '@/components/layout/Group';
import Heading from '@/components/layout/Heading';
import Row from '@/components/layout/Row';
import Screen from '@/components/layout/Screen';
import Hint from '@/components/text/Hint';
import { navigation } from '@/lib/routes';

const GROUPS = [
  [
    { page: 'Habits', title: 'Habits', icon: 'check-circle-outline' },
    { page: 'Prompts', title: 'Prompts', icon: 'comment-question-outline' },
    { page: 'DayTypes', title: 'Day types', icon: 'briefcase-outline' }
  ],
  [
    { page: 'People', title: 'People', icon: 'account-multiple-outline' },
    { page: 'Calendars', title: 'Calendars', icon: 'calendar-check-outline' },
    { page: 'Anniversaries', title: 'Anniversaries', icon: 'cake-variant-outline' }
  ],
  [
    { page: 'Notifications', title: 'Notifications', icon: 'bell-outline' },
    { page: 'Backup', title: 'Backup', icon: 'shield-outline' }
  ]
] as const;

export default function SettingsTab(): ReactNode {
  return (
    <Screen>
      <Heading title="Settings" />
      {GROUPS.map((rows) => (
        <Group key={rows[0].page}>
          {rows.map(({ page, title, icon }) => (
            <Row key={page} title={title} icon={icon} onPress={() => navigation.navigate(page)} />
          ))}
        </Group>
      ))}
      <Hint>No account and no cloud: what you write stays on this phone.</Hint>
    </Screen>
  );
}
