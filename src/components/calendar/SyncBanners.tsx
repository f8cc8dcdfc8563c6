import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { calendarAccessAtom, syncFailureAtom } from '@/atoms/calendar';
import TextButton from '@/components/buttons/TextButton';
import Banner from '@/components/feedback/Banner';
import { useHousehold } from '@/hooks/calendar/useHousehold';
import { useRefresh } from '@/hooks/calendar/useRefresh';
import { useWaitingChanges } from '@/hooks/calendar/useWaitingChanges';
import { navigation } from '@/lib/routes';
import { getStaleReason } from '@/rules/calendar/status';
import { countOf } from '@/utils/words';

import AccessBanner from './AccessBanner';
import HeldBanner from './HeldBanner';

function openCalendars(): void {
  navigation.navigate('Calendars');
}

function WaitingBanner(): ReactNode {
  const changes = useWaitingChanges() ?? [];
  const [stuck, ...others] = changes.filter(({ needsAttention }) => needsAttention);
  if (!stuck) return null;
  const rest = others.length ? `, along with ${countOf(others.length, 'other')}` : '';
  return (
    <Banner
      icon="alert-outline"
      tone="warning"
      message={`“${stuck.title}” needs attention${rest}.`}
    >
      <TextButton
        label="Sort it out"
        onPress={() => navigation.navigate('Event', { id: stuck.id })}
      />
      {changes.length > 1 && (
        <TextButton label="See all" onPress={() => navigation.navigate('WaitingChanges')} />
      )}
    </Banner>
  );
}

function ConnectionBanners(): ReactNode {
  const access = useAtomValue(calendarAccessAtom);
  const failure = useAtomValue(syncFailureAtom);
  const chosen = useHousehold()?.calendars.filter(({ shown }) => shown);
  const { refresh } = useRefresh();
  if (!chosen) return null;
  if (access !== 'granted')
    return <AccessBanner onAsk={chosen.length ? undefined : openCalendars} />;
  return (
    <>
      {!chosen.length && (
        <Banner icon="calendar-check-outline" message="No phone calendar is shown yet.">
          <TextButton label="Choose calendars" onPress={openCalendars} />
        </Banner>
      )}
      <HeldBanner />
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
          message={`The calendar couldn’t be refreshed. Your events are kept. ${failure}`}
        >
          <TextButton label="Try again" onPress={refresh} />
        </Banner>
      )}
    </>
  );
}

export default function SyncBanners(): ReactNode {
  return (
    <View className="gap-2">
      <WaitingBanner />
      <ConnectionBanners />
    </View>
  );
}
