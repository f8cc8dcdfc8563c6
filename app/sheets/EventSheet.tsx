import type { ReactNode } from 'react';

import EventDetails from '@/components/calendar/EventDetails';
import EventEditor from '@/components/calendar/EventEditor';
import Sheet from '@/components/layout/Sheet';
import Hint from '@/components/text/Hint';
import { useSnapshot } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/lib/routes';
import { getDateFault } from '@/rules/addresses';
import type { Household, ShownEvent } from '@/rules/calendar/shownEvents';
import { isViewOnly } from '@/rules/calendar/status';
import { getHousehold } from '@/storage/calendar/people';
import { getShownEvent } from '@/storage/calendar/visibleEvents';
import type { Db } from '@/storage/schema';

async function getOpening(
  db: Db,
  id: string
): Promise<{ household: Household; opened: ShownEvent | null }> {
  const household = await getHousehold(db);
  return { household, opened: await getShownEvent(db, id, household) };
}

export default function EventSheet({ route: { params } }: ScreenProps<'Event'>): ReactNode {
  const today = useToday();
  const opening = useSnapshot(getOpening, params.id);
  if (!opening) return null;

  const { household, opened } = opening;
  const date = params.date ?? today;
  const fault =
    params.id === 'new' ? getDateFault(date) : !opened && 'This event is no longer here.';
  if (fault)
    return (
      <Sheet title="Event not found">
        <Hint>{fault}</Hint>
      </Sheet>
    );
  if (opened && isViewOnly(opened.row, household.calendars))
    return <EventDetails opened={opened} household={household} />;
  return <EventEditor date={date} opened={opened} household={household} />;
}
