import { useStore } from 'jotai';

import { calendarChoiceAtom, calendarDayAtom, calendarMonthAtom } from '@/atoms/calendarView';
import { todayAtom } from '@/atoms/clock';
import { getPreference } from '@/device/preferences';
import { navigation } from '@/lib/routes';
import { getDateFault, getMonthFault } from '@/rules/addresses';
import { addDays, addMonths } from '@/utils/dates';

type CalendarChoice = {
  chooseDay: (date: string) => void;
  /** Turns by months, or by weeks while the grid is folded. */
  turn: (by: number) => void;
  /** Opens the editor on the chosen day. */
  addEvent: () => void;
};

export function useCalendarChoice(): CalendarChoice {
  const store = useStore();

  function chooseDay(date: string): void {
    if (getDateFault(date)) return;
    const isToday = date === store.get(todayAtom);
    store.set(calendarChoiceAtom, isToday ? null : { month: date.slice(0, 7), date });
  }

  function turn(by: number): void {
    if (getPreference('calendarFolded'))
      return chooseDay(addDays(store.get(calendarDayAtom), by * 7));
    const month = addMonths(store.get(calendarMonthAtom), by);
    if (getMonthFault(month)) return;
    store.set(calendarChoiceAtom, store.get(todayAtom).startsWith(month) ? null : { month });
  }

  function addEvent(): void {
    navigation.navigate('Event', { id: 'new', date: store.get(calendarDayAtom) });
  }

  return { chooseDay, turn, addEvent };
}
