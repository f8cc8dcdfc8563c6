import { atom } from 'jotai';

import { getDateFault } from '@/rules/addresses';
import { addDays } from '@/utils/dates';

import { todayAtom } from './clock';

const choiceAtom = atom<{ date: string; madeOn: string } | null>(null);

/** The day that the Today tab shows. A choice lasts until the date changes; null chooses today. */
export const chosenDayAtom = atom(
  (get) => {
    const choice = get(choiceAtom);
    const today = get(todayAtom);
    return choice?.madeOn === today ? choice.date : today;
  },
  (get, set, date: string | null) => {
    if (!date) set(choiceAtom, null);
    else if (!getDateFault(date)) set(choiceAtom, { date, madeOn: get(todayAtom) });
  }
);

export const turnWeeksAtom = atom(null, (get, set, weeks: number) =>
  set(chosenDayAtom, addDays(get(chosenDayAtom), weeks * 7))
);
