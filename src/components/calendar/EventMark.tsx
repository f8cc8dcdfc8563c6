import type { ReactNode } from 'react';

import Icon from '@/components/Icon';
import type { DayEvent } from '@/rules/calendar/eventDay';

import PeopleDots from './PeopleDots';

export default function EventMark({ event }: { event: DayEvent }): ReactNode {
  return event.needsAttention ? (
    <Icon name="alert-outline" size={20} tone="warning" />
  ) : (
    <PeopleDots people={event.people} />
  );
}
