// All names are made up.
import * as fc from 'fast-check';

import {
  describeAge,
  generateAnniversary,
  getAnniversaryTitle,
  getAnnouncedOn
} from '@/rules/anniversaries/yearlyDates';
import { listDates } from '@/utils/dates';

import { anyDate, sampling } from '../support/property';

const MUM = { ...generateAnniversary('mum', '1958-02-16'), name: 'Mum', year: 1958 };

test.each([
  ['Mum', 'birthday', 'Mum’s birthday'],
  ['Dad’s 70th Birthday', 'birthday', 'Dad’s 70th Birthday'],
  ['Our wedding', 'anniversary', 'Our wedding anniversary'],
  ['Jo and Sam', 'anniversary', 'Jo and Sam’s anniversary'],
  ['Jo and Sam’s wedding', 'anniversary', 'Jo and Sam’s wedding anniversary'],
  ['Moving day', 'other', 'Moving day']
])('“%s” as %s is titled “%s”', (name, kind, title) => {
  expect(getAnniversaryTitle({ name, kind })).toBe(title);
});

test.each([
  [MUM, '2027-02-16', '69 this year'],
  [MUM, '2027-02-17', '69 this year · turns 70'],
  [{ ...MUM, year: 2027 }, '2027-02-17', 'turns 1'],
  [{ ...MUM, year: null }, '2027-02-17', '']
])('the list’s age, case %#', (anniversary, today, words) => {
  expect(describeAge(anniversary, today)).toBe(words);
});

test('a chip counts down, and gives the age on the day', () => {
  const labels = ['2027-02-12', '2027-02-16'].map((day) => getAnnouncedOn([MUM], day)[0].label);
  expect(labels).toEqual(['Mum · in 4 days', 'Mum · turns 69']);
});

test('a day lists exactly the anniversaries between their lead day and their date', () => {
  const all = listDates('2001-01-01', 365).map((date, index) => ({
    ...generateAnniversary(date.slice(5), date),
    leadDays: (index * 7) % 61
  }));
  fc.assert(
    fc.property(anyDate('2027-01-01', 730), (day) => {
      const coming = listDates(day, 61).map((date) => date.slice(5));
      const expected = all.filter(({ id, leadDays }) => coming.slice(0, leadDays + 1).includes(id));
      expect(
        getAnnouncedOn(all, day)
          .map(({ id }) => id)
          .sort()
      ).toEqual(expected.map(({ id }) => id));
    }),
    sampling(300)
  );
});
