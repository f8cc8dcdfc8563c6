import type { ReactNode } from 'react';

import Tap from '@/components/buttons/Tap';
import { useTextScale } from '@/device/textScale';
import type { ShownEvent } from '@/rules/calendar/shownEvents';
import { needsAttention } from '@/rules/calendar/status';

import EventMark from './EventMark';
import { getEventWords } from './eventWords';
import Line from './Line';
import { openEvent } from './openEvent';

type EventRowProps = {
  event: ShownEvent;
  date: string;
};

/** An event in a day's list. */
export default function EventRow({ event, date }: EventRowProps): ReactNode {
  // Its time stays in line with those of tasks, whose rows end in a button.
  const inset = useTextScale() > 1.2 ? '' : 'pr-9';
  const { name, detail, time } = getEventWords(event, date);
  return (
    <Tap
      aria-label={name}
      className={`min-h-12 flex-row items-center gap-3 border-b border-divider py-1 ${inset}`}
      onPress={() => openEvent(event)}
    >
      <Line
        mark={<EventMark event={event} />}
        title={event.title}
        detail={detail}
        time={time}
        timeTone="accent"
        repeats={event.repeats}
        isUrgent={needsAttention(event.row)}
      />
    </Tap>
  );
}
