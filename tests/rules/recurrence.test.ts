import * as fc from 'fast-check';
import { DateTime } from 'luxon';
import { RRule } from 'rrule';

import { getNextOccurrences, getOccurrences } from '@/rules/planner/recurrence';
import { getFlag } from '@/rules/planner/taskFlags';
import { getNextSteps, getSteps } from '@/rules/stepping';
import { addDays, getLocalDate } from '@/utils/dates';

import { anyDate, sampling } from '../support/property';
import { hasSharedData, readSharedData } from '../support/sharedData';

const rhythm = (startDate, interval, unit) => ({
  startDate,
  interval,
  unit,
  endDate: null,
  exceptions: [],
  weekdays: [],
  anchorDate: null,
  anchorDay: null
});

const getFirstOccurrences = (each, count) => getNextOccurrences(each, each.startDate, count);
const toDates = (moments) => moments.map((moment) => moment.toISOString().slice(0, 10));

test('monthly from 31 January clamps, then returns to the 31st', () => {
  expect(getFirstOccurrences(rhythm('2025-01-31', 1, 'month'), 4)).toEqual([
    '2025-01-31',
    '2025-02-28',
    '2025-03-31',
    '2025-04-30'
  ]);
});

test('every 2 days keeps its step across a clock change', () => {
  const range = { from: '2016-10-27', to: '2016-11-01' };
  expect(getOccurrences(rhythm('2016-10-24', 2, 'day'), range)).toEqual([
    '2016-10-28',
    '2016-10-30',
    '2016-11-01'
  ]);
});

test('in Berlin, just after the clocks go forward, yesterday is one date back', () => {
  expect(addDays(getLocalDate(new Date('2023-03-27T00:30+02:00')), -1)).toBe('2023-03-26');
});

(hasSharedData ? test : test.skip)('all 27 published series give their dates', () => {
  const series = JSON.parse(readSharedData('recurrence.json').toString());
  expect(series).toHaveLength(27);
  for (const { startDate, interval, unit, dates } of series) {
    expect(getFirstOccurrences(rhythm(startDate, interval, unit), dates.length)).toEqual(dates);
  }
});

function walkDayByDay({ startDate, unit, interval, endDate, exceptions }, { from, to }) {
  const start = DateTime.fromISO(startDate, { zone: 'utc' });
  const dates = [];
  let months = 0;
  for (let day = start, days = 0; day.toISODate() <= to; day = day.plus({ days: 1 }), days++) {
    if (days && day.day === 1) months++;
    const isDue =
      unit === 'month'
        ? months % interval === 0 && day.day === Math.min(start.day, day.daysInMonth)
        : days % (interval * (unit === 'week' ? 7 : 1)) === 0;
    const date = day.toISODate();
    if (isDue && date >= from && (!endDate || date <= endDate) && !exceptions.includes(date))
      dates.push(date);
  }
  return dates;
}

test('occurrences match a naive day-by-day count', () => {
  const series = fc.record({
    startDate: fc.oneof(
      anyDate('2023-01-01', 500),
      fc.constantFrom('2023-01-31', '2024-02-29', '2023-08-30')
    ),
    unit: fc.constantFrom('day', 'week', 'month'),
    interval: fc.oneof(fc.integer({ min: 1, max: 3 }), fc.integer({ min: 1, max: 52 })),
    endDate: fc.option(anyDate('2024-06-01', 400), { freq: 2 }),
    exceptions: fc.array(anyDate('2023-06-01', 600), { maxLength: 40 }),
    anchorDay: fc.constant(null)
  });
  fc.assert(
    fc.property(series, anyDate('2022-12-01', 800), fc.nat(200), (each, from, length) => {
      const range = { from, to: addDays(from, length) };
      expect(getOccurrences(each, range)).toEqual(walkDayByDay(each, range));
    }),
    sampling(200)
  );
});

test('chosen weekdays agree with rrule, also in a part that starts inside a block', () => {
  const days = [RRule.SU, RRule.MO, RRule.TU, RRule.WE, RRule.TH, RRule.FR, RRule.SA];
  const weekdaySets = fc.subarray([0, 1, 2, 3, 4, 5, 6]);
  const intervals = fc.oneof(fc.integer({ min: 1, max: 3 }), fc.integer({ min: 1, max: 52 }));
  fc.assert(
    fc.property(
      anyDate('2026-01-01', 500),
      weekdaySets,
      intervals,
      fc.nat(40),
      anyDate('2025-12-01', 900),
      (anchorDate, weekdays, interval, cutAfter, from) => {
        const dtstart = new Date(anchorDate);
        const startDate = addDays(anchorDate, cutAfter);
        const range = { from, to: addDays(from, 400) };
        // rrule counts weeks from `wkst`, and the app counts them from the start.
        const theirs = new RRule({
          dtstart,
          interval,
          freq: RRule.WEEKLY,
          wkst: days[dtstart.getUTCDay()],
          byweekday: weekdays.length ? weekdays.map((weekday) => days[weekday]) : null
        }).between(new Date(range.from), new Date(range.to), true);
        const ours = { ...rhythm(startDate, interval, 'week'), weekdays, anchorDate };
        expect(getOccurrences(ours, range)).toEqual(
          toDates(theirs).filter((date) => date >= startDate)
        );
      }
    ),
    sampling(300)
  );
});

test('steps that skip a month without their day agree with rrule', () => {
  const units = { day: RRule.DAILY, week: RRule.WEEKLY, month: RRule.MONTHLY, year: RRule.YEARLY };
  const rules = fc.record({
    startDate: fc.oneof(anyDate('2023-01-01', 500), fc.constantFrom('2023-01-31', '2024-02-29')),
    endDate: fc.option(anyDate('2024-06-01', 3000), { freq: 2 }),
    unit: fc.constantFrom(...Object.keys(units)),
    interval: fc.integer({ min: 1, max: 13 })
  });
  fc.assert(
    fc.property(rules, anyDate('2022-12-01', 900), (rule, from) => {
      const to = addDays(from, 400);
      const theirs = new RRule({
        dtstart: new Date(rule.startDate),
        until: rule.endDate && new Date(rule.endDate),
        freq: units[rule.unit],
        interval: rule.interval
      });
      const next = theirs.between(new Date(from), new Date('2999'), true, (_, index) => index < 3);
      expect(getSteps(rule, { from, to }, 'skip')).toEqual(
        toDates(theirs.between(new Date(from), new Date(to), true))
      );
      expect(getNextSteps(rule, from, 3, 'skip')).toEqual(toDates(next));
    }),
    sampling(200)
  );
});

test('no series runs past the last date that the app stores', () => {
  expect(getFirstOccurrences(rhythm('2999-12-30', 1, 'day'), 3)).toEqual([
    '2999-12-30',
    '2999-12-31'
  ]);
});

test.each([
  ['work', ['home', 'off']],
  ['home', ['work', 'off']],
  ['hybrid', ['off']],
  [null, []]
])('a task tagged %s is flagged on %j, until it is done', (tag, flagged) => {
  const kinds = ['work', 'hybrid', 'home', 'off'];
  expect(kinds.filter((kind) => getFlag({ tag, done: false }, kind))).toEqual(flagged);
  expect(kinds.filter((kind) => getFlag({ tag, done: true }, kind))).toEqual([]);
});
