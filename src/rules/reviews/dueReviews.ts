import { getFirstMonth, getRunningPeriods, type ReviewPeriod } from './periods';

/** Month numbers, each as the phone's clock gave it at the time. Any of them may be wrong. */
export type ClockMonths = { now: number; lastOpened: number; firstUsed: number };

// A phone that has lost the time starts from a date in the past, before this app existed.
const EARLIEST_REAL_MONTH = 2025 * 12;

/** The app was first used under such a date, and the clock has now been put right. */
export function isFirstUseFalse({ now, lastOpened, firstUsed }: ClockMonths): boolean {
  return firstUsed < EARLIEST_REAL_MONTH && lastOpened === firstUsed && now > lastOpened + 12;
}

/** The clock showed a month before the app's first use, and no longer does. */
export function hasReturnedFromPast({ now, lastOpened, firstUsed }: ClockMonths): boolean {
  return lastOpened < firstUsed && firstUsed <= now;
}

/** After the clock has gone back, the last opening is in doubt, so the one before it counts. */
function getLastTrustedMonth({ now, lastOpened }: ClockMonths, starts: number[]): number {
  if (!starts.some((start) => start <= now)) return now - 1;
  if (lastOpened <= now) return lastOpened;
  const doubtful = getRunningPeriods(lastOpened).map(getFirstMonth);
  return Math.max(...starts.filter((start) => start <= now || !doubtful.includes(start)));
}

/** The running periods that began since the app was last opened, and not before its first use. */
export function getDuePeriods(months: ClockMonths, existing: ReviewPeriod[]): ReviewPeriod[] {
  const { now, firstUsed } = months;
  const lastTrusted = getLastTrustedMonth(months, existing.map(getFirstMonth));
  // A first use that lies ahead may itself be the wrong date, so it must not hold reviews back.
  const earliest = Math.max(lastTrusted + 1, firstUsed <= now ? firstUsed : 0);
  return getRunningPeriods(now).filter((period) => getFirstMonth(period) >= earliest);
}
