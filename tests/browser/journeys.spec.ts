// Each journey runs under both jest presets and in Chromium. The clock starts on Wednesday
// 10 March 2027 at 09:00, and `launch` is a cold start.
import { backup } from '../journeys/backup';
import { familyCalendar } from '../journeys/familyCalendar';
import { history } from '../journeys/history';
import { journal } from '../journeys/journal';
import { planner } from '../journeys/planner';
import { reminders } from '../journeys/reminders';
import { reviews } from '../journeys/reviews';
import { tasks } from '../journeys/tasks';
import { test } from '../support/browserUser';

function runAll(journeys) {
  for (const [name, journey] of Object.entries(journeys)) test(name, ({ user }) => journey(user));
}

runAll({ ...planner, ...tasks, ...journal, ...history, ...backup });

for (const platform of ['ios', 'android']) {
  test.describe(platform, () => {
    test.use({ platform });
    runAll({ ...familyCalendar, ...(platform === 'ios' && { ...reviews, ...reminders }) });
  });
}
