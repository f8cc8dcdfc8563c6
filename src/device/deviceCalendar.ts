import * as library from 'expo-calendar';
import { Linking, Platform } from 'react-native';

import type { DeviceCalendar } from '@/lib/deviceTypes';

import { createCalendarAdapter } from './calendarAdapter';

/** Null where there is no phone calendar at all. */
export const deviceCalendar: DeviceCalendar | null = createCalendarAdapter(
  { ...library, openURL: (url) => Linking.openURL(url) },
  Platform.OS === 'ios' ? 'ios' : 'android'
);
