import { formatDate } from '@/device/formats';
import type { Reminder } from '@/lib/deviceTypes';
import { stepLabels } from '@/lib/labels/reviews';
import { MAX_LEAD_DAYS } from '@/lib/limits';
import type { Anniversary } from '@/lib/records/anniversaries';
import {
  getAgeLabel,
  getAnniversariesIn,
  getAnniversaryTitle,
  getLeadDate
} from '@/rules/anniversaries/yearlyDates';
import { getReviewPurpose, getReviewTitle } from '@/rules/reviews/names';
import { getPeriodStartingIn, isOpen } from '@/rules/reviews/periods';
import type { ReviewOutline } from '@/storage/reviews/reviews';
import {
  addDays,
  getClampedDate,
  getDayOfMonth,
  getLocalDate,
  getYear,
  toLocalMoment,
  toMonthNumber
} from '@/utils/dates';
import { compareText } from '@/utils/lists';
import { getRelativeLabel, joinParts } from '@/utils/words';

type Sources = { anniversaries: Anniversary[]; reviews: ReviewOutline[]; reminderTime: string };

/** Words are made one reminder at a time, as it is armed: hundreds at once would stall a phone. */
type Candidate = { id: string; date: string; describe: () => [title: string, body: string] };

const MONTHS_AHEAD = 24;
// iOS refuses a time that has passed by the moment it is scheduled.
const MARGIN_MS = 2000;

export function getAnniversaryIdPrefix({ id }: Anniversary): string {
  return `anniversary:${id}:`;
}

function listCandidates(
  { anniversaries, reviews }: Sources,
  today: string,
  horizon: string
): Candidate[] {
  const yearly = getAnniversariesIn(anniversaries, {
    from: today,
    to: addDays(horizon, MAX_LEAD_DAYS)
  }).map((dated): Candidate => ({
    id: getAnniversaryIdPrefix(dated.anniversary) + getYear(dated.date),
    date: getLeadDate(dated),
    describe: () => [
      getAnniversaryTitle(dated.anniversary),
      joinParts(
        getRelativeLabel(dated.date, getLeadDate(dated)),
        formatDate(dated.date, 'long'),
        getAgeLabel(dated)
      )
    ]
  }));
  const steps = reviews.filter(isOpen).flatMap((review) =>
    review.steps
      .filter(({ done }) => !done)
      .map(({ key, dueDate }): Candidate => ({
        id: `review:${review.periodKey}:${key}`,
        date: dueDate,
        describe: () => [getReviewTitle(review), `Today’s step: ${stepLabels[key].action}.`]
      }))
  );
  const coming = Array.from({ length: MONTHS_AHEAD }, (_, index): Candidate => {
    const month = toMonthNumber(today) + index + 1;
    const period = getPeriodStartingIn(month);
    return {
      id: `review:${period.periodKey}:start`,
      date: getClampedDate(month, 1),
      describe: () => [getReviewTitle(period), `${getReviewPurpose(period)}.`]
    };
  });
  return [...yearly, ...steps, ...coming];
}

/** The soonest reminders of the next two years, as many as the phone can hold. */
export function planReminders(
  sources: Sources,
  now: Date,
  capacity: number
): { id: string; build: () => Reminder }[] {
  const today = getLocalDate(now);
  const horizon = getClampedDate(toMonthNumber(today) + MONTHS_AHEAD, getDayOfMonth(today));
  const isTodayOver = +toLocalMoment(today, sources.reminderTime) < +now + MARGIN_MS;
  const first = addDays(today, Number(isTodayOver));
  return listCandidates(sources, today, horizon)
    .filter(({ date }) => date >= first && date <= horizon)
    .sort((a, b) => compareText(a.date, b.date) || compareText(a.id, b.id))
    .slice(0, capacity)
    .map(({ id, date, describe }) => ({
      id,
      build() {
        const [title, body] = describe();
        return { id, fireAt: toLocalMoment(date, sources.reminderTime), title, body };
      }
    }));
}
