import type { ReactNode } from 'react';

export type LockedTextProps = { isLocked: boolean; getText: () => string; children: ReactNode };

/** A read-only field can be copied from as it is. Android's cannot, and has a twin of this file. */
export default function LockedText({ children }: LockedTextProps): ReactNode {
  return children;
}
