import type { ReactNode } from 'react';
import { View } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import AccessBanner from '@/components/calendar/AccessBanner';
import EmptyState from '@/components/feedback/EmptyState';
import Frame from '@/components/layout/Frame';
import Heading from '@/components/layout/Heading';
import LongList from '@/components/layout/LongList';
import PageHeader from '@/components/layout/PageHeader';
import Row from '@/components/layout/Row';
import { formatDate } from '@/device/formats';
import { useHousehold } from '@/hooks/calendar/useHousehold';
import { useRefresh } from '@/hooks/calendar/useRefresh';
import { useCancelChange, useWaitingChanges } from '@/hooks/calendar/useWaitingChanges';
import { useToday } from '@/hooks/useToday';
import { navigation } from '@/lib/routes';
import type { WaitingChange } from '@/rules/calendar/status';
import { joinParts } from '@/utils/words';

const KINDS: Record<WaitingChange['kind'], string> = {
  add: 'To be added to',
  edit: 'To be changed in',
  move: 'To be moved to',
  delete: 'To be deleted from',
  withdraw: 'To be taken out of'
};

function ChangeRow({ change }: { change: WaitingChange }): ReactNode {
  const today = useToday();
  const cancel = useCancelChange();
  const { id, title, date, kind, calendarId, needsAttention, canCancel } = change;
  const calendar = useHousehold()?.calendars.find((each) => each.id === calendarId);
  const canOpen = kind !== 'delete' || needsAttention;
  return (
    <View className="mt-2 flex-row flex-wrap items-center justify-end rounded-lg bg-card">
      <View className="grow basis-2/3">
        <Row
          title={title}
          detail={joinParts(
            formatDate(date, 'short', today),
            `${KINDS[kind]} ${calendar?.title ?? 'its calendar'}`,
            needsAttention && 'Needs attention'
          )}
          trailing={null}
          onPress={canOpen ? () => navigation.navigate('Event', { id }) : undefined}
        />
      </View>
      {canCancel && (
        <View className="pr-3">
          <TextButton
            label="Cancel"
            name={`Cancel: ${title}`}
            onPress={() => void cancel(change)}
          />
        </View>
      )}
    </View>
  );
}

export default function WaitingChangesPage(): ReactNode {
  const changes = useWaitingChanges();
  const { isRefreshing, refresh } = useRefresh();
  const header = (
    <PageHeader>
      {!!changes?.length && (
        <TextButton label="Try again" disabled={isRefreshing} onPress={refresh} />
      )}
    </PageHeader>
  );
  return (
    <Frame header={header}>
      <LongList
        data={changes}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <View className="gap-4 pb-2">
            <Heading
              title="Waiting changes"
              subtitle="Kept here until the phone’s calendar takes them."
            />
            <AccessBanner />
          </View>
        }
        ListEmptyComponent={changes && <EmptyState message="Nothing is waiting." />}
        renderItem={({ item }) => <ChangeRow change={item} />}
      />
    </Frame>
  );
}
