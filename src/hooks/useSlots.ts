import { useEffect, useState } from 'react';

import { fillSlots, type Keyed, settleSlots, type Slot, updateSlots } from '@/utils/slots';

/** How long an item that is gone stays on screen. For most of it, it keeps its whole place. */
export const LEAVING_MS = 640;

/**
 * Follows a list through its changes, for `Eased` to draw. Another `scene`, such as another day,
 * replaces the list at once. `items` must be a prop: a new array on each draw would never settle.
 */
export function useSlots<Item extends Keyed>(items: Item[], scene: string): Slot<Item>[] {
  const [shown, setShown] = useState(() => ({ scene, items, slots: fillSlots(items) }));
  if (shown.scene !== scene) setShown({ scene, items, slots: fillSlots(items) });
  else if (shown.items !== items)
    setShown({ scene, items, slots: updateSlots(shown.slots, items) });

  useEffect(() => {
    if (shown.slots.every(({ phase }) => phase === 'resting')) return undefined;
    const timer = setTimeout(
      () => setShown((latest) => ({ ...latest, slots: settleSlots(latest.slots) })),
      LEAVING_MS
    );
    return () => clearTimeout(timer);
  }, [shown]);

  return shown.slots;
}
