import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ROOM_AT_END } from './Screen';

type LongListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

// Keeping a row in place suits a chat. Here it would hide a row that is added at the top.
const STAYS_AT_OFFSET = { disabled: true };
// A screenful in one pass, where the list would otherwise draw and measure two rows at a time.
const FIRST_DRAW = { initialDrawBatchSize: 12 };
// Rows that a fling needed would otherwise stay mounted, out of view.
const MOST_SPARE_ROWS = 12;

/** A list of any length inside a `Frame`. Only the rows in view are mounted. */
export default function LongList<Item>(props: LongListProps<Item>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={STAYS_AT_OFFSET}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: insets.bottom + ROOM_AT_END }}
      overrideProps={FIRST_DRAW}
      maxItemsInRecyclePool={MOST_SPARE_ROWS}
      tabIndex={0}
      {...props}
    />
  );
}
