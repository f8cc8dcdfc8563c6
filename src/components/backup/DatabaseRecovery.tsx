import type { ReactNode } from 'react';

import Recovery from '@/components/feedback/Recovery';
import type { OpeningFailure } from '@/providers/DatabaseProvider';

export default function DatabaseRecovery(failure: OpeningFailure): ReactNode {
  return <Recovery title="Your journal didn’t open" {...failure} />;
}
