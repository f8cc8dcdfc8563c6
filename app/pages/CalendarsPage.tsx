import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { calendarAccessAtom } from '@/atoms/calendar';
import TextButton from '@/components/buttons/TextButton';
import AccessBanner from '@/components/calendar/AccessBanner';
import CalendarSwitches from '@/components/calendar/CalendarSwitches';
import Page from '@/components/layout/Page';
import Section from '@/components/layout/Section';
import Hint from '@/components/text/Hint';
import { useHousehold } from '@/hooks/calendar/useHousehold';
import { useSyncedRange } from '@/hooks/calendar/useSyncedRange';
import { navigation } from '@/lib/routes';

export default function CalendarsPage(): ReactNode {
  const access = useAtomValue(calendarAccessAtom);
  const household = useHousehold();
  useSyncedRange();

  const listed = household?.calendars.filter(({ present, shown }) => present || shown) ?? [];
  const isReadyForPeople = !household?.people.length && listed.some(({ shown }) => shown);

  return (
    <Page title="Calendars" subtitle="Choose the ones to show here and to add events to.">
      <AccessBanner />
      {access === 'granted' && household && !listed.length && (
        <Hint>This phone has no calendars yet.</Hint>
      )}
      <CalendarSwitches calendars={listed} />
      {isReadyForPeople && (
        <TextButton
          look="filled"
          label="Next: add your family"
          onPress={() => navigation.navigate('People', undefined, { pop: true })}
        />
      )}
      <Section title="No shared calendar yet?">
        <Hint>
          This app can’t share a calendar itself. On an iPhone, open Calendar, tap Calendars, then
          the info button beside one and Add Person. For Google Calendar, share it from its settings
          on the web. It then appears in this list.
        </Hint>
        <Hint>
          If one is missing on Android, check that its sync is on, and that Google Calendar may
          share its data with other apps.
        </Hint>
      </Section>
      <Section title="What family sees">
        <Hint>
          An event’s title, times, place and notes, and one line in the notes with its people’s
          names. Those leave the phone through the calendar’s account. Your journal, habits and
          tasks never do.
        </Hint>
      </Section>
    </Page>
  );
}
