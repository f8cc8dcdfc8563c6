import type { ReactNode } from 'react';

import Heading from '@/components/layout/Heading';
import Screen from '@/components/layout/Screen';

import EmptyState from './EmptyState';

type RecoveryProps = { title: string; cause: string; onRetry: () => void };

export default function Recovery({ title, cause, onRetry }: RecoveryProps): ReactNode {
  return (
    <Screen>
      <Heading title={title} subtitle="Nothing has been deleted." />
      <EmptyState message={cause} action={{ label: 'Try again', onPress: onRetry }} />
    </Screen>
  );
}
