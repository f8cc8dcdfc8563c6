import type { ReactNode } from 'react';

import Icon from '@/components/Icon';
import type { ShownEvent } from '@/rules/calendar/shownEvents';
import { needsAttention } from '@/rules/calendar/status';

import PeopleDots from './PeopleDots';

export default function EventMark({ event }: { event: ShownEvent }): ReactNode {
  return needsAttention(event.row) ? (
    <Icon name="alert-outline" size={20} tone="warning" />
  ) : (
    <PeopleDots people={event.people} />
  );
}
