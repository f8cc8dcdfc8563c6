import { atom } from 'jotai';

import type { Permission, Reminder } from '@/lib/deviceTypes';

/** Null until the phone has answered. */
export const reminderAccessAtom = atom<Permission | null>(null);

/** True on an Android phone that has not allowed exact alarms. */
export const mayBeLateAtom = atom(false);

/** What the phone has accepted, soonest first. */
export const armedRemindersAtom = atom<Reminder[]>([]);
