import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useAtom } from 'jotai';
import { useEffect, useLayoutEffect, useRef } from 'react';

import { chosenDayAtom } from '@/atoms/chosenDay';
import { onForeground, onLeaving } from '@/device/lifecycle';
import { useToday } from '@/hooks/useToday';
import type { TabRoutes } from '@/lib/routes';
import { afterPaint } from '@/utils/afterPaint';

const LONG_ABSENCE_MS = 15 * 60_000;

// This takes the wall clock, because the monotonic one stops while a phone sleeps.
function onLongAbsence(listener: () => void): () => void {
  let leftAt: number | undefined;
  const stopLeaving = onLeaving(() => (leftAt ??= Date.now()));
  const stopReturning = onForeground(() => {
    if (leftAt && Math.abs(Date.now() - leftAt) >= LONG_ABSENCE_MS) listener();
    leftAt = undefined;
  });
  return () => {
    stopLeaving();
    stopReturning();
  };
}

/** The Today tab's day. It follows the address, and the address follows it after the paint. */
export function useChosenDay(addressed: string | undefined): string {
  const tab = useNavigation<BottomTabNavigationProp<TabRoutes, 'Today'>>();
  const today = useToday();
  const [date, choose] = useAtom(chosenDayAtom);
  const mirrored = useRef<string | undefined | null>(null);

  useLayoutEffect(() => {
    if (addressed !== mirrored.current) choose(addressed ?? null);
    mirrored.current = addressed;
  }, [addressed, choose]);

  useEffect(() => {
    const wanted = date === today ? undefined : date;
    return afterPaint(() => {
      if (wanted === mirrored.current) return;
      mirrored.current = wanted;
      tab.setParams({ date: wanted });
    });
  }, [tab, date, today]);

  useEffect(() => tab.addListener('tabPress', () => choose(null)), [tab, choose]);
  useEffect(() => onLongAbsence(() => choose(null)), [choose]);

  return date;
}
