import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import EmptyState from '@/components/feedback/EmptyState';
import Frame from '@/components/layout/Frame';
import Group from '@/components/layout/Group';
import Heading from '@/components/layout/Heading';
import LongList from '@/components/layout/LongList';
import PageHeader from '@/components/layout/PageHeader';
import Row from '@/components/layout/Row';
import { formatDate } from '@/device/formats';
import { type HeldEvent, useHeldEvents } from '@/hooks/calendar/useHeldEvents';
import { useToday } from '@/hooks/useToday';
import type { CalendarRow } from '@/lib/records/calendar';
import { navigation } from '@/lib/routes';
import { getCalendarName } from '@/rules/calendar/calendarNames';
import { toggleId } from '@/rules/calendar/eventFilter';
import { countOf, joinParts } from '@/utils/words';

type HeldRowProps = { event: HeldEvent; isTicked: boolean; onToggle: () => void };

function HeldRow({ event, isTicked, onToggle }: HeldRowProps): ReactNode {
  const { id, title, date, hasExceptions } = event;
  const day = formatDate(date, 'short', useToday());
  return hasExceptions ? (
    <Row
      icon="repeat"
      title={title}
      detail={joinParts(day, 'Has skipped or changed dates: open it to choose')}
      onPress={() => navigation.navigate('Event', { id })}
    />
  ) : (
    <Row
      role="checkbox"
      aria-checked={isTicked}
      icon={isTicked ? 'check-circle' : 'circle-outline'}
      title={title}
      detail={day}
      trailing={null}
      onPress={onToggle}
    />
  );
}

export default function HeldEventsPage(): ReactNode {
  const events = useHeldEvents();
  const [leftOut, setLeftOut] = useState<string[]>([]);
  if (!events) return null;

  const { held, usable, publish } = events;
  const ticked = held.filter(({ id, hasExceptions }) => !hasExceptions && !leftOut.includes(id));

  async function handleChoose(calendar: CalendarRow | null): Promise<void> {
    if ((await publish(ticked, calendar)) && ticked.length === held.length) navigation.goBack();
  }

  const choices = (
    <View className="gap-4 pb-2">
      <Heading
        title="Which calendar?"
        subtitle={
          ticked.length
            ? `Everyone who shares it will see the ${countOf(ticked.length, 'event')} ticked below.`
            : 'Tick the events to add.'
        }
      />
      <Group>
        {[...usable, null].map((calendar) => (
          <Row
            key={calendar?.id ?? ''}
            icon={calendar ? 'calendar-blank-outline' : 'cellphone'}
            title={calendar ? getCalendarName(calendar, usable) : 'Keep on this phone'}
            onPress={ticked.length ? () => void handleChoose(calendar) : undefined}
          />
        ))}
      </Group>
    </View>
  );

  return (
    <Frame header={<PageHeader />}>
      <LongList
        data={held}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={choices}
        ListEmptyComponent={<EmptyState message="No event is waiting for a calendar." />}
        renderItem={({ item }) => (
          <HeldRow
            event={item}
            isTicked={!leftOut.includes(item.id)}
            onToggle={() => setLeftOut(toggleId(leftOut, item.id))}
          />
        )}
      />
    </Frame>
  );
}
