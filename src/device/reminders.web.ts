import type { Reminders } from '@/lib/deviceTypes';

import { createRemindersStandIn } from './simulated/remindersStandIn';
import { tabPhone } from './simulated/tabPhone';

/** Null in a plain browser, where reminders show only in the app. */
export const reminders: Reminders | null = tabPhone && createRemindersStandIn(tabPhone);
