export type Phase = 'resting' | 'entering' | 'leaving';

export type Keyed = { key: string };

/**
 * A place on screen for an item. Slots are numbered, not named after their items, so the components
 * that drew one list are reused for the next.
 */
export type Slot<Item> = { key: string; item: Item; phase: Phase };

// Rows that are opening or closing have no height, so a long list would mount them all.
const MOST_EASED = 30;

function createKeySource(taken: Set<string>): () => string {
  let next = 0;
  return () => {
    while (taken.has(`${next}`)) next += 1;
    return `${next++}`;
  };
}

/** For a new list, which appears at once. */
export function fillSlots<Item>(items: Item[]): Slot<Item>[] {
  return items.map((item, place) => ({ key: `${place}`, item, phase: 'resting' }));
}

/** Fills the first slots from a new list, and leaves the later ones as they were. */
export function fillFirstSlots<Item>(
  slots: Slot<Item>[],
  items: Item[],
  count: number
): Slot<Item>[] {
  const later = items.length > count ? slots.filter(({ key }) => Number(key) >= count) : [];
  return [...fillSlots(items.slice(0, count)), ...later];
}

/** For a list that changed: items keep their slots, new ones enter, and lost ones stay to leave. */
export function updateSlots<Item extends Keyed>(slots: Slot<Item>[], items: Item[]): Slot<Item>[] {
  const takeKey = createKeySource(new Set(slots.map(({ key }) => key)));
  const staying = new Set(items.map(({ key }) => key));

  // Each slot that stays brings along the leaving ones that followed it.
  const runs = new Map<string, Slot<Item>[]>();
  const leading: Slot<Item>[] = [];
  let run = leading;
  for (const slot of slots) {
    if (staying.has(slot.item.key)) runs.set(slot.item.key, (run = [slot]));
    else run.push({ ...slot, phase: 'leaving' });
  }

  const updated = leading.concat(
    items.flatMap((item): Slot<Item>[] => {
      const [slot, ...leaving] = runs.get(item.key) ?? [];
      if (!slot) return [{ key: takeKey(), item, phase: 'entering' }];
      const phase = slot.phase === 'leaving' ? 'resting' : slot.phase;
      return [{ key: slot.key, item, phase }, ...leaving];
    })
  );
  const easedCount = updated.filter(({ phase }) => phase !== 'resting').length;
  return easedCount > MOST_EASED ? settleSlots(updated) : updated;
}

export function settleSlots<Item>(slots: Slot<Item>[]): Slot<Item>[] {
  return slots
    .filter(({ phase }) => phase !== 'leaving')
    .map((slot) => ({ ...slot, phase: 'resting' }));
}
