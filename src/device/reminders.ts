import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Permission, Reminders } from '@/lib/deviceTypes';
import { REMINDER_CAPACITY } from '@/lib/limits';

const CHANNEL = 'reminders';

/** Android says "denied" before it has ever asked, so whether it may still ask decides. */
function toPermission({
  status,
  granted,
  canAskAgain
}: Notifications.NotificationPermissionsStatus): Permission {
  if (status === 'granted') return 'granted';
  // Granted yet denied: notifications were switched off in Settings, and no prompt would show.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

async function getPermission(): Promise<Permission> {
  return toPermission(await Notifications.getPermissionsAsync());
}

let channel: Promise<unknown> | undefined;

function ensureChannel(): Promise<unknown> | undefined {
  if (Platform.OS !== 'android') return undefined;
  return (channel ??= Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Anniversaries and reviews',
    importance: Notifications.AndroidImportance.DEFAULT
  }));
}

/** Local notifications only: no token is ever asked for. */
export const reminders: Reminders | null = {
  capacity: REMINDER_CAPACITY[Platform.OS === 'ios' ? 'ios' : 'android'],
  getPermission,
  async requestPermission() {
    await ensureChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },
  async schedule(identifier, date, title, body) {
    // The library schedules without looking at the permission.
    if ((await getPermission()) !== 'granted') return 'denied';
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title, body },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL }
    });
    return 'scheduled';
  },
  listIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),
  onTap(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  }
};
