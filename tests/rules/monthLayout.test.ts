import Color from 'color';
import * as fc from 'fast-check';

import { palettes } from '@/lib/theme';
import { getGridRange, LANES, layOutMonth } from '@/rules/calendar/monthLayout';
import { readNoteLine, writeNoteLine } from '@/rules/calendar/noteLine';
import { addDays } from '@/utils/dates';
import { getInk } from '@/utils/ink';

import { anyDate, sampling } from '../support/property';

test('every event on a day is either one unbroken bar or counted in its "+N"', () => {
  const item = fc
    .tuple(anyDate('2027-02-10', 70), fc.nat(12))
    .map(([from, days]) => ({ from, to: addDays(from, days), title: '', color: null }));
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

test('the line in the notes round-trips any name, and leaves the rest alone', () => {
  const name = fc.string({ minLength: 1, maxLength: 40 }).filter((text) => !text.includes('[For '));
  fc.assert(
    fc.property(fc.string(), fc.string(), name, (above, below, noteName) => {
      const notes = `${writeNoteLine(above, 'a'.repeat(14), noteName)}\n${below}`;
      expect(readNoteLine(notes)).toEqual({ marker: 'a'.repeat(14), noteName });
      expect(writeNoteLine(notes, 'b'.repeat(14), null)).toBe(
        `${above && `${above}\n`}[gjp${'b'.repeat(14)}]\n${below}`
      );
    }),
    sampling(300)
  );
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
