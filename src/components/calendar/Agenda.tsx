import { dequal } from 'dequal';
import { useAtomValue } from 'jotai';
import { memo, type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';

import { calendarAccessAtom } from '@/atoms/calendar';
import AnniversaryLine from '@/components/anniversaries/AnniversaryLine';
import EmptyState from '@/components/feedback/EmptyState';
import { formatDate } from '@/device/formats';
import { type CalendarItems, useCalendarItems } from '@/hooks/calendar/useCalendarItems';
import { usePreference } from '@/hooks/usePreference';
import { useToday } from '@/hooks/useToday';
import type { DateRange } from '@/lib/records/fields';
import { navigation } from '@/lib/routes';
import { getAgeLabel } from '@/rules/anniversaries/yearlyDates';
import { getEventStatus, STATUS_NOTES } from '@/rules/calendar/status';
import { getDaysBetween, listDates } from '@/utils/dates';

import DatedLine from './DatedLine';
import DatedRow from './DatedRow';
import { describeEventOn } from './eventWords';

type AgendaDayProps = Omit<CalendarItems, 'range'> & { date: string };

// Compared by value, so that one changed event, or another first day, redraws no other day.
const AgendaDay = memo(function AgendaDay({
  date,
  events,
  anniversaries,
  calendars
}: AgendaDayProps): ReactNode {
  const today = useToday();
  const access = useAtomValue(calendarAccessAtom);
  return (
    events.length + anniversaries.length > 0 && (
      <DatedRow date={date} today={today}>
        {anniversaries.map((dated) => (
          <AnniversaryLine key={dated.anniversary.id} {...dated} detail={getAgeLabel(dated)} />
        ))}
        {events.map((event) => {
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
}, dequal);

function EmptyAgenda({ from }: DateRange): ReactNode {
  const isFiltered = usePreference('hiddenCalendarFilters').length > 0;
  const stretch = from.endsWith('-01')
    ? 'this month'
    : `from ${formatDate(from, 'dayMonth')} to the month’s end`;
  return (
    <EmptyState
      message={`Nothing planned ${stretch}${isFiltered ? ' for those shown' : ''}.`}
      action={{
        label: 'Plan something',
        onPress: () => navigation.navigate('Event', { id: 'new', date: from })
      }}
    />
  );
}

const DAYS_AT_ONCE = 4;

export default function Agenda({ range }: { range: DateRange }): ReactNode {
  const items = useCalendarItems(range);
  // The days that fit on the screen are drawn at once, and the rest when there is time.
  const drawnWhole = useDeferredValue(items);
  if (!items) return null;

  const {
    range: { from, to },
    events,
    anniversaries,
    calendars
  } = items;
  if (!events.length && !anniversaries.length) return <EmptyAgenda from={from} to={to} />;
  const dates = listDates(from, getDaysBetween(from, to) + 1);
  return (
    <View>
      {(drawnWhole?.range.to === to ? dates : dates.slice(0, DAYS_AT_ONCE)).map((date) => (
        <AgendaDay
          key={date}
          date={date}
          events={events.filter((event) => event.from <= date && date <= event.to)}
          anniversaries={anniversaries.filter((dated) => dated.date === date)}
          calendars={calendars}
        />
      ))}
    </View>
  );
}
