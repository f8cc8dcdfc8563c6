import type { DeviceCalendar } from '@/lib/deviceTypes';

import { tabPhone } from './simulated/tabPhone';

export const deviceCalendar: DeviceCalendar | null = tabPhone?.calendar ?? null;
