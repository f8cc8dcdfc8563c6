import type { ReactNode } from 'react';

import RoundButton from '@/components/buttons/RoundButton';
import Group from '@/components/layout/Group';
import Page from '@/components/layout/Page';
import Row from '@/components/layout/Row';
import Hint from '@/components/text/Hint';
import { useHousehold } from '@/hooks/calendar/useHousehold';
import { useInk } from '@/hooks/useInk';
import { navigation } from '@/lib/routes';

export default function PeoplePage(): ReactNode {
  const ink = useInk();
  const household = useHousehold();
  const { people = [], calendars = [] } = household ?? {};
  const chosen = calendars.filter(({ shown }) => shown).map(({ title }) => title);

  return (
    <Page
      title="People"
      corner={
        <RoundButton
          icon="plus"
          look="filled"
          label="Add person"
          onPress={() => navigation.navigate('Person')}
        />
      }
    >
      <Group>
        {people.map(({ id, name, color, deviceCalendarId }) => (
          <Row
            key={id}
            icon="circle"
            iconColor={ink(color)}
            title={name}
            detail={calendars.find((calendar) => calendar.id === deviceCalendarId)?.title}
            onPress={() => navigation.navigate('Person', { id })}
          />
        ))}
      </Group>
      {household && (
        <>
          <Hint>
            {people.length
              ? ''
              : 'Add yourself and each of your family with +, and their events take their colour. '}
            Spell names the same on every phone that has this app, and events keep their person
            there too.
          </Hint>
          <Group>
            <Row
              icon="calendar-check-outline"
              title="Calendars"
              detail={chosen.join(', ') || 'None chosen yet'}
              onPress={() => navigation.navigate('Calendars', undefined, { pop: true })}
            />
            <Row
              icon="cake-variant-outline"
              title="Birthdays and anniversaries"
              onPress={() => navigation.navigate('Anniversaries')}
            />
          </Group>
        </>
      )}
    </Page>
  );
}
