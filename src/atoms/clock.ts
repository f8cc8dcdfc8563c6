import { atom } from 'jotai';

import { getLocalDate } from '@/utils/dates';

const NIGHT_ENDS_AT_HOUR = 4;

export const nowAtom = atom(new Date());

export const todayAtom = atom((get) => getLocalDate(get(nowAtom)));

export const isSmallHoursAtom = atom((get) => get(nowAtom).getHours() < NIGHT_ENDS_AT_HOUR);

/** Changes with travel and with clock changes; whatever shows a timed event follows it. */
export const zoneOffsetAtom = atom((get) => get(nowAtom).getTimezoneOffset());
