import type { PressableProps } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

export type RowAction = { label: string; onPress: () => void };

const HOLD_MS = 350;

/** Offers a screen reader what the row's gestures do. */
export function getActionProps(actions: RowAction[]): Omit<PressableProps, 'children'> {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
  };
}

/** The moves by one place that a row can make. */
export function getShiftActions(
  { isFirst, isLast }: { isFirst: boolean; isLast: boolean },
  shift: (by: -1 | 1) => void
): RowAction[] {
  return [
    ...(isFirst ? [] : [{ label: 'Move up', onPress: () => shift(-1) }]),
    ...(isLast ? [] : [{ label: 'Move down', onPress: () => shift(1) }])
  ];
}

/** For a control inside a `DragList`: holding it lifts its row. */
export function useDragRow(): Pick<PressableProps, 'delayLongPress' | 'onLongPress'> {
  return { delayLongPress: HOLD_MS, onLongPress: useReorderableDrag() };
}
