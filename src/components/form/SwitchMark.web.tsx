import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

import type { SwitchMarkProps } from './SwitchMark';

/** Drawn, because the browser's switch would be a second control inside the row. */
export default function SwitchMark({ isOn, tint }: SwitchMarkProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      className={`w-11 rounded-full p-0.5 ${isOn ? 'items-end' : 'items-start'}`}
      style={{ backgroundColor: isOn ? tint : palette.quiet }}
    >
      <View className="h-5 w-5 rounded-full bg-card" />
    </View>
  );
}
