import { atom } from 'jotai';

import type { Permission } from '@/lib/deviceTypes';

/** Null until the phone has answered. */
export const calendarAccessAtom = atom<Permission | null>(null);

export const syncFailureAtom = atom<string | null>(null);
