import type { DeviceCalendar, Permission } from '@/lib/deviceTypes';
import { getErrorMessage } from '@/lib/errors';
import type { DateRange } from '@/lib/records/fields';
import { storePhoneCalendars } from '@/storage/calendar/calendars';
import { holdUnsentEvents } from '@/storage/calendar/eventEdits';
import { beginWork, Superseded } from '@/storage/database';
import type { Db } from '@/storage/schema';

import { pushQueue } from './push';
import { refreshRange } from './refresh';

export type SyncReport = { access?: Permission; failure?: string | null };

export type CalendarSync = {
  /** Never rejects. A range is remembered, and is what later syncs refresh. */
  run: (range?: DateRange) => Promise<void>;
  requestAccess: () => Promise<void>;
};

/** One sync runs at a time. Requests that arrive meanwhile are served by one more after it. */
export function createCalendarSync(
  db: Db,
  phone: DeviceCalendar | null,
  report: (news: SyncReport) => void
): CalendarSync {
  let viewed: DateRange | undefined;
  let running: Promise<void> | null = null;
  let isWanted = false;

  async function syncOnce(): Promise<void> {
    const write = beginWork(db);
    if (!phone) return report({ access: 'unavailable' });
    const access = await phone.getPermission();
    report({ access });
    if (access !== 'granted') return write(holdUnsentEvents);

    const listed = await phone.listCalendars();
    const pass = {
      db,
      write,
      phone,
      calendars: await write((transaction) => storePhoneCalendars(transaction, listed))
    };
    await pushQueue(pass);
    if (viewed && (await refreshRange(pass, viewed))) isWanted = true;
  }

  async function drain(): Promise<void> {
    while (isWanted) {
      isWanted = false;
      try {
        await syncOnce();
        report({ failure: null });
      } catch (error) {
        if (!(error instanceof Superseded)) report({ failure: getErrorMessage(error) });
      }
    }
    running = null;
  }

  function run(range?: DateRange): Promise<void> {
    viewed = range ?? viewed;
    isWanted = true;
    return (running ??= drain());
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
