import { listDates } from '@/utils/dates';

import { user } from '../support/phoneUser';
import { disk } from '../support/sqlite';

// The real app is launched some 760 times here, so it is spared drawing its screens.
jest.mock('../../app/navigation/RootStack', () => () => null);
jest.mock('@/hooks/useFirstAnswers', () => ({ useFirstAnswers: () => true }));

describe('opening the app on each day of 14 months', () => {
  const DAYS = listDates('2026-12-01', 427);
  const ALL = [
    '2026-12',
    '2027',
    '2027-02',
    '2027-03',
    '2027-Q2',
    '2027-05',
    '2027-06',
    '2027-Q3',
    '2027-08',
    '2027-09',
    '2027-Q4',
    '2027-11',
    '2027-12',
    '2028'
  ];

  /** Answers with each review and the day on which it first existed. */
  async function openOn(dates) {
    const created = new Map();
    for (const date of dates) {
      await user.setClock(`${date}T07:30`);
      await user.launch();
      const reviews = disk.rows('select periodKey, steps from reviews');
      for (const { periodKey, steps } of reviews)
        if (!created.has(periodKey))
          created.set(periodKey, [date, JSON.parse(steps).map(({ dueDate }) => dueDate)]);
      expect(reviews).toHaveLength(created.size);
    }
    return created;
  }

  test('makes every review once, on its first day', async () => {
    const firsts = DAYS.filter((date) => date.endsWith('-01'));
    expect([...(await openOn(DAYS))]).toEqual(
      ALL.map((key, index) => [
        key,
        [firsts[index], listDates(firsts[index], /-\d\d$/.test(key) ? 3 : 5)]
      ])
    );
  });

  test('with a three-month gap makes none for a period that has ended', async () => {
    const created = await openOn(
      DAYS.filter((date) => date < '2027-05-15' || date >= '2027-08-15')
    );
    expect([...created.keys()]).toEqual(ALL.filter((key) => key !== '2027-06'));
    expect(created.get('2027-Q3')).toEqual(['2027-08-15', listDates('2027-07-01', 5)]);
  });
});
