import { useEffect, useState } from 'react';

import { afterPaint } from '@/utils/afterPaint';
import {
  fillFirstSlots,
  fillSlots,
  type Keyed,
  settleSlots,
  type Slot,
  updateSlots
} from '@/utils/slots';

/** How long an item that is gone stays on screen. For most of it, it keeps its whole place. */
export const LEAVING_MS = 640;

/**
 * Follows a list through its changes, for `Eased` to draw. Another `scene`, such as another day,
 * replaces the items in view at once, and the rest after the paint.
 * `items` must be a prop: an array made on each draw would cause another draw.
 */
export function useSlots<Item extends Keyed>(
  items: Item[],
  scene: string,
  countInView: number = Infinity
): Slot<Item>[] {
  const isAllInView = items.length <= countInView;
  const [shown, setShown] = useState(() => ({
    scene,
    items,
    slots: fillFirstSlots([], items, countInView),
    isWhole: isAllInView
  }));

  if (shown.scene !== scene || shown.items !== items) {
    const isUpdate = shown.scene === scene && shown.isWhole;
    const slots = isUpdate
      ? updateSlots(shown.slots, items)
      : fillFirstSlots(shown.slots, items, countInView);
    setShown({ scene, items, slots, isWhole: isUpdate || isAllInView });
  }

  useEffect(() => {
    if (!shown.isWhole)
      return afterPaint(() =>
        setShown((latest) => ({ ...latest, slots: fillSlots(latest.items), isWhole: true }))
      );
    if (shown.slots.every(({ phase }) => phase === 'resting')) return undefined;
    const timer = setTimeout(
      () => setShown((latest) => ({ ...latest, slots: settleSlots(latest.slots) })),
      LEAVING_MS
    );
    return () => clearTimeout(timer);
  }, [shown]);

  return shown.slots;
}
