import { useStore } from 'jotai';
import debounce from 'lodash.debounce';
import { useEffect } from 'react';

import { todayAtom, zoneAtom } from '@/atoms/clock';
import { armedRemindersAtom, mayBeLateAtom, reminderAccessAtom } from '@/atoms/reminders';
import { onForeground, onLeaving } from '@/device/lifecycle';
import { reminders } from '@/device/reminders';
import type { Reminders } from '@/lib/deviceTypes';
import { createReminderKeeper } from '@/services/reminders/keeper';
import { catchUp } from '@/services/upkeep';
import type { Database } from '@/storage/database';
import { afterPaint } from '@/utils/afterPaint';
import { coalesce } from '@/utils/coalesce';

import { useDatabase } from './DatabaseProvider';

type Store = ReturnType<typeof useStore>;
type Stop = () => void;

// An import may bring settings from an earlier month, and a year's steps follow the day types.
const REVIEW_TABLES = ['settings', 'dayTypes', 'dayOverrides'];
const ARMING_DELAY_MS = 1000;
const LONGEST_WAIT_MS = 5000;

// Whatever fails here is tried again at the next launch or return to the app.
function ignoreFailure(): void {}

function keepReviewsDue(db: Database, store: Store): Stop[] {
  const run = coalesce(() => catchUp(db, new Date()).catch(ignoreFailure));
  let callOff = afterPaint(run);

  function runSoon(): void {
    callOff();
    callOff = afterPaint(run);
  }

  return [
    () => callOff(),
    onForeground(runSoon),
    store.sub(todayAtom, runSoon),
    db.written.subscribe((tables) => {
      if (REVIEW_TABLES.some((table) => tables.has(table))) runSoon();
    })
  ];
}

function followAccess(phone: Reminders, store: Store): Stop {
  function check(): void {
    phone.getPermission().then((access) => store.set(reminderAccessAtom, access), ignoreFailure);
    phone.canBeExact().then((isExact) => store.set(mayBeLateAtom, !isExact), ignoreFailure);
  }
  check();
  return onForeground(check);
}

function keepRemindersArmed(db: Database, phone: Reminders, store: Store): Stop[] {
  const keeper = createReminderKeeper(db, phone);
  let isAfresh = true;
  let isAway = false;

  const arm = coalesce(async () => {
    const arming = keeper.arm(new Date(), isAfresh);
    isAfresh = false;
    await arming.then((armed) => store.set(armedRemindersAtom, armed), ignoreFailure);
  });
  const armSoon = debounce(() => void arm(), ARMING_DELAY_MS, { maxWait: LONGEST_WAIT_MS });

  function armAfresh(): void {
    isAfresh = true;
    armSoon();
  }

  armAfresh();
  return [
    armSoon.cancel,
    ...[todayAtom, zoneAtom, reminderAccessAtom, mayBeLateAtom].map((atom) =>
      store.sub(atom, armAfresh)
    ),
    db.replaced.subscribe(armAfresh),
    db.written.subscribe((tables) => {
      if (!keeper.noteWrite(tables) || store.get(reminderAccessAtom) !== 'granted') return;
      armSoon();
      // Timers stop in the background, and text that was waiting is saved only after leaving.
      if (isAway) armSoon.flush();
    }),
    onLeaving(() => {
      isAway = true;
      armSoon.flush();
    }),
    onForeground(() => {
      isAway = false;
      armAfresh();
    })
  ];
}

/** Creates reviews as their periods start, and keeps the reminders armed. It waits for the screens. */
export default function Upkeep({ hasScreens }: { hasScreens: boolean }): null {
  const db = useDatabase();
  const store = useStore();

  useEffect(() => {
    if (!hasScreens) return;
    const stops = keepReviewsDue(db, store);
    if (reminders)
      stops.push(followAccess(reminders, store), ...keepRemindersArmed(db, reminders, store));
    else store.set(reminderAccessAtom, 'unavailable');
    return () => stops.forEach((stop) => stop());
  }, [db, store, hasScreens]);

  return null;
}
