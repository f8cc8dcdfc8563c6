import type { ReactNode } from 'react';
import { View } from 'react-native';

import EmptyState from '@/components/feedback/EmptyState';
import Frame from '@/components/layout/Frame';
import Heading from '@/components/layout/Heading';
import LongList from '@/components/layout/LongList';
import PageHeader from '@/components/layout/PageHeader';
import GoalCard from '@/components/reviews/GoalCard';
import { usePastGoals } from '@/hooks/reviews/useGoals';

export default function PastGoalsPage(): ReactNode {
  const goals = usePastGoals();
  return (
    <Frame header={<PageHeader />}>
      {goals && (
        <LongList
          data={goals}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <View className="pt-2">
              <GoalCard goal={item} />
            </View>
          )}
          ListHeaderComponent={<Heading title="Past goals" />}
          ListEmptyComponent={
            <EmptyState message="Goals that you achieve or drop are kept here." />
          }
        />
      )}
    </Frame>
  );
}
