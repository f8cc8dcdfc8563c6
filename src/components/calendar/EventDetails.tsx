import { type ReactNode, useState } from 'react';

import TextButton from '@/components/buttons/TextButton';
import Choices from '@/components/form/Choices';
import Group from '@/components/layout/Group';
import Row from '@/components/layout/Row';
import Sheet from '@/components/layout/Sheet';
import Hint from '@/components/text/Hint';
import { deviceCalendar } from '@/device/deviceCalendar';
import { useInk } from '@/hooks/useInk';
import { useInstantValue } from '@/hooks/useInstantValue';
import { useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { getErrorMessage } from '@/lib/errors';
import type { Household, ShownEvent } from '@/rules/calendar/shownEvents';
import { getWhen } from '@/rules/calendar/when';
import { assignPerson } from '@/storage/calendar/assignments';
import { getShownEvent } from '@/storage/calendar/visibleEvents';

import { getPersonChoices } from './choices';
import EventStatusLine from './EventStatusLine';
import { describeWhen } from './eventWords';

type EventDetailsProps = { opened: ShownEvent; household: Household };

/** The view-only sheet, for repeating events and those in a read-only calendar. */
export default function EventDetails({ opened, household }: EventDetailsProps): ReactNode {
  const ink = useInk();
  const today = useToday();
  const { row, title, person, color } = useRead(getShownEvent, opened.row.id, household) ?? opened;
  const [personId, setPersonId] = useInstantValue(person?.id ?? null, (db, id) =>
    assignPerson(db, row, id)
  );
  const [failure, setFailure] = useState<string | null>(null);

  function handleOpen(): void {
    deviceCalendar
      ?.openEvent(row.deviceEventId ?? '', getWhen(row))
      .catch((error: unknown) => setFailure(`It didn’t open. ${getErrorMessage(error)}`));
  }

  return (
    <Sheet title="Event" failure={failure}>
      <Group>
        <Row
          icon={row.seriesId ? 'repeat' : 'lock-outline'}
          iconColor={ink(color)}
          title={title}
          detail={describeWhen(getWhen(row), today)}
        />
      </Group>
      <Hint>
        {row.seriesId
          ? 'This event repeats, so it is changed in the phone’s calendar app.'
          : 'Its calendar is read-only, so it can’t be changed.'}
      </Hint>
      {row.origin === 'phone' && household.people.length > 0 && (
        <Choices
          label="Person"
          hasCaption
          choices={getPersonChoices(household.people)}
          value={personId}
          onChange={setPersonId}
        />
      )}
      <EventStatusLine id={row.id} />
      <TextButton icon="open-in-new" label="Open in Calendar" onPress={handleOpen} />
    </Sheet>
  );
}
