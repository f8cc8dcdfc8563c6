import { atom } from 'jotai';

import { todayAtom } from './clock';

/** A month that was turned to, or a day that was tapped. With neither, the Calendar follows today. */
export const calendarChoiceAtom = atom<{ month: string; date?: string } | null>(null);

export const calendarMonthAtom = atom(
  (get) => get(calendarChoiceAtom)?.month ?? get(todayAtom).slice(0, 7)
);

/** The day that is marked, and that a new event starts on. */
export const calendarDayAtom = atom((get) => {
  const [month, today] = [get(calendarMonthAtom), get(todayAtom)];
  return get(calendarChoiceAtom)?.date ?? (today.startsWith(month) ? today : `${month}-01`);
});

/** A month that was asked for by name is listed whole. */
export const agendaStartAtom = atom((get) => {
  const choice = get(calendarChoiceAtom);
  return choice && !choice.date ? `${choice.month}-01` : get(calendarDayAtom);
});
