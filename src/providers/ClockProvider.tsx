import { createStore, Provider } from 'jotai';
import { type ReactNode, useEffect, useState } from 'react';

import { nowAtom, zoneAtom } from '@/atoms/clock';
import { onForeground } from '@/device/lifecycle';
import { followPhoneZone } from '@/utils/timeZone';

const MINUTE_MS = 60_000;

function readClockInto(store: ReturnType<typeof createStore>): void {
  store.set(zoneAtom, followPhoneZone());
  store.set(nowAtom, new Date());
}

/** Holds the app's atoms, and keeps those that say what time it is up to date. */
export default function ClockProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(() => {
    const fresh = createStore();
    readClockInto(fresh);
    return fresh;
  });

  useEffect(() => {
    // Looking on each minute catches midnight, and also a zone or clock that was changed.
    let timer: ReturnType<typeof setTimeout>;
    function look(): void {
      clearTimeout(timer);
      readClockInto(store);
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
