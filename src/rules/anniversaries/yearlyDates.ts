import type { Anniversary } from '@/lib/records/anniversaries';
import type { DateRange } from '@/lib/records/fields';
import { addDays, getClampedDate, getDayOfMonth, getYear, toMonthNumber } from '@/utils/dates';
import { compareText } from '@/utils/lists';
import { countOf } from '@/utils/words';

export type DatedAnniversary = { anniversary: Anniversary; date: string };

const USUAL_LEAD_DAYS = 7;
const NOUNS = { birthday: 'birthday', anniversary: 'anniversary', other: null };

/** Each time that one falls in the range, soonest first. 29 February falls on the 28th in common years. */
export function getAnniversariesIn(
  anniversaries: Anniversary[],
  { from, to }: DateRange
): DatedAnniversary[] {
  const dated: DatedAnniversary[] = [];
  for (const anniversary of anniversaries) {
    for (let year = Math.max(getYear(from), anniversary.year ?? 0); year <= getYear(to); year++) {
      const date = getClampedDate(year * 12 + anniversary.month - 1, anniversary.day);
      if (date >= from && date <= to) dated.push({ anniversary, date });
    }
  }
  return dated.sort((a, b) => compareText(a.date, b.date));
}

export function getLeadDate({ anniversary, date }: DatedAnniversary): string {
  return addDays(date, -anniversary.leadDays);
}

/** "Mum’s birthday". A name that already says what it is stays as typed. */
export function getAnniversaryTitle({ name, kind }: Anniversary): string {
  const noun = NOUNS[kind];
  return !noun || name.toLowerCase().includes(noun) ? name : `${name}’s ${noun}`;
}

/** Counted in the year of the anniversary itself, not that of its reminder. No year, no age. */
export function getAgeLabel({
  anniversary: { kind, year },
  date
}: DatedAnniversary): string | null {
  const age = year && getYear(date) - year;
  if (!age) return null;
  return kind === 'birthday' ? `turns ${age}` : countOf(age, 'year');
}

export function getNextDate({ month, day }: Anniversary, today: string): string {
  const thisYears = getYear(today) * 12 + month - 1;
  return getClampedDate(thisYears + (getClampedDate(thisYears, day) < today ? 12 : 0), day);
}

export function generateAnniversary(id: string, today: string): Anniversary {
  const month = (toMonthNumber(today) % 12) + 1;
  return {
    id,
    name: '',
    kind: 'birthday',
    month,
    day: getDayOfMonth(today),
    year: null,
    leadDays: USUAL_LEAD_DAYS,
    notificationIds: []
  };
}
