import { formatDate, formatTime } from '@/device/formats';
import { sessionLabels } from '@/lib/labels/journal';
import { stepLabels } from '@/lib/labels/reviews';
import type { DateRange } from '@/lib/records/fields';
import { sessionSchema } from '@/lib/records/journal';
import type { ReviewStep } from '@/lib/records/reviews';
import { getAgeLabel, getAnniversaryTitle, getLeadDate } from '@/rules/anniversaries/yearlyDates';
import { type PlannedReminder, toReminderId } from '@/rules/reminders/plan';
import { getJournalMoment, listAnnouncements, MONTHS_AHEAD } from '@/rules/reminders/times';
import { getReviewTitle } from '@/rules/reviews/names';
import {
  generateSteps,
  getPeriodStartingIn,
  getStepWeek,
  hasStarted,
  isOpen,
  type ReviewPeriod
} from '@/rules/reviews/periods';
import { getAnniversaries } from '@/storage/anniversaries/anniversaries';
import { getLocalAlerts } from '@/storage/calendar/localAlerts';
import { getWrittenSlots } from '@/storage/journal/entries';
import { getDayPattern } from '@/storage/planner/days';
import { getTimedTasks } from '@/storage/planner/tasks';
import { getReviewsAround } from '@/storage/reviews/reviews';
import type { Db } from '@/storage/schema';
import { getSettings } from '@/storage/settings';
import {
  addDays,
  getLocalDate,
  getYear,
  listDates,
  toLocalMoment,
  toMonthNumber
} from '@/utils/dates';
import { getRelativeLabel, joinParts } from '@/utils/words';

/** Lists one kind of reminder. It may stop looking further ahead once it has `enough`. */
export type Source = (db: Db, today: string, enough: number) => Promise<PlannedReminder[]>;

const JOURNAL_DAYS_AHEAD = 10;
const JOURNAL_BODIES = {
  morning: 'Take a minute to set up your day.',
  evening: 'Take a minute to look back on your day.'
};

/** In days from today. A daily series fills the phone's places long before the last of these. */
const STRETCHES = [
  [0, 14],
  [15, 60],
  [61, 180],
  [181, 365],
  [366, 730]
] as const;

async function readAhead<Row extends { date: string }>(
  today: string,
  enough: number,
  read: (range: DateRange) => Promise<Row[]>
): Promise<Row[]> {
  let rows: Row[] = [];
  for (const [from, to] of STRETCHES) {
    rows = rows.concat(await read({ from: addDays(today, from), to: addDays(today, to) }));
    if (rows.filter(({ date }) => date > today).length >= enough) break;
  }
  return rows;
}

const planAnniversaries: Source = async (db, today) => {
  const { reminderTime } = await getSettings(db);
  return listAnnouncements(await getAnniversaries(db), today).map((dated) => {
    const { anniversary, date, announcedOn } = dated;
    const second = announcedOn === getLeadDate(dated) ? [] : ['day'];
    return {
      id: toReminderId('anniversary', anniversary.id, getYear(date), ...second),
      fireAt: toLocalMoment(announcedOn, reminderTime),
      describe: () => ({
        title: getAnniversaryTitle(anniversary),
        body: joinParts(
          getRelativeLabel(date, announcedOn),
          formatDate(date, 'long'),
          getAgeLabel(dated)
        )
      })
    };
  });
};

/** Every step of the open reviews and of the coming one, and the first day of each after that. */
const planReviews: Source = async (db, today) => {
  const { reminderTime } = await getSettings(db);
  const plan = (period: ReviewPeriod, step: Omit<ReviewStep, 'done'>): PlannedReminder => ({
    id: toReminderId('review', period.periodKey, step.key),
    fireAt: toLocalMoment(step.dueDate, reminderTime),
    describe: () => ({
      title: getReviewTitle(period),
      body: `Today’s step: ${stepLabels[step.key].action}.`
    })
  });

  const month = toMonthNumber(today);
  const open = (await getReviewsAround(db, { from: today, to: today })).filter(
    (review) => isOpen(review) && hasStarted(review, today)
  );
  const coming = getPeriodStartingIn(month + 1);
  const steps = generateSteps(coming, await getDayPattern(db, getStepWeek(coming)));
  const later = Array.from({ length: MONTHS_AHEAD - 1 }, (_, index) =>
    getPeriodStartingIn(month + 2 + index)
  );
  return [
    ...[...open, { ...coming, steps }].flatMap((review) =>
      review.steps.filter(({ done }) => !done).map((step) => plan(review, step))
    ),
    ...later.map((period) => plan(period, { key: 'wentWell', dueDate: getStepWeek(period).from }))
  ];
};

const planJournal: Source = async (db, today) => {
  const settings = await getSettings(db);
  if (!settings.morningReminder && !settings.eveningReminder) return [];
  // Last night's reminder may be set for after midnight.
  const range = { from: addDays(today, -1), to: addDays(today, JOURNAL_DAYS_AHEAD - 1) };
  const written = await getWrittenSlots(db, range);
  return listDates(range.from, JOURNAL_DAYS_AHEAD + 1).flatMap((date) =>
    sessionSchema.options.flatMap((session) => {
      const fireAt = getJournalMoment(settings, date, session);
      if (!fireAt || written.some((slot) => slot.date === date && slot.session === session))
        return [];
      return {
        id: toReminderId('journal', date, session),
        fireAt,
        describe: () => ({ title: sessionLabels[session].title, body: JOURNAL_BODIES[session] })
      };
    })
  );
};

const planTasks: Source = async (db, today, enough) => {
  const tasks = await readAhead(today, enough, (range) => getTimedTasks(db, range));
  return tasks.map(({ id, title, date, time }) => ({
    id: toReminderId('task', date, id),
    fireAt: toLocalMoment(date, time),
    describe: () => ({ title, body: joinParts('Today', formatTime(time)) })
  }));
};

/** Only for events on this phone alone. The phone's calendar announces the ones that it holds. */
const planEvents: Source = async (db, today, enough) => {
  const alerts = await readAhead(today, enough, (range) => getLocalAlerts(db, range));
  return alerts.map(({ id, title, place, date, startTime, minutesBefore, fireAt }) => ({
    id: toReminderId('event', minutesBefore, id),
    fireAt,
    describe: () => ({
      title,
      body: joinParts(
        getRelativeLabel(date, getLocalDate(fireAt)),
        startTime && formatTime(startTime),
        place
      )
    })
  }));
};

const SET_BY_USER = [planAnniversaries, planJournal, planTasks, planEvents];

export const SOURCES = [...SET_BY_USER, planReviews];

/** Whether the user has asked to be reminded of anything. Reviews come unasked, so they don't count. */
export async function hasReminders(db: Db, now: Date): Promise<boolean> {
  const today = getLocalDate(now);
  for (const plan of SET_BY_USER) if ((await plan(db, today, 1)).length) return true;
  return false;
}
