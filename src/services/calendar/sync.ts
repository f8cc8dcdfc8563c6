import { dequal } from 'dequal';

import type { DeviceCalendar, EventRef, Permission } from '@/lib/deviceTypes';
import { getErrorMessage, Refusal } from '@/lib/errors';
import type { CalendarRow } from '@/lib/records/calendar';
import type { DateRange } from '@/lib/records/fields';
import { toAlertSet } from '@/rules/calendar/content';
import { matchCalendars } from '@/rules/calendar/matchCalendars';
import type { ShownEvent } from '@/rules/calendar/shownEvents';
import { isLinked } from '@/rules/calendar/syncState';
import { getCalendars, storePhoneCalendars } from '@/storage/calendar/calendars';
import { storePhoneAlerts } from '@/storage/calendar/events';
import { holdUnsentEvents } from '@/storage/calendar/waitingChanges';
import { beginWork, type Database, Superseded, type Write } from '@/storage/database';
import { coalesce } from '@/utils/coalesce';
import { followPhoneZone } from '@/utils/timeZone';

import { pushQueue, type UnsettledWrites } from './push';
import { createRecentReads } from './recentReads';
import { refreshRange } from './refresh';

type SyncReport = { access?: Permission; failure?: string | null };

export type CalendarSync = {
  canChangeOneDate: boolean;
  /** Sends what waits, and reads the range, or else the one last viewed. Never rejects. */
  run: (range?: DateRange) => Promise<void>;
  /** Like `run`, for a change of day or month: dates that were just read are not read again. */
  view: (range: DateRange) => Promise<void>;
  requestAccess: () => Promise<void>;
  /** Shows the event in the phone's own calendar, and refreshes afterwards. */
  openInCalendar: (event: ShownEvent) => Promise<void>;
  /** Stores a shared event's alerts, which Android leaves out of listings. Never rejects. */
  readAlerts: (event: ShownEvent) => Promise<void>;
};

function getRef({ row, when }: ShownEvent): EventRef | null {
  const { deviceEventId: id, deviceCalendarId: calendarId } = row;
  return isLinked(row) && id && calendarId ? { id, calendarId, when } : null;
}

async function refreshCalendars(
  db: Database,
  write: Write,
  phone: DeviceCalendar
): Promise<CalendarRow[]> {
  const listed = await phone.listCalendars();
  const stored = await getCalendars(db);
  const { calendars, newIds } = matchCalendars(stored, listed);
  const isSame = !newIds.size && calendars.every((each) => stored.some((row) => dequal(row, each)));
  return isSame ? calendars : write((transaction) => storePhoneCalendars(transaction, listed));
}

/** One sync runs at a time, and never inside a transaction. */
export function createCalendarSync(
  db: Database,
  phone: DeviceCalendar | null,
  report: (news: SyncReport) => void
): CalendarSync {
  const recent = createRecentReads();
  const unsettledIds = new Set<string>();
  let viewed: DateRange | undefined;
  let mustReadAll = true;

  const unsettled: UnsettledWrites = {
    has: (id) => unsettledIds.has(id),
    add(id, end) {
      unsettledIds.add(id);
      void end.then(() => {
        unsettledIds.delete(id);
        return run();
      });
    }
  };

  async function syncOnce(): Promise<void> {
    const write = beginWork(db);
    if (mustReadAll) recent.clear();
    mustReadAll = false;
    if (!phone) return report({ access: 'unavailable' });
    const access = await phone.getPermission();
    report({ access });
    if (access !== 'granted') return write(holdUnsentEvents);

    // iOS gives all-day events in its present zone, which the clock may not have noticed yet.
    followPhoneZone();
    const pass = { db, write, phone, calendars: await refreshCalendars(db, write, phone) };
    await pushQueue(pass, unsettled);
    const range = viewed && recent.getUnread(viewed);
    if (!range) return;
    if (await refreshRange(pass, range)) void run();
    recent.add(range);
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
    mustReadAll = true;
    return request();
  }

  async function readAlerts(event: ShownEvent): Promise<void> {
    const [write, ref] = [beginWork(db), getRef(event)];
    const lookup = ref && (await phone?.findEvent(ref));
    if (lookup?.kind !== 'found') return;
    const alerts = toAlertSet(lookup.event.alerts ?? []);
    if (!dequal(alerts, event.row.alerts))
      await write((transaction) => storePhoneAlerts(transaction, event.row, alerts));
  }

  db.replaced.subscribe(() => (mustReadAll = true));

  return {
    canChangeOneDate: phone?.canChangeOneDate ?? false,
    run,
    async view(range) {
      viewed = range;
      if (mustReadAll || recent.getUnread(range)) await request();
    },
    async requestAccess() {
      await phone
        ?.requestPermission()
        .catch((error: unknown) => report({ failure: getErrorMessage(error) }));
      await run();
    },
    async openInCalendar(event) {
      const ref = getRef(event);
      const isOpened =
        ref &&
        (await phone?.openEvent(ref).then(
          () => true,
          () => false
        ));
      await run();
      if (!isOpened) throw new Refusal('The phone’s calendar couldn’t open this event. Try again.');
    },
    // Without them the sheet still works, and an alert that is set is added to the others.
    readAlerts: (event) => readAlerts(event).catch(() => undefined)
  };
}
