import type { ReactNode } from 'react';

import Group from '@/components/layout/Group';
import Sheet from '@/components/layout/Sheet';
import AppText from '@/components/text/AppText';
import Hint from '@/components/text/Hint';
import { useEventPeople } from '@/hooks/calendar/useEventPeople';
import type { OpenedEvent } from '@/rules/calendar/openedEvent';

import EventFooter from './EventFooter';
import EventTimeFacts from './EventTimeFacts';
import EventTwins from './EventTwins';
import FactRow from './FactRow';
import { describeAlert } from './fieldWords';
import PeopleChoice from './PeopleChoice';

type EventDetailsProps = { opened: OpenedEvent; live: OpenedEvent | null; onDuplicate: () => void };

/** The view-only sheet, for an event in a read-only calendar. */
export default function EventDetails({ opened, live, onDuplicate }: EventDetailsProps): ReactNode {
  const shown = live ?? opened;
  const [personIds, setPersonIds] = useEventPeople(shown);

  const { event, form, household, otherAlerts, twins } = shown;
  const alerts = [form.alert, ...otherAlerts].filter((each) => each !== null);

  return (
    <Sheet title="Event" footer={<EventFooter live={live} onDuplicate={onDuplicate} />}>
      <AppText variant="heading" selectable className="px-1">
        {event.title}
      </AppText>
      <EventTimeFacts opened={shown} />
      <Group>
        {!!form.place && <FactRow icon="map-marker-outline" text={form.place} />}
        {!!form.notes && <FactRow icon="text" text={form.notes} />}
        {alerts.length > 0 && (
          <FactRow icon="bell-outline" text={alerts.map(describeAlert).join(', ')} />
        )}
      </Group>
      <Hint>
        Its calendar is read-only, so it can’t be changed.
        {household.people.length > 0 && ' Your choice of people stays on this phone.'}
      </Hint>
      <PeopleChoice people={household.people} value={personIds} onChange={setPersonIds} />
      <EventTwins twins={twins} />
    </Sheet>
  );
}
