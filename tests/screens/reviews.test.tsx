import { reviews } from '../journeys/reviews';
import { user } from '../support/phoneUser';

test.each(Object.entries(reviews))('%s', (_name, journey) => journey(user));

test('review text that is typed just before a kill in the background is kept', async () => {
  await user.launch('/reviews/2027-03');
  await user.type('What went well in February?', 'The snow day');
  await user.background();
  await user.launch('/reviews/2027-03');
  await user.seesValue('What went well in February?', 'The snow day');
});

test('the wheel shows the previous one behind it', async () => {
  await user.setClock('2027-04-01T09:00');
  await user.launch('/reviews/2027-Q2?step=wheel');
  await user.type('Health', '4');
  await user.seesNo('dashed');
  await user.setClock('2027-07-01T09:00');
  await user.launch('/reviews/2027-Q3?step=wheel');
  await user.sees('Health (was 4)');
  await user.sees('The dashed shape is your last wheel');
});
