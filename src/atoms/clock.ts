import { atom } from 'jotai';

import { NIGHT_ENDS_AT } from '@/lib/limits';
import { getLocalDate, getLocalTime } from '@/utils/dates';

export const nowAtom = atom(new Date());

export const todayAtom = atom((get) => getLocalDate(get(nowAtom)));

export const isSmallHoursAtom = atom((get) => getLocalTime(get(nowAtom)) < NIGHT_ENDS_AT);

/** The time zone's name. Whatever shows a timed event follows it. */
export const zoneAtom = atom('');
