import { MAX_LEAD_DAYS, NIGHT_ENDS_AT } from '@/lib/limits';
import type { Anniversary } from '@/lib/records/anniversaries';
import type { Session } from '@/lib/records/journal';
import type { Settings } from '@/lib/records/settings';
import {
  type DatedAnniversary,
  getAnniversariesIn,
  getLeadDate
} from '@/rules/anniversaries/yearlyDates';
import {
  addDays,
  getClampedDate,
  getDayOfMonth,
  getLocalDate,
  toLocalMoment,
  toMonthNumber
} from '@/utils/dates';

export const MONTHS_AHEAD = 24;

/** Each anniversary is announced on its lead day and again on the day itself, for two years. */
export function listAnnouncements(
  anniversaries: Anniversary[],
  today: string
): (DatedAnniversary & { announcedOn: string })[] {
  const last = getClampedDate(toMonthNumber(today) + MONTHS_AHEAD, getDayOfMonth(today));
  return getAnniversariesIn(anniversaries, {
    from: today,
    to: addDays(last, MAX_LEAD_DAYS)
  }).flatMap((dated) =>
    [...new Set([getLeadDate(dated), dated.date])]
      .filter((date) => date >= today && date <= last)
      .map((announcedOn) => ({ ...dated, announcedOn }))
  );
}

export function getNextAnnouncement(
  anniversary: Anniversary,
  time: string,
  now: Date
): string | undefined {
  return listAnnouncements([anniversary], getLocalDate(now))
    .map(({ announcedOn }) => announcedOn)
    .find((date) => toLocalMoment(date, time) > now);
}

/** Null when that reminder is off. An evening time in the small hours belongs to the night before. */
export function getJournalMoment(settings: Settings, date: string, session: Session): Date | null {
  if (!settings[`${session}Reminder`]) return null;
  const time = settings[`${session}Time`];
  const isAfterMidnight = session === 'evening' && time < NIGHT_ENDS_AT;
  return toLocalMoment(isAfterMidnight ? addDays(date, 1) : date, time);
}
