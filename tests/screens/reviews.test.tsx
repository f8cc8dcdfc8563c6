import { reviews } from '../journeys/reviews';
import { AREAS } from '../journeys/steps/reviews';
import { user } from '../support/phoneUser';
import { disk } from '../support/sqlite';

test.each(Object.entries(reviews))('%s', (_name, journey) => journey(user));

test('review text that is typed just before a kill in the background is kept', async () => {
  await user.launch('/reviews/2027-03');
  await user.type('What went well in February?', 'The snow day');
  await user.background();
  await user.launch('/reviews/2027-03');
  await user.seesValue('What went well in February?', 'The snow day');
});

test('the wheel shows the last complete one behind it', async () => {
  await user.setClock('2027-04-01T09:00');
  await user.launch('/reviews/2027-Q2?step=wheel');
  for (const area of AREAS) await user.type(area, '4');
  await user.counts('img', /Fun 4$/, 1);
  await user.seesNo('dashed');
  await user.setClock('2027-07-01T09:00');
  await user.launch('/reviews/2027-Q3?step=wheel');
  await user.type('Health', '9');
  await user.tap('Set this review aside');
  await user.setClock('2027-10-01T09:00');
  await user.launch('/reviews/2027-Q4?step=wheel');
  await user.sees('Health (was 4)');
  await user.sees('The dashed shape is your last wheel');
});

test('typing 11 over a score of 7 keeps the 7', async () => {
  await user.setClock('2027-04-01T09:00');
  await user.launch('/reviews/2027-Q2?step=wheel');
  for (const text of ['7', '1', '11']) await user.type('Health', text);
  for (const text of ['1', '11']) await user.type('Work', text);
  for (const text of ['7', '', '1', '10']) await user.type('Money', text);
  await user.sees('It stays at 7');
  await user.counts('img', /Health 7, Work not scored, Money 10/, 1);
  expect(disk.rows('select score from wheelScores order by area')).toEqual([
    { score: 7 },
    { score: 10 }
  ]);
});

test('a step whose text cannot be saved stays open', async () => {
  await user.launch('/reviews/2027-03');
  await user.type('What went well in February?', 'x'.repeat(100_001));
  await user.tap('Mark step done');
  await user.sees('too long');
  await user.counts('radio', /, done$/, 0);
});

test('a day marked Off gives up its year step at once', async () => {
  await user.setClock('2027-01-02T09:00');
  await user.launch('/day/2027-01-04');
  await user.counts('button', '2027 review: Wheel of Life', 1);
  await user.tap(/^Day type/);
  await user.tap(/^Off/, 'radio');
  await user.counts('button', 'Day type: Day off', 1);
  await user.counts('button', /review:/, 0);
  await user.tap(/^Tuesday/, 'radio');
  await user.counts('button', '2027 review: Wheel of Life', 1);
});

test('the first two steps show the period’s own words, and only the first its figures', async () => {
  for (const day of [25, 26, 27, 28]) {
    await user.setClock(`2027-02-${day}T21:00`);
    await user.launch(`/journal/2027-02-${day}/evening`);
    await user.type('What went well today?', `Good thing ${day}`);
    await user.background();
  }
  await user.setClock('2027-03-02T09:00');
  await user.launch('/reviews/2027-03');
  await user.counts('img', 'Journal, 4 of 4 days', 1);
  await user.sees('Good thing 28');
  await user.seesNo('Good thing 25');
  await user.tap('What went well today?, 4');
  await user.sees('Good thing 25');
  await user.tap('Mark step done');
  await user.sees('What would you like to improve?');
  await user.sees('Good thing 28');
  await user.counts('img', /^Journal/, 0);
});
