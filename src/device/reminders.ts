import * as library from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminders } from '@/lib/deviceTypes';

import { createRemindersAdapter } from './remindersAdapter';

export const reminders: Reminders | null = createRemindersAdapter(
  library,
  Platform.OS === 'ios' ? 'ios' : 'android'
);
