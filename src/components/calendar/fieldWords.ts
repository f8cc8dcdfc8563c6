import { formatDate, formatTime } from '@/device/formats';
import type { EventContent, Repeat, When } from '@/lib/records/calendar';
import { toWhenColumns } from '@/rules/calendar/when';
import { countOf } from '@/utils/words';

export const RHYTHMS = { day: 'Daily', week: 'Weekly', month: 'Monthly', year: 'Yearly' };

const ALERT_UNITS = [
  ['week', 10_080],
  ['day', 1440],
  ['hour', 60]
] as const;

const QUOTED_LENGTH = 200;

export function describeWhen(when: When, today: string): string {
  const { startDate, endDate, startTime, endTime } = toWhenColumns(when);
  const describe = (date: string | false, time: string | null): string =>
    [date && formatDate(date, 'short', today), time && formatTime(time)].filter(Boolean).join(', ');
  const end = describe(endDate !== startDate && endDate, endTime);
  return end
    ? `${describe(startDate, startTime)} to ${end}`
    : `${describe(startDate, null)}, all day`;
}

/** "Weekly until 27 March", or "Every 2 weeks". */
export function describeRepeat({ unit, interval, until }: Repeat, today: string): string {
  const rhythm = interval === 1 ? RHYTHMS[unit] : `Every ${countOf(interval, unit)}`;
  return until ? `${rhythm} until ${formatDate(until, 'dayMonth', today)}` : rhythm;
}

/** Other apps also set alerts that come after the start, such as 09:00 on the day itself. */
export function describeAlert(minutesBefore: number | null): string {
  if (minutesBefore === null) return 'None';
  if (minutesBefore === 0) return 'At the start';
  const minutes = Math.abs(minutesBefore);
  const [unit, size] = ALERT_UNITS.find(([, each]) => minutes % each === 0) ?? ['minute', 1];
  return `${countOf(minutes / size, unit)} ${minutesBefore > 0 ? 'before' : 'after the start'}`;
}

function quote(text: string): string {
  return `“${text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text}”`;
}

/** One side of a conflict, in the fields on which the two sides differ. */
export function describeVersion(
  { title, when, repeat, noteName, place, notes, alerts }: EventContent,
  fields: (keyof EventContent)[],
  today: string
): string {
  const words: Record<keyof EventContent, string> = {
    title: quote(title),
    when: describeWhen(when, today),
    repeat: repeat ? describeRepeat(repeat, today) : 'doesn’t repeat',
    noteName: `for ${noteName || 'nobody'}`,
    place: place ? `at ${place}` : 'no place',
    notes: notes ? `notes ${quote(notes)}` : 'no notes',
    alerts: alerts?.length ? `alert ${alerts.map(describeAlert).join(', ')}` : 'no alert'
  };
  return fields.map((field) => words[field]).join(', ');
}
