import { createStore, Provider } from 'jotai';
import { type ReactNode, useEffect, useState } from 'react';

import { nowAtom } from '@/atoms/clock';
import { onForeground } from '@/device/lifecycle';

const MINUTE_MS = 60_000;

/** Holds the app's atoms, and keeps the one that says what time it is up to date. */
export default function ClockProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(() => {
    const fresh = createStore();
    fresh.set(nowAtom, new Date());
    return fresh;
  });

  useEffect(() => {
    // Looking on each minute catches midnight, and also a zone or clock that was changed.
    let timer: ReturnType<typeof setTimeout>;
    function look(): void {
      clearTimeout(timer);
      store.set(nowAtom, new Date());
      timer = setTimeout(look, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    look();
    const unsubscribe = onForeground(look);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store]);

  return <Provider store={store}>{children}</Provider>;
}
