import Color from 'color';
import * as fc from 'fast-check';

import { palettes } from '@/lib/theme';
import { getGridRange, LANES, layOutMonth } from '@/rules/calendar/monthLayout';
import { addDays } from '@/utils/dates';
import { getInk } from '@/utils/ink';

import { anyDate, sampling } from '../support/property';

test('every event on a day is either one unbroken bar or counted in its "+N"', () => {
  const item = fc
    .tuple(anyDate('2027-02-10', 70), fc.nat(12), fc.subarray(['#111111', '#222222']), fc.boolean())
    .map(([from, days, colors, repeats]) => ({
      from,
      to: addDays(from, days),
      title: '',
      colors,
      repeats
    }));
  fc.assert(
    fc.property(fc.array(item, { maxLength: 40 }), fc.nat(6), (items, firstWeekday) => {
      for (const { days, bars } of layOutMonth(getGridRange('2027-03', firstWeekday), items)) {
        expect(new Set(bars.map((bar) => bar.item)).size).toBe(bars.length);
        days.forEach(({ date, count, hiddenCount }, column) => {
          const due = items.filter(({ from, to }) => from <= date && date <= to);
          const over = bars.filter(
            (bar) => bar.column <= column && column < bar.column + bar.length
          );
          expect([count, over.length + hiddenCount]).toEqual([due.length, due.length]);
          expect(over.every((bar) => due.includes(bar.item))).toBe(true);
          const lanes = [...over.map(({ lane }) => lane), ...(hiddenCount ? [LANES - 1] : [])];
          expect(new Set(lanes).size).toBe(lanes.length);
        });
      }
    }),
    sampling(200)
  );
});

test('where bars compete, one-off events come first, then people’s repeating ones', () => {
  const on = (title, repeats, colors = []) => ({
    title,
    from: '2027-03-10',
    to: '2027-03-10',
    colors,
    repeats
  });
  const getBars = (items) =>
    layOutMonth(getGridRange('2027-03', 1), items)[1].bars.map(({ item }) => item.title);
  const routine = [on('Stand-up', true), on('Bins', true), on('Swim', true, ['#111111'])];
  expect(getBars([...routine, on('Dentist', false, ['#111111'])])).toEqual(['Dentist', 'Swim']);
  expect(getBars([...routine, on('Fair', false), on('Dentist', false, ['#111111'])])).toEqual([
    'Dentist',
    'Fair'
  ]);
});

test('any calendar’s colour is made readable on every ground, in both themes', () => {
  fc.assert(
    fc.property(
      fc.nat(0xffffff),
      fc.constantFrom(palettes.light, palettes.dark),
      (rgb, palette) => {
        const ink = Color(getInk(Color(rgb).hex(), palette));
        for (const ground of ['page', 'card', 'sheet', 'onAccent'])
          expect(ink.contrast(Color(palette[ground]))).toBeGreaterThanOrEqual(4.5);
      }
    ),
    sampling(300)
  );
});
