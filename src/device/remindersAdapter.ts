import type * as Library from 'expo-notifications';

import type { Permission, PhonePlatform, Reminders } from '@/lib/deviceTypes';
import { REMINDER_CAPACITY } from '@/lib/limits';

/** The part of expo-notifications that the app calls. It is all local: no push token is asked for. */
export type NotificationLibrary = Pick<
  typeof Library,
  | 'AndroidImportance'
  | 'SchedulableTriggerInputTypes'
  | 'setNotificationChannelAsync'
  | 'getPermissionsAsync'
  | 'requestPermissionsAsync'
  | 'getExactAlarmPermissionsAsync'
  | 'requestExactAlarmPermissionsAsync'
  | 'scheduleNotificationAsync'
  | 'getAllScheduledNotificationsAsync'
  | 'cancelScheduledNotificationAsync'
  | 'cancelAllScheduledNotificationsAsync'
  | 'getLastNotificationResponse'
  | 'clearLastNotificationResponse'
  | 'addNotificationResponseReceivedListener'
>;

const CHANNEL = 'reminders';

/** Android says "denied" before it has ever asked, so whether it may still ask decides. */
function toPermission(answer: Library.NotificationPermissionsStatus): Permission {
  if (answer.status === 'granted') return 'granted';
  // With `granted` set, notifications were switched off in Settings, and no prompt would show.
  return answer.canAskAgain && !answer.granted ? 'undetermined' : 'denied';
}

export function createRemindersAdapter(
  library: NotificationLibrary,
  platform: PhonePlatform
): Reminders {
  let needsChannel = platform === 'android';

  async function ensureChannel(): Promise<void> {
    if (!needsChannel) return;
    await library.setNotificationChannelAsync(CHANNEL, {
      name: 'Reminders',
      description: 'Journal times, timed tasks, event alerts, anniversaries and reviews',
      // Shows a banner, as iOS does. A task that is due now is no use in a closed drawer.
      importance: library.AndroidImportance.HIGH
    });
    needsChannel = false;
  }

  async function getPermission(): Promise<Permission> {
    return toPermission(await library.getPermissionsAsync());
  }

  return {
    capacity: REMINDER_CAPACITY[platform],
    getPermission,
    async requestPermission() {
      await ensureChannel();
      return toPermission(await library.requestPermissionsAsync());
    },
    canBeExact: async () => (await library.getExactAlarmPermissionsAsync()).granted,
    requestExact: async () => (await library.requestExactAlarmPermissionsAsync()).granted,
    async schedule(identifier, date, title, body) {
      // The library schedules without looking at the permission.
      if ((await getPermission()) !== 'granted') return 'denied';
      await ensureChannel();
      await library.scheduleNotificationAsync({
        identifier,
        // iOS delivers in silence unless a sound is asked for.
        content: { title, body, sound: true },
        trigger: { type: library.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL }
      });
      return 'scheduled';
    },
    listIds: async () =>
      (await library.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    cancel: (id) => library.cancelScheduledNotificationAsync(id),
    cancelAll: () => library.cancelAllScheduledNotificationsAsync(),
    onTap(listener) {
      function handleResponse(response: Library.NotificationResponse | null): void {
        if (!response) return;
        library.clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      }
      handleResponse(library.getLastNotificationResponse());
      const subscription = library.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    }
  };
}
