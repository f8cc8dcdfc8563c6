import type { ReactNode } from 'react';
import { View } from 'react-native';

import Tap from '@/components/buttons/Tap';
import Icon from '@/components/Icon';
import { useAsk } from '@/hooks/useAsk';
import { getShiftActions, useDragRow } from '@/hooks/useDragRow';

import Row from './Row';

type OrderedRowProps = {
  title: string;
  detail?: string;
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
  onShift: (by: -1 | 1) => void;
};

const HANDLE_HOLD_MS = 150;

/** One row of a card in a `DragList`. A tap on its handle offers the moves without dragging. */
export default function OrderedRow({
  isFirst,
  isLast,
  onShift,
  ...row
}: OrderedRowProps): ReactNode {
  const ask = useAsk();
  const drag = useDragRow();

  const shifts = getShiftActions({ isFirst, isLast }, onShift);
  const edges = `${isFirst ? 'rounded-t-lg' : ''} ${isLast ? 'rounded-b-lg' : 'border-b border-divider'}`;

  async function handleOfferMoves(): Promise<void> {
    const options = shifts.map((shift) => ({ label: shift.label, value: shift }));
    (await ask({ title: row.title, options }))?.onPress();
  }

  return (
    <View className={`mx-4 flex-row items-center bg-card pr-1 ${edges}`}>
      <Row {...row} {...drag} trailing={null} />
      {shifts.length > 0 && (
        <Tap
          aria-label={`Reorder ${row.title}`}
          className="items-center justify-center"
          {...drag}
          delayLongPress={HANDLE_HOLD_MS}
          onPress={handleOfferMoves}
        >
          <Icon name="drag-horizontal-variant" tone="quiet" />
        </Tap>
      )}
    </View>
  );
}
