import { dequal } from 'dequal';

import type { Reminder, Reminders } from '@/lib/deviceTypes';
import { getAnniversaries, setNotificationIds } from '@/storage/anniversaries/anniversaries';
import { beginWork, type Database } from '@/storage/database';
import { getReviewsAround } from '@/storage/reviews/reviews';
import { getSettings } from '@/storage/settings';
import { getLocalDate } from '@/utils/dates';

import { getAnniversaryIdPrefix, planReminders } from './planReminders';

/**
 * Stale ones are cancelled and the rest overwritten, so that a crash midway never leaves none.
 * Those in `armed` are skipped. It answers with what is armed now.
 */
export async function armReminders(
  db: Database,
  reminders: Reminders,
  now: Date,
  armed: Reminder[]
): Promise<Reminder[]> {
  const write = beginWork(db);
  const anniversaries = await getAnniversaries(db);
  const sources = {
    anniversaries,
    reviews: await getReviewsAround(db, { from: getLocalDate(now), to: getLocalDate(now) }),
    reminderTime: (await getSettings(db)).reminderTime
  };
  const wanted = planReminders(sources, now, reminders.capacity);

  const wantedIds = new Set(wanted.map(({ id }) => id));
  const staleIds = (await reminders.listIds()).filter((id) => !wantedIds.has(id));
  for (const id of staleIds) await reminders.cancel(id);

  const before = new Map(armed.map((reminder) => [reminder.id, reminder]));
  const after: Reminder[] = [];
  for (const { build } of wanted) {
    const reminder = build();
    const { id, fireAt, title, body } = reminder;
    // One that the phone refuses must not keep the others from being set.
    const outcome = dequal(before.get(id), reminder)
      ? 'scheduled'
      : await reminders.schedule(id, fireAt, title, body).catch(() => 'failed');
    if (outcome === 'denied') {
      await reminders.cancelAll();
      return [];
    }
    if (outcome === 'scheduled') after.push(reminder);
  }

  const changed = anniversaries
    .map((anniversary) => ({
      anniversary,
      ids: after
        .map(({ id }) => id)
        .filter((id) => id.startsWith(getAnniversaryIdPrefix(anniversary)))
    }))
    .filter(({ anniversary, ids }) => !dequal(anniversary.notificationIds, ids));
  if (changed.length) {
    await write(async (transaction) => {
      for (const { anniversary, ids } of changed)
        await setNotificationIds(transaction, anniversary.id, ids);
    });
  }
  return after;
}
