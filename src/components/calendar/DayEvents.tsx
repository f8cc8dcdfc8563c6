import type { ReactNode } from 'react';

import Chip from '@/components/buttons/Chip';
import Icon from '@/components/Icon';
import ListRow from '@/components/planner/ListRow';
import AppText from '@/components/text/AppText';
import { formatTime } from '@/device/formats';
import { useInk } from '@/hooks/useInk';
import { navigation } from '@/lib/routes';
import type { ShownEvent } from '@/rules/calendar/shownEvents';
import { needsAttention } from '@/rules/calendar/status';
import { joinParts } from '@/utils/words';

import { describeEventOn } from './eventWords';

type DayEventsProps = { date: string; events: ShownEvent[] };

function isChip({ startTime, from, to }: ShownEvent): boolean {
  return !startTime || from !== to;
}

function getName(event: ShownEvent, date: string): string {
  return joinParts(
    event.title,
    describeEventOn(event, date),
    needsAttention(event.row) && 'Needs attention'
  );
}

export function EventChips({ date, events }: DayEventsProps): ReactNode {
  const ink = useInk();
  return events
    .filter(isChip)
    .map((event) => (
      <Chip
        key={event.row.id}
        icon={needsAttention(event.row) ? 'alert-outline' : 'calendar-outline'}
        label={getName(event, date)}
        color={ink(event.color)}
        onPress={() => navigation.navigate('Event', { id: event.row.id })}
      />
    ));
}

export function EventRows({ date, events }: DayEventsProps): ReactNode {
  const ink = useInk();
  return events
    .filter((event) => !isChip(event))
    .map((event) => {
      const { row, title, person, color, startTime } = event;
      return (
        <ListRow
          key={row.id}
          aria-label={getName(event, date)}
          mark={
            needsAttention(row) ? (
              <Icon name="alert-outline" tone="warning" />
            ) : (
              <Icon name="circle" size={12} color={ink(color)} />
            )
          }
          trailing={
            <AppText variant="strong" tone="accent">
              {startTime && formatTime(startTime)}
            </AppText>
          }
          onPress={() => navigation.navigate('Event', { id: row.id })}
        >
          <AppText>
            {title}
            {person && <AppText variant="caption" tone="quiet">{` · ${person.name}`}</AppText>}
          </AppText>
        </ListRow>
      );
    });
}
