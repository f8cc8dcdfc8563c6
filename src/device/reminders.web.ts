import type { Reminders } from '@/lib/deviceTypes';

import { tabPhone } from './simulated/tabPhone';

/** Null in a plain browser, where reminders show only in the app. */
export const reminders: Reminders | null = tabPhone?.reminders ?? null;
