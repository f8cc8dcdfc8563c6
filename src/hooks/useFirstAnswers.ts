import { useEffect, useState } from 'react';

import { useReadCache } from '@/providers/DatabaseProvider';
import { afterPaint } from '@/utils/afterPaint';

/** Turns true for good once the first screen, whichever it is, has been drawn with its data. */
export function useFirstAnswers(hasScreen: boolean): boolean {
  const { client } = useReadCache();
  const [areIn, setAreIn] = useState(false);

  useEffect(() => {
    if (!hasScreen) return;
    let cancel: () => void;
    function look(): void {
      cancel = afterPaint(() => (client.isFetching() ? look() : setAreIn(true)));
    }
    look();
    return () => cancel();
  }, [client, hasScreen]);

  return areIn;
}
