import { Info } from 'luxon';

import type { WritingStepKey } from '@/lib/records/reviews';

import { getPreviousPeriod, type ReviewPeriod } from './periods';

function getMonthName(month: number): string {
  return Info.months('long', { locale: 'en' })[month - 1] ?? '';
}

/** "April", "Q2" or "2027". Given `today`, a period in another year also names its year. */
export function getPeriodName({ period, periodKey }: ReviewPeriod, today?: string): string {
  if (period === 'year') return periodKey;
  const year = periodKey.slice(0, 4);
  const name = period === 'quarter' ? periodKey.slice(5) : getMonthName(Number(periodKey.slice(5)));
  return today && !today.startsWith(year) ? `${name} ${year}` : name;
}

export function getReviewTitle(period: ReviewPeriod, today?: string): string {
  return `${getPeriodName(period, today)} review`;
}

export function getReviewPurpose(period: ReviewPeriod): string {
  return `Looking back on ${getPeriodName(getPreviousPeriod(period))}, setting goals for ${getPeriodName(period)}`;
}

export function getQuestion(period: ReviewPeriod, step: WritingStepKey): string {
  return step === 'wentWell'
    ? `What went well in ${getPeriodName(getPreviousPeriod(period))}?`
    : 'What would you like to improve?';
}
