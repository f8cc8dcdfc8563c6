import type { FlashListRef } from '@shopify/flash-list';
import { useAtomValue } from 'jotai';
import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { RefreshControl, View } from 'react-native';

import { calendarAccessAtom } from '@/atoms/calendar';
import { agendaStartAtom } from '@/atoms/calendarView';
import TextButton from '@/components/buttons/TextButton';
import EmptyState from '@/components/feedback/EmptyState';
import LongList from '@/components/layout/LongList';
import { formatDate } from '@/device/formats';
import { useAgenda } from '@/hooks/calendar/useAgenda';
import { useCalendarChoice } from '@/hooks/calendar/useCalendarChoice';
import { useCalendarFilter } from '@/hooks/calendar/useCalendarFilter';
import { useRefresh } from '@/hooks/calendar/useRefresh';
import { useToday } from '@/hooks/useToday';
import { addMonths } from '@/utils/dates';

import AgendaRow from './AgendaRow';

type AgendaEndProps = { lastMonth: string; isEmpty: boolean; onRunOn: () => void };

// Every tap on a day redraws all mounted rows, so few are kept out of view.
const DRAW_DISTANCE = 80;

/** After a free month, the list runs on only by its button. */
function AgendaEnd({ lastMonth, isEmpty, onRunOn }: AgendaEndProps): ReactNode {
  const today = useToday();
  const { addEvent } = useCalendarChoice();
  const whose = useCalendarFilter().chosen.length ? ' for those shown' : '';
  const nameMonth = (by: number): string =>
    formatDate(`${addMonths(lastMonth, by)}-01`, 'month', today);
  return (
    <>
      {isEmpty && (
        <EmptyState
          message={`Nothing planned${whose} up to the end of ${nameMonth(0)}.`}
          action={{ label: 'Plan something', onPress: addEvent }}
        />
      )}
      <View className="flex-row justify-center">
        <TextButton label={`Go on to ${nameMonth(1)}`} onPress={onRunOn} />
      </View>
    </>
  );
}

/** The children go above the first row, and scroll with it. */
export default function Agenda({ children }: { children: ReactNode }): ReactNode {
  const today = useToday();
  const from = useAtomValue(agendaStartAtom);
  const access = useAtomValue(calendarAccessAtom);
  const { items, lastMonth, runOn } = useAgenda(from);
  const { isRefreshing, refresh } = useRefresh();
  const list = useRef<FlashListRef<(typeof items)[number]>>(null);

  useLayoutEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset())
      list.current.scrollToOffset({ offset: 0, animated: false });
  }, [from]);

  // A free month leaves the end in view, so running on past one would never stop.
  function handleEndReached(): void {
    if (lastMonth && items.at(-1)?.date.startsWith(lastMonth)) runOn();
  }

  return (
    <LongList
      ref={list}
      data={items}
      keyExtractor={({ key }) => key}
      drawDistance={DRAW_DISTANCE}
      renderItem={({ item, index }) => (
        <AgendaRow item={item} isFirst={index === 0} today={today} access={access} />
      )}
      ListHeaderComponent={<>{children}</>}
      ListFooterComponent={
        lastMonth ? (
          <AgendaEnd lastMonth={lastMonth} isEmpty={!items.length} onRunOn={runOn} />
        ) : null
      }
      refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refresh} />}
      onEndReached={handleEndReached}
    />
  );
}
