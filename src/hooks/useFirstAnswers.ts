import { useEffect, useState } from 'react';

import { useReadCache } from '@/providers/DatabaseProvider';

/** Turns true for good once the first screen, whichever it is, has been drawn with its data. */
export function useFirstAnswers(hasScreen: boolean): boolean {
  const { whenDrawn } = useReadCache();
  const [areIn, setAreIn] = useState(false);

  useEffect(
    () => (hasScreen ? whenDrawn(() => setAreIn(true)) : undefined),
    [hasScreen, whenDrawn]
  );

  return areIn;
}
