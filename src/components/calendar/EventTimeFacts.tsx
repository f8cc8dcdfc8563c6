import type { ReactNode } from 'react';

import Group from '@/components/layout/Group';
import { useToday } from '@/hooks/useToday';
import type { OpenedEvent } from '@/rules/calendar/openedEvent';

import FactRow from './FactRow';
import { describeRepeat, describeWhen } from './fieldWords';

type EventTimeFactsProps = { opened: OpenedEvent; children?: ReactNode };

/** The times of an event where the app can't change them. */
export default function EventTimeFacts({ opened, children }: EventTimeFactsProps): ReactNode {
  const today = useToday();
  const { when, repeats } = opened.event;
  const { repeatUnit: unit, repeatInterval: interval, repeatUntil: until } = opened.form;
  return (
    <Group>
      <FactRow icon="clock-outline" text={describeWhen(when, today)} />
      {repeats && (
        <FactRow
          icon="repeat"
          text={unit ? describeRepeat({ unit, interval, until }, today) : 'Repeats'}
        />
      )}
      {children}
    </Group>
  );
}
