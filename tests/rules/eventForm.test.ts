import * as fc from 'fast-check';

import { THIS_PHONE } from '@/lib/records/calendar';
import {
  changeTimes,
  generateEventForm,
  getComingDates,
  getDefaultCalendarId,
  getEventFormSchema,
  getFormWhen
} from '@/rules/calendar/eventForm';
import { createPeopleFinder, joinNames } from '@/rules/calendar/eventPeople';
import { readNoteLine, removeNoteLine, writeNoteLine } from '@/rules/calendar/noteLine';
import { toWhenColumns } from '@/rules/calendar/when';

import { sampling } from '../support/property';

const form = { ...generateEventForm('2027-03-28', null), title: 'Party' };

test('20:00 to midnight is one day when made all-day, and comes back as it was', () => {
  const evening = {
    allDay: false,
    startDate: '2027-06-10',
    endDate: '2027-06-11',
    startTime: '20:00',
    endTime: '00:00'
  };
  const whole = changeTimes(evening, { allDay: true });
  expect(whole.endDate).toBe('2027-06-10');
  expect(changeTimes(whole, { allDay: false })).toEqual(evening);
});

test('a new start takes the end along', () => {
  const times = { ...form, allDay: false };
  expect(changeTimes(times, { startTime: '23:30' })).toMatchObject({
    endDate: '2027-03-29',
    endTime: '00:30'
  });
  expect(changeTimes(times, { startDate: '2027-04-02' })).toMatchObject({
    endDate: '2027-04-02',
    endTime: '10:00'
  });
});

test('02:30 to 03:15 on the night that the clocks go forward still lasts 45 minutes', () => {
  const when = getFormWhen({ ...form, allDay: false, startTime: '02:30', endTime: '03:15' });
  expect(toWhenColumns(when)).toMatchObject({ startTime: '03:30', endTime: '04:15' });
});

test.each([
  [{ title: ' ' }, 'title', 'Enter a title.'],
  [{ endDate: '2027-03-27' }, 'endDate', 'The end can’t be before the start.'],
  [
    { repeatUnit: 'week', repeatUntil: '2027-03-27' },
    'repeatUntil',
    'The last date can’t be before the start.'
  ],
  [
    { repeatUnit: 'week', repeatInterval: NaN },
    'repeatInterval',
    '“Every” must be a whole number from 1 to 52.'
  ],
  [{ notes: 'a'.repeat(8001) }, 'notes', 'Keep the notes to 8,000 characters or fewer.']
])('bad input %# is refused in the app’s own words', (changes, field, message) => {
  expect(getEventFormSchema(null).safeParse({ ...form, ...changes }).error.issues).toMatchObject([
    { path: [field], message }
  ]);
});

test('the coming dates of a yearly 29 February are leap days', () => {
  expect(
    getComingDates({ ...form, startDate: '2024-02-29', repeatUnit: 'year' }, '2027-03-10')
  ).toEqual(['2028-02-29', '2032-02-29', '2036-02-29']);
});

test.each([
  [['family', 'work'], 'work', 'family', 'work'],
  [['family', 'work'], 'school', 'family', 'family'],
  [['family'], null, THIS_PHONE, THIS_PHONE],
  [['family'], null, null, 'family'],
  [['family', 'work'], null, null, null]
])(
  'with %j writable, the person in %s and %s last used, the default is %s',
  (ids, deviceCalendarId, lastUsed, expected) => {
    const calendars = [...ids, 'school'].map((id) => ({
      id,
      shown: true,
      present: true,
      writable: id !== 'school'
    }));
    expect(getDefaultCalendarId(calendars, { deviceCalendarId }, lastUsed)).toBe(expected);
  }
);

test('the line in the notes gives back its marker and people, and leaves the rest alone', () => {
  const people = ['Mia', 'Jo, junior', 'Gran & Grandpa', 'Zoë [2]', '李'].map((name) => ({
    name,
    formerNames: []
  }));
  const [marker, next] = ['a'.repeat(14), 'b'.repeat(14)];
  fc.assert(
    fc.property(fc.string(), fc.string(), fc.shuffledSubarray(people), (above, below, named) => {
      const written = writeNoteLine(above, marker, joinNames(named));
      const line = readNoteLine(`${written}\n${below}`);
      expect([
        line.marker,
        createPeopleFinder(people)({ ...line, sync: { state: 'shared' } }, null)
      ]).toEqual([marker, named]);
      expect(removeNoteLine(written)).toBe(above.trim());
      expect(writeNoteLine(`${written}\n${below}`, next, null)).toBe(
        `${above && `${above}\n`}[gjp${next}]\n${below}`
      );
    }),
    sampling(300)
  );
});
