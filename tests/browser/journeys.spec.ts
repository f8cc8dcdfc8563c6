import { dailyLoop } from '../journeys/dailyLoop';
import { test } from '../support/browserUser';

for (const [name, journey] of Object.entries({ ...dailyLoop })) {
  test(name, ({ user }) => journey(user));
}
