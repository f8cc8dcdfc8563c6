// Stands in for expo-notifications, on the simulated phone's state, with each platform's quirks.
import { simulated } from './phone';

const IOS_LIMIT = 64;
const listeners = new Set<(response: object) => void>();
const channels = new Set();
let lastResponse = null;

const isAndroid = () => simulated.platform === 'android';

export function tapNotification(identifier: string) {
  lastResponse = { notification: { request: { identifier } } };
  listeners.forEach((listener) => listener(lastResponse));
}

function keep(isKept) {
  simulated.state.reminders = simulated.state.reminders.filter(isKept);
}

export const notifications = {
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: async (id) => void channels.add(id),
  async getPermissionsAsync() {
    const state = simulated.state.permissions.notifications;
    // Android says "denied" before it has ever asked.
    return {
      status: state === 'undetermined' && isAndroid() ? 'denied' : state,
      granted: state === 'granted',
      canAskAgain: state !== 'denied'
    };
  },
  async requestPermissionsAsync() {
    const { permissions } = simulated.state;
    if (permissions.notifications === 'undetermined') permissions.notifications = 'granted';
    return notifications.getPermissionsAsync();
  },
  /** Like the real one, it does not look at the permission. */
  async scheduleNotificationAsync({ identifier, content, trigger }) {
    if (trigger.type !== 'date' || trigger.date <= Date.now())
      throw new Error('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');
    if (isAndroid() && !channels.has(trigger.channelId)) throw new Error('No such channel');
    keep(({ id }) => id !== identifier);
    const { reminders } = simulated.state;
    reminders.push({ id: identifier, fireAt: trigger.date.toISOString(), ...content });
    if (!isAndroid() && reminders.length > IOS_LIMIT) reminders.shift();
  },
  getAllScheduledNotificationsAsync: async () =>
    simulated.state.reminders.map(({ id }) => ({ identifier: id })),
  cancelScheduledNotificationAsync: async (identifier) => keep(({ id }) => id !== identifier),
  cancelAllScheduledNotificationsAsync: async () => keep(() => false),
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse: () => void (lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  }
};
