import type { ReactNode } from 'react';

import Tap from '@/components/buttons/Tap';
import type { DayEvent } from '@/rules/calendar/eventDay';

import EventMark from './EventMark';
import { getEventWords } from './eventWords';
import Line from './Line';
import { openEvent } from './openEvent';

type EventRowProps = {
  event: DayEvent;
  date: string;
  /** Keeps the time in line with those of rows that end in a button. */
  endInset?: number;
};

/** An event in a day's list. */
export default function EventRow({ event, date, endInset }: EventRowProps): ReactNode {
  const { name, detail, time } = getEventWords(event, date);
  return (
    <Tap
      aria-label={name}
      className="min-h-12 flex-row items-center gap-3 border-b border-divider py-1"
      style={{ paddingRight: endInset }}
      onPress={() => openEvent(event)}
    >
      <Line
        mark={<EventMark event={event} />}
        title={event.title}
        detail={detail}
        time={time}
        timeTone="accent"
        repeats={event.repeats}
        isUrgent={event.needsAttention}
      />
    </Tap>
  );
}
