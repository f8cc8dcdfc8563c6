import type { ReactNode } from 'react';

import AppText from './AppText';

export default function Hint({ children }: { children: ReactNode }): ReactNode {
  return (
    <AppText variant="caption" tone="quiet" className="px-1">
      {children}
    </AppText>
  );
}
