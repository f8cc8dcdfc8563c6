import { save } from '../journeys/steps/common';
import { addRepeatingTask } from '../journeys/steps/planner';
import { tasks } from '../journeys/tasks';
import { phone } from '../support/phone';
import { user } from '../support/phoneUser';
import { disk } from '../support/sqlite';

test.each(Object.entries(tasks))('%s', (_name, journey) => journey(user));

test('a tick takes at most eight round trips, also with “Unfinished earlier” open', async () => {
  await user.launch();
  await addRepeatingTask(user, 'Water', 'Days', 1);
  disk
    .open()
    .exec("insert into tasks (id, title, date, done) values ('a', 'Call', '2027-02-01', 0)");
  await user.launch();
  await user.tap(/^Unfinished earlier · 1/);
  await user.wait(3000);
  disk.trips = 0;
  await user.tap(/^Water/, 'checkbox');
  expect(disk.rows('select title from tasks where done')).toEqual([{ title: 'Water' }]);
  expect(disk.trips).toBeLessThanOrEqual(8);
});

test('saving a task with a time asks for notifications, and it is then announced', async () => {
  await user.launch();
  await user.tap('Add task');
  await user.type('Title', 'Ring the vet');
  await user.tap('Add time');
  await save(user);
  await user.eventually(() => expect(JSON.stringify(phone.reminders())).toContain('Ring the vet'));
});
