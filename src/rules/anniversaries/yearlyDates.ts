import { MAX_LEAD_DAYS } from '@/lib/limits';
import type { Anniversary } from '@/lib/records/anniversaries';
import type { DateRange } from '@/lib/records/fields';
import {
  addDays,
  getClampedDate,
  getDayOfMonth,
  getDaysBetween,
  getYear,
  toMonthNumber
} from '@/utils/dates';
import { compareText } from '@/utils/lists';
import { countOf, joinParts } from '@/utils/words';

export type DatedAnniversary = { anniversary: Anniversary; date: string };

/** `label` is short, for a chip: "Mum · in 4 days". `spoken` adds what its icon shows, and the age. */
export type DayAnniversary = Pick<Anniversary, 'id' | 'kind'> & {
  isOnTheDay: boolean;
  label: string;
  spoken: string;
};

const USUAL_LEAD_DAYS = 7;
const COUPLE = / (and|&|\+) /;
const OCCASION = /['’]s\b|wedding|engagement/i;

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

/** Those that a day lists: each from its lead day through its date. */
export function getAnnouncedOn(anniversaries: Anniversary[], day: string): DayAnniversary[] {
  return getAnniversariesIn(anniversaries, { from: day, to: addDays(day, MAX_LEAD_DAYS) })
    .filter((dated) => getLeadDate(dated) <= day)
    .map((dated) => {
      const { id, name, kind } = dated.anniversary;
      const daysAway = getDaysBetween(day, dated.date);
      const when = daysAway > 0 && `in ${countOf(daysAway, 'day')}`;
      const title = getAnniversaryTitle(dated.anniversary);
      const age = getAgeLabel(dated);
      const label = when || age ? joinParts(name, when || age) : title;
      const spoken = joinParts(label, !label.includes(title) && kind, when && age);
      return { id, kind, isOnTheDay: !daysAway, label, spoken };
    });
}

/** "Mum’s birthday", "Our wedding anniversary". A name that already says what it is stays as typed. */
export function getAnniversaryTitle({ name, kind }: Pick<Anniversary, 'name' | 'kind'>): string {
  if (kind === 'other' || name.toLowerCase().includes(kind)) return name;
  const namesPeople = kind === 'birthday' || (COUPLE.test(name) && !OCCASION.test(name));
  return namesPeople ? `${name}’s ${kind}` : `${name} ${kind}`;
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

/** "51 this year", and also "turns 52" once the next date is next year's. */
export function describeAge(anniversary: Anniversary, today: string): string {
  const date = getNextDate(anniversary, today);
  const age = anniversary.year ? getYear(today) - anniversary.year : 0;
  return joinParts(
    age > 0 && `${age} this year`,
    getYear(date) > getYear(today) && getAgeLabel({ anniversary, date })
  );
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
