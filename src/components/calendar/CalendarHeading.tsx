import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { calendarMonthAtom } from '@/atoms/calendarView';
import RoundButton from '@/components/buttons/RoundButton';
import Tap from '@/components/buttons/Tap';
import AppText from '@/components/text/AppText';
import { formatDate } from '@/device/formats';
import { useTextScale } from '@/device/textScale';
import { useCalendarChoice } from '@/hooks/calendar/useCalendarChoice';
import { useRefresh } from '@/hooks/calendar/useRefresh';
import { useSyncSummary } from '@/hooks/calendar/useSyncSummary';
import { useWaitingChanges } from '@/hooks/calendar/useWaitingChanges';
import { usePreference } from '@/hooks/usePreference';
import { navigation } from '@/lib/routes';
import { joinParts } from '@/utils/words';

// "September" and four buttons, at the usual text size.
const WIDTH_FOR_ONE_ROW = 375;

function Arrows(): ReactNode {
  const { turn } = useCalendarChoice();
  const unit = usePreference('calendarFolded') ? 'week' : 'month';
  return (
    <View className="flex-row">
      <RoundButton
        icon="chevron-left"
        look="bare"
        tone="accent"
        label={`Previous ${unit}`}
        onPress={() => turn(-1)}
      />
      <RoundButton
        icon="chevron-right"
        look="bare"
        tone="accent"
        label={`Next ${unit}`}
        onPress={() => turn(1)}
      />
    </View>
  );
}

/** A tap lists the changes that wait. With none, it refreshes, as pulling the agenda down does. */
function SyncSummary({ year, className }: { year: string; className: string }): ReactNode {
  const summary = useSyncSummary();
  const { isRefreshing, refresh } = useRefresh();
  const isWaiting = !!useWaitingChanges()?.length;

  const text = joinParts(year, isRefreshing ? 'Refreshing…' : summary);
  const action = isWaiting ? 'See what is waiting' : 'Refresh';

  function handlePress(): void {
    if (isWaiting) navigation.navigate('WaitingChanges');
    else refresh();
  }

  return (
    <Tap aria-label={`${action}, ${text}`} className={className} onPress={handlePress}>
      <AppText variant="caption" tone={isWaiting ? 'accent' : 'quiet'} maxScale={1.4}>
        {text}
      </AppText>
    </Tap>
  );
}

export default function CalendarHeading(): ReactNode {
  const month = useAtomValue(calendarMonthAtom);
  const { addEvent } = useCalendarChoice();
  const { width } = useWindowDimensions();
  const isOneRow = width >= WIDTH_FOR_ONE_ROW * Math.max(1, useTextScale());

  const year = month.slice(0, 4);
  return (
    <View className="px-4">
      <View className="flex-row items-center">
        <AppText variant="title" role="heading" numberOfLines={1} className="flex-1 self-start">
          {formatDate(`${month}-01`, 'month')}
        </AppText>
        {isOneRow && <Arrows />}
        <View className="flex-row gap-2">
          <RoundButton
            icon="account-multiple-outline"
            label="People and calendars"
            onPress={() => navigation.navigate('People')}
          />
          <RoundButton icon="plus" look="filled" label="Add event" onPress={addEvent} />
        </View>
      </View>
      {isOneRow ? (
        <SyncSummary year={year} className="-mt-8 justify-end self-start" />
      ) : (
        <View className="flex-row items-center">
          <SyncSummary year={year} className="flex-1 justify-center" />
          <Arrows />
        </View>
      )}
    </View>
  );
}
