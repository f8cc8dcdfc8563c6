import { Linking } from 'react-native';

export type SettingsTopic = 'calendar' | 'notifications';

/** Both permissions are on the app's own page in the phone's Settings. */
export async function openSystemSettings(_topic: SettingsTopic): Promise<void> {
  await Linking.openSettings();
}
