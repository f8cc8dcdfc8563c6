import { atom } from 'jotai';

import type { Permission } from '@/lib/deviceTypes';

/** Null until the phone has answered. */
export const reminderAccessAtom = atom<Permission | null>(null);
