import type { ReactNode } from 'react';

import type { FreeWriteOutline } from '@/lib/records/journal';

import FreeWriteRow from './FreeWriteRow';

export default function FreeWriteRows({ sessions }: { sessions: FreeWriteOutline[] }): ReactNode {
  return sessions.map((session) => <FreeWriteRow key={session.id} session={session} />);
}
