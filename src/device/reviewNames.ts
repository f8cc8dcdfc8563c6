import { getPreviousPeriod, type ReviewPeriod } from '@/utils/reviewPeriods';

import { formatDate } from './formats';

/** "April", "Q2" or "2027". Given `today`, a period in another year also names its year. */
export function getPeriodName({ period, periodKey }: ReviewPeriod, today?: string): string {
  if (period === 'year') return periodKey;
  const year = periodKey.slice(0, 4);
  const name = period === 'quarter' ? periodKey.slice(5) : formatDate(`${periodKey}-01`, 'month');
  return today && !today.startsWith(year) ? `${name} ${year}` : name;
}

export function getReviewTitle(period: ReviewPeriod, today?: string): string {
  return `${getPeriodName(period, today)} review`;
}

export function getReviewPurpose(period: ReviewPeriod): string {
  return `Looking back on ${getPeriodName(getPreviousPeriod(period))}, setting goals for ${getPeriodName(period)}`;
}
