// Stands in for expo-notifications under jest.
import { imitateNotificationLibrary } from '@/device/simulated/notificationLibrary';

import { simulated } from './phone';

export const notifications = imitateNotificationLibrary(simulated);
