import { dequal } from 'dequal';

import type { Reminder, Reminders } from '@/lib/deviceTypes';
import { chooseReminders, type PlannedReminder, toReminderId } from '@/rules/reminders/plan';
import { getAnniversaries, setNotificationIds } from '@/storage/anniversaries/anniversaries';
import { beginWork, type Database } from '@/storage/database';
import type { Db } from '@/storage/schema';
import { recordTablesInto } from '@/storage/tablesRead';
import { getLocalDate } from '@/utils/dates';
import { groupBy } from '@/utils/lists';

import { type Source, SOURCES } from './sources';

type ReminderKeeper = {
  /** Takes note of a write, and answers whether any reminder may have changed with it. */
  noteWrite: (tables: Set<string>) => boolean;
  /**
   * Brings the phone up to date, and answers with what it holds. Run one at a time. The system
   * drops alarms without telling, so `isAfresh` sets even the unchanged ones again.
   */
  arm: (now: Date, isAfresh?: boolean) => Promise<Reminder[]>;
};

type Armed = Map<string, { planned: PlannedReminder; reminder: Reminder }>;

// A time that has passed by the moment it is scheduled is refused, and the one waiting may go too.
const MARGIN_MS = 2000;

function listAnniversaryIds(armed: Armed): string[] {
  return [...armed.keys()].filter((id) => id.startsWith('anniversary:'));
}

async function storeNotificationIds(db: Db, ids: string[]): Promise<void> {
  const byOwner = groupBy(ids, (id) => id.replace(/:\d{4}(:day)?$/, ''));
  for (const { id, notificationIds } of await getAnniversaries(db)) {
    const own = byOwner.get(toReminderId('anniversary', id)) ?? [];
    if (!dequal(own, notificationIds)) await setNotificationIds(db, id, own);
  }
}

/** Stale ones are cancelled and the rest overwritten, so that a crash midway never leaves none. */
async function replaceArmed(
  reminders: Reminders,
  wanted: PlannedReminder[],
  before: Armed | null,
  now: Date
): Promise<Armed> {
  const wantedIds = new Set(wanted.map(({ id }) => id));
  for (const id of await reminders.listIds()) if (!wantedIds.has(id)) await reminders.cancel(id);

  const after: Armed = new Map();
  for (const planned of wanted.filter(({ fireAt }) => +fireAt > +now + MARGIN_MS)) {
    const { id, fireAt } = planned;
    const known = before?.get(id);
    const { title, body } = known?.planned === planned ? known.reminder : planned.describe();
    const reminder = { id, fireAt, title, body };
    // One that the phone refuses must not keep the others from being set.
    const isSet =
      dequal(known?.reminder, reminder) ||
      (await reminders.schedule(id, fireAt, title, body).catch(() => null)) === 'scheduled';
    if (isSet) after.set(id, { planned, reminder });
  }
  return after;
}

/** Remembers what each source planned, so that a write costs only the sources that it touches. */
export function createReminderKeeper(db: Database, reminders: Reminders): ReminderKeeper {
  const plans = new Map<Source, { tables: Set<string>; planned: Promise<PlannedReminder[]> }>();
  let armed: Armed | null = null;

  function plan(source: Source, today: string): Promise<PlannedReminder[]> {
    const known = plans.get(source);
    if (known) return known.planned;
    const tables = new Set<string>();
    const planned = source(db.withPlugin(recordTablesInto(tables)), today, reminders.capacity);
    plans.set(source, { tables, planned });
    return planned;
  }

  return {
    noteWrite(written) {
      const outdated = [...plans].filter(([, { tables }]) =>
        [...written].some((name) => tables.has(name))
      );
      for (const [source] of outdated) plans.delete(source);
      return plans.size < SOURCES.length;
    },
    async arm(now, isAfresh) {
      const write = beginWork(db);
      const before = isAfresh ? null : armed;
      // If this run fails, the next one starts afresh.
      armed = null;
      if (!before) plans.clear();
      if ((await reminders.getPermission()) !== 'granted') {
        await reminders.cancelAll();
        return [];
      }

      const planned: PlannedReminder[][] = [];
      for (const source of SOURCES) planned.push(await plan(source, getLocalDate(now)));
      const wanted = chooseReminders(planned.flat(), now, reminders.capacity);
      armed = await replaceArmed(reminders, wanted, before, now);

      const ids = listAnniversaryIds(armed);
      // The stored ids are only a record. The reminders are set even if storage is full.
      if (!before || !dequal(ids, listAnniversaryIds(before)))
        await write((transaction) => storeNotificationIds(transaction, ids)).catch(() => undefined);
      return [...armed.values()].map(({ reminder }) => reminder);
    }
  };
}
