import type { DeviceCalendar, Permission } from '@/lib/deviceTypes';
import { getErrorMessage } from '@/lib/errors';
import type { DateRange } from '@/lib/records/fields';
import { storePhoneCalendars } from '@/storage/calendar/calendars';
import { holdUnsentEvents } from '@/storage/calendar/eventEdits';
import { beginWork, type Database, Superseded } from '@/storage/database';
import { coalesce } from '@/utils/coalesce';
import { followPhoneZone } from '@/utils/timeZone';

import { pushQueue } from './push';
import { refreshRange } from './refresh';

export type SyncReport = { access?: Permission; failure?: string | null };

export type CalendarSync = {
  /** Never rejects. A range is remembered, and is what later syncs refresh. */
  run: (range?: DateRange) => Promise<void>;
  requestAccess: () => Promise<void>;
};

/** One sync runs at a time, and never inside a transaction. */
export function createCalendarSync(
  db: Database,
  phone: DeviceCalendar | null,
  report: (news: SyncReport) => void
): CalendarSync {
  let viewed: DateRange | undefined;

  async function syncOnce(): Promise<void> {
    const write = beginWork(db);
    if (!phone) return report({ access: 'unavailable' });
    const access = await phone.getPermission();
    report({ access });
    if (access !== 'granted') return write(holdUnsentEvents);

    // iOS gives all-day events in its present zone, which the clock may not have noticed yet.
    followPhoneZone();
    const listed = await phone.listCalendars();
    const pass = {
      db,
      write,
      phone,
      calendars: await write((transaction) => storePhoneCalendars(transaction, listed))
    };
    await pushQueue(pass);
    if (viewed && (await refreshRange(pass, viewed))) void request();
  }

  const request = coalesce(() =>
    syncOnce().then(
      () => report({ failure: null }),
      (error: unknown) =>
        report(error instanceof Superseded ? {} : { failure: getErrorMessage(error) })
    )
  );

  function run(range?: DateRange): Promise<void> {
    viewed = range ?? viewed;
    return request();
  }

  return {
    run,
    requestAccess: async () => {
      await phone
        ?.requestPermission()
        .catch((error: unknown) => report({ failure: getErrorMessage(error) }));
      await run();
    }
  };
}
