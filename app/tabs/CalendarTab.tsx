import { type ReactNode, useCallback, useState } from 'react';
import { RefreshControl, View } from 'react-native';

import RoundButton from '@/components/buttons/RoundButton';
import TextButton from '@/components/buttons/TextButton';
import Agenda from '@/components/calendar/Agenda';
import MonthCard from '@/components/calendar/MonthCard';
import MonthControls from '@/components/calendar/MonthControls';
import PersonFilter from '@/components/calendar/PersonFilter';
import SyncBanners from '@/components/calendar/SyncBanners';
import BadAddress from '@/components/feedback/BadAddress';
import Heading from '@/components/layout/Heading';
import Screen from '@/components/layout/Screen';
import { formatDate } from '@/device/formats';
import { region } from '@/device/region';
import { useCalendarOverview } from '@/hooks/calendar/useCalendarOverview';
import { useSyncedRange } from '@/hooks/calendar/useSyncedRange';
import { useToday } from '@/hooks/useToday';
import { navigation, openMonth, type ScreenProps } from '@/lib/routes';
import { useSync } from '@/providers/SyncProvider';
import { getMonthFault } from '@/rules/addresses';
import { getGridRange } from '@/rules/calendar/monthLayout';
import { addMonths, getMonthRange } from '@/utils/dates';
import { joinParts } from '@/utils/words';

/** A month that was asked for by name is listed whole; the tab itself opens on today. */
type MonthProps = { month: string; startsToday: boolean };

function Month({ month, startsToday }: MonthProps): ReactNode {
  const today = useToday();
  const sync = useSync();
  const overview = useCalendarOverview();
  const [tapped, setTapped] = useState<string | null>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  useSyncedRange(getGridRange(month, region.firstWeekday));

  const { from: first, to: last } = getMonthRange(month);
  const chosenDate = tapped?.startsWith(month) ? tapped : null;
  const usualDate = today.startsWith(month) ? today : first;
  const agendaStart = chosenDate ?? (startsToday ? today : first);

  const handleChoose = useCallback(
    (date: string) => {
      setTapped(date);
      openMonth(date.slice(0, 7), today);
    },
    [today]
  );

  function handleTurn(by: number): void {
    setTapped(null);
    openMonth(addMonths(month, by), today);
  }

  function handleRefresh(): void {
    setIsRefreshing(true);
    void sync.run().then(() => setIsRefreshing(false));
  }

  const header = (
    <Heading
      title={formatDate(first, 'month')}
      subtitle={joinParts(month.slice(0, 4), overview?.summary)}
    >
      <RoundButton
        icon="account-multiple-outline"
        label="People and calendars"
        onPress={() => navigation.navigate('People')}
      />
      <RoundButton
        icon="plus"
        look="filled"
        label="Add event"
        onPress={() => navigation.navigate('Event', { id: 'new', date: chosenDate ?? usualDate })}
      />
    </Heading>
  );

  return (
    <Screen
      header={header}
      refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} />}
    >
      {overview && (
        <View className="grow gap-2">
          <SyncBanners {...overview} />
          <PersonFilter people={overview.people} hasAnniversaries={overview.hasAnniversaries} />
          <MonthCard
            month={month}
            chosenDate={chosenDate}
            onChoose={handleChoose}
            onTurn={handleTurn}
          >
            <MonthControls onTurn={handleTurn} onRefresh={handleRefresh}>
              {!today.startsWith(month) ? (
                <TextButton label="This month" onPress={() => handleChoose(today)} />
              ) : (
                agendaStart !== first && (
                  <TextButton label="List all days" onPress={() => setTapped(first)} />
                )
              )}
            </MonthControls>
          </MonthCard>
          <Agenda range={{ from: agendaStart, to: last }} />
        </View>
      )}
    </Screen>
  );
}

export default function CalendarTab({ route }: ScreenProps<'Calendar'>): ReactNode {
  const today = useToday();
  const asked = route.params?.month;
  const fault = asked && getMonthFault(asked);
  return fault ? (
    <BadAddress reason={fault} />
  ) : (
    <Month month={asked ?? today.slice(0, 7)} startsToday={!asked} />
  );
}
