import type { ReactNode } from 'react';

import AppText from './AppText';

export default function ErrorText({ message }: { message?: string | null }): ReactNode {
  if (!message) return null;
  return (
    <AppText variant="caption" tone="danger" role="alert" aria-live="polite" className="px-1">
      {message}
    </AppText>
  );
}
