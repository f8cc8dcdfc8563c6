import { addDays } from '@/utils/dates';

/** Days in a row up to today. An unticked today does not end the run: the day isn't over. */
export function getCurrentRun(doneDates: Set<string>, today: string): number {
  let date = doneDates.has(today) ? today : addDays(today, -1);
  let run = 0;
  for (; doneDates.has(date); date = addDays(date, -1)) run += 1;
  return run;
}
