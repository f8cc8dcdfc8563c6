import { useStore } from 'jotai';
import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';

import { calendarAccessAtom, syncFailureAtom } from '@/atoms/calendar';
import { deviceCalendar } from '@/device/deviceCalendar';
import { onForeground } from '@/device/lifecycle';
import { type CalendarSync, createCalendarSync } from '@/services/calendar/sync';

import { useDatabase, useReadCache } from './DatabaseProvider';

const SyncContext = createContext<CalendarSync | null>(null);

export function useSync(): CalendarSync {
  const sync = useContext(SyncContext);
  if (!sync) throw new Error('useSync needs a SyncProvider above it.');
  return sync;
}

export default function SyncProvider({ children }: { children: ReactNode }): ReactNode {
  const db = useDatabase();
  const { whenDrawn } = useReadCache();
  const store = useStore();
  const [sync] = useState(() =>
    createCalendarSync(db, deviceCalendar, ({ access, failure }) => {
      if (access) store.set(calendarAccessAtom, access);
      if (failure !== undefined) store.set(syncFailureAtom, failure);
    })
  );

  useEffect(() => whenDrawn(() => void sync.run()), [sync, whenDrawn]);
  useEffect(() => onForeground(() => void sync.run()), [sync]);

  return <SyncContext value={sync}>{children}</SyncContext>;
}
