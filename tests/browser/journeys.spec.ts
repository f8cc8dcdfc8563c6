import { dailyLoop } from '../journeys/dailyLoop';
import { familyCalendar } from '../journeys/familyCalendar';
import { historyAndBackup } from '../journeys/historyAndBackup';
import { reviewsAndWriting } from '../journeys/reviewsAndWriting';
import { test } from '../support/browserUser';

function runAll(journeys) {
  for (const [name, journey] of Object.entries(journeys)) test(name, ({ user }) => journey(user));
}

runAll({ ...dailyLoop, ...historyAndBackup });

for (const platform of ['ios', 'android']) {
  test.describe(platform, () => {
    test.use({ platform });
    runAll({ ...familyCalendar, ...(platform === 'ios' && reviewsAndWriting) });
  });
}
