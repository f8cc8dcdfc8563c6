import { type CalendarRow, THIS_PHONE } from '@/lib/records/calendar';

/** Two calendars with one title are told apart by their accounts. */
export function getCalendarName({ id, title, account }: CalendarRow, among: CalendarRow[]): string {
  const hasNamesake = among.some((other) => other.id !== id && other.title === title);
  return hasNamesake && account ? `${title} (${account})` : title;
}

export function getCalendarChoices(calendars: CalendarRow[]): { value: string; label: string }[] {
  return calendars.map((each) => ({ value: each.id, label: getCalendarName(each, calendars) }));
}

export const THIS_PHONE_CHOICE = { value: THIS_PHONE, label: 'This phone only' };
