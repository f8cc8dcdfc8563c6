import { Linking } from 'react-native';

export type SettingsTopic = 'calendar' | 'notifications';

/** Both permissions are on the app's own page in the phone's Settings. */
export function openSystemSettings(_topic: SettingsTopic): Promise<void> {
  return Linking.openSettings();
}
