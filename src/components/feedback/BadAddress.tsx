import type { ReactNode } from 'react';

import Heading from '@/components/layout/Heading';
import Screen from '@/components/layout/Screen';
import { openTab } from '@/lib/routes';

import EmptyState from './EmptyState';

type BadAddressProps = { reason?: string };

export default function BadAddress({
  reason = 'That address doesn’t lead anywhere in the app.'
}: BadAddressProps): ReactNode {
  return (
    <Screen>
      <Heading title="Page not found" />
      <EmptyState
        message={reason}
        action={{ label: 'Go to today', onPress: () => openTab('Today', {}) }}
      />
    </Screen>
  );
}
