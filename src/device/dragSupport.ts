import type { RefObject } from 'react';
import type { FlatList } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

/** Phones need no help with a drag list. The browser's twin of this file does. */
export function useDragSupport<Item>(
  _list: RefObject<FlatList<Item> | null>,
  _isDragging: SharedValue<boolean>
): void {}
