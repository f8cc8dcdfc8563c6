import { tabPhone } from './simulated/tabPhone';
import type { SettingsTopic } from './systemSettings';

/** The simulated phone has no Settings app, so it acts as if the user had allowed it there. */
export async function openSystemSettings(topic: SettingsTopic): Promise<void> {
  if (!tabPhone) return;
  tabPhone.state.permissions[topic] = 'granted';
  tabPhone.save();
}
