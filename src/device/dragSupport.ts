import type { RefObject } from 'react';
import type { FlatList } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

/** Phones need no help with a drag list. The browser's twin of this file does. */
export function useDragSupport(
  _list: RefObject<FlatList<string> | null>,
  _isDragging: SharedValue<boolean>
): void {}
