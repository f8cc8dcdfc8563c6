import { StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';

import Group from '@/components/layout/Group';
import Row from '@/components/layout/Row';
import { navigation } from '@/lib/routes';
import type { OpenedEvent } from '@/rules/calendar/openedEvent';

/** The same event in other calendars, which shares this one's row in the lists. */
export default function EventTwins({ twins }: Pick<OpenedEvent, 'twins'>): ReactNode {
  return (
    <Group>
      {twins.map(({ id, calendar }) => (
        <Row
          key={id}
          icon="calendar-multiple"
          title={`Also in ${calendar.title}`}
          detail="A change here leaves that one as it is."
          isLabel
          onPress={() => navigation.dispatch(StackActions.replace('Event', { id }))}
        />
      ))}
    </Group>
  );
}
