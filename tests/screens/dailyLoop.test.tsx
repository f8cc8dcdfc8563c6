import { dailyLoop } from '../journeys/dailyLoop';
import { user } from '../support/phoneUser';

test.each(Object.entries(dailyLoop))('%s', (_name, journey) => journey(user));
