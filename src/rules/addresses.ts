import { isoDate } from '@/lib/records/fields';

/** Why an address's date cannot be opened, or undefined when it can. */
export function getDateFault(date: string): string | undefined {
  if (isoDate.safeParse(date).success) return undefined;
  return `“${date.slice(0, 40)}” is not a valid date. Dates look like 2027-03-10.`;
}

export function getMonthFault(month: string): string | undefined {
  if (!getDateFault(`${month}-01`)) return undefined;
  return `“${month.slice(0, 40)}” is not a valid month. Months look like 2027-03.`;
}
