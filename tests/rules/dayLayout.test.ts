import * as fc from 'fast-check';

import { CHIP_GAP, countFittingChips } from '@/rules/planner/chipLines';
import { fillSlots, settleSlots, updateSlots } from '@/utils/slots';

import { sampling } from '../support/property';

const list = fc.uniqueArray(fc.nat(11)).map((ids) => ids.map((id) => ({ key: `${id}` })));

test('through any changes, items keep their slots and no slot is shared', () => {
  fc.assert(
    fc.property(list, fc.array(fc.tuple(list, fc.boolean())), (first, changes) => {
      let slots = fillSlots(first);
      for (const [items, settles] of changes) {
        const before = slots;
        slots = updateSlots(before, items);
        const keys = new Map(slots.map(({ key, item }) => [item.key, key]));
        expect(new Set(keys.values()).size).toBe(slots.length);
        for (const { key, item } of before) expect(keys.get(item.key)).toBe(key);
        expect(settleSlots(slots).map(({ item }) => item)).toEqual(items);
        if (settles) slots = settleSlots(slots);
      }
    }),
    sampling(200)
  );
});

test('items that are taken out hold their places until they have left', () => {
  const listAndPart = list.chain((all) => fc.tuple(fc.constant(all), fc.subarray(all)));
  fc.assert(
    fc.property(listAndPart, ([all, kept]) => {
      expect(updateSlots(fillSlots(all), kept).map(({ item }) => item)).toEqual(all);
    }),
    sampling(200)
  );
});

test.each([
  [[], 0],
  [[100, 100, 100, 100, 100, 100], 6],
  [[100, 100, 100, 100, 100, 100, 30], 5],
  [[100, 300, 30], 1],
  [[300, 300], 2]
])('of chips %j wide, %i fit on two lines with the count of the rest', (widths, count) => {
  expect(countFittingChips(widths, 300 + 2 * CHIP_GAP, 44)).toBe(count);
});
