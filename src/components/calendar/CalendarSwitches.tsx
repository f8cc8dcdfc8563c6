import type { ReactNode } from 'react';

import SwitchRow from '@/components/form/SwitchRow';
import Group from '@/components/layout/Group';
import Section from '@/components/layout/Section';
import { useCalendarShown } from '@/hooks/calendar/useCalendarShown';
import type { CalendarRow } from '@/lib/records/calendar';
import { getStaleReason } from '@/rules/calendar/status';
import { groupBy } from '@/utils/lists';
import { joinParts } from '@/utils/words';

function CalendarSwitch({ calendar }: { calendar: CalendarRow }): ReactNode {
  const { title, present, writable, phoneOnly } = calendar;
  const [isShown, setIsShown] = useCalendarShown(calendar);
  const staleReason = getStaleReason(calendar);
  return (
    <SwitchRow
      title={title}
      detail={joinParts(
        present && !writable && 'Read-only',
        phoneOnly && 'On this phone only: it never reaches family',
        staleReason && `Not updating: ${staleReason}`
      )}
      value={isShown}
      onChange={setIsShown}
    />
  );
}

export default function CalendarSwitches({ calendars }: { calendars: CalendarRow[] }): ReactNode {
  return [...groupBy(calendars, ({ account }) => account)].map(([account, rows]) => (
    <Section key={account} title={account || 'Other calendars'}>
      <Group>
        {rows.map((calendar) => (
          <CalendarSwitch key={calendar.id} calendar={calendar} />
        ))}
      </Group>
    </Section>
  ));
}
