// Stands in for expo-notifications under jest.
import { imitateNotificationLibrary } from '@/device/simulated/notificationLibrary';

import { phone, simulated } from './phone';

export const notifications = imitateNotificationLibrary(simulated);

export const tapNotification = phone.tapReminder;
