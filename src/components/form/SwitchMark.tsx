import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';

export type SwitchMarkProps = { isOn: boolean; tint: string };

export default function SwitchMark({ isOn, tint }: SwitchMarkProps): ReactNode {
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch value={isOn} color={tint} />
    </View>
  );
}
