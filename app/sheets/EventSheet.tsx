import { type ReactNode, useState } from 'react';

import EventDetails from '@/components/calendar/EventDetails';
import EventEditor from '@/components/calendar/EventEditor';
import Sheet from '@/components/layout/Sheet';
import Hint from '@/components/text/Hint';
import { toCopyStart, toEditStart } from '@/hooks/calendar/useEventSubject';
import { useNewEventStart } from '@/hooks/calendar/useNewEventStart';
import { useEventSnapshot, useLiveEvent } from '@/hooks/calendar/useOpenedEvent';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/lib/routes';
import { getDateFault } from '@/rules/addresses';
import type { OpenedEvent } from '@/rules/calendar/openedEvent';

function NotFound({ reason }: { reason: string }): ReactNode {
  return (
    <Sheet title="Event not found">
      <Hint>{reason}</Hint>
    </Sheet>
  );
}

function NewEvent({ date }: { date: string }): ReactNode {
  const start = useNewEventStart(date);
  return start && <EventEditor start={start} />;
}

function FoundEvent({ opened }: { opened: OpenedEvent }): ReactNode {
  const live = useLiveEvent(opened);
  const [isCopying, setIsCopying] = useState(false);
  if (!opened.isReadOnly) return <EventEditor start={toEditStart(opened)} live={live} />;
  if (isCopying) return <EventEditor start={toCopyStart(live ?? opened)} />;
  return <EventDetails opened={opened} live={live} onDuplicate={() => setIsCopying(true)} />;
}

function StoredEvent({ id }: { id: string }): ReactNode {
  const opened = useEventSnapshot(id);
  if (opened === null) return <NotFound reason="This event is no longer here." />;
  return opened && <FoundEvent opened={opened} />;
}

export default function EventSheet({ route: { params } }: ScreenProps<'Event'>): ReactNode {
  const today = useToday();
  if (params.id !== 'new') return <StoredEvent id={params.id} />;
  const date = params.date ?? today;
  const fault = getDateFault(date);
  return fault ? <NotFound reason={fault} /> : <NewEvent date={date} />;
}
