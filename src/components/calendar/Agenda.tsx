import { useAtomValue } from 'jotai';
import { memo, type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';

import { calendarAccessAtom } from '@/atoms/calendar';
import AnniversaryLine from '@/components/anniversaries/AnniversaryLine';
import EmptyState from '@/components/feedback/EmptyState';
import { formatDate } from '@/device/formats';
import { type CalendarItems, useCalendarItems } from '@/hooks/calendar/useCalendarItems';
import { useFlag } from '@/hooks/useFlag';
import { useToday } from '@/hooks/useToday';
import type { DateRange } from '@/lib/records/fields';
import { navigation } from '@/lib/routes';
import { getAgeLabel } from '@/utils/anniversaries';
import { getEventStatus, STATUS_NOTES } from '@/utils/calendar/status';
import { getDaysBetween, listDates } from '@/utils/dates';

import DatedLine from './DatedLine';
import DatedRow from './DatedRow';
import { describeEventOn } from './eventWords';

const AgendaDays = memo(function AgendaDays({
  range,
  events,
  anniversaries,
  calendars
}: CalendarItems): ReactNode {
  const today = useToday();
  const access = useAtomValue(calendarAccessAtom);
  const isFiltered = useFlag('hiddenCalendarFilters').length > 0;

  if (!events.length && !anniversaries.length) {
    const stretch = range.from.endsWith('-01')
      ? 'this month'
      : `from ${formatDate(range.from, 'dayMonth')} to the month’s end`;
    return (
      <EmptyState
        message={`Nothing planned ${stretch}${isFiltered ? ' for those shown' : ''}.`}
        action={{
          label: 'Plan something',
          onPress: () => navigation.navigate('Event', { id: 'new', date: range.from })
        }}
      />
    );
  }
  return (
    <View>
      {listDates(range.from, getDaysBetween(range.from, range.to) + 1).map((date) => {
        const yearly = anniversaries.filter((dated) => dated.date === date);
        const onDay = events.filter(({ from, to }) => from <= date && date <= to);
        return (
          onDay.length + yearly.length > 0 && (
            <DatedRow key={date} date={date} today={today}>
              {yearly.map((dated) => (
                <AnniversaryLine
                  key={dated.anniversary.id}
                  {...dated}
                  detail={getAgeLabel(dated)}
                />
              ))}
              {onDay.map((event) => {
                const { kind } = getEventStatus(event.row, calendars, access);
                return (
                  <DatedLine
                    key={event.row.id}
                    title={event.title}
                    detail={describeEventOn(event, date)}
                    spokenDate={formatDate(date, 'long', today)}
                    color={event.color}
                    note={access === 'unavailable' ? undefined : STATUS_NOTES[kind]}
                    isUrgent={kind === 'attention'}
                    onPress={() => navigation.navigate('Event', { id: event.row.id })}
                  />
                );
              })}
            </DatedRow>
          )
        );
      })}
    </View>
  );
});

export default function Agenda({ range }: { range: DateRange }): ReactNode {
  // Deferred, so that a long list never holds up the grid above it.
  const items = useDeferredValue(useCalendarItems(range));
  return items && <AgendaDays {...items} />;
}
