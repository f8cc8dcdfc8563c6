import type { ReactNode } from 'react';
import { View } from 'react-native';

import RoundButton from '@/components/buttons/RoundButton';

import Row from './Row';

type OrderedRowProps = {
  title: string;
  detail?: string;
  index: number;
  count: number;
  onPress: () => void;
  onShift: (by: -1 | 1) => void;
};

export default function OrderedRow({ index, count, onShift, ...row }: OrderedRowProps): ReactNode {
  return (
    <View className="flex-row items-center pr-1">
      <Row {...row} trailing={null} />
      <RoundButton
        icon="arrow-up"
        look="bare"
        label={`Earlier: ${row.title}`}
        disabled={index === 0}
        onPress={() => onShift(-1)}
      />
      <RoundButton
        icon="arrow-down"
        look="bare"
        label={`Later: ${row.title}`}
        disabled={index === count - 1}
        onPress={() => onShift(1)}
      />
    </View>
  );
}
