import type { Task } from '@/lib/records/planner';

/** Orders that come before, and after, every task and series on any day. */
export type OrderEnds = { first: number; last: number };

/** The tasks whose order must change, with their new one, once `id` is dropped into the list. */
export function planOrder(list: Task[], id: string, { first, last }: OrderEnds): Task[] {
  const index = list.findIndex((task) => task.id === id);
  const [above, dropped, below] = [list[index - 1], list[index], list[index + 1]];
  if (!dropped) return [];
  // A repeating task that is dropped at either end goes to that end on its other days too.
  if (!above) return [{ ...dropped, order: first }];
  if (!below) return [{ ...dropped, order: last }];
  const order = (above.order + below.order) / 2;
  if (order > above.order && order < below.order) return [{ ...dropped, order }];
  // No number is left between its neighbours, so the whole day is spread out again.
  return list.map((task, place) => ({ ...task, order: Math.round(order) + place - index }));
}
