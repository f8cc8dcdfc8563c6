// The simulated phone under jest. It behaves as the platform of the running preset.
import { Platform } from 'react-native';

import { createPhoneControls } from '@/device/simulated/phoneControls';
import { generatePhoneState, type SimulatedPhone } from '@/device/simulated/phoneState';

export const simulated: SimulatedPhone = {
  platform: Platform.OS,
  state: generatePhoneState(),
  save() {}
};

export const phone = createPhoneControls(simulated);

export function resetPhone() {
  Object.assign(simulated, { state: generatePhoneState(), gate: undefined });
}
