import { history } from '../journeys/history';
import { user } from '../support/phoneUser';
import { disk } from '../support/sqlite';

test.each(Object.entries(history))('%s', (_name, journey) => journey(user));

test('a past day shows the ticks of a habit that has since been archived', async () => {
  await user.launch();
  disk
    .open()
    .exec(
      `insert into habits values ('h', 'Juggle', 0, 1, '2027-01-01T00:00:00Z'); insert into habitChecks values ('h', '2027-03-01', 1)`
    );
  await user.launch('/history/2027-03-01');
  await user.sees('Juggle');
});
