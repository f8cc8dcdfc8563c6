import { useAtom, useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';

import { todayAtom, zoneAtom } from '@/atoms/clock';
import { reminderAccessAtom } from '@/atoms/reminders';
import { onForeground } from '@/device/lifecycle';
import { reminders } from '@/device/reminders';
import type { Reminder } from '@/lib/deviceTypes';
import { armReminders } from '@/services/reminders/armReminders';
import { catchUp } from '@/services/upkeep';
import type { Database } from '@/storage/database';
import { coalesce } from '@/utils/coalesce';

import { useDatabase } from './DatabaseProvider';

type Chores = { catchUp: () => void; arm: () => void; armAfresh: () => void };

const REMINDER_TABLES = ['anniversaries', 'reviews', 'settings'];
// Counted from when the screens appear, so that Today is read and drawn first.
const ARMING_DELAY_MS = 1000;

// A chore that fails is left for the next launch or foreground, which runs them all again.
function ignoreFailure(): void {}

function createChores(db: Database): Chores {
  let armed: Reminder[] = [];
  let isAfresh = false;
  const arm = coalesce(async () => {
    const known = isAfresh ? [] : armed;
    [armed, isAfresh] = [[], false];
    if (reminders) armed = await armReminders(db, reminders, new Date(), known).catch(() => []);
  });
  return {
    catchUp: coalesce(() => catchUp(db, new Date()).catch(ignoreFailure)),
    arm,
    // The system drops alarms without telling, so now and then each is set again.
    armAfresh() {
      isAfresh = true;
      void arm();
    }
  };
}

/** Creates reviews as their periods start, and keeps the reminders armed. */
export default function Upkeep({ hasScreens }: { hasScreens: boolean }): null {
  const db = useDatabase();
  const today = useAtomValue(todayAtom);
  const zone = useAtomValue(zoneAtom);
  const [access, setAccess] = useAtom(reminderAccessAtom);
  const [chores] = useState(() => createChores(db));
  const [returnCount, setReturnCount] = useState(0);

  useEffect(() => onForeground(() => setReturnCount((count) => count + 1)), []);

  useEffect(() => {
    chores.catchUp();
    if (reminders) reminders.getPermission().then(setAccess, ignoreFailure);
    else setAccess('unavailable');
  }, [chores, today, returnCount, setAccess]);

  useEffect(() => {
    if (!hasScreens) return;
    const timer = setTimeout(chores.armAfresh, ARMING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [chores, today, zone, returnCount, access, hasScreens]);

  useEffect(
    () =>
      db.written.subscribe((tables) => {
        // An import may bring settings from before this month began.
        if (tables.has('settings')) chores.catchUp();
        if (REMINDER_TABLES.some((table) => tables.has(table))) chores.arm();
      }),
    [chores, db]
  );

  return null;
}
