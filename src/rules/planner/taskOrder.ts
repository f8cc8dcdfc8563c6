import type { Task } from '@/lib/records/planner';

/** Orders that come before, and after, every task and series on any day. */
export type OrderEnds = { first: number; last: number };

type OrderPlan = {
  /** The tasks whose order changes, with their new one. */
  placed: Task[];
  /** First, every order above this one must go up by `ROOM`. */
  makeRoomAfter?: number;
};

export const ROOM = 2;
const NARROWEST_GAP = 1e-6;

/** A dropped task takes the order half way between its neighbours, so that no other changes. */
export function planOrder(list: Task[], id: string, { first, last }: OrderEnds): OrderPlan {
  const index = list.findIndex((task) => task.id === id);
  const [above, dropped, below] = [list[index - 1], list[index], list[index + 1]];
  if (!dropped) return { placed: [] };
  // A repeating task that is dropped at either end goes to that end on its other days too.
  if (!above) return { placed: [{ ...dropped, order: first }] };
  if (!below) return { placed: [{ ...dropped, order: last }] };
  if (below.order - above.order > NARROWEST_GAP)
    return { placed: [{ ...dropped, order: (above.order + below.order) / 2 }] };

  const tiedBelow = list.slice(index + 1).filter(({ order }) => order === above.order);
  return {
    makeRoomAfter: above.order,
    placed: [
      { ...dropped, order: above.order + ROOM / 2 },
      ...tiedBelow.map((task) => ({ ...task, order: above.order + ROOM }))
    ]
  };
}
