import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { calendarAccessAtom } from '@/atoms/calendar';
import TextButton from '@/components/buttons/TextButton';
import Banner from '@/components/feedback/Banner';
import { getPreference } from '@/device/preferences';
import { type CalendarOverview, useCalendarOverview } from '@/hooks/calendar/useCalendarOverview';
import { useAction } from '@/hooks/useWrite';
import { navigation } from '@/lib/routes';
import { useSync } from '@/providers/SyncProvider';
import { isUsable } from '@/rules/calendar/eventForm';
import { getStaleReason } from '@/rules/calendar/status';
import { releaseHeldEvents } from '@/storage/calendar/eventEdits';
import { countOf } from '@/utils/words';

import AccessBanner from './AccessBanner';

function openCalendars(): void {
  navigation.navigate('Calendars');
}

function Banners({ calendars, heldCount, stuck, failure }: CalendarOverview): ReactNode {
  const access = useAtomValue(calendarAccessAtom);
  const act = useAction();
  const sync = useSync();

  const chosen = calendars.filter(({ shown }) => shown);
  const [firstStuck] = stuck;

  function handleRelease(shouldPublish: boolean): void {
    void act((db) => releaseHeldEvents(db, shouldPublish, getPreference('lastCalendarId'))).then(
      () => sync.run()
    );
  }

  if (access !== 'granted')
    return <AccessBanner onAsk={chosen.length ? undefined : openCalendars} />;
  return (
    <>
      {!chosen.length && (
        <Banner icon="calendar-check-outline" message="No phone calendar is shown yet.">
          <TextButton label="Choose calendars" onPress={openCalendars} />
        </Banner>
      )}
      {heldCount > 0 && calendars.some(isUsable) && (
        <Banner
          icon="calendar-arrow-right"
          message={`You made ${countOf(heldCount, 'event')} while no calendar was connected. Add ${heldCount === 1 ? 'it' : 'them'} where family can see?`}
        >
          <TextButton label="Add to calendar" onPress={() => handleRelease(true)} />
          <TextButton label="Keep on this phone" onPress={() => handleRelease(false)} />
        </Banner>
      )}
      {firstStuck && (
        <Banner
          icon="alert-outline"
          tone="warning"
          message={`“${firstStuck.title}” needs attention${stuck.length > 1 ? `, along with ${countOf(stuck.length - 1, 'other')}` : ''}.`}
        >
          <TextButton
            label="Sort it out"
            onPress={() => navigation.navigate('Event', { id: firstStuck.id })}
          />
        </Banner>
      )}
      {chosen.filter(getStaleReason).map((calendar) => (
        <Banner
          key={calendar.id}
          icon="sync-alert"
          tone="warning"
          message={`${calendar.title} may be out of date: ${getStaleReason(calendar)}. Its events are kept.`}
        />
      ))}
      {!!failure && (
        <Banner
          icon="sync-alert"
          tone="warning"
          message={`The phone’s calendar couldn’t be reached (${failure}). Your events are kept.`}
        >
          <TextButton label="Try again" onPress={() => void sync.run()} />
        </Banner>
      )}
    </>
  );
}

export default function SyncBanners(): ReactNode {
  const overview = useCalendarOverview();
  return <View className="gap-2">{overview && <Banners {...overview} />}</View>;
}
