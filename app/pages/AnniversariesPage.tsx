import type { ReactNode } from 'react';
import { View } from 'react-native';

import AnniversaryRow from '@/components/anniversaries/AnniversaryRow';
import RoundButton from '@/components/buttons/RoundButton';
import EmptyState from '@/components/feedback/EmptyState';
import Frame from '@/components/layout/Frame';
import Heading from '@/components/layout/Heading';
import LongList from '@/components/layout/LongList';
import PageHeader from '@/components/layout/PageHeader';
import ReminderBanner from '@/components/reminders/ReminderBanner';
import { useAnniversaries } from '@/hooks/anniversaries/useAnniversaries';
import { navigation } from '@/lib/routes';

function handleAdd(): void {
  navigation.navigate('Anniversary');
}

export default function AnniversariesPage(): ReactNode {
  const anniversaries = useAnniversaries();
  const header = (
    <PageHeader>
      <RoundButton icon="plus" look="filled" label="Add anniversary" onPress={handleAdd} />
    </PageHeader>
  );
  return (
    <Frame header={header}>
      {anniversaries && (
        <LongList
          data={anniversaries}
          keyExtractor={({ anniversary }) => anniversary.id}
          renderItem={({ item }) => <AnniversaryRow {...item} />}
          ListHeaderComponent={
            <View className="gap-4 pb-2">
              <Heading title="Anniversaries" />
              {anniversaries.length > 0 && <ReminderBanner />}
            </View>
          }
          ListEmptyComponent={
            <EmptyState
              message="Enter a date once, and be reminded every year."
              action={{ label: 'Add a birthday', onPress: handleAdd }}
            />
          }
        />
      )}
    </Frame>
  );
}
