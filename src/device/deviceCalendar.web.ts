import type { DeviceCalendar } from '@/lib/deviceTypes';

import { createCalendarAdapter } from './calendarAdapter';
import { imitateCalendarLibrary } from './simulated/calendarLibrary';
import { tabPhone } from './simulated/tabPhone';

export const deviceCalendar: DeviceCalendar | null =
  tabPhone && createCalendarAdapter(imitateCalendarLibrary(tabPhone), tabPhone.platform);
