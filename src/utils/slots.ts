export type Phase = 'resting' | 'entering' | 'leaving';

export type Keyed = { kind: string; key: string };

/**
 * A place on screen for an item. Slots are keyed by kind and number, not by their items, so the
 * components that drew one list are reused for the next.
 */
export type Slot<Item> = { key: string; item: Item; phase: Phase };

function createKeySource(taken: Set<string>): (item: Keyed) => string {
  const counts = new Map<string, number>();
  return ({ kind }) => {
    let number = counts.get(kind) ?? 0;
    while (taken.has(`${kind}:${number}`)) number += 1;
    counts.set(kind, number + 1);
    return `${kind}:${number}`;
  };
}

/** For a new list, which appears at once. */
export function fillSlots<Item extends Keyed>(items: Item[]): Slot<Item>[] {
  const takeKey = createKeySource(new Set());
  return items.map((item) => ({ key: takeKey(item), item, phase: 'resting' }));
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

  return leading.concat(
    items.flatMap((item): Slot<Item>[] => {
      const [slot, ...leaving] = runs.get(item.key) ?? [];
      if (!slot) return [{ key: takeKey(item), item, phase: 'entering' }];
      const phase = slot.phase === 'leaving' ? 'resting' : slot.phase;
      return [{ key: slot.key, item, phase }, ...leaving];
    })
  );
}

export function settleSlots<Item>(slots: Slot<Item>[]): Slot<Item>[] {
  return slots
    .filter(({ phase }) => phase !== 'leaving')
    .map((slot) => ({ ...slot, phase: 'resting' }));
}
