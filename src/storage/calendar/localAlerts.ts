import type { DateRange } from '@/lib/records/fields';
import { listLocalAlerts, type LocalAlert } from '@/rules/calendar/localAlerts';
import type { Db } from '@/storage/schema';

import { bearsOn, getEventRows } from './events';

/** The alerts that no calendar on the phone will give. */
export async function getLocalAlerts(db: Db, range: DateRange): Promise<LocalAlert[]> {
  const rows = await getEventRows(db, (row) => row('origin', '=', 'app').and(bearsOn(range)(row)));
  return listLocalAlerts(rows, range);
}
