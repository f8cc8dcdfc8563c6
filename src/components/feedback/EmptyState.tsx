import type { ReactNode } from 'react';
import { View } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import AppText from '@/components/text/AppText';

type EmptyStateProps = { message: string; action?: { label: string; onPress: () => void } };

export default function EmptyState({ message, action }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-4 px-6 py-6">
      <AppText variant="control" tone="quiet" className="text-center">
        {message}
      </AppText>
      {action && <TextButton look="card" {...action} />}
    </View>
  );
}
