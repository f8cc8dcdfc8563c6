import { useState } from 'react';

/** Shows items in the order in which they were dropped, until the write of that order is over. */
export function useDroppedOrder<Item extends { id: string }>(
  stored: Item[]
): [Item[], (dropped: Item[], saving: Promise<unknown>) => void] {
  const [places, setPlaces] = useState<Map<string, number> | null>(null);

  function hold(dropped: Item[], saving: Promise<unknown>): void {
    const held = new Map(dropped.map(({ id }, place) => [id, place]));
    setPlaces(held);
    void saving.finally(() => setPlaces((latest) => (latest === held ? null : latest)));
  }

  if (!places) return [stored, hold];
  const getPlace = ({ id }: Item): number => places.get(id) ?? places.size;
  return [[...stored].sort((a, b) => getPlace(a) - getPlace(b)), hold];
}
