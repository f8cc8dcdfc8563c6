import type { ReactNode } from 'react';
import { View } from 'react-native';
import { reorderItems } from 'react-native-reorderable-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDroppedOrder } from '@/hooks/useDroppedOrder';

import DragList from './DragList';
import Frame from './Frame';
import Heading from './Heading';
import OrderedRow from './OrderedRow';
import PageHeader from './PageHeader';
import { ROOM_AT_END } from './Screen';

type OrderedPageProps = {
  title: string;
  subtitle?: string;
  corner?: ReactNode;
  rows: { id: string; title: string; detail?: string }[];
  above?: ReactNode;
  below?: ReactNode;
  onOpen: (id: string) => void;
  /** Resolves once `rows` has the new order, or storing it has failed. */
  onReorder: (ids: string[]) => Promise<unknown>;
};

/** A page whose body is one card of rows that the user drags into order. */
export default function OrderedPage({
  title,
  subtitle,
  corner,
  rows: storedRows,
  above,
  below,
  onOpen,
  onReorder
}: OrderedPageProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [rows, hold] = useDroppedOrder(storedRows);

  function handleMove(from: number, to: number): void {
    const dropped = reorderItems(rows, from, to);
    hold(dropped, onReorder(dropped.map(({ id }) => id)));
  }

  return (
    <Frame header={<PageHeader>{corner}</PageHeader>}>
      <DragList
        keys={rows.map(({ id }) => id)}
        header={
          <View className="gap-4 px-4 pb-4">
            <Heading title={title} subtitle={subtitle} />
            {above}
          </View>
        }
        footer={
          <View className="gap-4 px-4 pt-4" style={{ paddingBottom: insets.bottom + ROOM_AT_END }}>
            {below}
          </View>
        }
        renderItem={({ item: id, index }) => (
          <OrderedRow
            title={rows[index]?.title ?? ''}
            detail={rows[index]?.detail}
            isFirst={index === 0}
            isLast={index === rows.length - 1}
            onPress={() => onOpen(id)}
            onShift={(by) => handleMove(index, index + by)}
          />
        )}
        onMove={handleMove}
      />
    </Frame>
  );
}
