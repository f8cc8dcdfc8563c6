import type { ReactNode } from 'react';
import { View } from 'react-native';

import RoundButton from '@/components/buttons/RoundButton';

type MonthControlsProps = {
  children: ReactNode;
  onTurn: (by: number) => void;
  onRefresh: () => void;
};

export default function MonthControls({
  children,
  onTurn,
  onRefresh
}: MonthControlsProps): ReactNode {
  return (
    <View className="flex-row items-center px-1">
      <RoundButton
        icon="chevron-left"
        look="bare"
        tone="accent"
        label="Previous month"
        onPress={() => onTurn(-1)}
      />
      <RoundButton
        icon="chevron-right"
        look="bare"
        tone="accent"
        label="Next month"
        onPress={() => onTurn(1)}
      />
      <View className="flex-1 flex-row justify-end">{children}</View>
      <RoundButton icon="refresh" look="bare" tone="accent" label="Refresh" onPress={onRefresh} />
    </View>
  );
}
