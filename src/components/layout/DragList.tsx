import { type ReactElement, type ReactNode, type RefObject, useRef, useState } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import ReorderableList from 'react-native-reorderable-list';

import { useDragSupport } from '@/device/dragSupport';

type DragListProps = Pick<
  FlatListProps<string>,
  'onContentSizeChange' | 'onLayout' | 'onScrollBeginDrag'
> & {
  /** One for each row. */
  keys: string[];
  header?: ReactElement;
  footer?: ReactElement;
  listRef?: RefObject<FlatList<string> | null>;
  /** Draws the row with that key. It starts its drag through `useDragRow`. */
  renderItem: (info: { item: string; index: number }) => ReactElement | null;
  /** The rows must take the new order at once, without waiting for it to be stored. */
  onMove: (from: number, to: number) => void;
};

const SCREENFUL = 12;
const DRAG_SLOP = 8;
const LIFTED = { opacity: 1 };

function getKey(key: string): string {
  return key;
}

/** Up and down only, which leaves sideways swipes to the rows. */
function createPan(): PanGesture {
  // The list works with this builder, whose type gesture-handler 3 renamed to LegacyPanGesture.
  return Gesture.Pan().activeOffsetY([-DRAG_SLOP, DRAG_SLOP]) as unknown as PanGesture;
}

/** A virtualised list whose rows can be held and dragged into order. */
export default function DragList({
  keys,
  header,
  footer,
  listRef,
  onMove,
  ...rest
}: DragListProps): ReactNode {
  const ownRef = useRef<FlatList<string>>(null);
  const list = listRef ?? ownRef;
  const isDragging = useSharedValue(false);
  const [pan] = useState(createPan);
  // Rows that made way return only when the list is drawn again, also if the order stays the same.
  const [dropCount, setDropCount] = useState(0);
  useDragSupport(list, isDragging);

  function handleDragStart(): void {
    'worklet';
    isDragging.set(true);
  }

  function handleDragEnd(): void {
    'worklet';
    isDragging.set(false);
  }

  return (
    <ReorderableList
      ref={list}
      data={keys}
      strictMode
      extraData={dropCount}
      keyExtractor={getKey}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      initialNumToRender={SCREENFUL}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      panGesture={pan}
      shouldUpdateActiveItem
      cellAnimations={LIFTED}
      onDragStart={handleDragStart}
      onDragEnd={handleDragEnd}
      onReorder={({ from, to }) => {
        setDropCount(dropCount + 1);
        onMove(from, to);
      }}
      {...rest}
    />
  );
}
