import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useStore } from 'jotai';
import { useEffect, useLayoutEffect, useRef } from 'react';

import { calendarChoiceAtom } from '@/atoms/calendarView';
import type { TabRoutes } from '@/lib/routes';
import { afterPaint } from '@/utils/afterPaint';

/** A link's month becomes the chosen one, and a chosen one goes into the address after the paint. */
export function useCalendarAddress(linkedMonth: string | undefined): void {
  const store = useStore();
  const tab = useNavigation<BottomTabNavigationProp<TabRoutes, 'Calendar'>>();
  const inAddress = useRef<string>(undefined);

  useLayoutEffect(() => {
    if (linkedMonth === inAddress.current) return;
    inAddress.current = linkedMonth;
    store.set(calendarChoiceAtom, linkedMonth ? { month: linkedMonth } : null);
  }, [store, linkedMonth]);

  useEffect(() => {
    let callOff: (() => void) | undefined;
    function mirror(): void {
      const month = store.get(calendarChoiceAtom)?.month;
      if (month === inAddress.current) return;
      inAddress.current = month;
      tab.setParams({ month });
    }
    const unsubscribe = store.sub(calendarChoiceAtom, () => {
      callOff?.();
      callOff = afterPaint(mirror);
    });
    return () => {
      unsubscribe();
      callOff?.();
    };
  }, [store, tab]);

  useEffect(
    () => tab.addListener('tabPress', () => tab.isFocused() && store.set(calendarChoiceAtom, null)),
    [store, tab]
  );
}
